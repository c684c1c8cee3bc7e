import { randomUUID } from "node:crypto";
import { groupBy } from "es-toolkit";
import { URGENT_NOTICE_KINDS } from "../../rules/notices.js";
import { factsAbout } from "./facts.js";
import { forgetSeen } from "./unseen.js";
import { mailUrgentNotice } from "./urgentMail.js";

// More than this many at once is an import, and makes one notice.
const MOST_SINGLE_NOTICES = 3;

const isUrgent = ({ kind }) => URGENT_NOTICE_KINDS.includes(kind);

function summarise(notices) {
  const [first] = notices;
  if (isUrgent(first)) {
    return { ...first, details: { ...first.details, count: notices.length } };
  }
  const details = { booked: 0, changed: 0, cancelled: 0 };
  for (const { kind } of notices) details[kind]++;
  return { kind: "bulk", channelId: first.channelId, details };
}

function collapse(notices) {
  const groups = groupBy(notices, (it) => (isUrgent(it) ? it.kind : "routine"));
  return Object.values(groups).flatMap((group) =>
    group.length > MOST_SINGLE_NOTICES ? [summarise(group)] : group,
  );
}

/** A notice stores the names and dates as they are now, so later edits do not change it. */
async function storeNotices(change, notices) {
  for (const notice of collapse(notices)) {
    const { kind, reservationId = null, channelId = null } = notice;
    const facts = await factsAbout(change.trx, change.property.id, notice);
    const details = { ...facts, ...notice.details };
    await change.trx
      .insertInto("notices")
      .values({
        id: randomUUID(),
        propertyId: change.property.id,
        position: change.nextPosition(),
        kind,
        reservationId,
        channelId,
        details: JSON.stringify(details),
        createdAt: change.now,
      })
      .execute();
    if (isUrgent(notice)) {
      await mailUrgentNotice(change, { kind, reservationId, details });
    }
  }
  change.touch("notices");
}

/**
 * `notice` is `{ kind, reservationId?, channelId?, details? }`; staff read it, so no link or raw text.
 * Work that spans several transactions sets `change.heldNotices` to one array in each,
 * and raises what gathered there in the last.
 */
export function raiseNotice(change, notice) {
  if (notice.kind === "overbooked")
    change.beforeCommit(forgetSeen, notice.reservationId);
  if (change.heldNotices) change.heldNotices.push(notice);
  else change.beforeCommit(storeNotices, notice);
}

export const raiseStayNotice = (change, kind, stay) =>
  raiseNotice(change, {
    kind,
    reservationId: stay.id,
    channelId: stay.channelId,
  });
