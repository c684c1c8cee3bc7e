// Format 1 remembered only that a night was closed. What it was taken for follows from the link's stays and questions.
import {
  addDays,
  earlierOf,
  laterOf,
  nightsOf,
  runsOf,
} from "../../../../rules/dates.js";
import { fingerprint } from "./questions.js";

const MARKED_DAYS = 430;

const hasNight = (dates, night) =>
  dates?.checkIn <= night && night < dates?.checkOut;

/** A dismissed question is known only by its id, which names the end of its nights. */
function wasDismissed({ id, memory }, stay, dates, night) {
  const idFor = (to) =>
    stay.status === "cancelled"
      ? fingerprint(id, "still_listed", [stay.id, to])
      : fingerprint(id, "closed_nights", to);
  return nightsOf(night, dates.checkOut).some((it) =>
    memory.dismissed?.includes(idFor(addDays(it, 1))),
  );
}

function markOf(link, ownBlocks, night) {
  const { memory, stays, questions, polledAt } = link;
  const isLive = (stay) => stay.status !== "cancelled";
  const covers = ({ from, to }) => from <= night && night < to;
  const ownBlock = (stayId) => ({
    takenFor: "own_block",
    stayId,
    since: polledAt,
  });
  if (night in (memory.echoes ?? {})) return { takenFor: "echo" };
  if (stays.some((it) => isLive(it) && hasNight(it, night))) {
    return { takenFor: "guest" };
  }
  const question = questions.find(
    (it) => it.kind !== "unreadable" && covers(it),
  );
  if (question) {
    return {
      takenFor: "doubt",
      reason: question.reason,
      stayId: question.stayIds[0],
    };
  }
  const givenUpBy = (stay) => (isLive(stay) ? stay.intake.vacated : stay);
  const former = stays.findLast(
    (it) => !it.intake.vanished && hasNight(givenUpBy(it), night),
  );
  if (former && wasDismissed(link, former, givenUpBy(former), night))
    return ownBlock();
  if (former) {
    const stayId = isLive(former) ? undefined : former.id;
    return { takenFor: "given_up", stayId, since: former.updatedAt };
  }
  const block = ownBlocks.findLast((stay) => hasNight(stay, night));
  return block || memory.inShort?.some(covers)
    ? ownBlock(block?.id)
    : { takenFor: "closure" };
}

/** The rows of `linkNights` for one link. */
export function marksOf(link, ownBlocks, today) {
  const { closed = [], echoes = {} } = link.memory;
  const last = addDays(today, MARKED_DAYS);
  const nights = new Set([
    ...closed.flatMap(({ from, to }) =>
      nightsOf(laterOf(from, today), earlierOf(to, last)),
    ),
    ...Object.keys(echoes).filter((night) => night >= today),
  ]);
  const marks = new Map(
    [...nights].map((it) => [it, markOf(link, ownBlocks, it)]),
  );
  const areAlike = (a, b) =>
    JSON.stringify(marks.get(a)) === JSON.stringify(marks.get(b));
  return runsOf(nights, areAlike).map((run) => ({
    ...run,
    ...marks.get(run.from),
  }));
}
