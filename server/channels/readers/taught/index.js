// Reads messages by the layouts that the owner has taught.
import { pick } from "es-toolkit";
import { readMessages } from "../messages/index.js";
import { withoutBlanks } from "../values/index.js";
import { fitsOf, opens } from "./choose.js";
import { differencesOf, mayBeValue } from "./differences.js";
import { openMessage } from "./open.js";
import { filledSlots, readSlots } from "./values.js";

const KIND_FIELDS = {
  booked: { kind: "booked" },
  changed: { kind: "booked", isChange: true },
  cancelled: { kind: "cancelled" },
};

const taughtBy = (layout) =>
  pick(layout, ["channelId", "channelCode", "sender"]);

function reasonToAsk(found, isSure) {
  if (!found.kind) return "no_kind";
  if (!found.checkOut && !(found.kind === "cancelled" && found.externalId)) {
    return "no_dates";
  }
  return isSure ? undefined : "confirm_layout";
}

/** Whether the message is of the layout's kind: a word that differs may be what makes it a cancellation. */
function keepsItsKind(message, { layout, moves, isWhole }, exact) {
  if (exact.length > 0) {
    return exact.every((it) => it.layout.kind === layout.kind);
  }
  // A layout made from one example may have values among its fixed words, so those may differ.
  return (
    !layout.isConfirmed &&
    isWhole &&
    (!layout.whole.isCut || layout.undoings === message.undoings) &&
    differencesOf(message, moves).every(({ text, was }) =>
      [text, ...was].every(mayBeValue),
    )
  );
}

/** Messages that were pasted one under another, each from a line that opens a layout. One text if that is not sure. */
function cutByLayouts(text, layouts, context) {
  const pieces = [];
  for (const line of text.split("\n")) {
    const start = openMessage(line);
    if (!pieces.length || layouts.some((it) => opens(it, start)))
      pieces.push(line);
    else pieces[pieces.length - 1] += `\n${line}`;
  }
  // Cut only if each piece but the last fits exactly: leftover words may belong to the next message.
  const isWhole = (piece) =>
    fitsOf(openMessage(piece), layouts, context).exact().length > 0;
  return pieces.slice(0, -1).every(isWhole) ? pieces : [text];
}

/**
 * `{ report, taught }` for a message that resembles one of the prepared `layouts`, or
 * undefined. One that a channel's built-in layout has read whole is left as it is.
 */
export function readByLayouts(
  { report: earlier, channelCode, isBranded },
  layouts,
  context,
) {
  const { text } = earlier;
  const message = openMessage(text);
  const isUnread = earlier.kind === "unreadable";
  const exact = fitsOf(message, layouts, context).exact();
  const mayBeIts = (it) => (channelCode ?? it.channelCode) === it.channelCode;
  const best =
    exact[0] ??
    (isUnread && fitsOf(message, layouts.filter(mayBeIts), context).nearest());
  if (!best || (isBranded && !isUnread)) return undefined;

  const { layout, moves } = best;
  const { values, isSure } = readSlots(filledSlots(message, moves), {
    sentOn: message.sentOn ?? context.sentOn,
    currency: context.currency,
  });
  if (!values.checkIn && !values.externalId) return undefined;
  const isExact = exact.length > 0;
  const isCalledOff = earlier.found?.kind === "cancelled";
  const found = withoutBlanks({
    ...(keepsItsKind(message, best, exact)
      ? KIND_FIELDS[layout.kind]
      : isCalledOff && KIND_FIELDS.cancelled),
    roomCode: (isExact && !layout.hasRoomSlot && layout.roomName) || undefined,
    ...values,
    requests: message.requests,
  });
  const reason = reasonToAsk(found, isExact && isSure && layout.isConfirmed);
  const report = reason
    ? { kind: "unreadable", reason, found, text }
    : { ...found, text };
  return {
    report,
    taught: { ...taughtBy(layout), isExact },
  };
}

/** One of readMessages' answers as the layouts read it, which may be as several. `context` has its options. */
export function withLayouts(message, layouts, context) {
  const read = readByLayouts(message, layouts, context);
  const { reason, text } = (read ?? message).report;
  const pieces =
    reason && !context.isOneMessage ? cutByLayouts(text, layouts, context) : [];
  if (pieces.length > 1) {
    const alone = { ...context, subject: "", isOneMessage: true };
    return pieces
      .flatMap((piece) => readMessages(piece, alone))
      .flatMap((it) => withLayouts(it, layouts, alone));
  }
  // A reminder or an advert may resemble a booking's layout.
  const isOtherMail = message.likeness === "none" && !message.numbers.length;
  if (isOtherMail && (!read || reason === "no_kind")) return message;
  if (read) return { ...message, ...read, isTaught: true, likeness: "booking" };
  // Any other message that starts as a layout does is at least that channel's.
  const start = !message.channelCode && openMessage(text);
  const dress =
    start && layouts.find((it) => it.opening.length > 2 && opens(it, start));
  return dress ? { ...message, taught: taughtBy(dress) } : message;
}
