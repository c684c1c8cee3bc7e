import { channelsById, shownReservation } from "../reservations/stored.js";

/** The names and dates that a notice shows of its stay, or else of its channel. */
export async function factsAbout(db, propertyId, { reservationId, channelId }) {
  if (reservationId) {
    const stay = await shownReservation(db, propertyId, reservationId);
    const { guestName, roomName, checkIn, checkOut, channelCode, channelName } =
      stay;
    return { guestName, roomName, checkIn, checkOut, channelCode, channelName };
  }
  const channel = (await channelsById(db, propertyId)).get(channelId);
  return { channelCode: channel?.code, channelName: channel?.displayName };
}
