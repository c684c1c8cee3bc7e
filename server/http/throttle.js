import { normalizeIP } from "@fastify/rate-limit";
import { MINUTE_MS } from "../../rules/dates.js";
import { Refusal } from "./refusal.js";

const WINDOW_MS = 15 * MINUTE_MS;

function tooManyAttempts(waitSeconds) {
  const minutes = Math.ceil(waitSeconds / 60);
  return new Refusal(
    429,
    "too_many_attempts",
    `Too many attempts. Try again in ${minutes} min`,
    { minutes },
  );
}

/** The counts start over when the clock is put back, which would lengthen their windows. */
const counterOf = (app, { max, keyOf = ({ ip }) => normalizeIP(ip) }) =>
  app.createRateLimit({
    max,
    timeWindow: WINDOW_MS,
    keyGenerator: (request) => `${app.clock.timesPutBack} ${keyOf(request)}`,
  });

/** A hook that refuses an address which has called `max` times lately. */
export function callThrottle(app, { max }) {
  const count = counterOf(app, { max });
  return async (request) => {
    const { isExceeded, ttlInSeconds } = await count(request);
    if (isExceeded) throw tooManyAttempts(ttlInSeconds);
  };
}

/**
 * Counts failed attempts only. Returns `(request, attempt)`, which runs `attempt`
 * unless this caller (by address, or by `keyOf`) has failed `max` times lately.
 */
export function failureThrottle(app, { max, keyOf }) {
  const count = counterOf(app, { max, keyOf });
  return async (request, attempt) => {
    // Counted first and refunded after, so that a burst cannot slip past the check.
    const { isExceeded, ttlInSeconds } = await count(request);
    if (isExceeded) {
      await count(request, { refund: true });
      throw tooManyAttempts(ttlInSeconds);
    }
    const result = await attempt();
    await count(request, { refund: true });
    return result;
  };
}
