// Which messages are kept when nobody chose them. A phone or a mailbox brings everything.
import { roomNameKey } from "../../../../rules/rooms.js";
import { readWhereIn } from "../../../db/batches.js";

/** `{ channelId, externalId }` of the stays and waiting bookings that have one of `numbers`. */
async function bookingsNumbered(db, channels, numbers) {
  const channelIds = channels.map(({ id }) => id);
  const readFrom = (table) =>
    readWhereIn(
      db
        .selectFrom(table)
        .select(["channelId", "externalId"])
        .where("channelId", "in", channelIds),
      "externalId",
      numbers,
    );
  return [...(await readFrom("reservations")), ...(await readFrom("bookings"))];
}

/** An unread message that has the number of a booking is about that booking, and belongs to its channel. */
function attachTo(message, channel, externalId) {
  const { report } = message;
  if (report.kind !== "unreadable") return;
  message.channel ??= channel;
  if (message.channel.id !== channel.id) return;
  message.report = { ...report, found: { ...report.found, externalId } };
}

/** Those of `messages` that have the number of a booking that we know. Each gets that number and its channel. */
async function aboutKnownBookings(db, channels, messages) {
  const numbers = messages.flatMap((message) => message.numbers);
  if (!channels.length) return [];
  const known = await bookingsNumbered(db, channels, numbers);
  return messages.filter((message) => {
    const its = known.filter((it) => message.numbers.includes(it.externalId));
    const booking =
      its.find(({ channelId }) => channelId === message.channel?.id) ?? its[0];
    // In a text with no channel and no sign of a booking, a matching number is chance.
    const isChance = !message.channel && message.likeness === "none";
    if (!booking || isChance) return false;
    const channel = channels.find(({ id }) => id === booking.channelId);
    attachTo(message, channel, booking.externalId);
    return true;
  });
}

/** The rooms that the channels sell, by our names and by theirs. One letter or digit would be in any text. */
async function roomKeysOf(db, channels) {
  if (!channels.length) return [];
  const { propertyId } = channels[0];
  const rooms = await db
    .selectFrom("rooms")
    .leftJoin("mappings", "mappings.roomId", "rooms.id")
    .select(["name", "externalRoomCode"])
    .where("rooms.propertyId", "=", propertyId)
    .where("archivedAt", "is", null)
    .execute();
  return rooms
    .flatMap(({ name, externalRoomCode }) => [name, externalRoomCode ?? ""])
    .map(roomNameKey)
    .filter((key) => key.length > 1);
}

/** Each of `messages` has its `channel`, and `channels` are the property's connected ones. Gives the same objects, in order. */
export async function worthKeeping(db, channels, messages) {
  const numbered = new Set(await aboutKnownBookings(db, channels, messages));
  const namesOurs = ({ channel, mentioned }) =>
    channel || channels.some(({ code }) => mentioned.includes(code));
  const roomKeys = await roomKeysOf(db, channels);
  // Some channels sign no text, and then only the room shows that it is ours.
  function tellsStayInOurRoom({ report }) {
    const written = roomNameKey(report.text);
    return (
      report.found?.checkOut && roomKeys.some((key) => written.includes(key))
    );
  }
  const isOurs = (message) => namesOurs(message) || tellsStayInOurRoom(message);
  return messages.filter(
    (message) =>
      message.isTaught ||
      message.likeness === "booking" ||
      (message.likeness === "likely" && isOurs(message)) ||
      numbered.has(message),
  );
}
