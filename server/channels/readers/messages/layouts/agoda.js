// Agoda's voucher. Each English label may be followed by the same label in the host's language.
import { readGuests, readPhone } from "../../values/index.js";
import { firstOf, oneLine, requestsIn, roomsOf } from "../fields.js";
import { defineLayout, findHeadline } from "../layout.js";

const ID_WORDS = String.raw`(?:(?:Agoda|아고다) ?(?:Booking|예약|予約|订单|訂單) ?(?:ID|번호|编号|編號)|Mã (?:số )?đặt phòng Agoda)`;
const ID = new RegExp(String.raw`${ID_WORDS}:?\s?(\d{6,12})`, "i");
// The word must end there: "CANCELLATION FEE WAIVER" cancels nothing.
const WORD_END = "(?:$|[^a-z가-힣ぁ-ヿ]|Hotel|호텔|숙소|ホテル|Quốc|Check)";
// The property's name may follow "CONFIRMED" and the like with no space, so those need no WORD_END.
const subjectWith = (words) => ({
  source: String.raw`${ID_WORDS.replaceAll(" ?", "")}:?\d{6,12}[-–](?:${words})(?:(?<=[LMDI]ED)|${WORD_END})`,
});

const LOCAL_NAME_LABEL =
  /^(?:고객 ?(?:이름|성)|(?:Tên|Họ) Khách Hàng|宿泊者氏名 ?[(（].[)）])\s?/i;
const ROOM_ROW = /\s(\d\d?)\s(\d\d?\sAdults?(?:,?\s\d\d?\sChild(?:ren)?)?)/gi;
const ROOM_TABLE =
  /Room\sType([^]{0,40}?)No\.\sof\sRooms[^]{0,160}?No\.\sof\sExtra\sBed([^]{0,400})/i;

/** The title of the voucher, for a copy that lacks the subject. */
const title = defineLayout({
  headlines: {
    cancelled: /^(?:Agoda)? (?:Booking Cancell?ation|Cancell?ed Booking)/,
    changed: /^(?:Agoda)? Amended Booking/,
    booked: /^(?:Agoda)? Booking confirmation$/,
  },
});

/** In an English voucher, the date comes straight after its label. */
const isBilingual = ({ body }) =>
  !/Check-?out:?\s(?:\d|[a-z]{3,9}\.? \d)/i.test(body);

function guestOf(text) {
  const nameIn = (value) => {
    if (LOCAL_NAME_LABEL.test(value))
      return value.replace(LOCAL_NAME_LABEL, "");
    // Only a cell's edge tells where a label in an unknown language ends.
    return isBilingual(text)
      ? value
          .split(/[\n\t]/)
          .slice(1)
          .at(-1)
      : value;
  };
  const names = ["firstName", "lastName"].map((it) =>
    firstOf(text, it, nameIn),
  );
  return names.includes(undefined)
    ? oneLine(/\] Guest of ([^,[\n]{1,80})/.exec(text.body)?.[1])
    : oneLine(names.join(" "));
}

/** The row under "Room Type, No. of Rooms, Occupancy, No. of Extra Bed", however its cells are parted. */
function roomRow({ body }) {
  const [, localLabel, below = ""] = ROOM_TABLE.exec(body) ?? [];
  const [row, secondRow] = below.matchAll(ROOM_ROW);
  if (!row) return {};
  const lead = below.slice(0, row.index);
  const name = /\p{L}/u.test(localLabel)
    ? lead.replace(/^\s?[^\n\t:]{1,40}(?::|\s:|[\n\t])/, "")
    : lead.replace(/^\s?:/, "");
  return {
    ...roomsOf([[oneLine(name), row[1]]]),
    ...readGuests(row[2]),
    // How an order of several room types is laid out is not known.
    ...(secondRow && { doubt: "no_room" }),
  };
}

/** They follow the label's translation and a disclaimer in brackets. */
function requestsOf(text, block) {
  const afterDisclaimer = /subject to availability[^)]{0,200}\)([^]*)/i.exec(
    block,
  );
  return requestsIn(
    afterDisclaimer?.[1] ??
      (isBilingual(text) ? block.replace(/^[^\n\t]*/, "") : block),
  );
}

export const agoda = defineLayout({
  code: "agoda",
  marks: new RegExp(
    String.raw`${ID.source}|Customer First Name[^]{0,200}Customer Last Name`,
    "i",
  ),
  headlines: {
    cancelled: subjectWith(
      "CANCELL?(?:ED|ATION)|(?:예약)?취소(?:됨|완료)?|(?:予約)?キャンセル(?:済み)?|已取消|(?:ĐÃ)?(?:HỦY|HUỶ)",
    ),
    changed: subjectWith(
      "AMENDED|MODIFIED|(?:예약)?(?:변경|수정)(?:됨|완료)?|(?:予約)?変更(?:済み)?|已修改|(?:ĐÃ)?SỬAĐỔI",
    ),
    booked: subjectWith(
      "CONFIRMED|(?:예약)?확정(?:됨)?|(?:予約)?確定|已确认|已確認|ĐÃXÁCNHẬN",
    ),
    unknown: subjectWith(".{1,80}"),
  },
  writesToTravellers: true,
  flowing: true,
  labels: {
    id: "Booking ID",
    firstName: "Customer First Name",
    lastName: "Customer Last Name",
    checkIn: "Check-in",
    checkOut: "Check-out",
    room: "Room Type",
    units: "No. of Rooms",
    guests: "Occupancy",
    amount: "Reference sell rate (incl. taxes & fees)|Reference sell rate",
    net: "Net rate (incl. taxes & fees)|Net rate",
    notes: "Customer Notes",
    other:
      "Country of Residence|Other Guests|No. of Extra Bed|Special Requests|Cancellation Policy|Compensation|Commission",
  },
  read(text) {
    const { body, whole } = text;
    const numberIn = (value) => /(?<!\d)\d{6,12}(?!\d)/.exec(value)?.[0];
    const [top] = body.split(/Customer First Name/i);
    const hasSubject = text.subject || findHeadline(agoda, top.split("\n"));
    const wishes = /Special Requests([^]{0,600}?)Cancellation Policy/i.exec(
      body,
    );
    const phone = /(?:Phone|전화 ?번호|電話番号) ?: ?(.*)/;
    return {
      ...(!hasSubject && findHeadline(title, top.split("\n"))),
      externalId: ID.exec(whole)?.[1] ?? firstOf(text, "id", numberIn),
      guestName: guestOf(text),
      guestPhone: firstOf(text, "notes", (notes) =>
        readPhone(phone.exec(notes)?.[1] ?? ""),
      ),
      ...roomRow(text),
      requests: wishes
        ? requestsOf(text, wishes[1].replace(/^:?\s/, ""))
        : undefined,
      ...(/\bPREPAID\b/.test(top) && { paid: true }),
    };
  },
});
