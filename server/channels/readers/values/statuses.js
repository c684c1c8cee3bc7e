// A status is matched whole, never by a word inside it: "취소 요청" and
// "not cancelled" must not cancel a stay. What is not listed is asked about.

/** The fields that each meaning gives a report. */
export const STATUS_FIELDS = {
  cancelled: { kind: "cancelled" },
  no_show: { kind: "booked", pending: false, noShow: true },
  pending: { kind: "booked", pending: true },
  booked: { kind: "booked", pending: false },
};

const whole = (...patterns) =>
  new RegExp(`^(?:예약|booking|reservation)?(?:${patterns.join("|")})$`);

// Where a value has several parts, the first meaning here wins.
const STATUS_WORDS = {
  cancelled: whole(
    "(?:고객|이용자|사용자|예약자|게스트|호스트|업체|업주|숙소|제휴점|사업자|관리자|자동|미입금|입금대기|대기|결제|당일|무료)?(?:가|이|에의해)?취소(?:됨|함|완료|접수완료)?",
    "환불완료|거절(?:됨)?",
    "cancell?(?:ed|ation)?(?:by(?:the)?(?:guest|host|hotel|you|airbnb|property|admin)|with(?:out)?(?:fee|penalty))?",
    "declined|rejected",
  ),
  no_show: whole("노쇼|미입실|미방문|noshow|(?:markedas|reconciled)noshow"),
  pending: whole(
    "(?:입금|결제|승인|확정)?대기(?:중)?|신청|접수|요청|가예약|미확정",
    "pending|request(?:ed)?|tentative|unconfirmed|(?:awaiting|pending)(?:payment|verification)",
  ),
  booked: whole(
    "(?:확정|변경)(?:됨|완료)?|예약(?:됨)?|완료|정상|성사|승인(?:완료)?",
    "(?:이용|입실|퇴실|숙박|투숙|체크인|체크아웃)(?:완료|예정|중)|입실|퇴실|(?:결제|입금)완료",
    "현재호스팅중|(?:이전|지난)게스트|(?:오늘|내일|\\d+일후)(?:도착|체크인|체크아웃)(?:예정)?",
    "ok|confirmed|booked|reserved|accepted|new|amended|modified|completed?|stayed",
    "prestay|poststay|inhouse|checked(?:in|out)|upcoming",
    "currentlyhosting|pastguest|reviewguest(?:expiressoon)?|awaitingguestreview|tripchange(?:requested|sent)",
    "(?:arriving|departing|checkingout)(?:today|tomorrow|in\\d+days?)",
  ),
};

const PAID = /^(?:(?:결제|입금)완료|완납|paid|fullypaid|prepaid)$/;
const UNPAID = /^(?:(?:입금|결제)대기(?:중)?|미결제|미입금|unpaid|notpaid)$/;

const fold = (text) =>
  text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");

/** `{ kind, pending?, noShow? }` for a status value such as "예약취소/고객취소"; null if it is not known. */
export function readStatus(text) {
  const meaningOf = (part) =>
    Object.keys(STATUS_WORDS).find((key) => STATUS_WORDS[key].test(part));
  const meanings = text
    .split(/[/,()\n]/)
    .map(fold)
    .filter(Boolean)
    .map(meaningOf);
  if (!meanings.length || meanings.includes(undefined)) return null;
  const first = Object.keys(STATUS_WORDS).find((key) => meanings.includes(key));
  return STATUS_FIELDS[first];
}

/** Whether a payment status says paid; undefined if it says neither. */
export function readPaid(text) {
  const words = [text, ...text.split(/\s+/)].map(fold);
  if (words.some((word) => UNPAID.test(word))) return false;
  return words.some((word) => PAID.test(word)) ? true : undefined;
}
