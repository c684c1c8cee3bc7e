import { readGuests } from "../../values/index.js";
import { asNet, firstOf, oneLine, priceOf } from "../fields.js";
import { defineLayout } from "../layout.js";

const CODE = /(?<![A-Za-z\d])HM[A-Z\d]{8}(?![A-Za-z\d])/;
const LISTING_TYPE =
  /^(?:entire (?:home|place)[\w/ ]{0,20}|(?:private|shared|hotel) room|room|집 전체|(?:집|공간|숙소).{0,8}전체|개인실|다인실|호텔 객실|방|chambre)$/i;
const GUEST_IN_HEADLINE = [
  /confirmed ?[-–:!] ?(.{1,60}?) arrives/i,
  /확정(?:되었습니다)? ?[-–:!.] ?(.{1,60}?) ?님/,
  /^(.{1,40}?) ?님이 .{0,30}체크인할/m,
];

/** The listing has no label: it stands above its type, or else above the dates. */
function listingIn(lines) {
  const dates = lines.findIndex(
    (line) => /^(?:check-?in|체크인)(?:\s|$)/i.test(line) && line.length < 40,
  );
  const type = lines.findIndex((line) => LISTING_TYPE.test(line));
  const below = [type, dates].find((index) => index > 0);
  const name = lines[below - 1];
  const isSentence = /[.!?]$|arrives|님/i.test(name) && type < 0;
  return isSentence ? undefined : oneLine(name);
}

/** What the guest paid includes Airbnb's fee to the guest. The host's gross is payout plus host fee. */
function hostAmount(text) {
  const payouts = text.body.split(/^host payout$/im)[1];
  const section = payouts
    ? { ...text, find: airbnb.findLabels(payouts) }
    : text;
  const payout =
    priceOf(text, "payout") ?? (payouts && priceOf(section, "total"));
  if (!payout) return {};
  const named = /(?:total|총 ?금액|합계) ?\(([A-Z]{3})\)/i.exec(text.body)?.[1];
  const inCurrency = { ...section, currency: named ?? text.currency };
  const net = priceOf(inCurrency, "payout") ?? priceOf(inCurrency, "total");
  const fee = priceOf(inCurrency, "fee", { signed: true });
  if (!net || !fee) return asNet(net ?? payout);
  return { ...net, amount: net.amount + Math.abs(fee.amount) };
}

export const airbnb = defineLayout({
  code: "airbnb",
  marks: CODE,
  headlines: {
    cancelled:
      /^cancell?ed: reservation|^reservation (?:HM\w{8})? (?:has been|was)? cancell?ed|^취소됨|예약\(HM\w{8}\).{0,20}취소(?:되었|했|됐)/,
    booked:
      /^reservation confirmed -|^new booking confirmed|^예약 확정 [-–:].{1,60}님|체크인할 예정입니다|^reservation (?:HM\w{8})? (?:updated|changed)/,
  },
  // A guest's own words stand near the top of the body.
  subjectDecides: true,
  hasGuestTotal: true,
  notBookings:
    /^re:|^pending|reminder|request|inquiry|payout|review|message|대기 ?중|요청|문의|후기|대금|메시지|리마인더|곧 /i,
  lacks: ["roomCode"],
  labels: {
    room: "Listing|리스팅|숙소 이름",
    guest: "Guest name|게스트 이름",
    checkIn: "Check-in|체크인",
    checkOut: "Check-out|체크아웃",
    guests: "Guests|게스트|인원|게스트 인원",
    payout: "You earn|Total payout|호스트 수익|예상 수입",
    fee: "Host service fee|Service fee|호스트 서비스 수수료",
    total: "Total",
    other: "Confirmation code|예약 번호|Guest paid|Guest service fee",
  },
  read(text, { roomCode, guestName }) {
    const top = [text.subject, ...text.lines.slice(0, 3)].join("\n");
    const named = GUEST_IN_HEADLINE.map((pattern) => pattern.exec(top)?.[1]);
    const party = /^(?:\d{1,2} adults?|성인 \d{1,2}명).*/im.exec(text.body);
    return {
      externalId: (CODE.exec(text.subject) ??
        CODE.exec(text.links) ??
        CODE.exec(text.body))?.[0],
      roomCode: roomCode ?? listingIn(text.lines),
      guestName: guestName ?? named.find(Boolean),
      ...readGuests(party?.[0] ?? firstOf(text, "guests") ?? ""),
      ...hostAmount(text),
    };
  },
});
