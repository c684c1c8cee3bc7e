// A channel desk with shortcuts for whole houses, named units, moves and undoing.
import { on, openChannelDesk } from "./channelDesk.js";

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
