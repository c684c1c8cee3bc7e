import { hasDate, readGuests } from "../../values/index.js";
import { asNet, oneLine, priceOf, readStayFields, stayIn } from "../fields.js";
import { defineLayout, either } from "../layout.js";
import { CANCEL_WORD } from "../signs.js";

export const AIRBNB_CODE = /(?<![A-Za-z\d])HM[A-Z\d]{8}(?![A-Za-z\d])/;

const LISTING_TYPE =
  /^(?:entire [\w/ ]{2,25}|(?:private|shared|hotel) room(?: in [\w ]{2,25})?|room|[가-힣 ]{1,12} 전체|개인실|다인실|호텔 객실|방|chambre|ゲストルーム|個室|.{0,8}貸切)$/i;
const LISTING_NUMBER = /^(?:listing|리스팅 ?(?:번호)?|リスティング) ?#\d/i;
const DATES_LABEL = /^(?:check-?in|체크인|チェックイン)(?:\s|$)/i;
const TABLE_TOP =
  /^(?:check-?in|체크인|チェックイン)(?:\s(?:check-?out|체크아웃|チェックアウト))?$/i;
const CANCELLED_SENTENCE = /예약 ?건?\(HM\w{8}\).{0,20}취소(?:되었|했|됐)/;
const PAYOUT_HEADING =
  /^(?:host payout|호스트 (?:대금|수령액|정산금)|ホストの受取金)$/im;
const TOTAL_IN = /(?:total|총 ?금액|합계|合計) ?[(（]([A-Z]{3})[)）]/gi;
const GUEST_IN_HEADLINE = [
  /confirmed ?[-–:!] ?(.{1,60}?) arrives/i,
  /확정(?:되었습니다)? ?[-–:!.] ?(.{1,60}?) ?님/,
  /予約確定 ?[-ー] ?(.{1,60}?)さん/,
  /^(.{1,40}?) ?님이 .{0,30}체크인할/m,
  /reservation with (.{1,60}?) has been/i,
  /([^\n/-]{1,40}?) ?님[의과] 예약이 변경/,
];

// The X-Template header names a mail's type in every language.
const OTHER_TEMPLATE =
  /_TO_GUEST$|REMINDER|INQUIR|_RTB_|REVIEW|MESSAGING|PAYOUT|ALTERATION_REQUEST/;
const OTHER_HEADING =
  /^re:|^pending|reminder|request|[ie]nquiry|pre-approv|payout|review|message|wants to change|대기 ?중|요청|문의|후기|대금|메시지|리마인더|곧 |변경하고 싶|保留中|リクエスト|リマインダー|ご希望|お問い?合わ?せ|レビュー/i;
const ACCEPTED = /\baccepted\b|수락(?:되었|됐|했)/i;
const HOSTS_SIGN =
  /\/hosting\/|listing #|your guest|you earn|host payout|리스팅|호스트 수익/i;
const TRAVELLERS_SIGN =
  /hosted by|님이 호스팅하는|you.re all set|your .{0,30}(?:trip|refund)|booking credit|\/trips\b|^Airbnb Reservation Cancel|^Reservation confirmed for|영수증|여행 일정표/im;

/** The owner's own trips have a code too, and their cancellation has the same heading as a guest's. */
function isOtherMail({ template = "", subject, heading, whole }, hasHeadline) {
  if (OTHER_TEMPLATE.test(template)) return true;
  if (hasHeadline && subject) return false;
  const isOwnTrip = TRAVELLERS_SIGN.test(whole) && !HOSTS_SIGN.test(whole);
  const mayBeNews =
    (CANCEL_WORD.test(heading) || ACCEPTED.test(heading)) &&
    !/^re:/i.test(heading);
  return (
    isOwnTrip || (!hasHeadline && !mayBeNews && OTHER_HEADING.test(heading))
  );
}

/** The listing has no label: it stands above its number, its type, or else the dates. */
function listingIn(lines) {
  const dates = lines.findIndex(
    (line) => DATES_LABEL.test(line) && line.length < 40,
  );
  const type = lines.findLastIndex(
    (line, i) => LISTING_TYPE.test(line) && (dates < 0 || i < dates),
  );
  const number = lines.findIndex((line) => LISTING_NUMBER.test(line));
  const below = [number, type, dates].find((index) => index > 0);
  const name = lines[below - 1];
  const isSentence = /[.!?]$|arrives|님/i.test(name) && below === dates;
  return isSentence ? undefined : oneLine(name);
}

/** The subject has the whole name, and so has the line above the profile. The body's headline has the first name only. */
function guestOf({ subject, lines }) {
  const namedIn = (text) =>
    GUEST_IN_HEADLINE.map((pattern) => pattern.exec(text)?.[1]).find(Boolean);
  const top = lines.slice(0, 8);
  const first = namedIn(top.join("\n"));
  const isFullName = (line) =>
    line.toLowerCase().startsWith(first.toLowerCase()) &&
    line.length < 60 &&
    !/님|[.!?]$/.test(line);
  return oneLine(
    namedIn(subject) ?? (first && (top.find(isFullName) ?? first)),
  );
}

/** What the guest paid includes Airbnb's fee to the guest. The host's gross is payout plus host fee. */
function hostAmount(text) {
  const payouts = text.body.split(PAYOUT_HEADING).slice(1).at(-1);
  const named = [...text.body.matchAll(TOTAL_IN)].at(-1)?.[1];
  const section = {
    ...text,
    currency: named ?? text.currency,
    ...(payouts && { find: mail.findLabels(payouts) }),
  };
  const net =
    priceOf(section, "payout") ?? (payouts && priceOf(section, "total"));
  const fee = priceOf(section, "fee", { signed: true });
  if (!net || !fee) return asNet(net);
  return { ...net, amount: net.amount + Math.abs(fee.amount) };
}

/** From the table of dates on. A guest's note stands above it, and may name dates and count heads too. */
function tableOf({ lines, body }) {
  const start = lines.findLastIndex(
    (line, i) => TABLE_TOP.test(line) && lines.slice(i, i + 3).some(hasDate),
  );
  return start < 0 ? body : lines.slice(start).join("\n");
}

/** A cancellation has no table. Its dates stand in the sentence with the code, and in the subject. */
function cancelledStay(text) {
  const { subject, lines } = text;
  const dated = [...lines, subject].find(
    (line) => AIRBNB_CODE.test(line) && hasDate(line),
  );
  return dated && stayIn(dated, text);
}

const mail = defineLayout({
  code: "airbnb",
  marks: AIRBNB_CODE,
  headlines: {
    cancelled: either(
      /^CANCELLATIONS_RESERVATION_CANCELL?ED\w*_TO_HOST$/,
      /^cancell?ed: reservation|^reservation (?:HM\w{8})? (?:has been|was|on .{1,25})? cancell?ed/,
      /^취소됨|^キャンセルのお知らせ/,
    ),
    changed: either(
      /^ALTERATION_ACCEPTED/,
      /^(?:your)? reservation (?:HM\w{8}|with .{1,60})? (?:has been|was)? (?:updated|changed)|^your (?:reservation)? (?:change|alteration) (?:request)? (?:has been|was) accepted/,
      /^예약 변경 완료|님[의과] 예약이 변경되었습니다|^(?:예약)? 변경 요청[이을] 수락(?:되었|했)/,
      /^ご予約が変更されました|^予約変更が承認されました/,
    ),
    booked: either(
      /^BOOKING_CONFIRMATION_TO_HOST$/,
      /^reservation confirmed [-–]|^(?:new)? booking confirmed!/,
      /^예약 확정 [-–:].{1,60}님|^새로운 예약이 확정되었습니다!|^予約確定 [-ー]/,
    ),
  },
  // A guest's own words stand near the top of the body.
  subjectDecides: true,
  hasGuestTotal: true,
  writesToTravellers: true,
  isOtherMail,
  lacks: ["roomCode"],
  labels: {
    guest: "Guest name|게스트 이름",
    room: "숙소 이름",
    checkIn: "Check-in|체크인|チェックイン",
    checkOut: "Check-out|체크아웃|チェックアウト",
    guests: "Guests|게스트|인원|게스트 인원|ゲスト人数",
    payout: "You earn|Total payout|호스트 수익|예상 수입|ホスティング収入",
    fee: "Host service fee|Service fee|호스트 서비스 수수료",
    total: "Total",
    other:
      "Confirmation code|예약 번호|예약 코드|Guest paid|Guest service fee|게스트 서비스 수수료",
  },
  read(text, { roomCode, guestName }) {
    const { subject, links, body, lines } = text;
    // A copy of the Korean cancellation has only a heading that any channel might use.
    const isCancelledCopy =
      !subject &&
      lines.some((line) => LISTING_NUMBER.test(line)) &&
      CANCELLED_SENTENCE.test(body);
    const status = isCancelledCopy ? "cancelled" : text.status;
    const details = tableOf(text);
    const party = /^(?:\d{1,2} adults?|성인 \d{1,2}명).*/im.exec(details);
    return {
      status,
      externalId: [subject, links, body]
        .map((part) => AIRBNB_CODE.exec(part)?.[0])
        .find(Boolean),
      roomCode: roomCode ?? listingIn(lines),
      guestName: guestName ?? guestOf(text),
      ...readStayFields({ ...text, find: mail.findLabels(details) }),
      ...(party && readGuests(party[0])),
      ...(status === "cancelled" ? cancelledStay(text) : hostAmount(text)),
    };
  },
});

const PUSH_DATES = /(?:님이|예약은) (\d[^\n]{4,50}?)에 (?:호스트님|예정된)/;

/** The app's push has a first name and dates but no code, so the owner is asked. */
const push = defineLayout({
  code: "airbnb",
  marks:
    /호스트님의 숙소를 예약했습니다|취소된 예약은 .{4,50}에 예정된|^\s예약 변경 완료[\s/:-]{1,3}.{1,40}님의 예약이 변경되었습니다\.?\s$/,
  headlines: {
    cancelled: /취소된 예약은 .{4,50}에 예정된/,
    booked: /호스트님의 숙소를 예약했습니다/,
  },
  aboveHeadline: /님이 예약/,
  read: (text) => ({
    guestName: /([^\n/:\]]{1,40}?) ?님[이의] /.exec(text.body)?.[1].trim(),
    roomCode: /예정된 (.{1,150}) 리스팅에/.exec(text.body)?.[1],
    ...stayIn(PUSH_DATES.exec(text.body)?.[1], text),
  }),
});

export const airbnb = [mail, push];
