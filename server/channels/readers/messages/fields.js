// From a message's labelled values to the fields of a report.
import {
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

function readStayFields(message) {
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

/** `{ amount, currency? }`. A price that cannot be read stays unknown; it never holds up a booking. */
export function priceIn(text, { currency }, options) {
  const price = readAmount(text ?? "", { currency, ...options });
  return price && !price.problem ? price : undefined;
}

export const priceOf = (message, field, options) =>
  firstOf(message, field, (value, { block, row }) => {
    if (/\d/.test(value)) return priceIn(value, message, options);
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

/** An order of `count` units of one room. */
export const unitsOf = (roomCode, count) =>
  roomCode && count > 1
    ? { otherRoomCodes: Array(count - 1).fill(roomCode) }
    : {};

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
      roomCode,
      guestPhone: firstOf(message, "phone", readPhone),
      adults: count("adults"),
      children: count("children"),
      paid: firstOf(message, "paid", readPaid),
    }),
    ...unitsOf(roomCode, Number(units)),
    ...readStayFields(message),
    ...(priceOf(message, "amount") ?? asNet(priceOf(message, "net"))),
  };
}
