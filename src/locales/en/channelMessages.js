export const forwarding = {
  title: "Texts and notifications",
  intro:
    "NOL, Yeogieottae and others send bookings by text or KakaoTalk. Have your phone forward them here. Only what may be a booking is kept; sign-in codes and private texts are never stored.",
  address: "Forwarding address",
  last: "Last text arrived {{age}}",
  nothingYet: "No text has arrived yet",
  outcomes: {
    created: "Added as a new booking",
    updated: "It changed a booking",
    cancelled: "It cancelled a booking",
    unchanged: "Already known",
    inbox: "Waiting for you in the Inbox",
    ignored: "It needed no change to the list",
    not_a_booking: "Not a booking, so not kept",
    unreadable:
      "Could not be read. Check that the app sends the message's text",
  },
  renewMeans:
    "The old address stops working at once. Put the new one into your phone, or bookings will not arrive.",
  phone: "Set it up on",
  texts: "Text messages",
  notifications: "Long texts, KakaoTalk and app notifications",
  android: {
    name: "Android",
    steps: [
      "Install an app that forwards to a web address (a webhook), such as MacroDroid.",
      "When a text arrives, have it POST the message to the address above.",
      "Exempt that app from battery saving.",
      "Send yourself a text of ten lines or so. Its arrival shows above.",
    ],
    filter:
      "Do not filter on “예약” alone: a cancellation may say only “취소”. Forward all that the channels send.",
    notificationSteps: [
      "Booking texts are long (LMS or MMS), and some apps skip them. Turn on MMS in yours, or forward the Messages app's notifications.",
      "Give the app notification access, and pick KakaoTalk and Pulse, Booking.com's app.",
      "Send each notification's title and full (big) text to the same address.",
      "In KakaoTalk, turn on message previews and do not mute the channels' chats.",
    ],
  },
  ios: {
    name: "iPhone",
    steps: [
      "In Shortcuts, add an Automation: Message, with the channels' numbers as Sender, Run Immediately.",
      "Add the action “Get Contents of URL” with the address above, and set Method to POST.",
      "In its JSON body, add a text field named “text” and set it to Shortcut Input.",
      "To try it, add a friend as a Sender and have them text you. Its arrival shows above.",
    ],
    filter:
      "Do not filter on “예약” alone: a cancellation may say only “취소”. If you filter by word, make an automation for each of 예약, 취소 and 변경.",
    notificationSteps: [
      "For long texts (LMS or MMS), turn on MMS Messaging in the settings of Messages.",
      "This automation does not see KakaoTalk or app notifications. Paste those, or have the channel send mail.",
    ],
  },
};

export const mailbox = {
  title: "E-mail",
  intro:
    "Naver, Airbnb and others mail each booking. We read the last {{days}} days, then each mail as it comes. Only what may be a booking is kept, and your mailbox is never changed.",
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
  inbox: "Main inbox",
  watching: "Watching: {{names}}",
  checkedBy:
    "Senders are checked by {{serverName}}. Mail that it does not vouch for waits for your answer.",
  notChecked:
    "No mail here shows a sender check yet. Until one does, booking mail waits for your answer.",
  providers: {
    naver: {
      name: "Naver",
      steps: [
        "In Naver Mail, open 환경설정, POP3/IMAP 설정, and turn IMAP on.",
        "In your Naver ID's security settings, turn on 2-step verification.",
        "There, make an application password, and enter it below.",
      ],
    },
    daum: {
      name: "Daum",
      steps: [
        "In Daum Mail, open 설정, IMAP/POP3, and turn IMAP on.",
        "In your Kakao Account's security settings, turn on 2-step verification.",
        "There, make an app password, and enter it below.",
      ],
    },
    kakao: {
      name: "Kakao",
      steps: [
        "In Kakao Mail, open 설정, IMAP/POP3, and turn IMAP on.",
        "In your Kakao Account's security settings, turn on 2-step verification.",
        "There, make an app password, and enter it below.",
      ],
    },
    gmail: {
      name: "Gmail",
      steps: [
        "Turn on 2-Step Verification in your Google Account.",
        "Search the account for “App passwords”, make one, and enter it below.",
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
  folderHint:
    "Leave it empty to watch all but sent mail, drafts, spam and trash. Name a folder to watch it alone.",
  test: "Test connection",
  testPassed_one: "It works: 1 folder to watch",
  testPassed_other: "It works: {{count}} folders to watch",
  askDisconnect: "Disconnect this mailbox?",
  disconnectMeans:
    "Booking mail no longer comes in by itself. Your reservations stay.",
};

export const mailboxErrors = {
  sending_sign_in:
    "The outgoing mail server refused the name or password. In your mail's settings turn on SMTP, and connect the mailbox with an app password",
  sending_not_found: "No outgoing mail server has this name",
  sending_unreachable:
    "The outgoing mail server did not answer. Check its name and port. Some hosting companies block outgoing mail until you ask",
  sending_certificate:
    "The outgoing mail server's certificate cannot be trusted",
  sending_encryption:
    "No encrypted connection could be made, so the password was not sent. Use port 465 or 587",
  sending_private_host: "The outgoing mail server is on a private network",
  sending_refused:
    "The outgoing mail server did not take the message. Check both addresses, and whether the account has reached its daily limit",
  not_mailbox_password:
    "This is not the password that the mailbox was connected with",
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
