export default {
  title: "Set-up steps",
  brief: "Set-up",
  steps: {
    rooms: {
      title: "Enter your rooms",
      why: "Every booking goes into one",
    },
    channel: {
      title: "Connect your first channel",
      why: "Its bookings join this list",
    },
    mailbox: {
      title: "Connect your mailbox",
      why: "Booking mail is read for you",
    },
    alert: {
      title: "Try an alert",
      why: "So you hear of overbookings",
    },
  },
  done: "Done",
  skipped: "Skipped",
  skip: "Skip",
  skipNamed: "Skip: {{title}}",
  close: "Don't show again",
};
