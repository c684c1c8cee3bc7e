// A reservation's history in words. `words` is `{ t, format, roomName, channelName }`.

const MONEY_FIELDS = ["amount", "paidAmount"];
const PARTY_FIELDS = ["adults", "children"];
const FLAGS = ["overbooked", "pending", "missing"];
const TOLD_FIELDS = [
  "roomId",
  "checkIn",
  "checkOut",
  "guestName",
  "guestPhone",
  "adults",
  "children",
  ...MONEY_FIELDS,
  "paymentMethod",
  "source",
  "externalId",
  "soldVia",
  "requests",
  "memo",
];

export const isBlank = (value) => value == null || value === "";

export function valueText(field, value, words) {
  const { t, format } = words;
  if (isBlank(value)) {
    return t(PARTY_FIELDS.includes(field) ? "common.unknown" : "desk.none");
  }
  if (MONEY_FIELDS.includes(field)) return format.money(value);
  switch (field) {
    case "checkIn":
    case "checkOut":
      return format.day(value);
    case "roomId":
      return words.roomName(value) ?? t("desk.removedRoom");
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
  const kind = isBlank(from) ? "set" : isBlank(to) ? "cleared" : "changed";
  return words.t(`desk.history.${kind}`, {
    field: words.t(`desk.field.${field}`),
    from: valueText(field, from, words),
    to: valueText(field, to, words),
  });
}

/** `changed` is `{ field: { from, to } }`. */
export function changeSentences(changed, words) {
  const { t } = words;
  const isChanged = (field) => field in changed;
  const { status, ownBlock } = changed;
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
    ...[...FLAGS, "amountIsNet"]
      .filter(isChanged)
      .map((flag) =>
        t(`desk.history.${flag}.${changed[flag].to ? "on" : "off"}`),
      ),
  ];
}

function createdSentences(changed, words) {
  const { roomId, checkIn, checkOut, amount, status } = changed;
  const { t, format } = words;
  const facts = [
    valueText("roomId", roomId.to, words),
    format.range(checkIn.to, checkOut.to),
    amount && format.money(amount.to),
    status && valueText("status", status.to, words),
  ];
  return [
    t("desk.history.created", { facts: facts.filter(Boolean).join(" · ") }),
  ];
}

function noteSentence({ code, amount, currency, ...facts }, { t, format }) {
  return t([`desk.note.${code}`, "desk.note.other"], {
    ...facts,
    amount: currency && format.money(amount, currency),
  });
}

/** One event of `GET /reservations/:id` as `{ who, when, sentences }`. */
export function tellEvent(event, words) {
  const changed = JSON.parse(event.change);
  const tell = event.kind === "created" ? createdSentences : changeSentences;
  const sentences = tell(changed, words);
  if (event.note) sentences.push(noteSentence(event.note, words));
  if (sentences.length === 0) sentences.push(words.t("desk.note.other"));
  return {
    who: event.actorName ?? words.t(`desk.history.by.${event.actorId}`),
    when: words.format.instant(event.at),
    sentences,
  };
}
