export default {
  title: "Alerts",
  emptyTitle: "No alerts yet",
  empty: "When a channel books, changes or cancels a stay, it shows here.",
  choose: "Choose alerts",
  open: "Open",
  dismiss: "Dismiss this alert",
  titles: {
    booked: "A new booking arrived",
    changed: "A booking was changed",
    cancelled: "A booking was cancelled",
    bulk: "Several bookings arrived",
    overbooked: "A room is overbooked",
    unplaced: "A booking needs a look",
    channel_error: "Bookings cannot be fetched",
    close_by_hand: "Dates need closing on a channel",
  },
  from: {
    booked: "New booking from {{channel}}",
    changed: "{{channel}} changed a booking",
    cancelled: "A booking from {{channel}} was cancelled",
    bulk: "Several bookings arrived from {{channel}}",
    overbooked: "A booking from {{channel}} overbooks a room",
    unplaced: "A booking from {{channel}} needs a look",
    channel_error: "Bookings from {{channel}} cannot be fetched",
    close_by_hand: "Close dates on {{channel}}",
  },
  advice: {
    overbooked: "Move a guest to a free room, or cancel on the channel.",
    unplaced: "It waits in the owner's Inbox.",
    channel_error:
      "Your reservations are unchanged, and the server keeps trying.",
    close_by_hand: "The Inbox has what is still to be closed.",
  },
  counts: {
    booked: "{{count}} new",
    changed: "{{count}} changed",
    cancelled: "{{count}} cancelled",
  },
  andMore: "and {{count}} more",
  moreAlerts_one: "{{count}} more alert",
  moreAlerts_other: "{{count}} more alerts",
  toggles: {
    booked: "New bookings",
    changed: "Changed bookings",
    cancelled: "Cancellations",
    overbooked: "Overbookings",
    unplaced: "Bookings that need a look",
    channel_error: "Channel errors",
    close_by_hand: "Dates to close by hand",
    mail: "E-mail me the urgent ones",
  },
  permission: {
    ask: "Allow notifications to hear of a booking while you are doing something else.",
    allow: "Allow notifications",
    denied: {
      browser:
        "Notifications are blocked in this browser. Allow them under the icon beside the address.",
      phone:
        "Notifications are turned off for this app. Turn them on in the phone's settings.",
    },
    unsupported: {
      browser:
        "This browser shows no notifications here. They need an https:// address, and on an iPhone the app on the home screen.",
      phone:
        "Expo Go on Android shows no notifications. Install a build of the app.",
    },
    openSettings: "Open phone settings",
  },
  cutOff: "No alert can reach you while the app is closed.",
  cutOffNoMail:
    "No alert can reach you while the app is closed. To get the urgent ones by e-mail, connect your mailbox.",
  connectMailbox: "Connect mailbox",
  sending: {
    label: "Send mail through my mailbox",
    offHint:
      "Urgent alerts then reach a closed phone. Settlements, invitations and password links also go out from {{from}}.",
    onHint:
      "Urgent alerts, settlements, invitations and password links go out from {{from}}.",
    checking: "Sending you a test e-mail…",
    failed: "The test e-mail could not be sent",
    failing: "The last e-mail could not be sent",
    typeServer: "Enter the server myself",
    title: "Outgoing mail server",
    intro: "Your mail provider's help gives these under “SMTP”.",
    host: "SMTP server",
    port: "Port",
    portHint: "Usually 465 or 587",
    from: "Sender's address",
    password: "App password",
    passwordHint: "The one that you connected the mailbox with",
    turnOn: "Test and turn on",
  },
  background:
    "While the app is closed, the phone checks when its system allows: every 15 minutes at best, and sometimes hours apart.",
  test: {
    here: "Send a test alert",
    mail: "Send a test e-mail",
    title: "Test alert",
    body: "Alerts reach this device.",
    shown: "Test alert sent. If none shows, check Do Not Disturb.",
    notShown: "This device does not allow notifications",
    mailed: "Test e-mail sent to {{email}}",
  },
};
