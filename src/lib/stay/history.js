// A reservation's history in words. `words` is `{ t, format, roomName, channelName }`.
import { pick } from "es-toolkit";
import { roomLabel } from "./stayWords.js";

const MONEY_FIELDS = ["amount", "paidAmount", "refundedAmount"];
const PARTY_FIELDS = ["adults", "children"];
// Told by whether they are set, since their values would say nothing.
const FLAGS = [
  "overbooked",
  "pending",
  "missing",
  "unitClash",
  "unitPinned",
  "amountIsNet",
  "discountId",
  "channelId",
];
const TOLD_FIELDS = [
  "roomId",
  "units",
  "unitNames",
  "checkIn",
  "checkOut",
  "guestName",
  "guestPhone",
  "adults",
  "children",
  ...MONEY_FIELDS,
  "paymentMethod",
  "payBy",
  "source",
  "externalId",
  "soldVia",
  "requests",
  "memo",
];

export const isBlank = (value) => value == null || value.length === 0;

export function valueText(field, value, words) {
  const { t, format } = words;
  if (isBlank(value)) {
    return t(PARTY_FIELDS.includes(field) ? "common.unknown" : "desk.none");
  }
  if (MONEY_FIELDS.includes(field)) return format.money(value);
  switch (field) {
    case "checkIn":
    case "checkOut":
    case "payBy":
      return format.day(value);
    case "roomId":
      return words.roomName(value) ?? t("desk.removedRoom");
    case "unitNames":
      return value.join(", ");
    case "soldVia":
      return words.channelName(value);
    case "status":
      return t(`status.${value}`);
    case "source":
      return t(value === "channel" ? "desk.channel" : `source.${value}`);
    case "paymentMethod":
      return t(`desk.payment.${value}`);
    default:
      return String(value);
  }
}

function fieldSentence(field, { from, to }, words) {
  const isNone = (value) =>
    isBlank(value) || (field === "refundedAmount" && value === 0);
  const kind = isNone(from) ? "set" : isNone(to) ? "cleared" : "changed";
  return words.t(`desk.history.${kind}`, {
    field: words.t(`desk.field.${field}`),
    from: valueText(field, from, words),
    to: valueText(field, to, words),
  });
}

/** A place that a move or a history row names, which may leave out its units. */
export function placeText(place, words) {
  const names = place.unitNames ?? (place.unit ? [place.unit] : []);
  const room = roomLabel(place, words);
  return names.length > 0 ? `${room} (${names.join(", ")})` : room;
}

function moveSentences({ from: before, to: after }, words) {
  const { t, format } = words;
  const told = (moves) =>
    (moves ?? []).map((move) => ({
      date: format.day(move.from),
      place: placeText(move, words),
    }));
  const [were, are] = [told(before), told(after)];
  const isOn = (date) => (move) => move.date === date;
  return [
    ...were
      .filter(({ date }) => !are.some(isOn(date)))
      .map((move) => t("desk.history.moveGone", move)),
    ...are
      .filter(({ date, place }) => were.find(isOn(date))?.place !== place)
      .map((move) => t("desk.history.moveMade", move)),
  ];
}

const releaseSentence = ({ from, to }, { t, format }) =>
  t(`desk.history.released.${to ? "on" : "off"}`, {
    date: format.day(to ?? from),
  });

/** `changed` is `{ field: { from, to } }`. */
export function changeSentences(changed, words) {
  const { t } = words;
  const isChanged = (field) => field in changed;
  const { status, ownBlock, moves, releasedFrom } = changed;
  const statusText = (side) =>
    valueText("status", ownBlock?.[side] ? "own_block" : status[side], words);
  const statusSentence = () =>
    t("desk.history.status", {
      from: statusText("from"),
      to: statusText("to"),
    });
  return [
    ...(status ? [statusSentence()] : []),
    ...TOLD_FIELDS.filter(isChanged).map((field) =>
      fieldSentence(field, changed[field], words),
    ),
    ...(moves ? moveSentences(moves, words) : []),
    ...(releasedFrom ? [releaseSentence(releasedFrom, words)] : []),
    ...FLAGS.filter(isChanged).map((flag) =>
      t(`desk.history.${flag}.${changed[flag].to ? "on" : "off"}`),
    ),
  ];
}

function createdSentences(changed, words) {
  const { roomId, units, unitNames, checkIn, checkOut, amount, status } =
    changed;
  const { t, format } = words;
  const facts = [
    placeText(
      { roomId: roomId.to, units: units?.to, unitNames: unitNames?.to },
      words,
    ),
    format.range(checkIn.to, checkOut.to),
    amount && format.money(amount.to),
    status && valueText("status", status.to, words),
  ];
  return [
    t("desk.history.created", { facts: facts.filter(Boolean).join(" · ") }),
    ...changeSentences(pick(changed, ["paidAmount", "payBy"]), words),
  ];
}

/** A move to another room is one sentence, however many fields it took. */
function movedSentences({ unitPinned, ...changed }, words) {
  const { roomId, units, unitNames, moves, ...rest } = changed;
  if (!roomId) return changeSentences(changed, words);
  const [from, to] = ["from", "to"].map((side) =>
    placeText(
      {
        roomId: roomId[side],
        units: units?.[side],
        unitNames: unitNames?.[side],
      },
      words,
    ),
  );
  return [
    words.t("desk.history.movedWhole", { from, to }),
    ...changeSentences(rest, words),
  ];
}

function tellerOf({ kind, note }) {
  if (kind === "created") return createdSentences;
  return note?.code === "moved" ? movedSentences : changeSentences;
}

function noteSentence({ code, amount, currency, ...facts }, { t, format }) {
  return t([`desk.note.${code}`, "desk.note.other"], {
    ...facts,
    amount: currency && format.money(amount, currency),
  });
}

function actorOf({ channelCode, actorName, actorId }, { t, channelName }) {
  if (channelCode) return channelName(channelCode, actorName);
  return actorName ?? t(`desk.history.by.${actorId}`);
}

/** One event of `GET /reservations/:id` as `{ who, when, sentences }`. */
export function tellEvent(event, words) {
  const changed = JSON.parse(event.change);
  const sentences = tellerOf(event)(changed, words);
  if (event.note) sentences.push(noteSentence(event.note, words));
  if (sentences.length === 0) sentences.push(words.t("desk.note.other"));
  return {
    who: actorOf(event, words),
    when: words.format.instant(event.at),
    sentences,
  };
}
