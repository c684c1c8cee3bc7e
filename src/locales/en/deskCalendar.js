export default {
  calendar: {
    goTo: "Go to date",
    earlier: "{{count}} days earlier",
    later: "{{count}} days later",
    closed: "Closed",
    night: { free: "Free", doubt: "In doubt", full: "Full", none: "Nothing" },
    lane: { overbooked: "Overbooked", doubt: "In doubt", block: "Own block" },
    freeUnits: "Free",
    dayFree: "{{date}}, {{count}} free",
    keys: "Rooms by night. The arrow keys move, Enter opens.",
    partial:
      "Some of these dates are not on this device, so a night that looks free may be taken.",
  },
};
