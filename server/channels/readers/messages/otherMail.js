// What channels send that is known not to be a booking. It is never stored.
import { isGuestRelay } from "./brands.js";
import { NOTE } from "./labels.js";
import { LAYOUTS } from "./layouts/index.js";
import { BOOKING_WORD, STAY_WORD, tellsStay } from "./signs.js";

const HEADING_CHARS = 200;

const anyOf = (...patterns) =>
  new RegExp(patterns.map(({ source }) => source).join("|"), "i");

export const SIGN_IN_CODE =
  /인증 ?(?:번호|코드)|認証コード|(?:verification|security|sign-?in|log-?in|one-time) (?:code|pin|password)|\bOTP\b|code is \d{4,8}\b/i;
// Korean law has every advert start with this.
export const ADVERT_MARK = /[([]광고[)\]]/;

// These say what a message is, unless news of a booking comes before them.
const SAYS_OTHER = anyOf(
  SIGN_IN_CODE,
  /(?:새|새로운|신규) ?(?:후기|리뷰|문의|메시지)|(?:후기|리뷰|문의|메시지)[가를]? ?(?:등록|작성|도착|접수|남겼|남기셨|보냈|왔)|(?:예약|숙박) ?문의(?! ?[:\d는☎☏(-]| ?환영| ?주신)|(?:님의|고객|게스트) 메시지|예약 ?(?:가능한가요|가능할까요|되나요)/,
  /(?:new |a |-star )review\b|(?:message|[ie]nquiry) from|^[ie]nquiry for|new (?:message|[ie]nquiry)|sent you a message|^reply from |メッセージが届/,
  /정산 ?(?:안내|완료|내역|명세|계좌)|(?:정산금|대금)[이을]? ?.{0,15}(?:입금|지급)(?:되었|됐|했| ?완료)|세금 ?계산서|sent a payout|payout (?:was |has been )?sent|payment (?:is created|sent)/,
  /(?:예약 ?)?변경을? ?요청(?!.{0,6}(?:수락|승인|완료|반영))|변경하고 싶|wants to change|(?:change|alteration|modification) request(?!.{0,12}(?:accepted|confirmed))/,
  /(?:비밀번호|약관|처리 ?방침)[이가]? ?(?:변경|개정|재설정)|배송(?:이| ?(?:완료|출발|시작|예정))|택배(?:가|를)? ?(?:도착|발송|배[송달]|접수|보관)|\[네이버 ?페이\]|일간 보고서|점검 ?안내/,
  /^대기 중: .{0,150}예약 요청|^Pending: Reservation Request/,
  // Airbnb's app shows a chat under the stay's dates and listing.
  /\d일 • [^:]{1,120}(?<!\d):/,
);
// These may stand in a booking's message too, so news anywhere outweighs them.
const REMINDER =
  /(?:내일|오늘|금일|\d일 후).{0,12}(?:입실|체크인|도착)(?: ?(?:예정|안내)|합니다|하는)|리마인[드더]|reminder/i;
const QUOTES_A_GUEST =
  /님의 메시지|(?:후기|리뷰|문의|메시지)[가를]? ?(?:등록|도착|남겼|보냈|왔)|message from|^re:|•[^:]{1,120}(?<!\d):/i;
const CHAT_NOTICE =
  /always communicate through Airbnb|항상 에어비앤비를 통해 대화/;
const OTHER_SUBJECT =
  /후기|리뷰|정산|문의|로그인|review|invoice|statement|payout|remittance|[ie]nquiry|password|privacy|terms of|\breport\b/i;
const OFFER =
  /할인|쿠폰|혜택|이벤트|프로모션|특가|기획전(?! ?예약)|뉴스레터|\d ?% off|\bdeals?\b|promotion|newsletter|webinar|\btips\b|\bboost\b/i;
// A bank's or card's notice may name the channel that paid or was paid.
const MONEY_NOTICE = /카드.{0,12}승인|승인 ?취소|(?:잔액|누적) ?[\d,]{3}/;
// Some channels are shops too.
const SHOPPING = /반품|배송|예매|주문(?:이|을)? ?취소/;
/** A booking was made, changed or cancelled, whatever else the text is about. */
export const FIRM_NEWS =
  /(?:예약|일정|입실일|퇴실일|건).{0,24}(?:확정|취소|변경|처리|들어왔)(?:되었|됐|했|하셨|습니다|어요)|예약 ?(?:확정|취소)(?![가-힣]| ?(?:규정|정책|가능|불가|문의|요청|수수료|하|할|되))|(?:신규|새) ?예약(?! ?문의)|accepted your|(?:was|been) (?:confirmed|cancell?ed|accepted)/i;
const NEWS =
  /당일 ?예약|예약 ?(?:알림|\d건)|결제 ?완료|노쇼|환불 ?완료|예약[이을]? ?(?:하셨|했|되었|됐|들어왔|확정|완료|접수|변경(?!을? ?요청))|(?:신규|새로운|새) ?예약(?! ?문의)|취소(?! ?(?:규정|정책|가능|불가))|(?<!free )cancel(?!lation polic)|new (?:booking|reservation)\b(?! [ie]nquiry)|confirmed|modified|amended/i;

const OWN_TRIP_HEADING =
  /\byour (?:[\w ,–-]{1,20} )?(?:trip(?!\.com)|flight|receipt)\b|\byour (?:upcoming )?(?:stay|itinerary|voucher)\b|\byour (?:booking|reservation) (?:is confirmed )?(?:at|in|to) |travel confirmation|confirmation with Agoda|항공권(?! ?(?:\+|결합))|전자 ?항공/i;
const OWN_TRIP_BODY =
  /\bPIN(?: ?(?:code|코드|번호))? ?:?\s?\d{4}\b|manage (?:my|your) (?:booking|trip)\b|내 예약 (?:관리|확인)/i;

/** The subject, or else the first two lines, without what a guest wrote. */
const openingOf = ({ subject, lines }) =>
  (subject || lines.slice(0, 2).join("\n"))
    .slice(0, HEADING_CHARS)
    .split(NOTE)[0];

/** An advert, sign-in code, review, payout, reminder, enquiry, request to change or chat. `found` is what its labels gave. */
export function isOtherMail(message, found, hasDetails) {
  const { subject, sender, whole } = message;
  const opening = openingOf(message);
  if (isGuestRelay(sender) || ADVERT_MARK.test(opening)) return true;
  if (!found.kind && CHAT_NOTICE.test(whole)) return true;
  const isOfStay =
    STAY_WORD.test(whole) || tellsStay(whole.slice(0, HEADING_CHARS));
  if (!isOfStay && MONEY_NOTICE.test(opening)) return true;
  if (FIRM_NEWS.test(opening) && !QUOTES_A_GUEST.test(opening)) return false;
  if (!isOfStay && SHOPPING.test(opening) && !BOOKING_WORD.test(whole))
    return true;
  const [otherAt, newsAt] = [SAYS_OTHER, NEWS].map((it) => opening.search(it));
  if (otherAt >= 0 && (newsAt < 0 || otherAt <= newsAt)) return true;
  if (newsAt >= 0) return false;
  const isBare = !found.kind && !found.checkIn && !found.roomCode;
  return (
    (isBare && SIGN_IN_CODE.test(whole)) ||
    (OFFER.test(opening) && !hasDetails()) ||
    REMINDER.test(opening) ||
    OTHER_SUBJECT.test(subject)
  );
}

/** Whether it speaks to a traveller. Only the body of a big agency's mail is known well enough to tell by. */
export const isOwnTrip = (message, channelCode) =>
  OWN_TRIP_HEADING.test(openingOf(message)) ||
  (LAYOUTS.some((it) => it.code === channelCode && it.writesToTravellers) &&
    OWN_TRIP_BODY.test(message.body));
