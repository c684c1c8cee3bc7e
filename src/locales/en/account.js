export default {
  tagline: "Every channel's bookings in one list",
  server: "Server address",
  serverHint: "Settings on the desktop shows it",
  serverFromLink:
    "The link filled in {{server}}. Sign in only if that is your guesthouse's address.",
  linkForOtherServer:
    "This link is for {{linked}}. You are still signed in to {{server}}. To change, sign out in Settings and open it again.",
  email: "E-mail",
  password: "Password",
  passwordHint: "{{min}} characters or more",
  forgot: "Forgot password?",
  reset: {
    intro:
      "Enter the address that you sign in with, to get a link for a new password.",
    send: "Send me a link",
    sentTitle: "Check your mail",
    sent: "If {{email}} has an account, a link is on its way. It works once, for an hour. Look in spam too.",
    notCome: "If no mail comes",
    noMail: "This server cannot mail you a link",
    whomToAsk: [
      "Staff: ask the owner for a password link, from the Staff screen.",
      "Owners: ask whoever runs the server to run “guesthouse reset-password” with your e-mail address.",
    ],
    chooseFor: "For {{email}}. Your other devices will be signed out.",
    save: "Save and sign in",
    askAgain: "Get a new link",
    back: "Back to sign in",
  },
  haveAccount: "I already have an account",
  alreadySignedIn:
    "You are signed in as {{email}}. To use this link, sign out in Settings and open it again.",
  signUpLink: "Invite or set-up link",
  signUpIntro: {
    firstOwner: "This is the owner's account. You can invite staff later.",
    invited: "You are invited to the reservation desk. Choose a password.",
    noLink:
      "You need the owner's invite link, or the set-up link that a new server prints when it starts.",
  },
  setupIntro:
    "Rooms come next. You can change these details later in Settings.",
  property: {
    name: "Property name",
    checkInTime: "Check-in time",
    checkOutTime: "Check-out time",
    currency: "Currency",
    timeZone: "Time zone",
    times: "Check-in {{checkInTime}} · Check-out {{checkOutTime}}",
    edit: "Edit property",
  },
  currency: {
    search: "Search by code or name",
    noMatch: "No currency matches. Try its three-letter code, such as USD.",
    madeUp: "{{value}} is not a currency. Choose the one that you meant.",
    ask: "Change the currency to {{currency}}?",
    means:
      "Prices and discounts are not converted. Each keeps its figure: {{before}} becomes {{after}}, also on channels that take your prices.",
    rounded: "Extra decimals are rounded.",
    agree: "Change currency",
  },
  roles: { owner: "Owner", staff: "Staff" },
  title: "Account",
  language: "Language",
  changePassword: "Change password",
  currentPassword: "Current password",
  newPassword: "New password",
  passwordChanged: "Password changed. Your other devices are signed out.",
  phone: {
    title: "Use it on a phone",
    opens: "Scan the code with its camera to open",
    app: "The app",
    browser: "The browser",
    appHelp:
      "The app opens with the server address filled in. If the phone does not have the app, choose the browser.",
    browserHelp:
      "Nothing to install. Sign in, then choose “Add to Home Screen” in the browser's menu.",
    code: "QR code",
  },
  serverIsLocal:
    "A phone cannot reach “localhost”. Use this computer's address on your network, or the server's public one.",
  serverChange: "To use another server, sign out and enter its address.",
  signOut: "Sign out",
  staff: {
    invite: "Invite",
    inviteTitle: "Invite someone",
    role: "Role",
    can: {
      staff:
        "Sees and edits reservations. No settlement, statistics or discounts.",
      owner: "Sees and changes everything, including staff and settlement.",
    },
    you: "You",
    invited: "Invited",
    expired: "Link expired",
    validUntil: "The link works until {{time}}",
    link: "Invite link",
    linkTitle: "Send this link",
    linkHelp:
      "Send it to {{email}}. It works once, for 7 days, and is shown only now.",
    mailed: "It is also on its way by e-mail.",
    newLink: "New link",
    passwordLink: "Password link",
    passwordLinkHelp:
      "Send it only to {{email}}, who chooses a new password with it. It works once, for an hour, and is shown only now.",
    makeOwner: "Make owner",
    makeStaff: "Make staff",
    changeRoleTitle: "Change the role of {{email}} to {{role}}?",
    changeRole: "Change role",
    roleChanged: "Role changed",
    remove: "Remove",
    removeTitle: "Remove {{email}}?",
    removeMessage:
      "They are signed out at once and their account is deleted. The reservations that they made stay.",
    removeInviteMessage: "Their invite link stops working.",
    removed: "Removed",
    alone:
      "Invite whoever covers the desk. They see reservations, but not your sales.",
  },
  errors: {
    wrong_sign_in: "Wrong e-mail or password",
    wrong_password: "The current password is wrong",
    link_expired: "This link is used up or expired. Ask for a new one.",
    invite_for_another: "This invitation is for another e-mail address",
    sign_up_closed:
      "Sign-up needs an invitation, or the link that the server printed",
    email_taken: "This e-mail already has an account",
    no_property: "Set up the property first",
    has_property: "This account already has a property",
    currency_has_prices: "Prices are not converted to another currency",
    currency_in_use: "The currency cannot change once there are reservations",
    already_member: "This person is already a member",
    not_active_staff:
      "A password link can be made only for staff who have an account",
    last_owner: "The property needs at least one owner",
  },
};
