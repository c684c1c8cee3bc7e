// For any channel whose layout is not known: the usual Korean and English words.
import { firstOf, hasRivalDates, idIn, isRepeated } from "../fields.js";
import { defineLayout, either } from "../layout.js";

export const ID_LABELS =
  "예약 번호|통합 예약 번호|주문 번호|예약 코드|예약 ID|확인 번호|Booking ID|Booking number|Booking no.|Booking no|Booking reference|Booking ref|Booking code|Reservation ID|Reservation number|Reservation no.|Reservation code|Confirmation number|Confirmation code|Confirmation no.|Order ID|Order number|Order no.|Itinerary ID|Reference number|Reference";
export const CHECK_IN_LABELS =
  "체크인|체크인 날짜|체크인 일시|체크인 일자|체크인 일|입실|입실일|입실 일자|입실 일시|입실 날짜|도착일|숙박 시작일|Check-in|Check-in date|Arrival|Arrival date";

// "취소 요청", "취소 규정" and "free cancellation" cancel nothing.
const KO_CANCELLED =
  /(?:예약|주문|숙박|대기)(?:이|을|가)? 취소 (?:되었|됐|하셨|했|완료|확정|접수완료|됨|처리되었|알림|안내(?!문|:)|[\]>).!(#\d-]|$)|^\[?취소 (?:완료|됨|알림|\])/;
const EN_CANCELLED =
  /(?:booking|reservation|order)(?:[#\w.-]{0,30}?) (?<!not|be|if)cancell?ed|cancell?ed:? (?:booking|reservation)|(?:booking|reservation) cancell?ation(?!polic|request|fee)|(?<!free)cancell?ation (?:confirm|notice|notification|of)/;
const KO_PENDING =
  /(?:입금|결제|예약|승인|확정) 대기|예약(?:이)? (?:접수|신청|요청)(?!일|자|사항|내역)/;
const EN_PENDING =
  /(?:booking|reservation) (?:request|pending)|pending (?:booking|reservation)|awaiting payment/;
const KO_CHANGED =
  /예약(?:이)? 변경 (?:되었|완료|알림|안내|[\]>]|$)(?!일|전|시)/;
const EN_CHANGED =
  /(?:booking|reservation|order)(?:[#\w.-]{0,30}?) (?<!not|un|be)(?:modified|amended|updated)|(?:modified|amended) (?:booking|reservation)/;
const KO_BOOKED =
  /예약(?:이)? (?:확정|완료|성사)(?!일|전|시)|(?:신규|새로운|새) 예약(?!내역)/;
const EN_BOOKED =
  /new (?:booking|reservation|order)|(?:booking|reservation|order)(?:[#\w.-]{0,30}?) (?<!not|un|be)confirmed|(?:booking|reservation) confirmation(?!code|n)|confirmed (?:booking|reservation)/;

const TERMS =
  /무료취소|(?:취소|환불)(?:\(환불\))?(?:불가|가능|규정|정책)|freecancell?ation|cancell?ationpolicy|(?:non-?)?refundable/gi;
const CALLS_OFF = /취소|환불|철회|노쇼|cancel|refund/i;
const NOT_FINAL =
  /예정|불가|복구|(?:[었됐했되]나|까|인가)요|\?|(?:입금|완료|취소)시(?![간각])|[하되으]면|안내[는를]|확정(?:되었|됐)(?!던)|willbe|unless|reinstat/i;

/** "예약 신청이 취소되었습니다" books nothing, and "미입금 시 예약이 취소됨" cancels nothing. */
const isMixed = (line, says) =>
  says === "cancelled"
    ? NOT_FINAL.test(line)
    : CALLS_OFF.test(line.replace(TERMS, ""));

export const general = defineLayout({
  headlines: {
    cancelled: either(KO_CANCELLED, EN_CANCELLED),
    pending: either(KO_PENDING, EN_PENDING),
    changed: either(KO_CHANGED, EN_CHANGED),
    booked: either(KO_BOOKED, EN_BOOKED),
  },
  isMixed,
  labels: {
    id: ID_LABELS,
    status: "상태|예약 상태|진행 상태|Status|Booking status|Reservation status",
    room: "객실|객실명|객실 정보|객실 타입|객실 유형|예약 객실|룸 타입|방 이름|사이트 명|Room|Room type|Room name|Room type name|Unit|Listing",
    product: "상품|상품명|예약 상품|Product",
    units: "객실 수|수량|Number of rooms|No. of rooms|Rooms",
    checkIn: CHECK_IN_LABELS,
    checkOut:
      "체크아웃|체크아웃 날짜|체크아웃 일시|체크아웃 일자|체크아웃 일|퇴실|퇴실일|퇴실 일자|퇴실 일시|퇴실 날짜|출발일|숙박 종료일|Check-out|Check-out date|Departure|Departure date",
    stay: "이용 기간|이용 일시|이용 일자|이용일|숙박 기간|숙박 일정|숙박 일자|숙박일|투숙 기간|투숙일|예약 기간|예약 날짜|예약 일자|일정|기간|입실/퇴실|체크인/체크아웃|Stay|Stay dates|Stay period|Dates|Period",
    nights: "숙박 일수|박수|Nights|Number of nights",
    guest:
      "예약자|예약자 명|예약자 이름|예약자 정보|고객명|고객 정보|투숙객|투숙객 명|투숙자|투숙자 명|이용자|성함|성명|이름|게스트|Guest|Guest name|Lead guest|Customer|Customer name|Name",
    phone:
      "연락처|예약자 연락처|고객 연락처|전화|전화 번호|휴대폰|휴대폰 번호|휴대 전화|핸드폰|안심 번호|Phone|Phone number|Guest phone|Mobile|Tel|Telephone|Contact",
    guests:
      "인원|인원 수|인원 정보|투숙 인원|이용 인원|예약 인원|Guests|Occupancy",
    adults: "성인|Adults",
    children: "아동|Children",
    amount:
      "금액|결제 금액|총 결제 금액|판매 금액|판매가|판매 가격|총 판매가|예약 금액|총 금액|총액|합계|요금|기준 판매 요금|객실 요금|숙박 요금|Amount|Total|Total amount|Total price|Total cost|Price",
    net: "정산 금액|정산 예정 금액|입금가|입금 예정가|Payout|Total payout|Net amount|Net rate",
    paid: "결제 상태|Payment status",
    options: "옵션|추가 옵션|선택 옵션|Options|Extras",
    requests:
      "요청 사항|고객 요청 사항|전달 사항|Special requests|Special request|Guest requests",
    other: "메모|비고|숙소|숙소명|이메일|Email",
  },
  read(text, { roomCode, ...stay }) {
    const ids = text.find("id").filter(({ value }) => idIn(value));
    const rooms = text.find("room").filter((label) => label.hasColon);
    return {
      statusWord: firstOf(text, "status"),
      roomCode: roomCode ?? firstOf(text, "product"),
      ...(hasRivalDates(text, stay) && { doubt: "ambiguous_dates" }),
      ...(isRepeated(rooms) && { doubt: "no_room" }),
      ...(isRepeated(ids) && { doubt: "no_id" }),
    };
  },
});
