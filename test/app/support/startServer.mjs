// The real server on loopback, for the app under test to call.
import { addDays, todayIn } from "../../../rules/dates.js";
import { addOwner, PASSWORD, startServer } from "../../../standIns/desk.js";
import { startStandInChannel } from "../../../standIns/standInChannel.js";

/** One for each platform, since they run at the same time. */
async function addProperty(app, standIn) {
  const owner = await addOwner(app);
  const today = todayIn(owner.property.timeZone);
  const room = await owner.addRoom({ units: 2 });
  const stay = await owner.book(room, today, addDays(today, 2), {
    guestName: "Mina Seo",
  });
  const feed = standIn.addFeed();
  feed.publish({
    id: "F-1",
    status: "confirmed",
    roomCode: "Attic",
    guestName: "Jun Park",
    checkIn: addDays(today, 3),
    checkOut: addDays(today, 4),
  });
  const channel = await owner.post("/channels", {
    code: "ddnayo",
    externalAccount: "A1",
    commissionPct: 10,
    bookingFeed: { url: feed.url },
  });
  await owner.post(`/channels/${channel.id}/sync?wait=true`);
  return {
    email: owner.email,
    password: PASSWORD,
    stayId: stay.id,
    channelId: channel.id,
  };
}

export default async function start() {
  globalThis.cleanUps = [];
  const scope = { after: (cleanUp) => globalThis.cleanUps.unshift(cleanUp) };
  const app = await startServer(scope);
  const standIn = await startStandInChannel(scope);
  process.env.TEST_SERVER = JSON.stringify({
    url: await app.listen({ port: 0, host: "127.0.0.1" }),
    ios: await addProperty(app, standIn),
    android: await addProperty(app, standIn),
  });
}
