// Takes the calendars that links have just given through intake.
import { chunk, partition, pick } from "es-toolkit";
import { todayIn } from "../../../rules/dates.js";
import { changeProperty } from "../../properties/change.js";
import { apply, saveStays } from "./apply.js";
import { findLink, linkOfPoll, setLink } from "./links.js";
import { emptyOutcome } from "./outcome.js";
import { keyOf } from "./reconcile/match.js";
import { reviewAsked } from "./reports.js";
import { changeByIntake, decide, inIntakeTurn, inSteps, run } from "./run.js";
import { isSettled } from "./settled.js";

// Small enough that the desk never waits noticeably for the lock.
const NEW_STAYS_PER_STEP = 50;

const KEPT_OF_CALENDAR = [
  "lists",
  "mayEcho",
  "closesEvenings",
  "events",
  "unreadable",
];

/** By link, the calendars that there is anything to decide on. Of the others only the time is noted. */
async function unsettledPolls(change, given) {
  const polls = new Map();
  for (const { mappingId, calendar } of given) {
    const link = await linkOfPoll(change, mappingId, calendar);
    const kept = pick(calendar, KEPT_OF_CALENDAR);
    if (await isSettled(change, link, kept)) {
      await setLink(change.trx, link.id, { polledAt: change.now });
    } else {
      polls.set(link.id, kept);
    }
  }
  return polls;
}

async function decideOnPolls(change, channel, polls) {
  const { trx } = change;
  // A link that shows another link's booking gets it as soon as that one lets it go.
  const waiting = await trx
    .selectFrom("questions")
    .select("linkId")
    .where("channelId", "=", channel.id)
    .where("reason", "=", "two_links")
    .execute();
  const news = { polls, linkIds: waiting.map(({ linkId }) => linkId) };
  return decide(change, { channelId: channel.id }, news);
}

/** Whether `calendar` lacks a coming stay that the mapping's link listed last time. */
export async function hasLostAStay(db, mappingId, calendar, today) {
  if (calendar.lists !== "bookings") return false;
  const stays = await db
    .selectFrom("links")
    .innerJoin("reservations", "reservations.linkId", "links.id")
    .innerJoin("linkStays", "linkStays.stayId", "reservations.id")
    .select("key")
    .where("mappingId", "=", mappingId)
    .where("reservations.checkOut", ">", today)
    .where("goneAt", "is", null)
    .execute();
  const listed = new Set(
    calendar.events.filter((it) => !it.cancelled).map(keyOf),
  );
  return stays.some(({ key }) => !listed.has(key));
}

/** Applies some of a channel's good polls together: `[{ mappingId, calendar }]`. Returns the counts. */
export async function applyPolls(app, channel, given) {
  const { propertyId } = channel;
  const counts = emptyOutcome();
  const steps = [
    async (change, notices) => {
      const polls = await unsettledPolls(change, given);
      if (polls.size === 0) return;
      const { changes, ...decided } = await decideOnPolls(
        change,
        channel,
        polls,
      );
      // Nothing refers to a new event's stay, so a great many of them can follow in later steps.
      const [added, others] = partition(
        changes,
        (it) => !it.before && it.stay.onLink?.key,
      );
      const [first = [], ...later] = chunk(added, NEW_STAYS_PER_STEP);
      for (const some of later)
        steps.push((next) => saveStays(next, decided.draft, some));
      if (later.length > 0) change.heldNotices = notices;
      const now = { ...decided, changes: [...others, ...first] };
      counts.inbox = await apply(change, now);
      for (const { outcome } of changes) counts[outcome]++;
    },
  ];
  await inIntakeTurn(app, propertyId, () =>
    inSteps((work) => changeProperty(app, propertyId, work), steps),
  );
  if (counts.created + counts.updated + counts.cancelled + counts.inbox > 0) {
    await reviewAsked(app, channel, { alsoUnmapped: true });
  }
  return counts;
}

const reconcileLink = (app, propertyId, { id, channelId }) =>
  changeByIntake(app, propertyId, (change) =>
    run(change, { channelId }, { linkIds: [id] }),
  );

/** Goes over what a mapping's link last listed, as it may be in another room by now. */
export async function reviewLink(
  app,
  { id: mappingId, propertyId, channelId },
) {
  const link = await findLink(app.db, mappingId);
  if (link?.polledAt)
    await reconcileLink(app, propertyId, { ...link, channelId });
}

/** A link that is paused, failing or removed brings no poll, and its blinking stays must still be asked about. */
export async function reviewMissing(app, { id: propertyId, timeZone }) {
  const links = await app.db
    .selectFrom("reservations")
    .innerJoin("links", "links.id", "reservations.linkId")
    .select(["links.id", "links.channelId"])
    .distinct()
    .where("reservations.propertyId", "=", propertyId)
    .where("checkOut", ">", todayIn(timeZone))
    .where("missing", "=", 1)
    .execute();
  for (const link of links) await reconcileLink(app, propertyId, link);
}
