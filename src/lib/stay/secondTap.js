// A status move changes what lies under the finger: "Check in" becomes "Check out", or the row
// leaves the list and another guest's takes its place. The next tap there may not mean it.
const BOUNCE_MS = 1000;
const REPEAT_MS = 15_000;
// Taps this close are on the same spot: more than a finger strays, less than a desktop row's height.
const SAME_SPOT = 30;

/** `y` is where on the screen a tap was, which a keyboard, a screen reader and a dialog leave unknown. */
export function createTapJudge() {
  let last = null;
  let wentBackAt = -Infinity;
  return {
    noteMove: (y, at = Date.now()) => void (last = { y, at }),
    /** Answering no closes the question, and a second tap could land on a button behind it. */
    noteGoingBack: (at = Date.now()) => void (wentBackAt = at),
    forget: () => void (last = null),

    /** "bounce" is to be ignored, "repeat" to be asked about, and "first" is meant. */
    judge(y, at = Date.now()) {
      if (at - wentBackAt <= BOUNCE_MS) return "repeat";
      if (!last || at - last.at > REPEAT_MS) return "first";
      if (y === undefined || last.y === undefined) return "repeat";
      if (Math.abs(y - last.y) > SAME_SPOT) return "first";
      if (at - last.at > BOUNCE_MS) return "repeat";
      // Each quick tap restarts the time, so a long run of them is all ignored.
      last.at = at;
      return "bounce";
    },
  };
}

export const statusTaps = createTapJudge();
