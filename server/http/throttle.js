import { MINUTE_MS } from "../../rules/dates.js";
import { Refusal } from "./refusal.js";

const WINDOW_MS = 15 * MINUTE_MS;

/**
 * Counts failed attempts only. Returns `(request, attempt)`, which runs `attempt`
 * unless this caller (by address, or by `keyOf`) has failed `max` times lately.
 */
export function failureThrottle(app, { max, keyOf }) {
  const count = app.createRateLimit({
    max,
    timeWindow: WINDOW_MS,
    ...(keyOf && { keyGenerator: keyOf }),
  });
  return async (request, attempt) => {
    // Counted first and refunded after, so that a burst cannot slip past the check.
    const { isExceeded, ttlInSeconds } = await count(request);
    if (isExceeded) {
      await count(request, { refund: true });
      const minutes = Math.ceil(ttlInSeconds / 60);
      throw new Refusal(
        429,
        "too_many_attempts",
        `Too many failed attempts. Try again in ${minutes} min`,
        { minutes },
      );
    }
    const result = await attempt();
    await count(request, { refund: true });
    return result;
  };
}
