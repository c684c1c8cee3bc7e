import { callOut } from "../../../net/call.js";
import { catalogueEntry } from "../../catalogue/index.js";

export const dialectOfChannel = (code) =>
  catalogueEntry(code).readers.calendar ?? "standard";

/** The bytes at `feedUrl`, or a SyncProblem. `order` is `callOut`'s `isUrgent` and `rank`. */
export const fetchCalendar = (app, feedUrl, order) =>
  callOut(app, feedUrl.replace(/^webcal:/, "https:"), {
    accept: "text/calendar, */*;q=0.5",
    ...order,
  });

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
