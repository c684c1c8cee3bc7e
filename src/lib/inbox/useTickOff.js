import { useEffect, useState } from "react";
import { useResolve } from "../api/inbox";

// Rows keep their places this long after Done, so that a double tap ticks off nothing unseen.
const HOLD_MS = 1200;

const sayNothing = () => {};

/** A close-by-hand item's `ranges`, and a way to mark some as done. */
export function useTickOff(item) {
  const resolve = useResolve(item);
  const [held, setHeld] = useState(null);
  useEffect(() => {
    if (!held) return;
    const timer = setTimeout(() => setHeld(null), HOLD_MS);
    return () => clearTimeout(timer);
  }, [held]);
  const ranges = held?.ranges ?? item.details.ranges;

  async function tickOff(some) {
    const rangeIds = some.map(({ id }) => id);
    const isLast = rangeIds.length >= item.details.ranges.length;
    await resolve("done", { rangeIds }, isLast ? undefined : sayNothing);
    setHeld((before) => ({
      ranges,
      tickedIds: [...(before?.tickedIds ?? []), ...rangeIds],
    }));
  }

  const isTicked = ({ id }) => Boolean(held?.tickedIds.includes(id));
  return { ranges, isTicked, tickOff };
}
