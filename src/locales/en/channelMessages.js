export const forwarding = {
  title: "Text messages",
  intro:
    "NOL, Yeogieottae and others send bookings by text. Have your phone forward them here. Only bookings are kept; other texts, sign-in codes included, are never stored.",
  address: "Forwarding address",
  last: "Last text arrived {{age}}",
  nothingYet: "No text has arrived yet",
  renewMeans:
    "The old address stops working at once. Put the new one into your phone, or bookings will not arrive.",
  phone: "Set it up on",
  android: {
    name: "Android",
    steps: [
      "Install an app that forwards SMS to a web address (a webhook), such as MacroDroid.",
      "Have it act on texts that contain “예약”, and POST the message as plain text to the address above.",
      "Exempt that app from battery saving, so that it keeps running.",
      "Send yourself a text with “예약” in it. Its arrival shows above.",
    ],
  },
  ios: {
    name: "iPhone",
    steps: [
      "In Shortcuts, add an Automation: Message, containing “예약”, Run Immediately.",
      "Add the action “Get Contents of URL” with the address above, and set Method to POST.",
      "In its JSON body, add a text field named “text” and set it to Shortcut Input.",
      "Send yourself a text with “예약” in it. Its arrival shows above.",
    ],
  },
};

export const mailbox = {
  title: "E-mail",
  intro:
    "Naver, Airbnb and others mail each booking. We read the last {{days}} days, then each mail as it comes. Only bookings are kept, and your mailbox is never changed.",
  connect: "Connect mailbox",
  status: {
    connected: "Connected",
    connecting: "Connecting",
    error: "Not reachable",
  },
  lookingBack: "Reading the last {{days}} days",
  lastBooking: "Last booking mail {{age}}",
  noBookingYet: "Waiting for the first booking mail",
  provider: "Mail service",
  providers: {
    naver: {
      name: "Naver",
      steps: [
        "In Naver Mail, open 환경설정, POP3/IMAP 설정, and turn IMAP on.",
        "In your Naver account's 2-step verification, make an application password.",
      ],
    },
    gmail: {
      name: "Gmail",
      steps: [
        "Turn on 2-Step Verification in your Google Account.",
        "Search the account for “App passwords” and make one.",
      ],
    },
    daum: {
      name: "Daum",
      steps: [
        "In Daum Mail, open 환경설정, IMAP/POP3, and turn IMAP on.",
        "In your account's security settings, make an app password.",
      ],
    },
    other: { name: "Other" },
  },
  host: "IMAP server",
  port: "Port",
  secure: "Use SSL",
  username: "E-mail address or ID",
  password: "App password",
  folder: "Folder",
  folderHint: "Leave it empty for the main inbox.",
  test: "Test connection",
  testPassed_one: "It works: 1 mail in the folder",
  testPassed_other: "It works: {{count}} mails in the folder",
  askDisconnect: "Disconnect this mailbox?",
  disconnectMeans:
    "Booking mail no longer comes in by itself. Your reservations stay.",
};

export const mailboxErrors = {
  mailbox_sign_in:
    "The mailbox refused the ID or password. Turn on IMAP, and use an app password",
  mailbox_not_found: "No mail server has this name",
  mailbox_unreachable:
    "The mail server did not answer. Check its name and port",
  mailbox_certificate: "The mail server's certificate cannot be trusted",
  mailbox_encryption:
    "No encrypted connection could be made, so the password was not sent. Use port 993 with SSL",
  mailbox_folder: "The mailbox has no folder of this name",
  mailbox_private_host: "This mail server is on a private network",
};
