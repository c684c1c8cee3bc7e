// The secret address to which a phone forwards its texts.
import { randomUUID } from "node:crypto";
import { MESSAGE_LIMITS, pasteSchema } from "../../../../rules/mailbox.js";
import { linkBase } from "../../../http/links.js";
import { brokenRule, notFound, Refusal } from "../../../http/refusal.js";
import { checked } from "../../../http/schemas.js";
import { isLocalHostname } from "../../../net/guard.js";
import { changeProperty } from "../../../properties/change.js";
import { hashToken, newToken } from "../../../secrets.js";
import { channelOfTag } from "../../readers/messages/brands.js";
import { channelFor, connectedChannels, deliver } from "./deliver.js";
import { worthKeeping } from "./keeping.js";
import { messagesInText } from "./read.js";

// What the owner most needs to know of a request comes first.
const OUTCOMES = [
  "inbox",
  "cancelled",
  "created",
  "updated",
  "unchanged",
  "ignored",
];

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
    lastOutcome: null,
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
    lastOutcome: address.lastOutcome,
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

export const noText = () =>
  new Refusal(
    400,
    "invalid_input",
    'No text was found. Send the message as the whole body, or in a field named "text"',
    { field: "text", problem: "required" },
  );

async function messagesIn(app, property, channels, post) {
  const { text } = checked(pasteSchema, post);
  // A text can reach us hours late, so it is dated only by the time that the phone gives.
  const read = await messagesInText(app, property, text, {
    sentAt: post.receivedAt,
  });
  const codes = post.senders.map(channelOfTag);
  const sentBy = channels.find(({ code }) => codes.includes(code));
  return read.map((message) => ({
    ...message,
    channel: channelFor(message, channels, sentBy),
    trust: "forwarded",
  }));
}

/** A phone forwards everything, so only what is worth keeping goes to intake. */
async function deliverPosts(app, property, posts) {
  if (posts.length === 0) throw noText();
  const limit = MESSAGE_LIMITS.messagesInPaste;
  if (posts.length > limit) {
    const advice = `Send at most ${limit} messages at a time`;
    throw brokenRule("too_many_messages", advice, { limit });
  }
  const channels = await connectedChannels(app.db, property.id);
  const messages = [];
  for (const post of posts) {
    messages.push(...(await messagesIn(app, property, channels, post)));
  }
  const kept = await worthKeeping(app.db, channels, messages);
  const { counts, results } = await deliver(app, property.id, kept);
  // Naver's change is a new booking that replaces the old one.
  const outcomes = [...results].map(([{ report }, { outcome }]) =>
    outcome === "created" && report.replacesExternalId ? "updated" : outcome,
  );
  return {
    ...counts,
    ignored: counts.ignored + messages.length - kept.length,
    outcome: OUTCOMES.find((it) => outcomes.includes(it)) ?? "not_a_booking",
  };
}

const noteArrival = (app, property, lastOutcome) =>
  changeProperty(app, property.id, async ({ trx, now, touch }) => {
    await trx
      .updateTable("forwardingAddresses")
      .set({ lastReceivedAt: now, lastOutcome })
      .where("propertyId", "=", property.id)
      .execute();
    touch("mailbox");
  });

/** Takes what `postedTexts` found. Of a text that is not kept, only the time and outcome are stored. */
export async function takeForwarded(app, property, posts) {
  try {
    const answer = await deliverPosts(app, property, posts);
    await noteArrival(app, property, answer.outcome);
    return answer;
  } catch (error) {
    if (error instanceof Refusal)
      await noteArrival(app, property, "unreadable");
    throw error;
  }
}
