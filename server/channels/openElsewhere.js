// What may still be on sale on the channels although it is sold here.
import { todayIn } from "../../rules/dates.js";
import { countTasks, pendingByHand } from "./outbound/closeByHand.js";
import { readSetUp } from "./outbound/places.js";

/** Gives `(channelId) => { toClose, toReopen }`, the counts of ranges to set by hand on a channel of `setUp`. */
export async function taskCounter(db, property, setUp) {
  const pending = await pendingByHand(db, property, { setUp });
  return (channelId) => {
    const { places } = pending.find(({ channel }) => channel.id === channelId);
    return countTasks(places.flatMap(({ ranges }) => ranges));
  };
}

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
  const setUp = await readSetUp(db, property.id);
  const tasksOf = await taskCounter(db, property, setUp);
  const open = [];
  for (const channel of setUp.channels) {
    const { id: channelId, code: channelCode, displayName } = channel;
    const { toClose, toReopen } = tasksOf(channelId);
    const unmapped =
      !setUp.mappings[channelId]?.some(({ roomId }) => roomId) &&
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
