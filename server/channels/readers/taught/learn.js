// Makes a layout of a message and what the owner said it means, or improves the one that it is like.
import { omit, pick, uniq } from "es-toolkit";
import { roomNameKey } from "../../../../rules/rooms.js";
import { fitsOf, roomIdsFor } from "./choose.js";
import { differencesOf, mayBeValue } from "./differences.js";
import { agrees, figuresIn, findersFor, overlap, valuesOf } from "./locate.js";
import { openMessage } from "./open.js";
import { isDateAt, SHAPES, tellsState, traitsOf, UNDOING } from "./slots.js";
import { textOf } from "./tokens.js";
import { filledSlots } from "./values.js";

const LEAST_FIXED_TOKENS = 3;
// Room for longer values before the reader's own limit cuts a long mail.
const KEPT_OF_LONG_MAIL = 2000;
const MOST_CHOICES = 20;
const ROOM_WORDS =
  /\d ?호|[동룸실채방관]$|스위트|디럭스|스탠다드|온돌|도미토리|글램핑|카라반|room|suite|dorm|villa|cabin|studio|double|twin|deluxe|standard/i;
const isLikeRoom = ({ text, was }) =>
  [text, ...was].every((it) => ROOM_WORDS.test(it));
// The owner may spell these another way, and the place is still right.
const KEPT_IF_RETYPED = ["guestName", "guestPhone", "roomCode"];

/** The slots of the layout that is being made, none overlapping another. */
function placesIn(message) {
  const spans = [];
  const sameAs = (span) =>
    spans.find(
      (it) =>
        it.from === span.from && it.to === span.to && it.shape === span.shape,
    );
  const isTaken = (span) =>
    spans.some(
      (it) => overlap(it, span) || (it.from < span.from && span.to < it.to),
    );
  const isFree = (span) => Boolean(sameAs(span)) || !isTaken(span);
  return {
    spans,
    isFree,
    having: (field) => spans.filter(({ fields }) => fields?.includes(field)),
    add(span, fields = span.fields ?? []) {
      const same = span.shape && sameAs(span);
      if (same) same.fields = uniq([...same.fields, ...fields]);
      else if (!isTaken(span)) {
        spans.push({ ...span, text: textOf(message, span), fields });
      }
    },
  };
}

/** The earlier layout's slots on this message, each with the fields that the owner's values bear out. */
function slotsBorneOut(filled, values, { currency, isOtherRoom }) {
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

const isWithinCell = ({ tokens }, from, to) =>
  from >= to || tokens[from].cell === tokens[to - 1].cell;

/** A room's name was longer than the part of it that was found. Gives the name as the earlier message had it. */
function widenRoom(message, room, differences) {
  let code = room.slot.roomCode;
  for (const it of [...differences]) {
    const [from, to] = [Math.min(it.from, room.from), Math.max(it.to, room.to)];
    const touches = it.from === room.to || it.to === room.from;
    const isPlain = ![it.text, ...it.was].some(
      (text) => tellsState(text) || /[/|\n]/.test(text),
    );
    if (!touches || !isPlain || !isWithinCell(message, from, to)) continue;
    code = it.from === room.to ? code + it.was[0] : `${it.was[0]} ${code}`;
    Object.assign(room, { from, to });
    differences.splice(differences.indexOf(it), 1);
  }
  return code.trim();
}

/** A room that goes by no name that we know shows as words that differ. */
function roomAmong(differences, isAnotherRoom) {
  const names = differences.filter(({ text, was }) =>
    [text, ...was].every(mayBeValue),
  );
  const likely = names.filter(isLikeRoom);
  const candidates = likely.length > 0 || !isAnotherRoom ? likely : names;
  return candidates.length === 1 ? candidates[0] : undefined;
}

const isParty = (text) => !text || SHAPES.party.cost(text) !== undefined;

/** Any value may stand where two have. Other wordings, and what may yet be the room, must have been seen. */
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

function partsOf({ text, tokens, isCut }, spans) {
  const last = isCut ? KEPT_OF_LONG_MAIL : tokens.length;
  const parts = [];
  let done = 0;
  const addFixed = (end) => {
    if (end > done) parts.push({ text: text.slice(done, end) });
  };
  const inOrder = spans.toSorted((a, b) => a.from - b.from || a.to - b.to);
  for (const span of inOrder.filter(({ to }) => to <= last)) {
    const { from, to, shape, choices } = span;
    const end = tokens[to - 1]?.end ?? 0;
    addFixed(from < to ? tokens[from].start : end);
    done = end;
    const slot = omit(span, ["from", "to", "text", "before", "after", "slot"]);
    slot.isGlued = (from < to && tokens[from].isGlued) || undefined;
    parts.push(
      choices ? { choices } : { ...slot, ...traitsOf(shape, span.text) },
    );
  }
  addFixed(tokens[last - 1].end);
  return parts;
}

function fixedTokensIn({ tokens }, spans) {
  return spans.reduce((count, it) => count - (it.to - it.from), tokens.length);
}

/**
 * A `lesson`'s `report` and `roomId` are the owner's word on its `text`, and `layouts` the channel's of that kind, prepared.
 * Gives null if nothing can be learnt, or else:
 *   parts, roomId  the layout, and the room that it stands for if its messages name none
 *   replaces       the id of the layout that it improves
 *   isConfirmed    if the layout that it is like had read this message rightly
 *   rooms          `{ code, roomId }` for what the channel calls rooms
 */
export function learn(lesson, layouts, context) {
  const { text, report, roomId, channelId, isKindAssumed } = lesson;
  const message = openMessage(text, { isUnderstood: true });
  const values = valuesOf(report);
  const fits = fitsOf(message, layouts, context);
  const { layout: earlier, moves = [] } =
    fits.exact()[0] ?? fits.nearest() ?? {};
  const roomIds = roomIdsFor(context.roomCodes, channelId);
  const isOtherRoom = (code) =>
    (roomIds.get(roomNameKey(code)) ?? roomId) !== roomId;
  const known = slotsBorneOut(filledSlots(message, moves), values, {
    ...context,
    isOtherRoom: (code) => roomId && isOtherRoom(code),
  });
  const differences = differencesOf(message, moves);
  const mayCancel = differences.some(({ text }) => UNDOING.test(text));
  if (isKindAssumed && mayCancel) return null;
  const places = placesIn(message);
  const has = (field) => places.having(field).length > 0;
  const rooms = [];

  for (const span of known.filter(({ fields }) => fields.length > 0)) {
    if (span.shape === "room") {
      rooms.push({
        code: widenRoom(message, span, differences),
        roomId: earlier.roomId,
      });
    }
    places.add(span);
  }
  const wasRight = known.every(({ slot }) =>
    slot.fields.every((it) => has(it) || KEPT_IF_RETYPED.includes(it)),
  );

  const roomCodes = context.roomCodes
    .filter(
      (it) => it.roomId === roomId && (it.channelId ?? channelId) === channelId,
    )
    .map(({ code }) => code)
    .concat(report.roomCode ?? [])
    .sort((a, b) => b.length - a.length);
  const finders = findersFor(message, values, { ...context, roomCodes });
  for (const [field, find] of Object.entries(finders)) {
    if (has(field) || (values[field] == null && field !== "roomCode")) continue;
    for (const span of find(places.isFree, has)) {
      places.add(
        span,
        span.shape === "party" ? ["adults", "children"] : [field],
      );
    }
  }

  const open = differences.filter(places.isFree);
  const named =
    roomId && !has("roomCode") && roomAmong(open, earlier?.roomId !== roomId);
  if (named) {
    places.add({ from: named.from, to: named.to, shape: "room" }, ["roomCode"]);
    rooms.push({ code: named.was[0].trim(), roomId: earlier.roomId });
  }
  for (const { slot, ...span } of known) {
    const fields = slot.fields.filter(
      (it) => !has(it) && KEPT_IF_RETYPED.includes(it),
    );
    if (fields.length > 0 || slot.shape !== "room") places.add(span, fields);
  }
  const mayBeRoom = report.kind === "booked" && !has("roomCode");
  // What was taken for the room has not varied, and may be the property's name.
  const isRoomUntried = places
    .having("roomCode")
    .every(({ text, slot }) => text === slot?.roomCode);
  // A figure that comes and goes, as the end of a one-night stay may, makes a second layout.
  const isVariant =
    moves.some(({ differs, step }) => differs && step?.shape) ||
    open.some(
      (it) =>
        /\d/.test(it.text) && !it.was.join("").trim() && !isParty(it.text),
    );
  for (const it of isVariant ? [] : open) {
    places.add(varying(it, mayBeRoom || (isRoomUntried && isLikeRoom(it))));
  }
  for (const { step, from, to, differs } of moves) {
    if (step?.part?.choices && !differs) places.add({ from, to, ...step.part });
  }
  for (const span of figuresIn(message, mayBeRoom)) places.add(span);

  const isOfUse =
    (has("checkIn") || (report.kind === "cancelled" && has("externalId"))) &&
    fixedTokensIn(message, places.spans) >= LEAST_FIXED_TOKENS;
  if (!isOfUse) return null;
  rooms.push(
    ...places.having("roomCode").map(({ text }) => ({ code: text, roomId })),
  );
  const isRoom = (id) => id && context.roomCodes.some((it) => it.roomId === id);
  const isOneRoom = has("roomCode") || !earlier || earlier.roomId === roomId;
  return {
    parts: JSON.stringify({
      parts: partsOf(message, places.spans),
      ...pick(message, ["isCut", "undoings"]),
    }),
    roomId: (isOneRoom && roomId) || null,
    replaces: isVariant ? undefined : earlier?.id,
    isConfirmed: Boolean(earlier) && wasRight,
    rooms: rooms.filter(
      ({ code, roomId }) =>
        isRoom(roomId) && code && !roomIds.has(roomNameKey(code)),
    ),
  };
}
