// What any booking message has, whatever its layout: words, a number and dates.
import { countDates, hasDate, readNights } from "../values/index.js";
import { idIn, stayIn } from "./fields.js";
import { labelFinder } from "./labels.js";
import { ID_LABELS } from "./layouts/general.js";

export const BOOKING_WORD =
  /예약|\bbook(?:ing|ed)\b(?!\.com)|r[eé]serv(?:a|ed\b(?<!rights reserved))|予約|预订|預訂|đặt phòng|buchung|prenotazion|pemesanan/i;
export const CANCEL_WORD =
  /취소|노쇼|cancel|no-?show|annul|storn|キャンセル|取消|hủy|huỷ|batal/i;
export const CHANGE_WORD = /변경|modif|amend|\bchanged?\b|変更/i;
const DEAL_WORD = /새 ?주문|신규 ?주문|환불|캔슬|계약|결제(?:했|하셨| ?완료)/;
export const STAY_WORD =
  /숙박|투숙|입실|체크인|객실|\d ?박(?!스)|check-?in|\d nights?/i;

const MOST_NUMBERS = 40;
const MOST_LINES = 40;
const TOKEN = /(?<![\w-])[A-Za-z\d][\w-]{3,40}(?![\w-])/g;
const NUMBER =
  /(?<![\w.,₩$-]|[A-Z]{3} )(?=[\w-]{0,20}\d{4})[A-Za-z\d][\w-]{5,40}(?![\w-]| ?원|[.,]\d)/g;
const DATE_OR_PHONE =
  /^(?:20\d\d-?[01]\d-?[0-3]\d(?:T\d\d)?|0[\d-]+|1[568]\d\d-\d{4}|\d\d?-\w{2,3}-20\d\d)$/;

export const findIds = labelFinder({ id: ID_LABELS }, { flowing: true });

export const hasKindWord = (text) =>
  [BOOKING_WORD, CANCEL_WORD, CHANGE_WORD, DEAL_WORD].some((word) =>
    word.test(text),
  );

/** Everything in `text` that could be the number of a booking that we know. */
export const tokensIn = (text) =>
  [...new Set(text.match(TOKEN))]
    .filter((token) => /\d|^HM[A-Z]{8}$/.test(token))
    .slice(0, MOST_NUMBERS);

/** What looks like a booking number, and not like a date, phone or price. */
export const numbersIn = (text) =>
  [...new Set(text.match(NUMBER))].filter((it) => !DATE_OR_PHONE.test(it));

/** Two dates, or one and a count of nights. */
export function tellsStay(text) {
  const dates = countDates(text);
  return dates > 1 || (dates === 1 && readNights(text) > 0);
}

/** The number and dates of a text without labels. They fill the owner's form, and are never applied. */
export function looseFields(message) {
  const lines = [...message.lines.slice(0, MOST_LINES), message.subject];
  const text = lines.join("\n");
  const numbers = numbersIn(text);
  const labelled = findIds(text)("id").map(({ value }) => idIn(value));
  const dated =
    lines.find(tellsStay) ?? (hasDate(text) && countDates(text) <= 2 && text);
  const { checkIn, checkOut } = dated ? stayIn(dated, message) : {};
  return {
    externalId:
      labelled.find(Boolean) ?? (numbers.length === 1 ? numbers[0] : undefined),
    checkIn,
    checkOut,
  };
}
