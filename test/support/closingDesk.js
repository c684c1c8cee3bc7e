// A channel desk with shortcuts for what is to be closed elsewhere.
import { pushesInHand } from "../../server/channels/outbound/push.js";
import { on, openChannelDesk } from "../../standIns/channelDesk.js";

const short = (from, to) => `${from.slice(5)}/${to.slice(5)}`;

/** A task in few words: "naver close Ocean A 07-10/07-12 to 2 again". */
const inBrief = (code, range) =>
  [
    `${code} ${range.change} ${range.roomName} ${short(range.from, range.to)}`,
    range.units > 1 && range.available > 0 && `to ${range.available}`,
    range.isRecheck && "again",
  ]
    .filter(Boolean)
    .join(" ");

export async function openClosingDesk(t, options) {
  const desk = await openChannelDesk(t, options);
  const items = async () => (await desk.get("/inbox?kind=close_by_hand")).items;

  async function sellOn(code, room = desk.room, more = {}) {
    const { id } = await desk.connect(code, more);
    return desk.post(`/channels/${id}/mappings`, {
      externalRoomCode: room.name,
      roomId: room.id,
    });
  }

  async function sellOnFeed(rooms = [desk.room]) {
    const feed = desk.standIn.addFeed();
    const bookingFeed = { url: feed.url };
    for (const room of rooms) await sellOn("ddnayo", room, { bookingFeed });
    return {
      ...feed,
      refusePushes: (refuses) =>
        feed.inventory.misbehave(refuses ? "error" : null),
      lastPush: () =>
        feed.pushes
          .at(-1)
          .nights.map(({ date, available }) => `${date.slice(5)} ${available}`),
    };
  }

  return {
    ...desk,
    sellOn,
    sellOnFeed,
    items,
    take: (span, room = desk.room, more = {}) =>
      desk.book(room, ...Object.values(on(span)), more),
    pause: async (code, status = "paused") =>
      desk.patch(`/channels/${(await desk.connect(code)).id}`, { status }),
    async push(afterMs = 0) {
      desk.clock.advance(afterMs);
      await desk.app.jobs.run("pushes");
      await pushesInHand(desk.app);
    },
    todo: async () =>
      (await items()).flatMap(({ channelCode, details }) =>
        details.ranges.map((range) => inBrief(channelCode, range)),
      ),
    causes: async () =>
      (await items()).map(({ channelCode, details: { reason, cause } }) =>
        `${channelCode} ${reason} ${cause ?? ""}`.trim(),
      ),
    /** Presses Done on the first item. */
    async done(rangeIds, client = desk) {
      const [{ id }] = await items();
      await client.post(`/inbox/${id}/resolve`, { action: "done", rangeIds });
    },
    async reminders() {
      await desk.app.jobs.run("byHand");
      return (await desk.get("/notices")).items
        .filter(({ kind }) => kind === "close_by_hand")
        .map(({ details }) => short(details.checkIn, details.checkOut));
    },
  };
}
