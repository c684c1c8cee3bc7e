// Finds the taught layouts that a message is most like.
import { minBy, takeWhile } from "es-toolkit";
import { roomNameKey } from "../../../../rules/rooms.js";
import { fit, stepsOf } from "./fit.js";

// A message is in a layout's dress if this share of the fixed words is there.
const LEAST_SHARE = 0.55;
const MOST_DIFFERENCES = 200;
const NEAREST_TRIED = 3;
const OPENING_TOKENS = 4;

/** What fitting needs of a layout's stored `parts`. */
export function prepare(json) {
  const { parts, isCut } = JSON.parse(json);
  const steps = stepsOf(parts);
  const fixed = steps.flatMap(({ key }) => key ?? []);
  return {
    steps,
    isCut,
    opening: takeWhile(steps, ({ key }) => key)
      .slice(0, OPENING_TOKENS)
      .map(({ key }) => key),
    size: fixed.length,
    keys: [...new Set(fixed)],
    hasRoomSlot: parts.some(({ shape }) => shape === "room"),
  };
}

/** By the key of each name that `channelId` has for a room, that room's id. */
export const roomIdsFor = (roomCodes, channelId) =>
  new Map(
    roomCodes
      .filter((it) => (it.channelId ?? channelId) === channelId)
      .map(({ code, roomId }) => [roomNameKey(code), roomId]),
  );

const differencesIn = ({ moves }) => moves.filter((it) => it.differs).length;

/** Returns `exact()` and `nearest()`, which give fits as `{ layout, moves }`. `layouts` are prepared. */
export function fitsOf(message, layouts, { roomCodes, isLenient }) {
  const present = new Set(message.tokens.map(({ key }) => key));
  const shareOf = ({ keys }) =>
    keys.filter((key) => present.has(key)).length / keys.length;

  function tried(layout, allowed) {
    const moves = fit(layout, message, allowed, {
      roomIds: roomIdsFor(roomCodes, layout.channelId),
      isLenient: isLenient || layout.kind === "cancelled",
    });
    return moves ? { layout, moves } : [];
  }
  const isInItsDress = ({ layout, moves }) =>
    moves.filter((it) => it.step?.key && !it.differs).length >=
    LEAST_SHARE * layout.size;

  return {
    exact: () =>
      layouts
        .filter(({ keys }) => keys.every((key) => present.has(key)))
        .flatMap((layout) => tried(layout, 0)),
    nearest() {
      const fits = layouts
        .map((layout) => ({ layout, share: shareOf(layout) }))
        .filter(({ share }) => share >= LEAST_SHARE)
        .sort((a, b) => b.share - a.share)
        .slice(0, NEAREST_TRIED)
        .flatMap(({ layout }) =>
          tried(layout, Math.min(MOST_DIFFERENCES, 20 + layout.size)),
        );
      return minBy(fits.filter(isInItsDress), differencesIn);
    },
  };
}
