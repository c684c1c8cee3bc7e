// Booking.com keeps one shape in every language, and changes only the words for the kind.
import { countDates, readDate } from "../../values/index.js";
import { oneLine, priceIn, roomsOf, stayIn } from "../fields.js";
import { defineLayout, either } from "../layout.js";

const NEW = either(
  /new (?:last-? minute)? (?:booking|reservation)|(?:신규|새로운|새) (?:막바지)? 예약/,
  /新しい (?:直前)? 予約|新的? (?:订单|预订|訂單|預訂)|đặt phòng mới|(?:pemesanan|reservasi) baru/,
  /nouvelle réservation|neue (?:last-minute-)? buchung|(?:nueva|nova) reserva|nuova prenotazione|nieuwe (?:reservering|boeking)/,
);
const CHANGED = either(
  /(?:modified|changed) (?:booking|reservation)|(?:booking|reservation) (?:modified|changed)|modification/,
  /변경된 예약|(?:예약)? (?:변경|수정)됨?/,
  /予約の変更|thay đổi đặt phòng|đặt phòng (?:đã)? (?:được)? (?:thay đổi|chỉnh sửa)/,
  /réservation modifiée|geänderte buchung|buchung geändert|reserva (?:modificada|alterada)|prenotazione modificata|gewijzigde (?:reservering|boeking)/,
);
const CANCELLED = either(
  /cancell?ed (?:booking|reservation)?|(?:booking|reservation) cancell?ed|cancellation/,
  /취소된 예약|(?:예약)? 취소됨?/,
  /予約のキャンセル|đặt phòng (?:đã)? (?:bị)? (?:hủy|huỷ)|(?:pemesanan|reservasi) dibatalkan/,
  /réservation annulée|stornierte buchung|buchung storniert|reserva cancelada|prenotazione cancellata|geannuleerde (?:reservering|boeking)/,
);

// Words must be known whole: "cancellation request" and "new message" fit none of them.
const headlinesOf = (shape) => ({
  cancelled: shape(CANCELLED.source),
  changed: shape(CHANGED.source),
  booked: shape(NEW.source),
  unknown: shape(".{0,80}"),
});

const FILLER = "(?:안내|がありました|de última hora|de dernière minute)?";
const SUBJECT =
  /(?:Booking\.com ?[-–—][^()（]{1,80}|booking! ?)[(（](\d{6,12})[,，、]\s?([^)）]{1,60})/i;
// The body's heading is English whatever the account's language.
const HEADING =
  /\b(Booking confirmation|Modification|Cancellation)\s—\s(\d{10})\b/;
const HEADING_FIELDS = {
  "Booking confirmation": { status: "booked" },
  Modification: { status: "booked", isChange: true },
  Cancellation: { status: "cancelled" },
};

/** Its mail holds only the number and the arrival; the calendar link has the rest. */
const mail = defineLayout({
  code: "booking",
  marks: new RegExp(either(SUBJECT, HEADING).source, "i"),
  headlines: headlinesOf((words) => ({
    source: String.raw`(?:Booking\.com [-–—]|^(?=.{0,25}booking!)) ¡?(?:${words}) ${FILLER} [!！]? [(（]\d{6,12}[,，、]`,
  })),
  lacks: ["roomCode", "checkOut"],
  writesToTravellers: true,
  read({ whole, subject, sentOn }) {
    const [, externalId, arrival] = SUBJECT.exec(whole) ?? [];
    if (externalId) {
      const { date, problem } = readDate(arrival, { reference: sentOn });
      return { externalId, checkIn: date, problem };
    }
    const [, heading, number] = HEADING.exec(whole) ?? [];
    return { externalId: number, ...(!subject && HEADING_FIELDS[heading]) };
  },
});

const PUSH =
  /(?<title>[^\n#]{0,120})#(?<id>\d{10})\s(?:\((?<guest>[^\n]{1,80})\)\s)?(?<rooms>\d\d? x [^\n]{1,400})\n?(?<rest>[^\n]{0,80})/;
const TOTAL = /(?:^|\s)(?:총 ?요금|total(?: price)?) ?:/i;

/** The app's push: "신규 예약: 2027년 8월 20일 (금)부터 2박 #5566778899 1 x 별채", then the total. */
const push = defineLayout({
  code: "booking",
  marks: /#\d{10}\s(?:\([^\n]{1,80}\)\s)?\d\d? x /,
  headlines: headlinesOf((words) => ({
    source: String.raw`^(?:\[?(?:Booking\.com|Pulse)[^#]{0,3}?)?(?:${words})(?::[^#]{0,80}|[^\w가-힣]{0,3})#\d{10}(?:\(|\d\d?x)`,
  })),
  read(text) {
    const { title, id, guest, rooms, rest } =
      PUSH.exec(text.body)?.groups ?? {};
    if (!id) return {};
    const [listed, total = TOTAL.test(rest) ? rest : ""] = rooms.split(TOTAL);
    const ordered = listed
      .split(/,\s?(?=\d\d? x )/)
      .map((item) => /^(\d+) x (.*)/.exec(item) ?? [])
      .map(([, count, name]) => [oneLine(name), count]);
    return {
      externalId: id,
      guestName: guest,
      ...roomsOf(ordered),
      ...stayIn(title, text),
      ...priceIn(total, text),
      // A change may give the old arrival beside the new.
      ...(countDates(title) > 1 && { doubt: "ambiguous_dates" }),
    };
  },
});

export const booking = [mail, push];
