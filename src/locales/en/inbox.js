export default {
  kinds: {
    overbooked: "Overbooked",
    close_by_hand: "Close by hand",
    unmapped_room: "Which room?",
    unreadable: "Not read",
    held: "On hold",
    missing: "Missing",
    ambiguous: "Same booking?",
    still_listed: "Still listed",
    closed_nights: "Closed nights",
  },
  filter: "Kind of item",
  emptyTitle: "Nothing needs you",
  empty:
    "Overbookings, dates to close on a channel and messages that could not be read show up here.",
  noneOfThese: "All settled here.",
  showAll: "Show the whole Inbox ({{count}})",
  showMore: "Show more ({{count}} left)",
  pasteShort: "Paste",
  settled: "Settled",
  oneMoreQuestion: "That raised one more question",
  noName: "Name not given",
  bookingNumber: "No. {{externalId}}",
  originalText: "Original message",
  someChannel: "This channel",
  cancel: {
    one: "Cancel booking",
    all: "Cancel all {{count}}",
    ask: "Cancel this booking ({{guest}})?",
    askMany: "Cancel all {{count}} bookings?",
    askReported: {
      title: "Cancel this booking?",
      message: "Its nights go back on sale. The record is kept.",
      confirmLabel: "Cancel booking",
      cancelLabel: "Go back",
    },
    onlyHere:
      "The nights go back on sale. This does not cancel anything on the channel: check there too.",
    tellGuest: "The guest is not told automatically, so call them first.",
    done: "Cancelled. The record is kept",
  },
  discard: {
    label: "Discard",
    ask: "Discard this?",
    means:
      "Your reservations stay as they are. If it is a real booking, it will not be in the list.",
  },
  ignoreCancellation: {
    label: "Do not cancel",
    ask: "Ignore this cancellation?",
    means: "The booking stays in your list and keeps its nights.",
  },
  overbooked: {
    title: "{{room}} is overbooked on {{date}}",
    message:
      "There are more bookings than rooms. Move a guest to another room, or cancel a booking.",
    cameLater: "Came in later",
    move: "Move to a free room",
    moveShort: "Move",
    pickRoom:
      "These rooms are free for the whole stay. The channel is not told of the move, so let the guest know.",
    moved: "Moved to {{room}}",
    noFreeRoom: "No other room is free for these nights",
    closure: "You closed this room {{dates}}",
    askOwnBlock: {
      title: "No guest on these nights?",
      message: "The channel's stay no longer counts as a reservation.",
      confirmLabel: "It is my own block",
    },
    ownBlock: "Not a guest: I blocked these nights myself",
  },
  missing: {
    title_one: "A booking is gone from the {{channel}} calendar",
    title_other: "{{count}} bookings are gone from the {{channel}} calendar",
    feed_emptied:
      "Calendars sometimes go blank for a few hours, so nothing is cancelled and the nights are still held. This clears by itself if they come back. Check on {{channel}} before you cancel.",
    dropped:
      "The guest may have cancelled or left early. The nights are still held. Check on {{channel}}.",
    cancelsAt: "If it stays gone, it is cancelled on {{when}}",
    keep: "Still valid, keep",
    keepAll: "All still valid, keep",
  },
  unmapped: {
    title: "Which of your rooms is “{{code}}”?",
    message_one:
      "A booking from {{channel}} is waiting and holds no nights yet. Pick the room once and it is remembered.",
    message_other:
      "{{count}} bookings from {{channel}} are waiting and hold no nights yet. Pick the room once and it is remembered.",
    mapped: "“{{code}}” is now {{room}}",
    addRoom: "Add a room",
    askNotARoom: "Is “{{code}}” not a room?",
    notARoomMeans:
      "For a barbecue set or a rental. Its bookings are left out from now on; you can change that on the channel's page.",
  },
  stillListed: {
    title: "Cancelled here, but still booked on {{channel}}",
    message:
      "The {{channel}} calendar still shows these nights as taken. Check there who is coming.",
    restore: "Same guest, restore it",
    newGuest: "It is a new guest",
    dismiss: "Leave it cancelled",
  },
  closedNights: {
    title: "Is a guest in {{room}} on these nights?",
    message:
      "These nights were closed on {{channel}}, whose calendar does not say whether they were sold or blocked.",
    book: "Yes, add the booking",
    dismiss: "No, they are only blocked",
  },
  ambiguous: {
    title: "Which booking is this about?",
    message:
      "What {{channel}} sent fits more than one booking. Pick the right one so that it is not doubled.",
    join: "It is this one",
    newStay: "None: it is a new booking",
  },
  ambiguousCancel: {
    title: "Which booking was cancelled?",
    message:
      "{{channel}} sent a cancellation that fits more than one booking. Nothing is cancelled until you pick.",
    join: "This one was cancelled",
  },
  held: {
    unverified_sender: {
      title: "Is this mail really from {{channel}}?",
      message:
        "Its sender could not be verified, so nothing has changed. Check the booking on the channel first.",
    },
    channel_paused: {
      title: "{{channel}} is paused",
      message:
        "This arrived during the pause. It is applied when you resume the channel.",
    },
    channel_not_connected: {
      title: "{{channel}} is not connected yet",
      message:
        "Its booking is waiting, and is applied as soon as you connect the channel.",
    },
    cancel_unsure: {
      title: "Was this booking cancelled?",
      message:
        "A cancellation came from {{channel}}, but its number does not match for certain. Check there first.",
    },
    cancel_checked_in: {
      title: "A cancellation came for a guest who has checked in",
      message:
        "Nothing is cancelled yet. Check with the guest or with {{channel}}.",
    },
    apply: "It is real, apply it",
    applyNow: "Apply this one",
    applyCancellation: "Apply the cancellation",
    openChannel: "Open the channel",
  },
  byHand: {
    close: "Close these dates on {{channel}}",
    reopen: "Reopen these dates on {{channel}}",
    mixed: "Close and reopen these dates on {{channel}}",
    message: "Change them yourself on its partner site or app, then tap Done.",
    closeRoom: "Close {{room}}",
    reopenRoom: "Reopen {{room}}",
    onSale: "{{available}} free",
    done: "Done",
    later: "{{count}} more follow as you finish these.",
    askAll: "Have you changed all {{count}} on {{channel}}?",
    allMeans:
      "Dates that are not on screen are ticked off too, and you are not reminded of them again.",
    allDone: "All {{count}} done",
  },
  unreadable: {
    title: "A booking could not be read in full",
    dayUse: "A day-use booking came in",
    fillIn: "Fill in and save",
    channelId: "Channel",
    kind: "This is a",
    booked: "Booking",
    cancelled: "Cancellation",
    externalId: "Booking number",
    externalIdHint:
      "With it, a later change or cancellation finds this booking.",
    roomId: "Room",
    roomHint: "The message says “{{code}}”",
    checkIn: "Check-in",
    checkOut: "Check-out",
    guestName: "Guest name",
    guestPhone: "Phone",
    adults: "Adults",
    children: "Children",
    amount: "Amount",
    save: "Save booking",
    needsChannel:
      "Connect the channel that sent this first. Its bookings are kept under its name.",
  },
  reasons: {
    no_layout: "The message is laid out in a way that we do not know.",
    no_kind: "It does not say clearly whether it books or cancels.",
    no_id: "No booking number was found.",
    damaged_id: "A spreadsheet cut digits off its booking number.",
    no_room: "No room was found.",
    unknown_room: "Its room is not one of yours.",
    no_dates: "The check-in or check-out date was not found.",
    bad_dates: "Its dates do not make a stay.",
    ambiguous_dates: "Its dates can be read in more than one way.",
    bad_amount: "Its amount could not be read.",
    unknown_status: "Its status is a word that we do not know.",
    bad_event: "An entry in the channel's calendar is damaged.",
    repeating_event: "The calendar entry repeats in a way that cannot be read.",
    bad_booking: "The booking feed sent a booking with faulty details.",
    day_use:
      "It has no night, so it is not in the list. Note it, then discard it, or save it with a night to hold the room.",
  },
  paste: {
    title: "Paste booking messages",
    intro:
      "Copy texts, KakaoTalk messages or e-mails from your channels, several at once if you like. Pasting one twice does no harm.",
    fromClipboard: "Paste what I copied",
    noClipboard:
      "Nothing could be taken from the clipboard. Paste into the box instead.",
    messages: "Messages",
    channel: "Channel",
    channelHint: "Pick one only if the messages do not name their channel.",
    automatic: "Automatic",
    read: "Read messages",
    again: "Paste more",
    foundNothing:
      "No booking was found in this text. Copy the whole message, from its first line to its last.",
    total_one: "1 message read",
    total_other: "{{count}} messages read",
    isCancellation: "Cancellation",
    noChannel: "Channel unknown",
    open: "Open reservation",
    openRoom: "Open reservation {{number}}",
    settle: "Settle in the Inbox",
    ownerSettles: "The owner sees this in the Inbox.",
    outcomes: {
      created: "Added",
      updated: "Changed",
      cancelled: "Cancelled",
      unchanged: "Already known",
      inbox: "Needs a look",
      ignored: "Skipped",
    },
    reasons: {
      inbox: "It is not in the list yet.",
      unmapped_room: "Pick its room to add it to the list.",
      channel_not_connected: "Connect its channel to add it to the list.",
      channel_paused: "It is waiting, as its channel is paused.",
      ambiguous: "It fits more than one booking.",
      cancel_unsure: "It is not certain which booking this cancels.",
      cancel_checked_in: "It cancels a guest who has checked in.",
      cancelled_before:
        "It is not in your list, so there is nothing to cancel.",
      cancelled_since: "Another of these messages cancels it.",
      older: "Newer word of this booking is already in.",
      not_a_booking: "This is not about a booking, and was not kept.",
      not_a_room: "This product is marked as not a room.",
    },
  },
  errors: {
    item_settled: "This is already settled",
    action_not_offered: "That is no longer possible for this item",
    guest_has_arrived: "This guest has already checked in",
    already_cancelled: "The channel has already cancelled this booking",
    too_many_messages: "Paste at most {{limit}} messages at a time",
  },
};
