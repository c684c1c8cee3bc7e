// A slot is the place of a value in a layout: `{ shape, fields }`. Its shape says what may stand
// there, and `fields` what it is taken for. With no fields it only varies from message to message.
import { addDays } from "../../../../rules/dates.js";
import { roomNameKey } from "../../../../rules/rooms.js";
import { CANCEL_WORD } from "../messages/signs.js";
import {
  hasDate,
  LEAP_YEAR,
  readAmount,
  readStart,
  readDate,
  readGuests,
  readPhone,
} from "../values/index.js";
import { WEEKDAY } from "./tokens.js";

export const UNDOING = new RegExp(
  String.raw`${CANCEL_WORD.source}|캔슬|삭제|반려|미입금|철회|환불|거절|거부|무효|해지|해제|만료|파기|불가|실패|\bcxl\b|delet|anula|refund|declin|reject|withdr[ae]w|expired|\bvoid`,
  "i",
);
const STATE =
  /확정|완료|요청|접수|신청|대기|변경|수정|연장|않|안 (?:오|하|됩|돼)|confirm|pending|request|modif|amend|chang|updat|\bnot\b/i;

/** Words that may say what became of a booking. They are never taken for part of a name. */
export const tellsState = (text) => UNDOING.test(text) || STATE.test(text);

const whole = (...sources) => new RegExp(`^(?:${sources.join("|")})$`, "iu");

const MONTH = String.raw`(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}\.?`;
const DAY = String.raw`\d{1,2}(?:st|nd|rd|th)?`;
const withWeekday = (...sources) =>
  String.raw`(?:(?:${WEEKDAY})\.?,? )?(?:${sources.join("|")})(?:,? ?(?:${WEEKDAY}))?`;
const DATE = whole(
  withWeekday(
    String.raw`(?:\d{2,4} ?[년年] ?)?\d{1,2} ?[월月] ?\d{1,2}(?: ?[일日])?`,
    String.raw`\d{1,4}([-./]) ?\d{1,2}(?:\1 ?\d{1,4})?\.?`,
    String.raw`(?:\d\d){2,4}`,
    String.raw`${DAY}[ /-]?(?:of )?${MONTH}(?:,?[ /-]?\d{2,4})?`,
    String.raw`${MONTH}[ -]?${DAY}(?:,? \d{4})?`,
  ),
);
const WORDY_DATE = /^\d{1,2}\.? (?:de )?\p{L}{3,10}\.?(?:(?: de)? \d{4})?$/u;
/** The short end of "7월 9일~11일". */
export const BARE_DAY = whole(withWeekday(String.raw`\d{1,2}일?(?:, \d{4})?`));

const KIND =
  "성인|어른|대인|아동|어린이|소인|유아|adults?|child(?:ren)?|kids?|infants?";
const COUNT = String.raw`(?:${KIND}) ?:? ?\d{1,2} ?명?|\d{1,2} ?(?:명|인|${KIND}|guests?|persons?|people)`;
const PARTY = whole(
  String.raw`(?:${COUNT})(?:[ ,/+·]{0,3}(?:${COUNT})){0,3}`,
  String.raw`\d{1,2}\+\d`,
);
const MONEY = whole(
  String.raw`(?:\d{1,3}(?:[,. ]\d{3})+|\d+)(?:[.,]\d{1,2})?(?: ?만(?: ?\d ?천)?)?`,
);
const ID = /^(?=.*\d|[A-Z]{5,}$)[A-Za-z\d](?:[\w.-]{0,60}[A-Za-z\d])?$/;
const PHONE = /^[+(]?[\d*][\d*. ()-]{6,18}[\d*]$/;
const NAME = /^[\p{L}*○●][\p{L}\p{M}*○●.,'’/ -]*(?: 외 ?\d+[명인])?$/u;
const SEPARATOR = /[/|]/;

const numbersIn = (text) => text.match(/\d+/g) ?? [];
const costIf = (isPossible, isUnusual) =>
  isPossible ? Number(Boolean(isUnusual)) : undefined;

const isPhone = (text) =>
  PHONE.test(text) && text.includes("(") === text.includes(")");

const isFreeText = (text, { hasSeparator }) =>
  !tellsState(text) && (hasSeparator || !SEPARATOR.test(text));

/** A Korean name is one word, so a second is more likely a remark such as "노쇼". */
function nameCost(text, slot) {
  const words = text.replace(/^\S | 외 ?\d.*/g, "").split(" ").length;
  const isKorean = /[가-힣]/.test(text);
  const most = isKorean ? 1 + Number(Boolean(slot.hasSpace)) : 6;
  const isName = NAME.test(text) && words <= most && !text.includes(" -");
  return costIf(
    isName && isFreeText(text, slot),
    isKorean && text.includes(" "),
  );
}

/**
 * For each shape, the `most` tokens that it takes, and `cost(text, slot, context)`:
 * 0 for a usual value, 1 for an unusual one, and undefined for what cannot stand there.
 */
export const SHAPES = {
  id: { most: 24, cost: (text) => costIf(ID.test(text)) },
  date: {
    most: 10,
    cost: (text, { numbers }) =>
      costIf(
        DATE.test(text) ||
          BARE_DAY.test(text) ||
          (WORDY_DATE.test(text) && hasDate(asDateText(text))),
        numbersIn(text).length !== numbers,
      ),
  },
  number: { most: 1, cost: (text) => costIf(/^\d{1,4}$/.test(text)) },
  money: {
    most: 11,
    cost: (text) => costIf(MONEY.test(text), /\d \d{3}/.test(text)),
  },
  party: {
    most: 24,
    isOptional: true,
    cost: (text) => costIf(PARTY.test(text)),
  },
  phone: {
    most: 20,
    isOptional: true,
    cost: (text) => costIf(isPhone(text) || text === "-", /\s/.test(text)),
  },
  name: { most: 20, cost: nameCost },
  room: {
    most: 60,
    cost: (text, slot, { roomIds }) =>
      roomIds.has(roomNameKey(text)) ? 0 : costIf(isFreeText(text, slot), true),
  },
  other: {
    most: 40,
    isOptional: true,
    cost: (text, slot) => costIf(isFreeText(text, slot), true),
  },
};

/** What a slot must remember of the `text` that stood in it. */
export const traitsOf = (shape, text) => ({
  ...(shape === "date" && { numbers: numbersIn(text).length }),
  ...(shape === "name" && /[가-힣] [가-힣]/.test(text) && { hasSpace: true }),
  ...(shape === "room" && { roomCode: text }),
  ...(["name", "room", "other"].includes(shape) &&
    SEPARATOR.test(text) && { hasSeparator: true }),
});

/** "7.9", "7-9", "0709" and "9 juil." are dates only because the owner showed one there. */
export function asDateText(text) {
  if (hasDate(text)) return text;
  if (WORDY_DATE.test(text)) {
    const start = readStart(`${text} ${LEAP_YEAR}`, {});
    return start ? `${start.month}월 ${start.day}일` : "";
  }
  const numbers = numbersIn(text);
  return (numbers.length > 1 ? numbers : (text.match(/\d\d/g) ?? [])).join("/");
}

/** Whether `text` is `date` if read in `order`. */
export function isDateAt(text, date, order) {
  if (BARE_DAY.test(text)) return parseInt(text) === Number(date.slice(8));
  const reference = addDays(date, -1);
  return readDate(asDateText(text), { reference, order }).date === date;
}

/** The value of a field that is not a date; undefined if the slot is empty. */
export function valueAt(text, field, slot, currency) {
  if (text === "" || text === "-") return undefined;
  switch (slot.shape) {
    case "number":
      return Number(text);
    case "party":
      return readGuests(text)[field];
    case "phone":
      return readPhone(text);
    case "money":
      return readAmount(text, { currency: slot.currency ?? currency })?.amount;
    default:
      return text;
  }
}
