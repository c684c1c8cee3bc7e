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
    unpaid: "Not paid",
    restored: "Restored",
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
  sent: "What {{channel}} sent",
  ownRow: "The row in your own list",
  read: "What was read",
  messageKinds: {
    booked: "New booking",
    changed: "Change",
    cancelled: "Cancellation",
  },
  nightsHeld: "These nights are held until you answer.",
  nightsNotHeld: "Not held: these nights can still be sold.",
  cancel: {
    one: "Cancel booking",
    short: "Cancel",
    all: "Cancel all {{count}}",
    ask: "Cancel this booking ({{guest}})?",
    askMany: "Cancel all {{count}} bookings?",
    next: "Next guest",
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
  ignoreChange: {
    label: "Change nothing",
    ask: "Ignore this change?",
    means:
      "Your reservations stay as they are. If the room or dates did change, your list will not show it.",
  },
  overbooked: {
    title: "{{room}} is overbooked on {{date}}",
    message:
      "There are more bookings than rooms. Move a guest to another room, or cancel a booking. Neither tells the guest or the channel.",
    cameLater: "Came in later",
    move: "Move to a free room",
    moveShort: "Move",
    pickRoom:
      "These rooms are free for the whole stay. The channel is not told of the move, so let the guest know.",
    moved: "Moved to {{room}}",
    moveAnyway: "Move anyway",
    noFreeRoom: "No other room is free for these nights and this party",
    closure: "You closed this room {{dates}}",
    askOwnBlock: {
      title: "No guest on these nights?",
      message: "The channel's stay no longer counts as a reservation.",
      confirmLabel: "It is my own block",
    },
    ownBlock: "No guest: it is my own block",
    ownBlockMeans:
      "If you closed these nights on the channel yourself. The stay that came in later leaves the list, and you can undo that.",
  },
  restored: {
    title: "The data was put back to {{time}}",
    message:
      "A backup was restored. Calendar links and the mailbox are read again by themselves. Check the rest:",
    bookings:
      "Enter again the bookings, changes and cancellations since then that came by phone, at the door or by text.",
    members:
      "Members and passwords were kept as they last were. See that the list is right.",
    links:
      "Renewed addresses were kept. Do again any channel or room that you connected or re-mapped since then.",
    oldMembers:
      "Members and passwords are the backup's too. Remove again anyone who has left since then.",
    oldLinks:
      "Secret addresses are the backup's too. Renew again any that you had renewed, and connect again what you added.",
    lost: "Bookings that the list lacks, or has on other nights",
    openStaff: "Open Staff",
    openChannels: "Open Channels",
    checked: "I have checked",
    checkedMeans: "This item goes for good.",
  },
  unpaid: {
    title: "{{guest}} has not paid {{amount}}",
    message: "It was due by {{date}}. The room stays booked until you decide.",
    paid: "The money came in",
    paidMeans: "Records all of it, or a deposit. The booking stands.",
    extend: "Wait longer",
    extendMeans: "Pick a new date. If that passes too, you are asked again.",
    newDate: "New date to pay by",
    extended: "Waiting for {{guest}} to pay by {{date}}",
    cancelMeans: "The nights go back on sale, and the record is kept.",
  },
  missing: {
    title_one: "A booking is gone from the {{channel}} calendar",
    title_other: "{{count}} bookings are gone from the {{channel}} calendar",
    message:
      "That can mean a cancellation, or a fault on the channel. Nothing is cancelled until you say so. Check on {{channel}}.",
    keep: "Still valid, keep",
    keepAll: "All still valid, keep",
    keepMeans: "Everything stays in your list, and the nights stay taken.",
    cancelMeans:
      "The nights go back on sale, and the record is kept. Nothing is cancelled on {{channel}}.",
    checkedIn:
      "A guest who has checked in cannot be cancelled. If they have left, check them out.",
    feed_emptied: {
      message:
        "The calendar is completely empty, which channels sometimes show by mistake. Nothing is cancelled, and this clears by itself if the bookings come back. Check on {{channel}}.",
    },
    no_stays: {
      message:
        "The calendar lost all its bookings at once, which looks more like a fault than like cancellations. Nothing is cancelled. Check on {{channel}}.",
    },
    mass: {
      message:
        "Most of the calendar's bookings went at once, which looks more like a fault than like cancellations. Nothing is cancelled. Check on {{channel}}.",
    },
    under_export: {
      message:
        "We told {{channel}} that these nights are taken, and some channels then stop showing their own guest. So the guest may well be coming. Check on {{channel}}.",
    },
    blinking: {
      message:
        "It has vanished and come back before, but this time it has been gone for a while. Nothing is cancelled. Check on {{channel}}.",
    },
    dropped: {
      message:
        "The guest may be in the house already, or you kept this booking before and it is still not listed. So it is not cancelled without you. Check on {{channel}}.",
    },
    partly_reopened: {
      title: "Some nights of a booking are open again on {{channel}}",
      message:
        "The rest are still closed there, but perhaps only because we closed them, or for another guest. The guest may have shortened the stay, or cancelled it. Check on {{channel}}.",
      keep: "Shortened, keep the rest",
      keepMeans:
        "The booking keeps only the nights that are still closed. The others go back on sale.",
    },
    dates_differ: {
      title: "The {{channel}} calendar lacks nights of this booking",
      message:
        "A message or file gave these dates, but the calendar does not show them all as taken. The booking may have been changed or cancelled. Check on {{channel}}.",
    },
    not_in_order: {
      title: "This room is no longer in the {{channel}} booking",
      message:
        "The latest word from {{channel}} leaves this room out, or its name there was marked as not a room. Nothing is cancelled. Check on {{channel}}.",
    },
  },
  unmapped: {
    title: "Which of your rooms is “{{code}}”?",
    message_one:
      "A booking from {{channel}} is waiting. Pick the room: the booking goes into it, and so do later ones under this name.",
    message_other:
      "{{count}} bookings from {{channel}} are waiting; the first is below. Pick the room: they all go into it, and so do later ones under this name.",
    mapped: "“{{code}}” is now {{room}}",
    addRoom: "Add a room",
    askNotARoom: "Is “{{code}}” not a room?",
    notARoomMeans:
      "For a barbecue set or a rental. Its bookings are left out from now on; you can change that on the channel's page.",
  },
  stillListed: {
    cancelled: {
      title: "Cancelled here, but still booked on {{channel}}",
      message:
        "The {{channel}} calendar still shows these nights as taken. Check there who is coming.",
    },
    returned: {
      title: "Nights that had reopened are taken again on {{channel}}",
      message:
        "This booking left the calendar and was cancelled. Over an hour later, the same nights came back. Check on {{channel}} whether it is the same guest.",
    },
    news: {
      title: "{{channel}} sent news of a cancelled booking",
      message:
        "It is cancelled here, but {{channel}} writes as if the guest is coming. Check there.",
    },
    restore: "Same guest, restore it",
    restoreMeans:
      "The booking is confirmed again, with its name, payment and memo.",
    newGuest: "It is a new guest",
    newGuestMeans:
      "A new reservation takes these nights. The old one stays cancelled.",
    dismiss: "Leave it cancelled",
    dismissMeans: "Nobody is coming. The nights go back on sale here.",
  },
  closedNights: {
    title: "Is a guest in {{room}} on these nights?",
    message:
      "These nights were closed on {{channel}}, whose calendar does not say whether they were sold or blocked.",
    book: "Yes, add the booking",
    bookMeans:
      "These nights become a reservation from {{channel}}. You can fill in the guest's name.",
    dismiss: "No, they are only blocked",
    dismissMeans:
      "They are marked as your own block on {{channel}}, and can be booked here.",
    long: {
      message:
        "More than 30 nights in a row were closed on {{channel}}. That is usually a block, but it can be a long stay.",
    },
    beside_closure: {
      message:
        "A long closed period on {{channel}} grew by these nights. Its calendar does not say whether they were sold or blocked.",
    },
    under_closure: {
      message:
        "A long closed period on {{channel}} was reopened, but these nights stayed closed. A guest may have them.",
    },
    lingering: {
      message:
        "These nights are free again here, and {{channel}} has read that from our calendar, but it still has them closed. It may have sold them.",
    },
    block_changed: {
      message:
        "You marked nights here as your own block, but what is closed on {{channel}} has changed since. A guest may have booked.",
    },
    vacated: {
      message:
        "A booking moved away from these nights, but over an hour later they are still closed on {{channel}}. A new guest may have taken them.",
    },
    copy: {
      title: "Did {{channel}} sell {{room}} a second time?",
      message:
        "We told {{channel}} that these nights are taken, and now it shows exactly these nights as closed. It may only be showing our closure back, or it may have a guest of its own. Look for a booking on {{channel}}.",
      book: "Yes, it has its own guest",
      bookMeans:
        "A reservation from {{channel}} is added. If the room is full, it shows as overbooked.",
      dismiss: "No, it shows our closure",
      dismissMeans:
        "Nothing is added. We remember that {{channel}} shows our closures back, and do not ask about them again.",
    },
    other_channel: {
      title: "A second guest, or the booking from {{other}}?",
      message:
        "The {{channel}} calendar that you connected has exactly the dates of the booking below. The two sites probably import each other's calendar.",
      unlinkTitle: "Unlink the two sites",
      unlink:
        "Open the list of imported calendars on {{channel}} and on {{other}}. On each, remove the other's calendar and keep only ours.",
      book: "A second guest, add it",
      bookMeans:
        "A reservation from {{channel}} is added. If the room is full, it shows as overbooked.",
      dismiss: "It is the same booking",
      dismissMeans:
        "Nothing is added. The booking from {{other}} stays as it is.",
    },
    evening: {
      title: "Is a guest coming to {{room}} tonight?",
      message:
        "{{channel}} closed tonight after 17:00. That may be a last-minute booking, or only the end of its sales for the day.",
      dismiss: "No, not tonight",
      dismissMeans:
        "Tonight can be booked here. Next time you are asked again.",
      always: "No, it closes every evening",
      alwaysMeans:
        "Tonight can be booked here, and you are not asked again. A real late booking then comes in only by its message.",
    },
    longer_on_link: {
      title: "Does this guest have these nights too?",
      message:
        "The {{channel}} calendar shows more nights for this booking than its message gave. Check its dates on {{channel}}.",
      book: "Yes, use the calendar's dates",
      bookMeans: "The booking gets the dates that the calendar shows.",
      dismiss: "No, the dates here are right",
      dismissMeans:
        "The booking stays as it is, and these nights go back on sale.",
    },
    two_links: {
      title: "Does this booking take {{room}} too?",
      message:
        "{{channel}} lists the booking below on two calendars. The guest may have two rooms or be moving between them, or one calendar may be connected twice.",
      book: "Yes, add a second stay",
      bookMeans: "A second reservation is added, in {{room}}.",
      dismiss: "No, it is only one room",
      dismissMeans: "The booking stays as it is, and nothing more is held.",
    },
  },
  ambiguous: {
    title: "Which booking is this about?",
    message:
      "What {{channel}} sent may be a booking that you have already. Pick it, and that booking takes the new details instead of being doubled.",
    join: "It is this one",
    newStay: "None: it is a new booking",
    newStayMeans: "It is added as a reservation of its own.",
    cancellation: {
      title: "Which booking was cancelled?",
      message:
        "{{channel}} sent a cancellation that fits more than one booking. The one that you pick is cancelled, and nothing until then.",
      join: "This one was cancelled",
    },
    edited_row: {
      title: "An edited row, or a new booking?",
      message:
        "A row of your own list is much like a reservation that you have already. You may have edited that row, or it may be another booking.",
      join: "Same booking, update it",
      newStay: "It is a new booking",
    },
    channel_stay: {
      title: "Is this row the channel's booking?",
      message:
        "A row of your own list has the nights of a channel's booking that came without a name. If they are the same guest, that booking takes the row's details instead of being doubled.",
      join: "Yes, the same guest",
      newStay: "No, another guest",
    },
    which_guest: {
      title: "Which guest is on this {{channel}} calendar?",
      message:
        "Several bookings have these dates, and the calendar shows only one, without a name. The one that you pick follows that calendar from now on. The others stay as they are.",
    },
  },
  change: {
    shorten_checked_in: {
      title: "Fewer nights for a guest who has checked in",
      message:
        "{{channel}} now gives fewer nights than the stay has. No night is given up yet. Check with the guest.",
      apply: "Shorten the stay",
      ask: "Shorten this stay?",
      applyMeans:
        "The stay gets the channel's dates, and its other nights go back on sale.",
    },
    change_unsure: {
      title: "Which dates and room are right?",
      message:
        "A change came from {{channel}} that disagrees with a file or another message, and it is not certain which is newer. Check on {{channel}}.",
      apply: "Use what was sent",
      ask: "Change the stay?",
      applyMeans:
        "The stay moves there, and the nights that it leaves go back on sale.",
    },
    dismiss: "Keep the stay as it is",
    dismissMeans: "The change is ignored, and the stay keeps its nights.",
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
      message: "Its booking is not in your list yet.",
    },
    cancel_unsure: {
      title: "Was this booking cancelled?",
      message:
        "A cancellation came from {{channel}}, but it is not certain that it is for this booking, or that it is the latest word. Check there first.",
    },
    cancel_checked_in: {
      title: "A cancellation came for a guest who has checked in",
      message:
        "Nothing is cancelled yet. Check with the guest or with {{channel}}.",
    },
    apply: "It is real, apply it",
    applyMeans: "The booking goes into your list, or is updated there.",
    applyNow: "Apply this one",
    applyNowMeans: "Only this goes into your list. The channel stays paused.",
    applyCancellation: "Apply the cancellation",
    applyCancellationMeans:
      "The booking is cancelled, and its nights go back on sale.",
    replacement: "The booking that replaces it",
    applyReplacement: "Replace the booking",
    applyReplacementMeans:
      "The old booking is cancelled, and the new one takes its place.",
    connectMeans: "What waits is applied as soon as the channel is connected.",
    openChannel: "Open the channel",
    openChannelMeans: "Resume it there, and all that waits is applied.",
  },
  byHand: {
    close: "Close these nights on {{channel}}",
    reopen: "Reopen these nights on {{channel}}",
    counts: "Set how many are left on {{channel}}",
    mixed: "Close and reopen these nights on {{channel}}",
    refresh: "Refresh our calendar link on {{channel}}",
    behind: "Out of date",
    message: "Change them yourself on its partner site or app, then tap Done.",
    paused: "{{channel}} is paused here, but it still sells.",
    causes: {
      never_read:
        "{{channel}} has never read our calendar link. Add the link there and press its refresh button, or change these yourself.",
      not_read_lately:
        "{{channel}} has not read our calendar link for over 6 hours. Press the refresh button in its calendar sync settings.",
      not_read_yet:
        "{{channel}} has not read this change yet. Press the refresh button in its calendar sync settings.",
      pushes_fail: "{{channel}} is not taking our updates, and we keep trying.",
    },
    goesByItself:
      "They go by themselves once it is up to date. Tap “By hand” only for nights that you changed there yourself.",
    openCalendar: "Open its calendar",
    openSite: "Open its partner site",
    rooms: "Room",
    tasks: {
      close: "Close {{room}}",
      reopen: "Reopen {{room}}",
      count: "Set {{room}} to {{available}} left",
    },
    recheck: "Check again: sold or cancelled there since you set it",
    closedByHand: "You closed these by hand, so reopen them by hand",
    done: "Done",
    doneByHand: "By hand",
    shownDone: "These {{count}} done",
    shownDoneByHand: "These {{count}} done by hand",
    later: "{{count}} more follow as you finish these.",
    askAll: "Have you changed all {{count}} on {{channel}}?",
    allMeans:
      "Nights that are not on screen are ticked off too, and you are not reminded of them again.",
    allDone: "All {{count}} done",
  },
  unreadable: {
    title: "A booking could not be read in full",
    day_use: { title: "A day-use booking came in" },
    too_many_guests: { title: "How many rooms is this booking for?" },
    bare_change: {
      title: "A booking was changed on {{channel}}",
      message:
        "The message does not say what changed. Look at the booking on {{channel}}. Your list is as it was until you answer.",
      fillIn: "Enter the change",
      fillInMeans: "You enter its room and dates as they are now.",
    },
    learns:
      "The app learns this kind of message from your answer. Type each value as the message has it.",
    textAgain: "See the original here",
    fillIn: "Fill in and save",
    fillInMeans: "You add what is missing, and it goes into your list.",
    answersMean:
      "Saving applies it to your list as you filled it in. Discarding leaves your reservations as they are.",
    calendarText: "The calendar's own text",
    channelId: "Channel",
    kind: "This is a",
    externalId: "Booking number",
    externalIdHint:
      "With it, a later change or cancellation finds this booking.",
    roomId: "Room",
    roomHint: "The message says “{{code}}”",
    units: "Rooms or beds",
    unitsHint: "How many the party booked. The guests are shared among them.",
    checkIn: "Check-in",
    checkOut: "Check-out",
    guestName: "Guest name",
    guestPhone: "Phone",
    adults: "Adults",
    children: "Children",
    amount: "Amount",
    save: {
      booked: "Save booking",
      changed: "Save the change",
      cancelled: "Apply the cancellation",
    },
    needsChannel:
      "Connect the channel that sent this first. Its bookings are kept under its name.",
  },
  confirmLayout: {
    label: "To check",
    title: "Was this message read right?",
    message:
      "It looks like one that you filled in before. Check it once, and messages like it apply by themselves from then on.",
    right: "That's right",
    correct: "Correct it",
    correctMeans: "You put right what was misread, then save.",
    finish: "Check and fill in",
    finishMeans:
      "Its room or channel is not known yet. You pick it, then save.",
  },
  layout: {
    learnt: "The next message like this will come filled in.",
    confirmed: "From now on, messages like this apply by themselves.",
    reread_one: "1 waiting message was read again.",
    reread_other: "{{count}} waiting messages were read again.",
  },
  reasons: {
    confirm_layout:
      "It was read like one that was filled in before, and needs checking once.",
    too_many_guests:
      "It has more guests than its room takes, and the file does not say how many rooms or beds they booked.",
    no_layout: "The message is laid out in a way that we do not know.",
    no_kind: "It does not say clearly whether it books or cancels.",
    no_id: "No booking number was found.",
    damaged_id: "A spreadsheet cut digits off its booking number.",
    no_channel: "The message does not say which channel it is from.",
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
      shorten_checked_in: "It takes nights from a guest who has checked in.",
      change_unsure:
        "Its dates differ from other word of this booking, and it is not certain which is newer.",
      still_listed: "This booking is cancelled here. It may be back on.",
      read_since: "A later file has given this booking in full.",
      cancelled_before:
        "It is not in your list, so there is nothing to cancel.",
      cancelled_since: "This booking has been cancelled since.",
      not_a_booking: "This is not about a booking, and was not kept.",
      not_a_room: "This product is marked as not a room.",
    },
  },
  errors: {
    item_settled: "This is already settled",
    action_not_offered: "That is no longer possible for this item",
    guest_has_arrived: "This guest has already checked in",
    already_cancelled: "This booking has been cancelled already",
    too_many_messages: "Paste at most {{limit}} messages at a time",
  },
};
