// Sales in words, for the spreadsheet, mail and the assistant.
import { toMajorUnits } from "../../rules/money.js";
import { catalogueEntry } from "../channels/catalogue/index.js";
export const SETTLEMENT_WORDS = {
  en: {
    title: (property, month) => `${property}: settlement for ${month}`,
    mail: ({ bookings, gross, commission, net }) =>
      `The settlement is attached.\n\nBookings: ${bookings}\nGross: ${gross}\nCommission: ${commission}\nNet: ${net}`,
    incomplete: (count) => `Incomplete: the amount is unknown for ${count}`,
    payouts: (amount) => `${amount} came already net, and bears no commission`,
    summary: "Summary",
    stays: "Stays",
    total: "Total",
    unknown: "Amount unknown",
    alreadyNet: "Already net of commission",
    channel: "Channel",
    bookings: "Bookings",
    gross: "Gross",
    rate: "Commission rate",
    commission: "Commission",
    net: "Net",
    note: "Note",
    bookingNumber: "Booking number",
    guest: "Guest",
    room: "Room",
    checkIn: "Check-in",
    checkOut: "Check-out",
    nights: "Nights",
    status: "Status",
    amount: "Amount",
    paid: "Paid",
    statuses: {
      confirmed: "Confirmed",
      checked_in: "Checked in",
      checked_out: "Checked out",
    },
  },
  ko: {
    title: (property, month) => `${property} ${month} 정산 내역`,
    mail: ({ bookings, gross, commission, net }) =>
      `정산 내역을 첨부합니다.\n\n예약: ${bookings}건\n판매 금액: ${gross}\n수수료: ${commission}\n정산 금액: ${net}`,
    incomplete: (count) => `금액을 모르는 예약 ${count}건은 합계에서 빠짐`,
    payouts: (amount) => `${amount}은 이미 수수료를 뗀 금액`,
    summary: "요약",
    stays: "예약 내역",
    total: "합계",
    unknown: "금액 미확인",
    alreadyNet: "수수료를 뗀 금액",
    channel: "채널",
    bookings: "예약 수",
    gross: "판매 금액",
    rate: "수수료율",
    commission: "수수료",
    net: "정산 금액",
    note: "비고",
    bookingNumber: "예약 번호",
    guest: "예약자",
    room: "객실",
    checkIn: "입실일",
    checkOut: "퇴실일",
    nights: "박수",
    status: "상태",
    amount: "금액",
    paid: "받은 금액",
    statuses: {
      confirmed: "예약 확정",
      checked_in: "입실",
      checked_out: "퇴실",
    },
  },
};

export function moneyText(amount, currency, language) {
  const isWon = currency === "KRW" && language === "ko";
  if (isWon) return `${amount.toLocaleString(language)}원`;
  const style = { style: "currency", currency };
  return toMajorUnits(amount, currency).toLocaleString(language, style);
}

const DIRECT = { en: "Phone and on-site", ko: "전화·현장" };

/** Who sold a stay or a line. A channel that the owner has not renamed has a Korean name too. */
export function sellerName({ channelCode, channelName }, language) {
  if (!channelName) return DIRECT[language];
  const entry = catalogueEntry(channelCode);
  const isTranslated = language === "ko" && channelName === entry?.name;
  return (isTranslated && entry.nameKo) || channelName;
}
