import { randomUUID } from "node:crypto";
import { timestamp } from "../../rules/dates.js";
import { brokenRule, linkExpired, Refusal } from "../http/refusal.js";
import { announce } from "../properties/change.js";
import { hashToken, newToken } from "../secrets.js";
import { findUser, hashPassword } from "./passwords.js";

/** The token of the first owner's link, or null once an account exists. */
export async function issueSetupToken({ db }) {
  const user = await db.selectFrom("users").select("id").executeTakeFirst();
  if (user) return null;
  const token = newToken();
  await db.deleteFrom("setupTokens").execute();
  await db
    .insertInto("setupTokens")
    .values({ tokenHash: hashToken(token) })
    .execute();
  return token;
}

/** Spends a set-up or invite token; returns the invited member, if it was an invite. */
async function redeem(trx, token, email) {
  const tokenHash = hashToken(token);
  const setup = await trx
    .deleteFrom("setupTokens")
    .where("tokenHash", "=", tokenHash)
    .returning("tokenHash")
    .executeTakeFirst();
  if (setup) return null;

  const member = await trx
    .selectFrom("members")
    .selectAll()
    .where("inviteHash", "=", tokenHash)
    .where("inviteExpiresAt", ">", timestamp())
    .executeTakeFirst();
  if (!member) throw linkExpired();
  if (member.email !== email) {
    throw new Refusal(
      403,
      "invite_for_another",
      "This invitation is for another e-mail address",
      { field: "email" },
    );
  }
  return member;
}

/** A device keeps unsent writes under the account's id, so a member who comes back takes it again. */
async function formerIdOf(trx, { propertyId, email }) {
  const former = await trx
    .deleteFrom("formerMembers")
    .where("propertyId", "=", propertyId)
    .where("email", "=", email)
    .returning("userId")
    .executeTakeFirst();
  return former?.userId;
}

/** Creates an account and returns its id. It never changes one that exists. */
export async function signUp(app, { email, password, token }) {
  if (!token && !app.settings.allowSignUp) {
    throw new Refusal(
      403,
      "sign_up_closed",
      "Sign-up needs an invitation, or the link that the server printed",
    );
  }
  const user = {
    id: randomUUID(),
    email,
    passwordHash: await hashPassword(password),
    createdAt: timestamp(),
  };
  const invited = await app.db.transaction().execute(async (trx) => {
    const member = token ? await redeem(trx, token, email) : null;
    if (await findUser(trx, email)) {
      throw brokenRule("email_taken", "This e-mail already has an account", {
        field: "email",
      });
    }
    if (member) user.id = (await formerIdOf(trx, member)) ?? user.id;
    await trx.insertInto("users").values(user).execute();
    await trx.deleteFrom("setupTokens").execute();
    if (member) {
      await trx
        .updateTable("members")
        .set({
          userId: user.id,
          status: "active",
          inviteHash: null,
          inviteExpiresAt: null,
        })
        .where("id", "=", member.id)
        .execute();
    }
    return member;
  });
  if (invited) announce(app, invited.propertyId, { topics: ["staff"] });
  return user.id;
}
