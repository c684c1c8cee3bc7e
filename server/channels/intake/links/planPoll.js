import { datesProblem, tidyReport } from "../reports/tidy.js";
import { Plan } from "./plan.js";
import { planBookings } from "./planBookings.js";
import { planNights } from "./planNights.js";
import { keyOf } from "./matchEvents.js";

/** The events that can be stays, each once, and those that cannot be made sense of. */
export function sortEvents(calendar, today) {
  const events = new Map();
  const unreadable = [...calendar.unreadable];
  const dayUse = [];
  for (const event of calendar.events.filter(({ isBlock }) => !isBlock)) {
    const { uid, checkIn, checkOut } = event;
    const isClosure = calendar.lists === "nights" && checkOut > checkIn;
    const reason = isClosure ? null : datesProblem(event);
    if (!reason) {
      events.set(`${keyOf(event)} ${checkIn} ${checkOut}`, event);
    } else if (checkOut >= today && !event.cancelled) {
      const text = [uid, `${checkIn} ~ ${checkOut}`].filter(Boolean).join("\n");
      const report = tidyReport({ ...event, externalId: event.code });
      (reason === "day_use" ? dayUse : unreadable).push({
        uid,
        reason,
        text,
        report,
      });
    }
  }
  return { ...calendar, events: [...events.values()], unreadable, dayUse };
}

/**
 * Decides what one good poll means, apart from fetching and storing.
 * `poll` has the `link`, its sorted `calendar`, its `memory`, the `stays` it may concern, `today` and
 * `now`; and for the whole round `keysByLink`, `movedAway` and `cancelledEarly`.
 */
export function planPoll(poll) {
  const { link, calendar, memory } = poll;
  const plan = new Plan(link, memory.dismissed);
  const decide = calendar.lists === "nights" ? planNights : planBookings;
  decide(plan, { ...poll, events: calendar.events });
  for (const { uid, reason, text, report } of [
    ...calendar.unreadable,
    ...calendar.dayUse,
  ]) {
    // The text holds the time of the fetch on some channels.
    const about = [reason, uid ?? text.replace(/DTSTAMP.*/, "")];
    plan.ask("unreadable", about, { details: { reason }, text, report });
  }
  plan.memory = {
    ...plan.memory,
    exported: memory.exported,
    dismissed: plan.dismissed,
  };
  return plan;
}
