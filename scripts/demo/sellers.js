// The demo's channels. Each has `sell(stays)`, which brings them in by that channel's own route.
import { catalogueEntry } from "../../server/channels/catalogue/index.js";
import { DIRECT, ROOMS } from "./stays.js";

export const bookingMessage = (stay, headline = "예약 확정") =>
  [
    `[${headline}]`,
    `예약번호: ${stay.number}`,
    `객실: ${stay.roomName}`,
    `체크인: ${stay.checkIn}`,
    `체크아웃: ${stay.checkOut}`,
    `예약자: ${stay.guestName}`,
    `연락처: ${stay.guestPhone}`,
    `성인: ${stay.adults}`,
    `결제금액: ${stay.amount.toLocaleString("en")}원`,
  ].join("\n");

async function connect({ owner, rooms }, code, details, mappingOf) {
  const { nameKo } = catalogueEntry(code);
  const channel = await owner.post("/channels", {
    code,
    displayName: nameKo,
    ...details,
  });
  const mappings = [];
  for (const { id: roomId, name } of rooms.values()) {
    const more = mappingOf ? mappingOf(name) : {};
    if (!more) continue;
    const mapping = { externalRoomCode: name, roomId, ...more };
    mappings.push(
      await owner.post(`/channels/${channel.id}/mappings`, mapping),
    );
  }
  const sync = () => owner.post(`/channels/${channel.id}/sync?wait=true`);
  return { channel, mappings, sync };
}

async function byMessage(house, code) {
  const { channel } = await connect(house, code);
  const send = (text) =>
    house.owner.post("/intake/messages", { channelId: channel.id, text });
  async function sell(stays) {
    if (stays.length === 0) return;
    await send(stays.map((stay) => bookingMessage(stay)).join("\n\n"));
  }
  return { channel, send, sell };
}

/** A link gives only dates, so the owner types in the rest. */
async function addGuestDetails({ owner }, channel, stay) {
  const listed = await owner.stays(
    `channel=${channel.id}&from=${stay.checkIn}&to=${stay.checkIn}`,
  );
  const record = listed.find(
    (it) => it.roomName === stay.roomName && it.checkIn === stay.checkIn,
  );
  const { guestName, adults, amount } = stay;
  await owner.edit(record, { guestName, adults, amount });
}

async function byLink(house, code) {
  const calendars = new Map(
    ROOMS.filter(({ links }) => links.includes(code)).map(({ details }) => [
      details.name,
      house.standIn.addCalendar(code),
    ]),
  );
  const { channel, mappings, sync } = await connect(
    house,
    code,
    {},
    (name) => calendars.has(name) && { feedUrl: calendars.get(name).url },
  );
  async function sell(stays) {
    for (const { roomName, checkIn, checkOut, number, guestPhone } of stays) {
      calendars.get(roomName).events.push({
        checkIn,
        checkOut,
        code: `HM${number.slice(2)}`,
        phoneDigits: guestPhone.slice(-4),
      });
    }
    await sync();
    for (const stay of stays) await addGuestDetails(house, channel, stay);
  }
  async function readExports() {
    for (const { exportUrl } of mappings)
      await house.owner.get(new URL(exportUrl).pathname);
  }
  return { channel, sell, readExports };
}

async function byFeed(house) {
  const feed = house.standIn.addFeed();
  const { channel, sync } = await connect(house, "other", {
    displayName: "강릉스테이",
    externalAccount: "haesol",
    commissionPct: 5,
    bookingFeed: { url: feed.url },
  });
  function sell(stays) {
    for (const { number, roomName, seller, ...stay } of stays) {
      feed.publish({
        id: `GS-${number.slice(3)}`,
        status: "confirmed",
        roomCode: roomName,
        ...stay,
      });
    }
    return sync();
  }
  return { channel, sell };
}

const atTheDesk = ({ owner, rooms }) => ({
  async sell(stays) {
    for (const { roomName, checkIn, checkOut, ...stay } of stays) {
      const { guestName, guestPhone, adults, amount, memo } = stay;
      await owner.book(rooms.get(roomName), checkIn, checkOut, {
        ...{ guestName, guestPhone, adults, amount, memo },
        paidAmount: stay.deposit ?? amount,
        paymentMethod: "transfer",
      });
    }
  },
});

/** `house` is `{ owner, rooms, standIn }`, with the rooms in a Map by name. */
export const connectSellers = async (house) => ({
  naver: await byMessage(house, "naver"),
  yanolja: await byMessage(house, "yanolja"),
  yeogi: await byMessage(house, "yeogi"),
  airbnb: await byLink(house, "airbnb"),
  booking: await byLink(house, "booking"),
  other: await byFeed(house),
  [DIRECT]: atTheDesk(house),
});
