// A channel desk with shortcuts for whole houses, named units, moves and undoing.
import { legsOf } from "../../rules/availability.js";
import { on, openChannelDesk } from "../../standIns/channelDesk.js";
import { csvOf, upload } from "./files.js";

export async function openHouse(t, options) {
  const desk = await openChannelDesk(t, options);
  const read = ({ id }) => desk.get(`/reservations/${id}`);
  /** Sends a change on the stay's latest version. Gives the record, or "code date" if it is refused. */
  async function change(method, path, stay, fields) {
    const { version } = await read(stay);
    const url = `/reservations/${stay.id}${path}`;
    return outcomeOf(await desk.send(method, url, { version, ...fields }));
  }
  const rooms = async () => (await desk.get("/rooms")).items;
  return {
    ...desk,
    read,
    async take(room, span, more) {
      const { checkIn, checkOut } = on(span);
      const booking = desk.bookingFor(room, checkIn, checkOut, more);
      return outcomeOf(await desk.send("POST", "/reservations", booking));
    },
    alter: (stay, fields) => change("PATCH", "", stay, fields),
    undo: (stay, fields) => change("POST", "/undo", stay, fields),
    move: (stay, { id: roomId }, { from, ...more } = {}) =>
      change("POST", "/move", stay, {
        roomId,
        from: from && `2027-${from}`,
        ...more,
      }),
    alterRoom: async ({ id }, fields) =>
      outcomeOf(await desk.send("PATCH", `/rooms/${id}`, fields)),
    /** The room's free units on each night of `span`. */
    async free({ id }, span) {
      const { checkIn, checkOut } = on(span);
      const calendar = await desk.get(
        `/calendar?from=${checkIn}&to=${checkOut}`,
      );
      return calendar.rooms.find((it) => it.id === id).free.slice(0, -1);
    },
    units: (...stays) =>
      Promise.all(
        stays.map(async (it) => (await read(it)).unitNames?.join() ?? null),
      ),
    /** Where every live stay sleeps, as "07-10/07-12 Twin 201, 07-12/07-13 Loft". */
    places: async () => (await desk.live()).map(placesOf).sort(),
    /** Imports the owner's list. A row is guest, room, "07-10/07-12", and a count of rooms and a channel if any. */
    importList: (...rows) =>
      upload(
        desk,
        "/reservations/import",
        csvOf([
          ["Guest", "Room", "Check-in", "Check-out", "객실수", "예약경로"],
          ...rows.map(([guest, room, span, units = "1", channel = ""]) => [
            guest,
            room,
            ...Object.values(on(span)),
            units,
            channel,
          ]),
        ]),
      ),
    /** The desk's room, two more, and the house that is all three. */
    async pension() {
      await desk.addRoom({ name: "Ocean B" });
      await desk.addRoom({ name: "Loft", units: 2 });
      const [a, b, loft] = await rooms();
      const includes = [a.id, b.id, loft.id];
      const whole = await desk.addRoom({
        name: "House",
        basePrice: 500000,
        maxGuests: 10,
        includes,
      });
      return { a, b, loft, whole };
    },
  };
}

const outcomeOf = ({ status, body }) =>
  status < 300
    ? body
    : [body.code, body.date?.slice(5)].filter(Boolean).join(" ");

const placesOf = (stay) =>
  legsOf(stay)
    .map(({ from, to, roomName, unitNames }) =>
      [`${from.slice(5)}/${to.slice(5)}`, roomName, ...unitNames].join(" "),
    )
    .join(", ") + (stay.overbooked ? " overbooked" : "");

/** A desk with `pension()`'s rooms. */
export async function openPension(t) {
  const desk = await openHouse(t);
  return { desk, ...(await desk.pension()) };
}
