// What may still be on sale on the channels although it is sold here.
import { todayIn } from "../../rules/dates.js";
import { closeByHandItems } from "./outbound/closeByHand.js";
import { liveChannels, mappingsOf } from "./stored.js";

/** Gives `(channelId) => { toClose, toReopen }`, the counts of a channel's ranges to set by hand. */
export async function taskCounter(db, property) {
  const items = await closeByHandItems(db, property);
  return (channelId) => {
    const item = items.find((it) => it.channelId === channelId);
    const { toClose = 0, toReopen = 0 } = item?.details ?? {};
    return { toClose, toReopen };
  };
}

const firstListing = (db, channelId) =>
  mappingsOf(db, channelId)
    .where("roomId", "is not", null)
    .limit(1)
    .executeTakeFirst();

const comingStayOfOthers = (db, property, channelId) =>
  db
    .selectFrom("reservations")
    .select("id")
    .where("propertyId", "=", property.id)
    .where("checkOut", ">", todayIn(property.timeZone))
    .where("status", "in", ["confirmed", "checked_in"])
    .where("channelId", "is distinct from", channelId)
    .limit(1)
    .executeTakeFirst();

/** The channels that have ranges to close or reopen, and the `unmapped` ones, for which no sale can raise a task. */
export async function openElsewhere(db, property) {
  const tasksOf = await taskCounter(db, property);
  const channels = await liveChannels(db)
    .where("propertyId", "=", property.id)
    .orderBy("createdAt")
    .orderBy("code")
    .execute();
  const open = [];
  for (const channel of channels) {
    const { id: channelId, code: channelCode, displayName } = channel;
    const { toClose, toReopen } = tasksOf(channelId);
    const unmapped =
      !(await firstListing(db, channelId)) &&
      Boolean(await comingStayOfOthers(db, property, channelId));
    if (toClose + toReopen === 0 && !unmapped) continue;
    open.push({
      channelId,
      channelCode,
      channelName: displayName,
      toClose,
      toReopen,
      unmapped,
    });
  }
  return open;
}
