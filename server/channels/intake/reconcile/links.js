// Makes the stays agree with what each link last listed.
import { groupBy } from "es-toolkit";
import { datesProblem, tidyReport } from "../report.js";
import { cancelAsAnswered } from "./absence.js";
import { adoptStays } from "./adoption.js";
import { askOfLink, takeAnswers } from "./closedNights.js";
import { followEvents } from "./events.js";
import { keyOf } from "./match.js";
import { explainClosedNights, readClosedNights, staysOn } from "./nights.js";
import { judgeReopenedNights } from "./reopening.js";
import { datesKey, hasUid, isLive, sellAs } from "./stays.js";
import { judgeUnlistedStays } from "./unlisted.js";

const listsNights = ({ calendar }) => calendar.lists === "nights";

/** Sorts the calendar into the `events` that can be stays, `blocks`, and what cannot be made sense of. */
function sortEvents(draft, link) {
  const { calendar } = link;
  const events = new Map();
  Object.assign(link, { blocks: [], unreadable: [...calendar.unreadable] });
  Object.assign(link, {
    closed: new Set(),
    undecided: new Set(),
    reopened: new Map(),
  });
  for (const event of calendar.events) {
    const { uid, checkIn, checkOut } = event;
    const isClosure = listsNights(link) && checkOut > checkIn;
    const reason = isClosure ? null : datesProblem(event);
    if (event.isBlock) {
      link.blocks.push(event);
    } else if (!reason) {
      const key = listsNights(link) ? event.cancelled : keyOf(event);
      events.set(`${key} ${datesKey(event)}`, event);
    } else if (checkOut >= draft.today && !event.cancelled) {
      const report = tidyReport({ ...event, externalId: event.code });
      const text = `${checkIn} ~ ${checkOut}`;
      link.unreadable.push({ uid, reason, text, report });
    }
  }
  link.events = [...events.values()];
  link.keys = new Set(link.events.filter((it) => !it.cancelled).map(keyOf));
  link.isEmpty = calendar.events.length + calendar.unreadable.length === 0;
}

function askAboutUnreadable(draft, link) {
  const withoutUid = (text) => text.replace(/^UID[:;].*/im, "");
  const earlier = [...draft.askedBefore.values()].filter(
    (it) => it.linkId === link.id && it.kind === "unreadable" && it.text,
  );
  // On some sites an event has a new UID at each fetch, and is then known by the rest of its text.
  const idByText = new Map(
    earlier.map(({ id, text }) => [withoutUid(text), id]),
  );
  link.unanswered = link.unreadable.filter(({ uid, reason, text, report }) => {
    const id = idByText.get(withoutUid(text));
    const holds = reason !== "day_use";
    const stays = staysOn(draft, link).filter(
      (it) => isLive(it) && hasUid(it, uid),
    );
    const question = { ...(id && { id }), reason, text, report, holds, stays };
    const about = [reason, uid ?? text];
    return !askOfLink(draft, link, "unreadable", about, question) && holds;
  });
  // An event that could not be read may be any of the nights that seem to have reopened.
  link.isUncertain = link.unanswered.length > 0;
}

/** A link that was mapped to another room takes the guests along that are still to leave. */
function followRoom(draft, link) {
  for (const stay of staysOn(draft, link)) {
    if (stay.checkOut > draft.today) sellAs(stay, link.roomId);
  }
}

export function reconcileLinks(draft) {
  const links = draft.links.filter(({ calendar }) => calendar);
  draft.bookingByNumber = new Map(
    draft.bookings.map((it) => [it.externalId, it]),
  );
  for (const link of links) {
    followRoom(draft, link);
    cancelAsAnswered(draft, link, staysOn(draft, link));
    sortEvents(draft, link);
    askAboutUnreadable(draft, link);
    takeAnswers(draft, link);
  }

  // Absences are judged after all listings, since a stay may only have moved to another link.
  const ofBookings = links.filter((link) => !listsNights(link));
  for (const link of ofBookings) followEvents(draft, link);
  for (const link of ofBookings) judgeUnlistedStays(draft, link);

  const ofNights = links.filter(listsNights);
  for (const link of ofNights) readClosedNights(draft, link);
  for (const ofRoom of Object.values(groupBy(ofNights, (it) => it.roomId))) {
    adoptStays(draft, ofRoom);
  }
  for (const link of ofNights) explainClosedNights(draft, link);
  for (const link of ofNights) judgeReopenedNights(draft, link);
}
