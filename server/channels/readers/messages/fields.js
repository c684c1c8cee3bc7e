// From a message's labelled values to the fields of a report.
import { nightsBetween } from "../../../../rules/dates.js";
import {
  countDates,
  findPhone,
  hasDate,
  readAmount,
  readGuests,
  readNights,
  readPaid,
  readPhone,
  readStay,
  withoutBlanks,
} from "../values/index.js";

const ID = /^[#\s]{0,3}([A-Za-z\d][\w-]{2,60})/;

const NO_REQUEST =
  /^(?:[^\p{L}]*|없음|없습니다\.?|(?:요청|전달) ?사항이? ?없.{0,6}|선택 ?안 ?함|none|n\/a|no (?:special )?requests?\.?|※.*)$/iu;

export const oneLine = (text) =>
  text
    ?.replace(/\s+/g, " ")
    .replace(/^[\s/|,]+|(?:\s[-*•▶■/|,]|[/|,])$/g, "")
    .trim() || undefined;

/** The first answer that `read` gives for the field's values. */
export function firstOf({ find }, field, read = oneLine) {
  for (const label of find(field)) {
    const answer = read(label.value, label);
    if (answer !== undefined) return answer;
  }
  return undefined;
}

export function idIn(text) {
  const id = ID.exec(text)?.[1];
  return id && /\d|^[A-Z]{5,}$/.test(id) ? id : undefined;
}

/** `{ checkIn, checkOut }`, or `{ problem }`. Korean puts the year first unless it plainly does not. */
export function stayIn(texts, { sentOn: reference, isKorean }, nights) {
  const options = { reference, nights };
  const stay = isKorean && readStay(texts, { ...options, order: "ymd" });
  return stay && stay.problem !== "bad_dates" ? stay : readStay(texts, options);
}

function datedText(value, { block }) {
  // A weekday, or the label in another language, may stand on the line before.
  const nearby = block.split("\n", 2).join(" ");
  if (hasDate(value)) return value;
  return !/\d/.test(value) && hasDate(nearby) ? nearby : undefined;
}

export function readStayFields(message) {
  const checkIn = firstOf(message, "checkIn", datedText);
  const checkOut = firstOf(message, "checkOut", datedText);
  const nights = firstOf(message, "nights", readNights);
  const row = firstOf(message, "checkIn", (value, label) => label.row);
  const range = ({ value, block }) =>
    /~$|^[^\n]*\n~/.test(block.split("\n", 2).join("\n")) ? block : value;
  const readings = [
    checkIn && stayIn([checkIn, checkOut], message, nights),
    row && stayIn(row, message),
    ...message.find("stay").map((label) => stayIn(range(label), message)),
  ].filter(Boolean);
  return (
    readings.find(({ problem }) => !problem) ??
    readings[0] ?? { problem: "no_dates" }
  );
}

export const isRepeated = (labels) =>
  labels.some(
    ({ name, value }) => name === labels[0].name && value !== labels[0].value,
  );

/** A change may give the old dates beside the new, and some sites write the last night as the end. */
export function hasRivalDates({ find, status }, { checkIn, checkOut }) {
  if (!checkOut || status === "cancelled") return false;
  const [arrivals, departures, stays] = ["checkIn", "checkOut", "stay"].map(
    (field) => find(field).filter(({ value }) => hasDate(value)),
  );
  const nights = stays.length === 1 ? readNights(stays[0].value) : undefined;
  return (
    [arrivals, departures, stays].some(isRepeated) ||
    departures.some(({ value }) => countDates(value) > 1) ||
    stays.some(({ value }) => countDates(value) > 2) ||
    (nights > 0 && nights !== nightsBetween(checkIn, checkOut))
  );
}

/** `{ amount, currency? }`. A price that cannot be read stays unknown; it never holds up a booking. */
export function priceIn(text, { currency }, options) {
  const price = readAmount(text ?? "", { currency, ...options });
  return price && !price.problem ? price : undefined;
}

export const priceOf = (message, field, options) =>
  firstOf(message, field, (value, { block, row }) => {
    // A rate such as "(3.0% + VAT)" may stand between the label and the price.
    const hasFigure = /\d/.test(value.replace(/^\([^)]*%[^)]*\)/, ""));
    if (hasFigure) return priceIn(value, message, options);
    const nearby = priceIn(row ?? block, message, options);
    return nearby?.currency && value !== "-" ? nearby : undefined;
  });

export const asNet = (price) => price && { ...price, amountIsNet: true };

/** From "홍길동 / 010-0000-0000", "홍길동(01000000000)" or "홍*동님". */
export function guestIn(text = "") {
  const { phone, rest = text } = findPhone(text) ?? {};
  const guestName = oneLine(rest)?.replace(/ ?(?:고객)?님$/, "");
  return withoutBlanks({ guestName, guestPhone: phone });
}

/** An order of `[roomCode, count]` pairs, one code to a unit. */
export function roomsOf(pairs) {
  const [roomCode, ...others] = pairs
    .filter(([code]) => code)
    .flatMap(([code, count]) => Array(Number(count) || 1).fill(code));
  return withoutBlanks({
    roomCode,
    otherRoomCodes: others.length ? others : undefined,
  });
}

/** A guest's options and wishes as one text, without what a channel writes where there are none. */
export function requestsIn(...texts) {
  const said = texts.map(oneLine).filter((it) => it && !NO_REQUEST.test(it));
  return said.join(" / ") || undefined;
}

/** What the labels give. `problem` says why the dates are missing. */
export function labelledFields(message) {
  const roomCode = firstOf(message, "room");
  const units = firstOf(message, "units", (text) => /^\d\d?\b/.exec(text)?.[0]);
  const count = (field) =>
    firstOf(message, field, (text) => readGuests(text).adults);
  return {
    ...readGuests(firstOf(message, "guests") ?? ""),
    ...guestIn(firstOf(message, "guest")),
    ...withoutBlanks({
      externalId: firstOf(message, "id", idIn),
      guestPhone: firstOf(message, "phone", readPhone),
      adults: count("adults"),
      children: count("children"),
      paid: firstOf(message, "paid", readPaid),
      requests: requestsIn(
        firstOf(message, "options"),
        firstOf(message, "requests"),
      ),
    }),
    ...roomsOf([[roomCode, units]]),
    ...readStayFields(message),
    ...(priceOf(message, "amount") ?? asNet(priceOf(message, "net"))),
  };
}
