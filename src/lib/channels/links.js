/** Booking.com gives a calendar link only to a room type of one unit. */
export const mayOfferNoLink = (code, room) =>
  code === "booking" && room?.units > 1;
