/** Two headers with one key are the same: case, spaces and punctuation do not count. */
export const headerKey = (name) =>
  name
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}%#]/gu, "");

/**
 * What columns are called in any file, the likeliest first. A bare "번호" or
 * "No" is left out: it counts rows, and would make two files share their ids.
 */
export const GENERAL_NAMES = {
  externalId:
    "예약번호|통합예약번호|예약코드|예약ID|주문번호|확인코드|external id|booking id|booking number|booking no|booking #|booking ref|booking reference|booking code|reservation id|reservation number|reservation no|reservation #|reservation code|confirmation code|confirmation number|order id|order number|order no|reference|id",
  status:
    "예약상태|진행상태|상태|주문상태|booking status|reservation status|status",
  roomCode:
    "객실명|객실|객실이름|객실타입|객실유형|객실코드|방|방이름|호실|룸|룸타입|상품명|상품|예약상품|사이트명|room|room name|room type|room type name|room code|unit|unit type|unit name|listing|accommodation",
  checkIn:
    "체크인|체크인일|체크인날짜|체크인일자|체크인일시|입실|입실일|입실일자|입실일시|입실날짜|이용기간|숙박기간|투숙기간|이용일시|이용일|이용일자|숙박일|시작일|도착일|check in|check in date|arrival|arrival date|arrive|start date|stay dates|date from|from|start",
  checkOut:
    "체크아웃|체크아웃일|체크아웃날짜|체크아웃일자|체크아웃일시|퇴실|퇴실일|퇴실일자|퇴실일시|퇴실날짜|종료일|check out|check out date|departure|departure date|depart|end date|date to|to|end",
  nights:
    "박수|숙박일수|숙박수|박|nights|# of nights|no of nights|number of nights",
  guestName:
    "투숙객|투숙객명|투숙자|투숙자명|예약자|예약자명|예약자이름|고객명|고객|성명|성함|이름|손님|게스트|guest name|guest|customer name|customer|full name|name",
  guestPhone:
    "연락처|전화번호|휴대폰|휴대폰번호|휴대전화|핸드폰|전화|안심번호|예약자연락처|고객연락처|guest phone|phone|phone number|mobile|telephone|tel|contact",
  adults:
    "성인|성인수|어른|인원|인원수|투숙인원|adults|adult|# of adults|no of adults|guests|persons|people|pax",
  children:
    "아동|아동수|어린이|소인|children|child|kids|# of children|no of children",
  infants: "유아|영아|infants|# of infants",
  rooms: "객실수|객실개수|number of rooms|no of rooms|room count",
  amount:
    "판매금액|판매가|판매가격|총금액|총결제금액|결제금액|예약금액|숙박요금|숙박비|객실요금|금액|요금|가격|총액|합계|gross amount|gross|total amount|total price|booking amount|amount|price|total",
  netAmount:
    "정산금액|정산예정금액|정산금액(예정)|입금예정가|입금가|net amount|net rate|net|payout|earnings",
  currency: "통화|통화단위|currency|currency code",
  payment: "결제상태|입금상태|payment status",
  cancelledAt: "취소일|취소일시|예약취소일시|cancellation date|cancelled on",
};

const REQUESTS =
  "요청사항|고객요청사항|특별요청|특별요청사항|special requests|special request|guest requests|requests|remarks|comments";
const MEMO = "메모|비고|특이사항|참고|참고사항|기타|memo|notes|note";

/** What only a channel's export has. Its `memo` is found so that it is not taken for a status. */
export const EXPORT_NAMES = { requests: REQUESTS, memo: MEMO };

/** What only the owner's own list has, and names that would mean something else in an export. */
export const LIST_NAMES = {
  checkIn:
    "날짜|일자|숙박날짜|숙박일자|이용날짜|투숙일|월일|일|기간|일정|예약기간|date|dates|예약날짜|예약일자|예약일",
  month: "월",
  weekday: "요일|weekday",
  nights: "숙박|일수|연박",
  roomCode: "호수|방번호|객실번호|동|숙소",
  guestName: "손님이름|고객이름|예약자성함|입금자|입금자명",
  amount: "숙박료|객실료|방값|총요금|합계금액|매출",
  paidAmount:
    "받은금액|입금액|입금금액|예약금|계약금|선금|선입금|paid amount|amount paid|deposit",
  balance: "잔금|잔액|미수금|미수|남은금액|balance|balance due",
  payment: "입금여부|입금확인|결제여부|완납여부|입금|결제|완납|paid",
  cancelMark: "취소여부|취소|cancelled|canceled",
  memo: `${MEMO}|${REQUESTS}`,
  source:
    "예약경로|경로|예약채널|판매채널|채널|예약처|판매처|플랫폼|예약사이트|예약방법|유입경로|source|channel|platform|구분",
  // Found so that they are not taken for a check-out under an unknown name.
  bookedAt: "예약일|예약일자|예약날짜|접수일|예약한날|booked|booked on",
  paidAt: "입금일|입금일자|입금날짜|결제일|paid on",
};
