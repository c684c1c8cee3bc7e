import { randomBytes, scrypt, timingSafeEqual } from "node:crypto";
import { promisify } from "node:util";
import { brokenRule, Refusal } from "../http/refusal.js";
import { endSessions } from "./sessions.js";

// One of OWASP's scrypt settings, the one that needs only 16 MB.
const COST = { N: 2 ** 14, r: 8, p: 5 };

const derive = (password, salt, cost) =>
  promisify(scrypt)(password.normalize("NFKC"), salt, 32, cost);

export async function hashPassword(password) {
  const salt = randomBytes(16).toString("base64url");
  const key = (await derive(password, salt, COST)).toString("base64url");
  return ["scrypt", COST.N, COST.r, COST.p, salt, key].join("$");
}

async function isPasswordOf(user, password) {
  if (!user) {
    // As slow as a wrong password, so that timing does not reveal who has an account.
    await hashPassword(password);
    return false;
  }
  const [, N, r, p, salt, key] = user.passwordHash.split("$");
  const derived = await derive(password, salt, { N: +N, r: +r, p: +p });
  return timingSafeEqual(derived, Buffer.from(key, "base64url"));
}

export const findUser = (db, email) =>
  db
    .selectFrom("users")
    .selectAll()
    .where("email", "=", email)
    .executeTakeFirst();

export async function authenticate(db, { email, password }) {
  const user = await findUser(db, email);
  if (await isPasswordOf(user, password)) return user;
  throw new Refusal(401, "wrong_sign_in", "Wrong e-mail or password");
}

/** Deletes the links for this account, and those that it made for others as an owner. */
export const voidPasswordLinks = (db, userId) =>
  db
    .deleteFrom("passwordLinks")
    .where((row) => row.or({ userId, madeBy: userId }))
    .execute();

/** A new password ends the account's password links, and all its sessions but `keptSession`. */
export async function storePassword(
  { live },
  trx,
  { userId, passwordHash, keptSession = "" },
) {
  await trx
    .updateTable("users")
    .set({ passwordHash })
    .where("id", "=", userId)
    .execute();
  await voidPasswordLinks(trx, userId);
  await endSessions({ db: trx, live }, (sessions) =>
    sessions.where("userId", "=", userId).where("tokenHash", "!=", keptSession),
  );
}

async function setPassword(app, userId, password, keptSession) {
  const passwordHash = await hashPassword(password);
  await app.db
    .transaction()
    .execute((trx) =>
      storePassword(app, trx, { userId, passwordHash, keptSession }),
    );
}

export async function changePassword(app, caller, { current, next }) {
  if (!(await isPasswordOf(await findUser(app.db, caller.email), current))) {
    throw brokenRule("wrong_password", "The current password is wrong", {
      field: "current",
    });
  }
  await setPassword(app, caller.userId, next, caller.tokenHash);
}

export async function resetPassword(app, email) {
  const user = await findUser(app.db, email.trim().toLowerCase());
  if (!user) throw new Error(`No account has the e-mail address "${email}".`);
  const password = randomBytes(9).toString("base64url");
  await setPassword(app, user.id, password);
  return password;
}
