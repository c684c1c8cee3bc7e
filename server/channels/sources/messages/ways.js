import { precompiled } from "../../../db/precompiled.js";
import { MAILBOX_PROBLEMS } from "../mailbox/connection.js";

const readMailed = precompiled((db, { propertyId }) =>
  db
    .selectFrom("mailboxes")
    .innerJoin("mailboxChannels", "mailboxId", "mailboxes.id")
    .select(["channelId", "errorCode"])
    .where("propertyId", "=", propertyId),
);

const readAddress = precompiled((db, { propertyId }) =>
  db
    .selectFrom("forwardingAddresses")
    .select("lastReceivedAt")
    .where("propertyId", "=", propertyId),
);

/**
 * How messages reach the property by themselves: its `mailbox`, with the channels whose mail
 * it has brought, and when the phone last forwarded any text to the present address.
 */
export async function messageWaysOf(db, propertyId) {
  const mailed = await readMailed(db, { propertyId });
  const [address] = await readAddress(db, { propertyId });
  const code = mailed[0]?.errorCode;
  return {
    mailbox: {
      problem: code && { code, message: MAILBOX_PROBLEMS[code] },
      channelIds: mailed.map(({ channelId }) => channelId),
    },
    forwardedAnyAt: address?.lastReceivedAt,
  };
}
