// A house with a sweeping hanok roof and a tick, on a 100 by 100 grid.
// The app draws it, and so does scripts/drawIcons.js.
export const LOGO = [
  { fill: "#ffffff", d: "M24 46H76V80Q76 86 70 86H30Q24 86 24 80Z" },
  {
    fill: "#f97316",
    d: "M5 35Q24 38 30 16Q50 21 70 16Q76 38 95 35Q92 49 76 50H24Q8 49 5 35Z",
  },
  { fill: "#0f172a", d: "M36 68L40.5 63.5L47 70L60 57L64.5 61.5L47 79Z" },
];
