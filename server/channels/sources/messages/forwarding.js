// The secret address to which a phone forwards its texts.
import { randomUUID } from "node:crypto";
import { linkBase } from "../../../http/links.js";
import { notFound } from "../../../http/refusal.js";
import { isLocalHostname } from "../../../net/guard.js";
import { changeProperty } from "../../../properties/change.js";
import { hashToken, newToken } from "../../../secrets.js";
import { channelFor, connectedChannels, deliver } from "./deliver.js";
import { worthKeeping } from "./keeping.js";
import { messagesInText } from "./read.js";

const addressOf = (db, propertyId) =>
  db
    .selectFrom("forwardingAddresses")
    .selectAll()
    .where("propertyId", "=", propertyId)
    .executeTakeFirst();

function issueAddress(app, propertyId, { isRenewal }) {
  const token = newToken();
  const secret = {
    tokenHash: hashToken(token),
    sealedToken: app.vault.seal(token),
    lastReceivedAt: null,
  };
  return changeProperty(app, propertyId, async ({ trx, touch }) => {
    await trx
      .insertInto("forwardingAddresses")
      .values({ id: randomUUID(), propertyId, ...secret })
      .onConflict((conflict) =>
        isRenewal
          ? conflict.column("propertyId").doUpdateSet(secret)
          : conflict.doNothing(),
      )
      .execute();
    if (isRenewal) touch("mailbox");
    return addressOf(trx, propertyId);
  });
}

/** The address is made when it is first asked for. Renewing it ends the old one. */
export async function showAddress(request, { isRenewal = false } = {}) {
  const { server: app, caller } = request;
  const address =
    (!isRenewal && (await addressOf(app.db, caller.propertyId))) ||
    (await issueAddress(app, caller.propertyId, { isRenewal }));
  const base = linkBase(request);
  return {
    url: `${base}/forward/${app.vault.open(address.sealedToken)}`,
    reachable: !isLocalHostname(new URL(base).hostname),
    lastReceivedAt: address.lastReceivedAt,
  };
}

export async function propertyOfAddress(db, token) {
  const property = await db
    .selectFrom("forwardingAddresses")
    .innerJoin("properties", "properties.id", "propertyId")
    .selectAll("properties")
    .where("tokenHash", "=", hashToken(token))
    .executeTakeFirst();
  if (!property) throw notFound();
  return property;
}

/** A phone forwards everything, so only what reads as a booking is kept. */
export async function takeForwarded(app, property, { text, receivedAt }) {
  // A text can reach the forwarder hours late, so the time at which it comes is no date of its own.
  const read = await messagesInText(app, property, text, {
    sentAt: receivedAt,
  });
  const channels = await connectedChannels(app.db, property.id);
  const messages = read.map((message) => ({
    ...message,
    channel: channelFor(message, channels),
    trust: "forwarded",
  }));
  const bookings = await worthKeeping(app.db, channels, messages);
  const { counts } = await deliver(app, property.id, bookings);

  await changeProperty(app, property.id, async ({ trx, now, touch }) => {
    await trx
      .updateTable("forwardingAddresses")
      .set({ lastReceivedAt: now })
      .where("propertyId", "=", property.id)
      .execute();
    touch("mailbox");
  });
  return { ...counts, ignored: counts.ignored + read.length - bookings.length };
}
