import { DAY_MS, timestamp } from "../../rules/dates.js";
import { NOTICE_KINDS, withNoticeDefaults } from "../../rules/notices.js";
import { pageOf } from "../http/schemas.js";

const KEPT_MS = 90 * DAY_MS;

export async function preferencesOf(db, { userId }) {
  const { noticePreferences } = await db
    .selectFrom("members")
    .select("noticePreferences")
    .where("userId", "=", userId)
    .executeTakeFirstOrThrow();
  return withNoticeDefaults(JSON.parse(noticePreferences));
}

export async function savePreferences(db, caller, chosen) {
  const preferences = { ...(await preferencesOf(db, caller)), ...chosen };
  await db
    .updateTable("members")
    .set({ noticePreferences: JSON.stringify(preferences) })
    .where("userId", "=", caller.userId)
    .execute();
  return preferences;
}

/** Newest first, without the kinds that the caller turned off. `after` is a notice's position. */
export async function listNotices(db, caller, { after, cursor, limit }) {
  const wants = await preferencesOf(db, caller);
  const kinds = NOTICE_KINDS.filter((kind) => wants[kind]);
  if (wants.booked || wants.changed || wants.cancelled) kinds.push("bulk");
  const rows = await db
    .selectFrom("notices")
    .selectAll()
    .where("propertyId", "=", caller.propertyId)
    .where("kind", "in", ["", ...kinds])
    .where("position", ">", after)
    .$if(Boolean(cursor), (query) => query.where("position", "<", +cursor || 0))
    .orderBy("position", "desc")
    .limit(limit + 1)
    .execute();
  const notices = rows.map((row) => ({
    ...row,
    details: JSON.parse(row.details),
  }));
  return pageOf(notices, limit, (last) => String(last.position));
}

export const forgetOldNotices = (db) =>
  db
    .deleteFrom("notices")
    .where("createdAt", "<", timestamp(-KEPT_MS))
    .execute();
