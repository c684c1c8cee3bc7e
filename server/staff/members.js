import { randomUUID } from "node:crypto";
import { DAY_MS, timestamp } from "../../rules/dates.js";
import { makePasswordLink } from "../accounts/passwordLinks.js";
import { voidPasswordLinks } from "../accounts/passwords.js";
import { endSessions } from "../accounts/sessions.js";
import { findOwned } from "../db/owned.js";
import { brokenRule } from "../http/refusal.js";
import { queueMail } from "../mail/outbox.js";
import { NOT_SENDING } from "../mail/send.js";
import { changeProperty } from "../properties/change.js";
import { hashToken, newToken } from "../secrets.js";

export const INVITE_LIFE_MS = 7 * DAY_MS;

const present = ({ id, propertyId, userId, email, role, status, ...row }) => ({
  id,
  propertyId,
  userId,
  email,
  role,
  status,
  inviteExpiresAt: row.inviteExpiresAt,
});

export async function listMembers(db, propertyId) {
  const rows = await db
    .selectFrom("members")
    .selectAll()
    .where("propertyId", "=", propertyId)
    .orderBy("createdAt")
    .execute();
  return rows.map(present);
}

const inviteMail = (propertyName, link) => ({
  subject: `[${propertyName}] 직원 초대 · Invitation`,
  text: [
    `${propertyName} 예약 관리에 초대되었습니다. 7일 안에 아래 링크에서 계정을 만들어 주세요.`,
    `You are invited to the reservation desk of ${propertyName}. Create your account within 7 days.`,
    link,
  ].join("\n\n"),
});

/** Inviting an address again replaces its earlier link. */
export function inviteMember(app, propertyId, { email, role }, linkBase) {
  return changeProperty(app, propertyId, async (change) => {
    const { trx } = change;
    const members = await listMembers(trx, propertyId);
    const earlier = members.find((member) => member.email === email);
    if (earlier?.status === "active") {
      throw brokenRule("already_member", "This person is already a member", {
        field: "email",
      });
    }
    if (earlier) {
      await trx.deleteFrom("members").where("id", "=", earlier.id).execute();
    }

    const token = newToken();
    const member = await trx
      .insertInto("members")
      .values({
        id: earlier?.id ?? randomUUID(),
        propertyId,
        email,
        role,
        status: "invited",
        inviteHash: hashToken(token),
        inviteExpiresAt: timestamp(INVITE_LIFE_MS),
        createdAt: change.now,
      })
      .returningAll()
      .executeTakeFirst();
    const link = `${linkBase}/app/sign-up?${new URLSearchParams({ email, token })}`;
    // Without PUBLIC_URL the link's host came from a request header, which is not to be mailed.
    const mailed =
      Boolean(app.settings.publicUrl) &&
      (await queueMail(change, email, inviteMail(change.property.name, link)));
    change.touch("staff");
    return { ...present(member), token, link, mailed };
  });
}

/** A new link replaces earlier ones, which may have gone to the wrong person. */
export function makeStaffPasswordLink(app, caller, id, linkBase) {
  return changeProperty(app, caller.propertyId, async ({ trx }) => {
    const member = await findOwned(trx, "members", caller.propertyId, id);
    if (member.role !== "staff" || member.status !== "active") {
      throw brokenRule(
        "not_active_staff",
        "A password link can be made only for staff who have an account",
      );
    }
    await voidPasswordLinks(trx, member.userId);
    return makePasswordLink(trx, member, linkBase, caller.userId);
  });
}

async function keepAnOwner(trx, leaving) {
  const members = await listMembers(trx, leaving.propertyId);
  const anotherOwner = members.some(
    ({ id, role, status }) =>
      id !== leaving.id && role === "owner" && status === "active",
  );
  if (!anotherOwner) {
    throw brokenRule("last_owner", "The property needs at least one owner");
  }
}

/** The member who let the mailbox send can read its sent mail, password links included, so sending ends. */
const endSending = async ({ trx, touch }, { userId }) => {
  await trx
    .updateTable("mailboxes")
    .set(NOT_SENDING)
    .where("sendingAgreedBy", "=", userId)
    .execute();
  touch("mailbox");
};

export function changeRole(app, propertyId, id, role) {
  return changeProperty(app, propertyId, async ({ trx, touch }) => {
    const member = await findOwned(trx, "members", propertyId, id);
    if (role !== "owner") {
      await keepAnOwner(trx, member);
      await endSending({ trx, touch }, member);
    }
    // Otherwise a password link made for staff could open what is now an owner's account.
    if (role !== member.role) await voidPasswordLinks(trx, member.userId);
    await trx
      .updateTable("members")
      .set({ role })
      .where("id", "=", id)
      .execute();
    touch("staff");
    return present({ ...member, role });
  });
}

export const rememberFormerMember = (trx, { propertyId, email, userId }) =>
  trx
    .insertInto("formerMembers")
    .values({ propertyId, email, userId })
    .onConflict((conflict) =>
      conflict.columns(["propertyId", "email"]).doUpdateSet({ userId }),
    )
    .execute();

/** The account goes too: left without a property, it could set up one of its own. */
export async function removeMember(app, propertyId, id) {
  await changeProperty(app, propertyId, async ({ trx, touch }) => {
    const member = await findOwned(trx, "members", propertyId, id);
    await keepAnOwner(trx, member);
    await endSending({ trx, touch }, member);
    await endSessions({ db: trx, live: app.live }, (sessions) =>
      sessions.where("userId", "=", member.userId),
    );
    await trx.deleteFrom("members").where("id", "=", id).execute();
    await trx.deleteFrom("users").where("id", "=", member.userId).execute();
    if (member.userId) await rememberFormerMember(trx, member);
    touch("staff");
  });
}
