// Finds the taught layouts that a message is most like.
import { minBy, takeWhile } from "es-toolkit";
import { roomNameKey } from "../../../../rules/rooms.js";
import { fit, stepsOf } from "./fit.js";

// A message resembles a layout if it has this share of the layout's fixed words.
const LEAST_SHARE = 0.55;
const MOST_DIFFERENCES = 120;
const NEAREST_TRIED = 3;
const OPENING_TOKENS = 4;
const TOKENS_AFTER_CORE = 2;

function runOf(steps, isCut) {
  return { steps, isCut, keys: steps.flatMap(({ key }) => key ?? []) };
}

/** What fitting needs of a layout's stored `parts`. Its `core` ends with its last value, before any footer. */
export function prepare(json) {
  const { parts, isCut, undoings } = JSON.parse(json);
  const steps = stepsOf(parts);
  const lastValue = steps.findLastIndex(({ part }) => part?.fields?.length);
  return {
    whole: runOf(steps, isCut),
    core: runOf(steps.slice(0, lastValue + 1 + TOKENS_AFTER_CORE), true),
    undoings,
    opening: takeWhile(steps, ({ key }) => key)
      .slice(0, OPENING_TOKENS)
      .map(({ key }) => key),
    hasRoomSlot: parts.some(({ shape }) => shape === "room"),
  };
}

export const opens = ({ opening }, { tokens }) =>
  opening.length > 0 && opening.every((key, i) => tokens[i]?.key === key);

/** By the key of each name that `channelId` has for a room, that room's id. */
export const roomIdsFor = (roomCodes, channelId) =>
  new Map(
    roomCodes
      .filter((it) => (it.channelId ?? channelId) === channelId)
      .map(({ code, roomId }) => [roomNameKey(code), roomId]),
  );

const differencesIn = ({ moves }) => moves.filter((it) => it.differs).length;

/** Returns `exact()` and `nearest()`, which give fits as `{ layout, moves, isWhole }`. `layouts` are prepared. */
export function fitsOf(message, layouts, { roomCodes }) {
  const present = new Set(message.tokens.map(({ key }) => key));
  const shareOf = ({ keys }) =>
    keys.filter((key) => present.has(key)).length / keys.length;

  function tried(layout, run, allowed) {
    const roomIds = roomIdsFor(roomCodes, layout.channelId);
    const moves = fit(run, message, allowed, { roomIds });
    const same = moves?.filter((it) => it.step?.key && !it.differs).length;
    const isWhole = run === layout.whole;
    return same >= LEAST_SHARE * run.keys.length
      ? { layout, moves, isWhole }
      : undefined;
  }
  function nearestBy(part) {
    const fits = layouts
      .map((layout) => ({ layout, share: shareOf(layout[part]) }))
      .filter(({ share }) => share >= LEAST_SHARE)
      .sort((a, b) => b.share - a.share)
      .slice(0, NEAREST_TRIED)
      .flatMap(({ layout }) => {
        const allowed = Math.min(
          MOST_DIFFERENCES,
          20 + layout[part].keys.length,
        );
        return tried(layout, layout[part], allowed) ?? [];
      });
    return minBy(fits, differencesIn);
  }
  // The end of a long mail is not compared word for word, but may not newly speak of cancelling.
  const mayBeExact = ({ whole, undoings }) =>
    whole.keys.every((key) => present.has(key)) &&
    (!whole.isCut || undoings === message.undoings);

  return {
    exact: () =>
      layouts
        .filter(mayBeExact)
        .flatMap((layout) => tried(layout, layout.whole, 0) ?? [])
        .sort(
          (a, b) => b.layout.whole.keys.length - a.layout.whole.keys.length,
        ),
    nearest: () => nearestBy("whole") ?? nearestBy("core"),
  };
}
