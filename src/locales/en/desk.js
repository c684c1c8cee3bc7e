import calendar from "./deskCalendar.js";
import form from "./deskForm.js";
import list from "./deskList.js";
import money from "./deskMoney.js";

export default {
  ...calendar,
  ...form,
  ...list,
  money,
  none: "None",
  channel: "Channel",
  someChannel: "a channel",
  removedRoom: "a removed room",
  unnamedGuest: "Name not given",
  aboutAmount: "About {{amount}}",
  netAmount: "{{amount}} net",
  call: "Call {{guest}}",
  queued: "Kept on this device. It is sent when the server is back.",
  keptHere: "Kept on this device.",
  alreadyListed:
    "This booking was already on the list ({{guest}}), so it was not added twice.",
  alreadyCancelled:
    "This booking is on the list as cancelled ({{guest}}), and holds no room. Check it on the channel.",
  noRooms: "Add a room first. Reservations go into rooms.",
  noRoomsForStaff: "There are no rooms yet. Ask the owner to add them.",
  addRoom: "Add a room",
  field: {
    source: "Source",
    roomId: "Room",
    units: "Rooms or beds",
    unit: "Unit",
    unitNames: "Unit",
    releasedFrom: "Released",
    checkIn: "Check-in",
    checkOut: "Check-out",
    guestName: "Guest name",
    guestPhone: "Phone",
    adults: "Adults",
    children: "Children",
    amount: "Amount",
    paidAmount: "Paid amount",
    refundedAmount: "Refunded",
    paymentMethod: "Payment method",
    payBy: "Pay by",
    discountId: "Discount",
    externalId: "Booking number",
    soldVia: "Sold through",
    channelId: "Channel",
    requests: "Guest's requests",
    memo: "Memo",
    status: "Status",
  },
  payment: {
    cash: "Cash",
    card: "Card",
    transfer: "Transfer",
    channel: "Through the channel",
  },
  flag: {
    overbooked: "Overbooked",
    unitClash: "Unit taken twice",
    pending: "Pending",
    missing: "Missing from channel",
    unconfirmed: "Not confirmed yet",
  },
  flagMeans: {
    unitClash:
      "Another guest has the same room or bed number on one of these nights. Move one of the two to another number.",
    overbooked:
      "On at least one of these nights the room is sold twice, by itself or as part of the whole house. One stay has to move or be cancelled.",
    pending:
      "{{channel}} has not confirmed this yet, often while it waits for a deposit. The nights are held meanwhile.",
    missing:
      "{{channel}} no longer lists this stay. It may be cancelled, or the channel's calendar may be faulty. The nights are held meanwhile.",
    unconfirmed:
      "The last change is only on this device. The server checks it as soon as it can be reached.",
  },
  move: {
    checked_in: "Check in",
    checked_out: "Check out",
    cancelled: "Cancel reservation",
    no_show: "Mark no-show",
  },
  moved: {
    checked_in: "Checked in: {{guest}}",
    checked_out: "Checked out: {{guest}}",
    cancelled: "Reservation cancelled: {{guest}}",
    no_show: "Marked as a no-show: {{guest}}",
  },
  done: { checked_in: "Checked in", checked_out: "Checked out" },
  ask: {
    keep: "Go back",
    cancel: {
      title: "Cancel this reservation?",
      message: "{{guest}}, {{dates}}. The nights go back on sale.",
    },
    cancelChannel: {
      title: "Cancel this reservation?",
      message:
        "{{guest}}, {{dates}}. This does not cancel it on {{channel}}: do that there too. The nights go back on sale.",
    },
    noShow: {
      title: "Mark as a no-show?",
      message:
        "{{guest}} is booked for {{dates}}. The dates and the amount stay as they are.",
    },
    checkIn: {
      title: "Check in {{guest}} too?",
      message: "Booked for {{dates}}. This asks in case of a second tap.",
    },
    checkOut: {
      title: "Check out {{guest}} now?",
      message: "Booked for {{dates}}. This asks in case of a second tap.",
    },
    owingCheckIn: {
      title: "Check in {{guest}}",
      message: "{{place}}",
    },
    owingCheckOut: {
      title: "Check out {{guest}}",
      message: "{{place}}",
    },
    earlyCheckIn: {
      title: "Check in before the arrival date?",
      message: "{{guest}} is booked for {{dates}}.",
    },
    earlyCheckOut: {
      title: "Check out early?",
      message:
        "{{guest}} is booked for {{dates}}. The dates and the amount stay as they are.",
    },
    release: {
      title: "Release the remaining nights?",
      message: "{{means}} The reservation's dates and amount stay as they are.",
    },
    undo: {
      title: "Undo the {{what}}?",
      message: "{{guest}}, {{dates}}, goes back to “{{status}}”.",
    },
    undoFreed: {
      title: "Undo the {{what}}?",
      message:
        "{{guest}}, {{dates}}, goes back to “{{status}}” and takes the nights again, if they are still free.",
    },
  },
  release: {
    action: "Release the remaining nights",
    confirm: "Release {{nights}}",
    with: {
      checked_out: "Check out and release {{nights}}",
      no_show: "Mark no-show, release {{nights}}",
    },
    without: {
      checked_out: "Check out, keep the nights",
      no_show: "Mark no-show, keep the nights",
    },
    means: "The nights from {{date}} on go back on sale.",
    onChannel:
      "{{channel}} still has them as sold: change the booking there to sell them on {{channel}} too.",
    mayBeTwo:
      "Check there first that no other guest arrives on them: a calendar can show two as one stay.",
    keepMeans: "Nobody else can book them. You can release them later.",
    done: "The remaining nights are back on sale.",
    from: "Released from {{date}}",
    nights: "The nights from {{date}} on",
  },
  undo: {
    action: {
      checked_in: "Undo check-in",
      checked_out: "Undo check-out",
      cancelled: "Undo cancellation",
      no_show: "Undo no-show",
    },
    what: {
      checked_in: "check-in",
      checked_out: "check-out",
      cancelled: "cancellation",
      no_show: "no-show",
    },
    done: {
      checked_in: "Check-in undone: {{guest}}",
      checked_out: "Check-out undone: {{guest}}",
      cancelled: "Cancellation undone: {{guest}}",
      no_show: "No-show undone: {{guest}}",
    },
    notDone: "Not undone",
    anyway: "Undo anyway",
    refused: {
      room_full:
        "{{room}} is now taken on {{date, day}}. Free that night first.",
      changed_elsewhere: "The reservation has changed since. Look at it first.",
      cancelled_on_channel:
        "{{channel}} has cancelled it too. Enter a new reservation if the guest is coming.",
    },
  },
  units: {
    unassigned: "Unassigned",
    someUnassigned: "{{count}} unassigned",
    unassignedMeans:
      "No single room or bed is free for all of these nights. Use Move to change to another one from a date on, or move the guest who is in the way.",
    from: "{{place}} from {{date}}",
    then: "Then",
    pickOther: "Choose another unit",
  },
  moving: {
    action: "Move",
    title: "Move the guest",
    confirm: "Move",
    anyway: "Move anyway",
    keeps: "The dates and the amount stay as they are.",
    keepsOnChannel:
      "The dates and the amount stay as they are, and {{channel}} is not told.",
    nights: "Nights to move",
    whole: "Whole stay",
    part: "From a date on",
    firstNight: "First night in the new room",
    replaces: "This replaces the move to {{place}} on {{date}}.",
    to: "Move to",
    full: "Full on {{date}}",
    tooFew: "Fewer than {{units}} left on {{date}}",
    sameRoom: "Same room, another unit",
    holds: "up to {{most}}",
    tooSmall: "only up to {{most}}, and they are {{party}}",
    noneFree: "No other room is free on all of these nights.",
    howMany: "How many",
    anyUnit: "Any free one",
    pickUnits: "Choose up to {{units}}, or none to have them assigned.",
    swapUnits: "Tap the one to give up, then the one to take.",
    givesWay: "The booking that has {{names}} now gets another unit.",
    done: "{{guest}} moved to {{place}}",
    doneFrom: "{{guest}} moves to {{place}} from {{date}}",
  },
  drop: {
    action: "Drop one",
    title: "Drop one from this booking?",
    means: "It goes back on sale for all of the nights.",
    meansFrom: "It goes back on sale from {{date}} on.",
    which: "Which one goes",
    amountStays:
      "The amount stays as it is. To refund a part, lower it with Edit, then record the refund.",
    done: "One dropped. The booking now has {{left}}.",
  },
  clash: {
    sharing: "{{room}} and {{others}} cannot both be sold for one night.",
    closure: "You closed {{room}} {{dates}}, which closes this room too",
    pickRoomFrom:
      "These rooms are free from {{date}} on, and the nights before stay where they are. The channel is not told of the move, so let the guest know.",
    movePart: "Move part",
  },
  detail: {
    stay: "Stay",
    payment: "Payment",
    history: "History",
    discounted: "Included in the amount",
    netMeans:
      "The channel gave this amount with its commission already taken off.",
    locked:
      "The dates and all else that {{channel}} sent change only there. Edit fills in the rest.",
    byHand: "Entered by hand. {{channel}} has not told of it yet.",
    addNights: "Add nights",
    toInbox: "Settle it in the Inbox",
    tellOwner: "Please tell the owner.",
  },
  feed: {
    title: "Is this one guest's stay?",
    why: "{{channel}}'s calendar says only which nights are closed. Correct the stay if it was read wrongly.",
    split: {
      action: "Split into two stays",
      date: "The second guest arrives",
      confirm: "Split",
      done: "Split into two stays",
    },
    join: {
      before: "Join with the stay before",
      after: "Join with the stay after",
      title: "Join these stays?",
      message: "This stay and the one for {{dates}} become one guest's stay.",
      confirm: "Join",
      done: "Joined into one stay",
    },
    ownBlock: {
      action: "This is my own block",
      title: "No guest on these nights?",
      message:
        "{{dates}} no longer counts as a reservation, and these nights go back on sale here.",
      confirm: "It is my own block",
    },
  },
  ownBlock: {
    label: "Own block",
    title: "Your own block on {{channel}}",
    means:
      "These nights were closed on the channel with no guest. They take no room here, so you can still book them.",
    forStaff:
      "The owner blocked these nights on {{channel}}. They take no room here, so you can still book them.",
    undo: "Undo the block",
    undoMeans:
      "Is a guest coming after all? Undoing makes these nights a reservation from {{channel}}.",
    ended:
      "The block has ended: its nights have passed, or are no longer blocked on {{channel}}.",
    marked: "Marked as your own block",
    undone: "These nights are now a reservation",
  },
  inputs: {
    title: "Messages and rows that made it",
    route: {
      message: "Message",
      file: "Row of a channel's file",
      feed: "Booking feed",
      list: "Row of your own list",
      hand: "Entered by hand",
    },
    wrongRoom: "Wrong room? Check the mapping",
  },
  history: {
    by: { system: "Automatic", import: "Imported list" },
    created: "Booked: {{facts}}",
    status: "Status changed from {{from}} to {{to}}",
    changed: "{{field}} changed from “{{from}}” to “{{to}}”",
    set: "{{field}} set to “{{to}}”",
    cleared: "{{field}} “{{from}}” removed",
    overbooked: { on: "Found to be overbooked", off: "No longer overbooked" },
    pending: {
      on: "Waiting for the channel to confirm",
      off: "No longer waiting for the channel",
    },
    missing: {
      on: "The channel stopped listing it",
      off: "No longer marked as missing",
    },
    unitClash: {
      on: "Another guest has the same unit",
      off: "No other guest has its unit any more",
    },
    unitPinned: {
      on: "The unit was chosen, and will not change by itself",
      off: "The unit is assigned automatically again",
    },
    discountId: {
      on: "A discount now applies",
      off: "The discount no longer applies",
    },
    channelId: {
      on: "Filed under the channel that sold it",
      off: "No longer filed under a channel",
    },
    movedWhole: "The whole stay moved from {{from}} to {{to}}",
    moveMade: "From {{date}} on: {{place}}",
    moveGone: "No longer moves to {{place}} on {{date}}",
    released: {
      on: "The nights from {{date}} on were released",
      off: "The nights from {{date}} on are held again",
    },
    amountIsNet: {
      on: "The amount is now net of commission",
      off: "The amount now includes commission",
    },
  },
  note: {
    other: "Details updated",
    vanished: "It left the channel's calendar.",
    returned: "It came back in the channel's calendar.",
    nights_reopened: "The channel opened these nights again.",
    split: "One stay was split into two.",
    joined: "Two stays were joined into one.",
    own_block: "These nights were the owner's own block, not a guest.",
    taken_over: "A booking with the guest's details took over these nights.",
    replaced: "Replaced by booking {{externalId}}.",
    replaces: "Replaces booking {{externalId}}.",
    restored: "The reservation was restored.",
    moved: "Moved, with the same dates and amount.",
    undone: "The status change before was undone.",
    foreign_amount:
      "The channel gave {{amount}}, which is not the property's currency.",
    imported: "Imported from a file.",
  },
  errors: {
    unknown: "{{message}}",
    refund_over_paid: "The refund cannot be more than was paid",
    release_too_early:
      "Nights can be released only after a check-out or a no-show",
    not_movable: "A cancelled reservation cannot be moved",
    move_outside_stay:
      "The reservation no longer has the night of {{date, day}}",
    nothing_to_undo: "Nobody here set this status, so there is nothing to undo",
    cancelled_on_channel:
      "The channel has cancelled it too. Enter a new reservation if the guest is coming",
    set_by_channel: "This comes from the channel and cannot be edited here",
    not_from_closed_nights:
      "This stay can no longer be split, joined or marked as a block",
    cancel_of_listed:
      "Not cancelled: this booking turned out to be on the list already. Apply again only if the guest is not coming",
    number_taken: "Another reservation has this booking number",
    status_move: "The reservation's status no longer allows this",
    no_show_too_early: "A no-show can be marked only after the check-in date",
  },
};
