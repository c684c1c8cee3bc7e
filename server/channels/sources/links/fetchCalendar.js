import { todayIn } from "../../../../rules/dates.js";
import { callOut } from "../../../net/call.js";
import { catalogueEntry } from "../../catalogue/index.js";
import { readCalendar } from "../../readers/calendar/index.js";
import { unfold } from "../../readers/calendar/parse.js";

export const dialectOfChannel = (code) =>
  catalogueEntry(code).readers.calendar ?? "standard";

/** The calendar at `feedUrl`, or a SyncProblem. */
export async function fetchCalendar(app, feedUrl, { isUrgent, ...reading }) {
  const url = feedUrl.replace(/^webcal:/, "https:");
  const accept = "text/calendar, */*;q=0.5";
  const bytes = await callOut(app, url, { accept, isUrgent });
  // A fold can fall between the bytes of one Hangul letter, so lines are joined before decoding.
  const joined = Buffer.from(unfold(bytes.toString("latin1")), "latin1");
  return readCalendar(joined.toString(), {
    ...reading,
    today: todayIn(reading.timeZone),
  });
}

export const staysIn = ({ events }) =>
  events.filter((event) => !event.isBlock && !event.cancelled);

/** What the owner is shown of a calendar. */
export const summaryOf = (calendar) => ({
  dialect: calendar.dialect,
  lists: calendar.lists,
  stays: staysIn(calendar).length,
  blocks: calendar.events.filter((event) => event.isBlock).length,
  unreadable: calendar.unreadable.length,
});
