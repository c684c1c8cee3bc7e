import { SYNC_PROBLEMS } from "../../../rules/problems.js";
import findings from "./channelFindings";
import guides from "./channelGuides";
import { forwarding, mailbox, mailboxErrors } from "./channelMessages";

export default {
  findings,
  guides,
  forwarding,
  mailbox,
  syncProblems: SYNC_PROBLEMS,
  connect: "Connect",
  connectNamed: "Connect {{channel}}",
  chooseFirst: "Choose a channel",
  manage: "Manage",
  added: "Added",
  seeReservations: "See reservations",
  emptyTitle: "No channels yet",
  empty:
    "Connect Naver, NOL, Airbnb or wherever you sell, and their bookings come into one list.",
  needsRoom:
    "Add a room first, so that the channel's bookings have somewhere to go.",
  gone: "This channel is not connected.",
  notARoom: "Not a room",
  commissionOf: "{{percent}}% commission",
  roomCount_one: "1 room",
  roomCount_other: "{{count}} rooms",
  closesByHand: "Close dates by hand",
  closesByLink: "Dates close by link",
  verdict: {
    working: "Connected",
    attention: "Needs a look",
    error: "Error",
    paused: "Paused",
    unknown: "Not known",
  },
  lapsed:
    "This may be out of date, because the server has not answered for a while.",
  bookingsIn: "Bookings in",
  closuresOut: "Closing sold dates",
  moreRooms: "{{named}} and {{more}} more",
  seeDates: "See the dates",
  setUpMessages: "Set up mail and texts",
  elsewhere: {
    toClose_one: "1 date range to close on a channel",
    toClose_other: "{{count}} date ranges to close on channels",
    toReopen_one: "1 date range to reopen on a channel",
    toReopen_other: "{{count}} date ranges to reopen on channels",
    andReopen: "also {{count}} to reopen",
    unmapped: "Sold dates may still be open on",
    tellOwner:
      "Nothing closes sold dates on this channel. Close them there by hand, and tell the owner.",
  },
  noLink: {
    title: "Booking.com may offer no calendar link for {{rooms}}",
    means:
      "That is usual for a room with several units. Its bookings then come by mail and by the pushes of the Pulse app, and you close sold dates by hand.",
    next: "If so, leave its link empty, and set those up after saving.",
    setUp: "Set up mail and app pushes",
    sold: "{{room}} is sold there without a link",
  },
  layouts: {
    title: "Messages that the app has learnt",
    intro:
      "From the messages that you filled in. The labels show where each value is read.",
    shape: "The message's wording",
    confirmed: "Applies by itself",
    unconfirmed: "You check the next one",
    learnt: "Learnt {{when}}",
    askDelete: "Forget this kind of message?",
    deleteMeans:
      "The next one waits in the Inbox for you to fill in. Your reservations stay as they are.",
    deleted: "Deleted",
    fields: {
      externalId: "Booking number",
      roomCode: "Room",
      checkIn: "Check-in",
      checkOut: "Check-out",
      nights: "Nights",
      units: "Rooms or beds",
      guestName: "Guest name",
      guestPhone: "Phone",
      adults: "Adults",
      children: "Children",
      amount: "Amount",
      other: "Not used",
    },
  },
  closing: {
    byHand: "Close sold dates there by hand. The Inbox tells you which.",
  },
  routes: {
    calendar: "Calendar link",
    message: "Messages",
    file: "Files",
    feed: "Booking feed",
  },
  wayMeans: {
    calendar:
      "Dates arrive every 5 minutes. A link has no price and often no name: messages and files fill those in.",
    message:
      "Paste its texts and mails, or have them come in by themselves. You set that up next.",
    feed: "For a site or bridge that offers the open booking feed. It takes stock and rates back, too.",
  },
  support: {
    dedicated: "Layout known",
    calendar: "Standard calendar",
    general: "Layout not seen yet",
    via: "Arrives through {{channel}}",
  },
  supportMeans: {
    dedicated:
      "We know its layout from public samples. What we cannot read goes to the Inbox.",
    calendar:
      "It offers a standard calendar link. It may not list properties in Korea.",
    general:
      "We have not seen its layout. Clear messages are read, and you complete the rest in the Inbox.",
  },
  via: {
    title: "{{brand}} sells through {{channel}}",
    means:
      "There is nothing to connect here. Its bookings come from {{channel}}, wear the {{brand}} badge when the message names it, and are settled under {{channel}}.",
    open: "Open {{channel}}",
  },
  picker: {
    search: "Search {{count}} channels",
    example: "Airbnb, 야놀자, ㅇㄱㅇㄸ",
    showAll: "Show all {{count}}",
    notListed: "Not in the list?",
    noMatch: "No channel has this name. You can still connect it:",
  },
  form: {
    name: "Channel name",
    way: "Bookings arrive by",
    terms: "Account and commission",
    account: "Account code",
    accountHint:
      "The property or partner number that the channel gave you, if any.",
    commission: "Commission",
    commissionHint:
      "For settlement. Check it against your contract; enter 0 if there is none.",
    feedUrl: "Feed address",
    feedUrlHint: "The site or bridge gives you this.",
    token: "Access token",
    tokenHint: "Only if the feed asks for one.",
    keptIfEmpty: "Leave it empty to keep the saved one.",
    linkOf: "Calendar link for {{room}}",
    codeOf: "Channel's code for {{room}}",
    rooms: {
      calendar: "Paste each room's link",
      message: "What the channel calls your rooms",
      feed: "The feed's room codes",
    },
    roomsHint: {
      calendar:
        "Skip rooms that you do not sell there. The channel's menus may be worded a little differently.",
      message:
        "Not sure? Leave them: the Inbox asks once when a new name arrives. Empty the rooms that you do not sell there.",
      feed: "Exactly as the feed spells them. Empty the rooms that you do not sell there.",
    },
  },
  link: {
    reading: "Reading the link…",
    works: "The link works",
    failed: "This link could not be read",
    otherChannel: "This looks like a link of {{channel}}",
    whereToFind: "Where to find it",
    none: "No calendar link yet",
    notReadYet: "The link has not been read yet",
    retryAt: "Next try {{when}}",
  },
  found: {
    bookings_one: "1 booking",
    bookings_other: "{{count}} bookings",
    nights_one: "1 run of closed nights",
    nights_other: "{{count}} runs of closed nights",
    blocks_one: "1 block left out",
    blocks_other: "{{count}} blocks left out",
    unreadable: "{{count}} not readable",
  },
  mapping: {
    title: "Rooms",
    unsold: "Not mapped here: {{rooms}}",
    knownAs: "“{{code}}” on {{channel}}",
    add: "Map a room",
    addWithLink: "Add a room or link",
    edit: "Edit room mapping",
    editNamed: "Edit {{code}}",
    code: "Channel's room code",
    codeHint: "The room's name or code as the channel's bookings spell it.",
    room: "Your room",
    wrongRoom:
      "Do bookings land in the wrong room? Press Edit and pick the right one. Their coming stays move with it.",
    correction: {
      moves: {
        title: "Move the coming stays to {{to}}?",
        message:
          "The coming stays that “{{code}}” put in {{from}} move to {{to}}, and new ones go there too. Past stays do not move. Where {{to}} is full, they show as overbooked.",
        confirm: "Save and move",
      },
      notARoom: {
        title: "Is “{{code}}” not a room?",
        message:
          "Its new bookings are left out. Nothing is cancelled now: the Inbox asks about each coming stay that a message or file put in {{from}}.",
        confirm: "It is not a room",
      },
      toRoom: {
        title: "Put these bookings in {{to}}?",
        message:
          "The bookings of “{{code}}” that were left out go into {{to}}, and new ones too.",
        confirm: "Save and add",
      },
      dropsLink:
        "Its calendar link is removed. The stays that it brought remain.",
    },
    remove: "Remove",
    askRemove: "Remove “{{code}}”?",
    removeMeans:
      "Its reservations stay. Its calendar links stop working both ways, and new bookings under this code wait in the Inbox.",
  },
  export: {
    title: "Close sold dates on {{channel}}",
    delay:
      "{{channel}} reads our link only every 1 to 3 hours, and can still sell the room in between. For a busy date, close it there yourself too.",
    linkOf: "Our link for {{room}}",
    read: "{{channel}} read it {{age}}",
    read_long_ago: "{{channel}} last read it {{age}}, which is too long ago",
    unread: "{{channel}} has not read it yet",
    renewMeans:
      "The old link stops working at once. Until you give {{channel}} the new one, dates sold elsewhere stay open there.",
  },
  local: {
    title: "The internet cannot reach this address",
    export:
      "{{channel}} cannot read it, so close sold dates there by hand. Whoever runs this server must give it a public address (PUBLIC_URL).",
    forwarding:
      "Texts arrive only while the phone is on the server's own network. Whoever runs this server must give it a public address (PUBLIC_URL).",
  },
  renew: {
    label: "Renew",
    ask: "Replace this address?",
    done: "Renewed. Copy the new address",
  },
  sync: {
    now: "Sync now",
    done: "Synced: {{changes}}",
    recent: "Recent syncs",
    schedule: "Every 5 minutes, and 15 minutes after a failure.",
    nothingNew: "Nothing new",
    created: "{{count}} new",
    updated: "{{count}} changed",
    cancelled: "{{count}} cancelled",
    inbox: "{{count}} in the Inbox",
    times: "{{count}} times in a row",
  },
  rates: {
    ask: "From which month?",
    always: "{{percent}}% in every month",
    until: "{{percent}}% up to {{month}}",
    from: "{{percent}}% from {{month}}",
    replaces: "This replaces the {{percent}}% set from {{month}}.",
    kept: "{{percent}}% is kept from before it was disconnected. Another rate counts from this month, and earlier months stay.",
  },
  settings: {
    title: "Channel settings",
    edit: "Commission and account",
    pause: "Pause",
    pauseAsk: "Pause {{channel}}?",
    pauseMeans:
      "Its bookings stop coming into the list until you resume. The channel itself keeps selling.",
    resume: "Resume",
    disconnect: "Disconnect",
    disconnectAsk: "Disconnect {{channel}}?",
    disconnectMeans:
      "Its reservations and settlement stay. Its room mappings and links are removed, and the channel itself keeps selling.",
    disconnected: "{{channel}} is disconnected",
  },
  ways: {
    messages: "Get texts and e-mail automatically",
    messagesMean:
      "Connect your mailbox or forward booking texts: names and amounts come in with no retyping.",
    file: "Import a file",
    fileMeans:
      "Bring in the bookings you already have, from an Excel or CSV download.",
    pasteMeans: "For anything that does not come by itself: copy it and paste.",
  },
  errors: {
    ...mailboxErrors,
    channel_connected: "This channel is already connected",
    link_needs_room: "A calendar link needs a room",
    room_code_taken: "This code is mapped to another room",
    link_in_use: "This link is already connected, as “{{externalRoomCode}}”",
  },
};
