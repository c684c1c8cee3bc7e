export default {
  lane: { unassigned: "Unassigned", clash: "{{unit}} twice" },
  left: "{{count}} free",
  takenThrough: "Taken through {{room}}",
  others: "{{count}} more",
  movesIn: "Moved here from another room",
  movesOn: "Moves to another room",
  drop: {
    free: "Free",
    givesWay: "Free once another stay changes units",
    doubt: "In doubt on {{date}}",
    full: "Full on {{date}}",
    taken: "Taken on these nights",
  },
};
