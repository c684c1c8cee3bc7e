import { DAY_MS, timestamp } from "../../rules/dates.js";
import { precompiled } from "../db/precompiled.js";
import { PROPERTY_FIELDS } from "../properties/properties.js";
import { hashToken, newToken } from "../secrets.js";

const IDLE_LIMIT_MS = 90 * DAY_MS;

export async function startSession(db, userId) {
  const token = newToken();
  await db
    .deleteFrom("sessions")
    .where("expiresAt", "<", timestamp())
    .execute();
  await db
    .insertInto("sessions")
    .values({
      tokenHash: hashToken(token),
      userId,
      expiresAt: timestamp(IDLE_LIMIT_MS),
    })
    .execute();
  const { role, property, email } = await findSession(db, token);
  return { token, role, property, userId, email };
}

const readSession = precompiled((db, { tokenHash }) =>
  db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.userId")
    .leftJoin("members", "members.userId", "users.id")
    .leftJoin("properties", "properties.id", "members.propertyId")
    .select(["expiresAt", "sessions.userId", "users.email", "role"])
    .select(PROPERTY_FIELDS.map((field) => `properties.${field}`))
    .where("tokenHash", "=", tokenHash),
);

/** The caller behind a bearer token, or null. */
export async function findSession(db, token) {
  const tokenHash = hashToken(token);
  const [row] = await readSession(db, { tokenHash });
  if (!row || row.expiresAt <= timestamp()) return null;

  const { expiresAt, userId, email, role, ...property } = row;
  if (expiresAt < timestamp(IDLE_LIMIT_MS - DAY_MS)) {
    await db
      .updateTable("sessions")
      .set({ expiresAt: timestamp(IDLE_LIMIT_MS) })
      .where("tokenHash", "=", tokenHash)
      .execute()
      // A full disk must not stop the desk from reading; the next call renews.
      .catch(() => {});
  }
  return {
    tokenHash,
    userId,
    email,
    // A user with no property yet is about to create one, and will be its owner.
    role: role ?? "owner",
    property: property.id ? property : null,
    propertyId: property.id,
  };
}

/** Ends the sessions that `narrow` picks, and their live streams. */
export async function endSessions(app, narrow) {
  const ended = await narrow(app.db.deleteFrom("sessions"))
    .returning("tokenHash")
    .execute();
  for (const { tokenHash } of ended) app.live.emit(`ended:${tokenHash}`);
}
