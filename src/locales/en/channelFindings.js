// By the state of a finding: what is so, when it `last` worked, and what to do.
export default {
  synced: { last: "Last synced {{age}}" },
  sync_waiting: { fact: "Waiting for the first sync" },
  sync_late: {
    last: "Last synced {{age}}",
    advice: "It should sync every 5 minutes. Press Sync now.",
  },
  sync_failing: {
    fact: "Bookings cannot be fetched",
    last: "last synced {{age}}",
    advice: "Until it works, look for new bookings on the channel.",
  },
  mail: { fact: "Its mail comes in by itself", last: "last {{age}}" },
  mail_failing: {
    fact: "The mailbox cannot be read",
    last: "last mail {{age}}",
  },
  forwarded: { fact: "Its texts come in by themselves", last: "last {{age}}" },
  forwarder_silent: {
    fact: "Your phone has stopped forwarding",
    last: "last text {{age}}",
    advice: "Check the forwarding app, then send yourself a text to try it.",
  },
  paste_needed: {
    fact: "Bookings do not come in by themselves",
    last: "last message {{age}}",
    advice: "Paste each one, or connect your mailbox or forward its texts.",
  },
  no_message: {
    fact: "Waiting for the first message",
    advice:
      "Connect your mailbox or forward its texts. Until one arrives that way, paste each booking.",
  },
  no_link: {
    fact: "No calendar link, and no message comes in by itself",
    advice: "Add the room's link, or have its mail and app pushes come in.",
  },
  paused: {
    fact: "Nothing is fetched, and its messages wait in the Inbox",
    last: "last received {{age}}",
  },

  to_close: {
    fact_one: "1 date range is still on sale there",
    fact_other: "{{count}} date ranges are still on sale there",
  },
  to_reopen: {
    fact_one: "1 free date range is still closed there",
    fact_other: "{{count}} free date ranges are still closed there",
  },
  still_selling: {
    fact: "The channel keeps selling while it is paused here",
    advice: "Resume, or close sold dates there by hand.",
  },
  no_rooms: {
    fact: "No room is mapped, so sold dates stay open there",
    advice: "Map the rooms that you sell there.",
  },
  pushed: {
    fact: "Sold dates and rates are sent at once",
    last: "last {{age}}",
  },
  push_waiting: { fact: "Waiting for it to take the first dates" },
  push_failing: {
    fact: "Sold dates are not getting through",
    last: "last taken {{age}}",
    advice: "Until it works, close sold dates there by hand.",
  },
  read: { last: "It read our calendar {{age}}" },
  unread: {
    fact: "It has not read our calendar yet",
    advice:
      "Give the channel our link for each room. Until it reads that, close sold dates there by hand.",
  },
  read_long_ago: {
    last: "It last read our calendar {{age}}",
    advice:
      "Press refresh in the channel's calendar sync, and check that our link is still there.",
  },
  by_hand: {
    fact: "You close sold dates by hand",
    last: "last done {{age}}",
  },
};
