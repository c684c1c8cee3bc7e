export default {
  form: {
    view: "View",
    free: "Free",
    freeRooms: "{{count}} of {{total}} free",
    pickRoom: "Choose a room",
    pickAnotherRoom: "Not saved. Choose another room.",
    pickOther: "Choose another room or other dates.",
    refused: "Not saved. Choose another room or other dates.",
    usePrice: "Use the computed price, {{amount}}",
    estimate:
      "This is an estimate. Unless you type an amount, the server sets the price.",
    checkedOnDevice:
      "Checked against this device's copy. The server checks again.",
    notChecked:
      "These dates are not on this device. The server checks them once it is back.",
    locked:
      "The room, the dates and all else that {{channel}} sent are locked. You can fill in what it left out.",
    byHand: "Entered by hand. You can change it until {{channel}} tells of it.",
    whichChannel: "Which channel?",
    externalIdHint:
      "With it, the channel's later messages find this booking for certain. Without it, they go by room, dates and name.",
    soldFor:
      "The amount is what the channel sold it for. Leave it empty if you do not know.",
    soldOver: {
      full: {
        title: "This room is full on {{date}}",
        message:
          "You can still save. If this very booking is on the list already, perhaps without a name, it is filled in. Otherwise the room shows as overbooked.",
      },
      doubt: {
        title: "A question in the Inbox holds {{date}}",
        message: "It may be about this very booking. You can still save.",
      },
    },
  },
  elsewhere: {
    bothKept:
      "These changes stand, and so do yours. Check them and save again.",
    pick_one:
      "One thing was changed on both sides. Choose which to keep, then save again. All else stands.",
    pick_other:
      "{{count}} things were changed on both sides. Choose which to keep, then save again. All else stands.",
    cancelled:
      "This reservation is now cancelled. Saving does not bring it back.",
    locked:
      "{{part}}: your “{{value}}” is left out, since the channel sets this now.",
    which: "{{part}}: which to keep",
    part: {
      dates: "Dates",
      place: "Room",
      party: "Guests",
      payment: "Payment",
    },
    side: {
      mine: "Mine",
      theirs: "Theirs",
      once: "The same payment",
      both: "Both payments",
      both_memo: "Both notes",
    },
  },
  redo: {
    title: "Apply this to {{guest}}?",
    changed: "Changed since you entered it",
    left: "To be applied",
    barred: "No longer possible",
    apply: "Apply",
    saveAndApply: "Save and apply",
    onlyEdit: "Save only the form",
    whichMoney:
      "Other money has been recorded on this stay too. Is it the same money?",
    sameMoney: "The same: count it once",
    moreMoney: "Not the same: add mine",
    totals: "Paid in all: {{paid}}",
    totalsRefunded: "Paid in all: {{paid}}. Refunded: {{refunded}}",
  },
  warning: {
    too_many_guests:
      "This room is for up to {{maxGuests}}. You can still save.",
    open_question:
      "Something from {{channel}} that waits in the Inbox may need these nights. You can still save.",
    closed_on_channel:
      "Some of these nights are blocked on {{channel}}, with no guest. You can still save.",
  },
  doubt: {
    label: "In doubt",
    title: "These nights may be sold already",
    cause: {
      closed_nights:
        "They are closed on {{channel}}, and it is not known yet whether a guest has them.",
      still_listed:
        "A booking that is cancelled here still shows on {{channel}}.",
      returned:
        "They reopened on {{channel}} and are now taken there again, by the same guest or a new one.",
      unmapped_room:
        "A booking came from {{channel}} under a room name that is not linked yet. It is probably for this room.",
      unreadable:
        "A booking came from {{channel}} that could not be read in full.",
      ambiguous:
        "A booking came from {{channel}} that may be new, or one that is already in the list.",
      change_unsure:
        "A change of dates came from {{channel}}, and it is not certain that it is the latest.",
      other: "A booking from {{channel}} waits to be checked.",
    },
    mayBeSold: "{{date}} may be sold on {{channel}}",
    refused: "Not saved. {{date}} may be sold on {{channel}}",
    open: "Open the question",
    askOwner: "The owner has been asked. Check with them before you book.",
    answerLater: "You can answer it in the Inbox once the server is back.",
    bookAnyway: "Book anyway",
    count_one: "{{count}} possible booking holds nights",
    count_other: "{{count}} possible bookings hold nights",
  },
  offline: {
    age: "Updated {{age}}",
    waiting_one: "{{count}} change to send",
    waiting_other: "{{count}} changes to send",
  },
  notSaved: {
    label: "Not saved",
    reminder_one: "{{count}} reservation needs saving again",
    reminder_other: "{{count}} reservations need saving again",
    moveAgain: "Choose a room",
    move: "Move to {{place}}",
    moveFrom: "Move to {{place}} from {{date}}",
    nothingLeft: "You undid this change yourself, so nothing is left to save.",
    paid: "{{amount}} received",
    refunded: "{{amount}} refunded",
    barred: "This can no longer be applied. {{reason}}",
    nowStatus: "The reservation is now “{{status}}”",
    doneElsewhere: "This has been done elsewhere, so nothing is left to save.",
    freeFirst: "Free that night first, then apply this again. Or discard it.",
    gone: "This reservation is no longer on the server",
    refusedAgain: "Still not saved. Its card in the list says why.",
    rebook: "Rebook",
    review: "Review and save",
    applyAgain: "Apply again",
    discard: "Discard",
    discardTitle: "Discard what was not saved?",
    discardMessage:
      "What you entered for {{guest}} is removed from this device. Nothing changes on the server.",
  },
  signOut: {
    title_one: "{{count}} change has not reached the server",
    title_other: "{{count}} changes have not reached the server",
    message:
      "Nobody else can see it, and the room may be sold meanwhile. It stays on this device until you sign in here again.",
    confirm: "Sign out anyway",
    stay: "Stay signed in",
  },
};
