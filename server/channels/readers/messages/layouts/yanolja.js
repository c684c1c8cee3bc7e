import { findPhone, hasDate, readStatus } from "../../values/index.js";
import { brandIn } from "../brands.js";
import { guestIn, oneLine, priceIn, stayIn } from "../fields.js";
import { defineLayout } from "../layout.js";

/** 16 digits that start with the day of booking. */
export const NOL_ID = /[1-9]\d(?:0[1-9]|1[0-2])[0-3]\d{11}/;
const ID = String.raw`(?<![\d#])(?<id>${NOL_ID.source})(?!\d)`;

// Forwarders drop line ends, "원" and "~", so the parts are found by their shape.
const MESSAGE = new RegExp(
  String.raw`${ID}\s(?<room>[^]{1,150}?)\s(?<price>\d[\d,]{0,12})(?: ?원\s|\s(?!\d))(?<guest>[^/\n]{1,60}/[^\n]{0,30}?)\s(?<dates>20\d\d-\d\d-\d\d[^]{0,80})`,
);
const SCREEN = new RegExp(
  String.raw`${ID}\n(?<who>[^]{1,200}?)\n(?<room>[^\n]{1,150}?)\s?\(객실 ?타입 ?ID[^\n]{0,30}\n(?<rest>[^]{0,600})`,
);

const resellerIn = (text) =>
  brandIn(text, ({ code, via }) => via === "yanolja" || code === "agoda");

const message = defineLayout({
  code: "yanolja",
  marks: new RegExp(
    `${MESSAGE.source}|(?:NOL|야놀자) [^\\n]{0,20}(?:미리|당일)예약|<(?:숙박|연박|대실|데이유즈)[^>]{0,20}>`,
  ),
  headlines: {
    opener: /^(?:NOL|야놀자).{0,20}(?:미리|당일)예약/,
    cancelled:
      /<[^>]{0,20}(?<!무료)취소(?!불가|가능)[^>]{0,10}>|^\[?(?:숙박|연박|대실|데이유즈).{0,10}취소\]?$/,
    booked: /<(?:숙박|연박|대실|데이유즈)>/,
  },
  read(text) {
    const id = new RegExp(ID).exec(text.body);
    const parts = MESSAGE.exec(text.body)?.groups;
    if (!parts) return { externalId: id?.groups.id };
    const top = text.body.slice(0, id.index);
    const reseller = /(?:NOL|야놀자) ([^\n]{1,20})(?:미리|당일)예약/.exec(top);
    return {
      // Some forwarders take "<숙박>" for markup and drop it.
      status: text.status ?? (/취소|<[^>]*>/.test(top) ? undefined : "booked"),
      externalId: parts.id,
      roomCode: oneLine(parts.room),
      soldVia: reseller ? resellerIn(reseller[1]) : undefined,
      ...guestIn(parts.guest.replace(/\/\D*$/, "")),
      ...stayIn(parts.dates, text),
      ...priceIn(parts.price, text),
    };
  },
});

/** A card of the partner centre's list, copied by dragging. */
const screen = defineLayout({
  code: "yanolja",
  marks: SCREEN,
  read(text) {
    const { id, who, room, rest } = SCREEN.exec(text.body).groups;
    const people = who
      .split("\n")
      .filter((line) => !/^(?:차량|도보|안심번호 ?만료)(?:방문)?$/.test(line));
    const names = people.filter((line) => !findPhone(line));
    const lines = rest.split("\n");
    // Buttons follow the price, and "예약완료" is among them even on a cancelled card.
    const kinds = rest
      .split("판매가")[0]
      .split("\n")
      .map((line) => readStatus(line)?.kind);
    return {
      status: ["cancelled", "booked"].find((kind) => kinds.includes(kind)),
      externalId: id,
      roomCode: room,
      guestName: names.at(-1),
      guestPhone: findPhone(people.join(" / "))?.phone,
      soldVia: names.length > 1 ? resellerIn(names[0]) : undefined,
      ...stayIn(lines.filter(hasDate).slice(0, 2), text),
      ...priceIn(/판매가\s?([\d,]+)/.exec(rest)?.[1], text),
    };
  },
});

const pension = defineLayout({
  code: "yanolja",
  marks: /야놀자 ?펜션 ?(?:-|예약번호)/,
  headlines: {
    cancelled: /\[야놀자펜션 - 예약취소\]/,
    booked: /\[야놀자펜션 - 예약완료\]/,
  },
  labels: {
    id: "야놀자 펜션 예약 번호|예약 번호",
    guest: "예약자",
    phone: "연락처",
    room: "객실명",
    checkIn: "입실일",
    checkOut: "퇴실일",
    nights: "이용 기간",
    amount: "판매 가격",
    requests: "요청 사항",
    other: "펜션명|픽업 여부",
  },
});

export const yanolja = [screen, pension, message];
