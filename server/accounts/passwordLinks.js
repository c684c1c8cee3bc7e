// A forgotten password is replaced through a single-use link, which is mailed or made by an owner.
import { HOUR_MS, timestamp } from "../../rules/dates.js";
import { linkExpired } from "../http/refusal.js";
import { queueMail } from "../mail/outbox.js";
import { sendingMailboxes, sendingMailboxOf } from "../mail/send.js";
import { hashToken, newToken } from "../secrets.js";
import { hashPassword, storePassword } from "./passwords.js";

export const LINK_LIFE_MS = HOUR_MS;
// Anyone can ask for a mail, so they are limited. Those already sent still work, so nobody is locked out.
const MOST_MAILED_LINKS = 2;

export async function makePasswordLink(db, { userId, email }, base, madeBy) {
  const token = newToken();
  const expiresAt = timestamp(LINK_LIFE_MS);
  await db
    .deleteFrom("passwordLinks")
    .where("expiresAt", "<=", timestamp())
    .execute();
  await db
    .insertInto("passwordLinks")
    .values({ tokenHash: hashToken(token), userId, madeBy, expiresAt })
    .execute();
  const query = new URLSearchParams({ email, token });
  return { token, link: `${base}/app/new-password?${query}`, expiresAt };
}

/** The answer is the same for every address, so it does not reveal who has an account. */
export const canMailLinks = async ({ settings, db }) =>
  Boolean(
    settings.publicUrl &&
    (settings.smtpUrl || (await sendingMailboxes(db).executeTakeFirst())),
  );

/**
 * The owner who let a mailbox send can read its sent mail, so another owner's link must not
 * go through it. A staff link may, since an owner can make one anyway.
 */
async function mayGoByMailbox(db, { userId, propertyId, role }) {
  const mailbox = await sendingMailboxOf(db, propertyId);
  return (
    Boolean(mailbox) && (role === "staff" || mailbox.sendingAgreedBy === userId)
  );
}

const linkMail = ({ link, expiresAt }) => ({
  subject: "비밀번호 재설정 · Reset your password",
  text: [
    "1시간 안에 아래 링크에서 새 비밀번호를 정해 주세요. 요청한 적이 없다면 이 메일은 무시하셔도 됩니다.",
    "Choose a new password for the reservation desk within an hour. If you did not ask for this, ignore it.",
    link,
  ].join("\n\n"),
  expiresAt,
});

/** Does nothing if `email` has no account, or none that mail can reach. */
export const mailPasswordLink = (app, email) =>
  app.db.transaction().execute(async (trx) => {
    const now = timestamp();
    const user = await trx
      .selectFrom("users")
      .leftJoin("members", "members.userId", "users.id")
      .select(["users.id as userId", "users.email", "propertyId", "role"])
      .where("users.email", "=", email)
      .executeTakeFirst();
    if (!user) return;
    if (!app.settings.smtpUrl && !(await mayGoByMailbox(trx, user))) return;
    const mailed = await trx
      .selectFrom("passwordLinks")
      .select("tokenHash")
      .where("userId", "=", user.userId)
      .where("madeBy", "is", null)
      .where("expiresAt", ">", now)
      .execute();
    if (mailed.length >= MOST_MAILED_LINKS) return;
    const made = await makePasswordLink(trx, user, app.settings.publicUrl);
    const property = { id: user.propertyId };
    await queueMail({ app, trx, now, property }, email, linkMail(made));
  });

/** Returns the id of the account whose password it set. */
export async function redeemPasswordLink(app, { token, password }) {
  const passwordHash = await hashPassword(password);
  return app.db.transaction().execute(async (trx) => {
    const link = await trx
      .deleteFrom("passwordLinks")
      .where("tokenHash", "=", hashToken(token))
      .where("expiresAt", ">", timestamp())
      .returning("userId")
      .executeTakeFirst();
    if (!link) throw linkExpired();
    await storePassword(app, trx, { userId: link.userId, passwordHash });
    return link.userId;
  });
}
