// Makes a layout of a message and what the owner said it means, or improves the one that it is like.
import { pick, uniq } from "es-toolkit";
import { roomNameKey } from "../../../../rules/rooms.js";
import { fitsOf, roomIdsFor } from "./choose.js";
import { differencesOf, mayBeValue } from "./differences.js";
import { agrees, figuresIn, findersFor, valuesOf } from "./locate.js";
import { openMessage } from "./open.js";
import { placesIn } from "./places.js";
import { isLikeRoom, roomAmong, widenRoom } from "./roomNames.js";
import { isDateAt, SHAPES, UNDOING } from "./slots.js";
import { filledSlots } from "./values.js";

const LEAST_FIXED_TOKENS = 3;
const MOST_CHOICES = 20;
// The owner may spell these differently from the message, and their slots are still right.
const KEPT_IF_RETYPED = ["guestName", "guestPhone", "roomCode"];

/** The earlier layout's slots on this message, each with only the fields that agree with the owner's values. */
function slotsThatAgree(filled, values, { currency, isOtherRoom }) {
  return filled.map(({ slot, ...span }) => {
    const fields = slot.fields.filter((field) =>
      field === "roomCode"
        ? !isOtherRoom(span.text)
        : agrees(span.text, field, slot, values, currency),
    );
    const orders =
      fields.length > 0 &&
      slot.orders?.filter((it) => isDateAt(span.text, values[fields[0]], it));
    return { ...slot, ...span, fields, orders: orders || undefined, slot };
  });
}

const isParty = (text) => !text || SHAPES.party.cost(text) !== undefined;

/**
 * The part for words that differ between two examples. If both look like values, it takes any
 * value. If they are wording, or may be the room, it takes only the forms seen.
 */
function varying({ from, to, text, was }, mayBeRoom) {
  const forms = uniq([text, ...was].map((it) => it.trim()));
  if (forms.includes("") && forms.every(isParty))
    return { from, to, shape: "party" };
  if (mayBeRoom || !forms.every(mayBeValue)) {
    return { from, to, choices: forms.slice(0, MOST_CHOICES) };
  }
  const hasSeparator = forms.some((it) => /[/|]/.test(it)) || undefined;
  return { from, to, shape: "other", hasSeparator };
}

/** Places the owner's values that no slot has yet. */
function placeValues(places, message, values, context) {
  const finders = findersFor(message, values, context);
  for (const [field, find] of Object.entries(finders)) {
    const isGiven = values[field] != null || field === "roomCode";
    if (!isGiven || places.has(field)) continue;
    for (const span of find(places.isFree, places.has)) {
      places.add(
        span,
        span.shape === "party" ? ["adults", "children"] : [field],
      );
    }
  }
}

/** A figure that only some messages have, such as the end date of a one-night stay, needs a second layout. */
const isVariantBy = (moves, differences) =>
  moves.some(({ differs, step }) => differs && step?.shape) ||
  differences.some(
    (it) => /\d/.test(it.text) && !it.was.join("").trim() && !isParty(it.text),
  );

/** Places what varies from message to message without being a value of the owner's. */
function placeTheRest(places, message, { moves, known, differences, kind }) {
  for (const { slot, ...span } of known) {
    const fields = slot.fields.filter(
      (it) => !places.has(it) && KEPT_IF_RETYPED.includes(it),
    );
    if (fields.length > 0 || slot.shape !== "room") places.add(span, fields);
  }
  const mayBeRoom = kind === "booked" && !places.has("roomCode");
  // The "room" was the same in both examples, so it may really be the property's name.
  const isRoomUntried = places
    .having("roomCode")
    .every(({ text, slot }) => text === slot?.roomCode);
  for (const it of differences) {
    places.add(varying(it, mayBeRoom || (isRoomUntried && isLikeRoom(it))));
  }
  for (const { step, from, to, differs } of moves) {
    if (step?.part?.choices && !differs) places.add({ from, to, ...step.part });
  }
  for (const span of figuresIn(message, mayBeRoom)) places.add(span);
}

/** The names that the lesson's room may go by, the longest first. */
const codesOfRoom = ({ report, roomId, channelId }, roomCodes) =>
  roomCodes
    .filter(
      (it) => it.roomId === roomId && (it.channelId ?? channelId) === channelId,
    )
    .map(({ code }) => code)
    .concat(report.roomCode ?? [])
    .sort((a, b) => b.length - a.length);

/**
 * A `lesson`'s `report` and `roomId` are the owner's word on its `text`, and `layouts` the channel's of that kind, prepared.
 * Gives null if nothing can be learnt, or else:
 *   parts, roomId  the layout, and the room that it stands for if its messages name none
 *   replaces       the id of the layout that it improves
 *   isConfirmed    if the layout that it is like had read this message rightly
 *   rooms          `{ code, roomId }` for what the channel calls rooms
 */
export function learn(lesson, layouts, { roomCodes, currency }) {
  const { report, roomId } = lesson;
  const message = openMessage(lesson.text, { isUnderstood: true });
  const fits = fitsOf(message, layouts, { roomCodes });
  const { layout: earlier, moves = [] } =
    fits.exact()[0] ?? fits.nearest() ?? {};
  const differences = differencesOf(message, moves);
  const mayCancel = differences.some(({ text }) => UNDOING.test(text));
  if (lesson.isKindAssumed && mayCancel) return null;

  const values = valuesOf(report);
  const roomIds = roomIdsFor(roomCodes, lesson.channelId);
  const known = slotsThatAgree(filledSlots(message, moves), values, {
    currency,
    isOtherRoom: (code) =>
      roomId && (roomIds.get(roomNameKey(code)) ?? roomId) !== roomId,
  });
  const places = placesIn(message);
  const earlierCodes = [];
  for (const span of known.filter(({ fields }) => fields.length > 0)) {
    if (span.shape === "room")
      earlierCodes.push(widenRoom(message, span, differences));
    places.add(span);
  }
  const wasRight = known.every(({ slot }) =>
    slot.fields.every((it) => places.has(it) || KEPT_IF_RETYPED.includes(it)),
  );
  placeValues(places, message, values, {
    currency,
    roomCodes: codesOfRoom(lesson, roomCodes),
  });

  const open = differences.filter(places.isFree);
  const isAnotherRoom = Boolean(earlier) && earlier.roomId !== roomId;
  const named =
    roomId && !places.has("roomCode") && roomAmong(open, isAnotherRoom);
  if (named) {
    places.add({ ...pick(named, ["from", "to"]), shape: "room" }, ["roomCode"]);
    earlierCodes.push(named.was[0].trim());
  }
  const isVariant = isVariantBy(moves, open);
  placeTheRest(places, message, {
    moves,
    known,
    differences: isVariant ? [] : open,
    kind: report.kind,
  });

  const hasEnough =
    places.has("checkIn") ||
    (report.kind === "cancelled" && places.has("externalId"));
  if (!hasEnough || places.countFixed() < LEAST_FIXED_TOKENS) return null;
  const rooms = [
    ...earlierCodes.map((code) => ({ code, roomId: earlier.roomId })),
    ...places.having("roomCode").map(({ text }) => ({ code: text, roomId })),
  ];
  const isRoom = (id) => id && roomCodes.some((it) => it.roomId === id);
  return {
    parts: JSON.stringify({
      parts: places.asParts(),
      ...pick(message, ["isCut", "undoings"]),
    }),
    roomId: ((places.has("roomCode") || !isAnotherRoom) && roomId) || null,
    replaces: isVariant ? undefined : earlier?.id,
    isConfirmed: Boolean(earlier) && wasRight,
    rooms: rooms.filter(
      (it) =>
        isRoom(it.roomId) && it.code && !roomIds.has(roomNameKey(it.code)),
    ),
  };
}
