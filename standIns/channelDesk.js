// A desk with one room, a stopped clock and stand-in channels, for tests of intake.
import { catalogueEntry } from "../server/channels/catalogue/index.js";
import { applyReports } from "../server/channels/intake/index.js";
import { freezeClock, openDesk } from "./desk.js";
import { startStandInChannel } from "./standInChannel.js";

/** "07-10/07-12" as dates in 2027. */
export function on(span, more) {
  const [checkIn, checkOut] = span.split("/").map((day) => `2027-${day}`);
  return { checkIn, checkOut, ...more };
}

export const NOT_YET_ON_SALE = {
  checkIn: "2028-07-01",
  checkOut: "2029-01-01",
};

/** The same dates, on a link that lists bookings. */
export const CHANNEL_BLOCK = { ...NOT_YET_ON_SALE, isBlock: true };

// An export with nothing to close has one night of 2020.
const spansIn = (calendar) =>
  [
    ...calendar.matchAll(
      /DTSTART\D+(?!2020)\d{4}(\d\d)(\d\d)\s+DTEND\D+\d{4}(\d\d)(\d\d)/g,
    ),
  ].map(([, ...parts]) => `${parts[0]}-${parts[1]}/${parts[2]}-${parts[3]}`);

/** A stay in few words: "07-10/07-12 cancelled missing". A confirmed one is only its dates. */
const inBrief = (stay) =>
  [
    `${stay.checkIn.slice(5)}/${stay.checkOut.slice(5)}`,
    stay.status !== "confirmed" && stay.status,
    ...["missing", "overbooked", "pending"].filter((flag) => stay[flag]),
  ]
    .filter(Boolean)
    .join(" ");

export async function openChannelDesk(t, { now, units, ...options } = {}) {
  const clock = freezeClock(t, now ?? "2027-07-01T12:00:00+09:00");
  const desk = await openDesk(t, options);
  const room = await desk.addRoom({ units });
  const standIn = await startStandInChannel(t);
  const channels = new Map();

  async function connect(code, more) {
    if (!channels.has(code)) {
      const displayName = code === "other" ? "Hanok Stays" : undefined;
      channels.set(
        code,
        await desk.post("/channels", { code, displayName, ...more }),
      );
    }
    return channels.get(code);
  }
  const sync = (channel) => desk.post(`/channels/${channel.id}/sync?wait=true`);

  /** `list(events)` makes the link list them, and syncs. */
  async function link(
    code,
    linkedRoom = room,
    calendar = standIn.addCalendar(
      catalogueEntry(code).readers.calendar ?? "standard",
    ),
  ) {
    const channel = await connect(code);
    const mapping = await desk.post(`/channels/${channel.id}/mappings`, {
      externalRoomCode: calendar.url.split("/").at(-1),
      roomId: linkedRoom.id,
      feedUrl: calendar.url,
    });
    const readExport = () => desk.get(new URL(mapping.exportUrl).pathname);
    return {
      channel,
      mapping,
      calendar,
      sync: () => sync(channel),
      list(events) {
        calendar.events = events;
        return sync(channel);
      },
      /** Lists `spans` as closed nights, beside the dates that are not yet on sale. */
      close(...spans) {
        calendar.events = [...spans.map((span) => on(span)), NOT_YET_ON_SALE];
        return sync(channel);
      },
      readExport,
      /** Reads our export as the channel would, and gives its ranges as "07-10/07-12". */
      exported: async () => spansIn(await readExport()),
    };
  }

  async function feed(code = "ddnayo") {
    const served = standIn.addFeed();
    const channel = await connect(code, {
      externalAccount: "A1",
      bookingFeed: { url: served.url },
    });
    return {
      channel,
      send(...bookings) {
        served.publish(
          ...bookings.map((it) => ({
            status: "confirmed",
            roomCode: room.name,
            ...it,
          })),
        );
        return sync(channel);
      },
    };
  }

  /** Hands intake what a reader would have made of a message, or of a file with `route: "file"`. */
  async function report(code, reports, more) {
    const { id } = await connect(code);
    const channel = await desk.app.db
      .selectFrom("channels")
      .selectAll()
      .where("id", "=", id)
      .executeTakeFirst();
    return applyReports(desk.app, {
      propertyId: desk.property.id,
      channel,
      route: "message",
      reports: [reports]
        .flat()
        .map((it) => ({ kind: "booked", roomCode: room.name, ...it })),
      ...more,
    });
  }

  const inbox = async () =>
    (await desk.get("/inbox")).items.filter(
      ({ kind }) => kind !== "close_by_hand",
    );
  const quote = (span, { id } = room) =>
    desk.get(`/quote?${new URLSearchParams({ roomId: id, ...on(span) })}`);
  const live = async () =>
    (await desk.stays()).filter(({ status }) => status !== "cancelled");
  const arriving = async (day) =>
    (await live()).find(({ checkIn }) => checkIn === `2027-${day}`);
  return {
    ...desk,
    clock,
    room,
    standIn,
    connect,
    link,
    feed,
    report,
    inbox,
    asked: async () => (await inbox()).map(({ kind }) => kind),
    /** Each open item as "kind reason". */
    why: async () =>
      (await inbox()).map(({ kind, details }) =>
        `${kind} ${details.reason ?? ""}`.trim(),
      ),
    quote,
    isFree: async (...place) => (await quote(...place)).available,
    live,
    /** The live stay that arrives on "07-10". */
    arriving,
    editArriving: async (day, edits) => desk.edit(await arriving(day), edits),
    brief: async () => (await desk.stays()).map(inBrief).sort(),
    /** Answers the only item in the Inbox. */
    async answer(action, fields) {
      const items = await inbox();
      if (items.length !== 1) throw new Error(`${items.length} items are open`);
      return desk.post(`/inbox/${items[0].id}/resolve`, { action, ...fields });
    },
  };
}
