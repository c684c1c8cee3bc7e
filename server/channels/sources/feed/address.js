import { bookingFeedOf } from "../../stored.js";

/** What `callOut` needs for one of an open feed's addresses: "bookings" or "inventory". */
export function feedAddress(app, channel, name) {
  const { url: base, token } = bookingFeedOf(app, channel);
  const url = new URL(base);
  url.pathname = `${url.pathname.replace(/\/+$/, "")}/${name}`;
  return { url, token, accept: "application/json" };
}

/** False once the owner has paused the channel, or pointed it at another feed or account. */
export const isSameFeed = (current, asCalled) =>
  current?.sealedBookingFeed === asCalled.sealedBookingFeed &&
  current.externalAccount === asCalled.externalAccount;
