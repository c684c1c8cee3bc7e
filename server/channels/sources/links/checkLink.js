import { todayIn } from "../../../../rules/dates.js";
import { SyncProblem } from "../../../net/problem.js";
import { requireCatalogueEntry } from "../../channels.js";
import { findLinkUser } from "../../mappings.js";
import { readCalendarAnswer } from "../readAnswer.js";
import {
  dialectOfChannel,
  fetchCalendar,
  staysIn,
  summaryOf,
} from "./fetchCalendar.js";

const MOST_SHOWN_STAYS = 5;

function upcomingIn(calendar, today) {
  return staysIn(calendar)
    .filter(({ checkOut }) => checkOut > today)
    .sort((a, b) => a.checkIn.localeCompare(b.checkIn))
    .slice(0, MOST_SHOWN_STAYS)
    .map(({ checkIn, checkOut, guestName, code }) => ({
      checkIn,
      checkOut,
      guestName,
      code,
    }));
}

/** What a pasted link gives, or why it gives nothing. Nothing is saved. */
export async function checkLink(app, property, { code, feedUrl }) {
  requireCatalogueEntry(code);
  const { id, timeZone } = property;
  const dialect = dialectOfChannel(code);
  const usedBy = (await findLinkUser(app.db, id, feedUrl)) ?? null;
  try {
    const bytes = await fetchCalendar(app, feedUrl, { isUrgent: true });
    const today = todayIn(timeZone);
    const calendar = await readCalendarAnswer(bytes, {
      dialect,
      timeZone,
      today,
    });
    return {
      ok: true,
      usedBy,
      found: summaryOf(calendar),
      isOtherChannel: dialect !== "standard" && calendar.dialect !== dialect,
      upcoming: upcomingIn(calendar, today),
    };
  } catch (problem) {
    if (!(problem instanceof SyncProblem)) throw problem;
    return { ok: false, usedBy, problem };
  }
}
