// Search ignores case, spaces, punctuation and how Hangul was composed. Channels hide letters of a
// name (박*준), so a mask stands for any letters, in the stored name and in what is typed alike.
import { memoize } from "es-toolkit";
import { allLegsOf } from "./moves.js";

const fold = (text) =>
  text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[○●◯]/g, "*")
    .replace(/[가-힣]o+(?![a-z])/g, (masked) => masked.replaceAll("o", "*"))
    .replace(/[^\p{L}\p{N}*]/gu, "");

const domestic = (phone) => phone.replace(/^\s*\+82\D*0?/, "0");

/** What a reservation's own words can be found by. "|" keeps a match inside one field. */
export function searchTextOf({ guestName, guestPhone, externalId, memo }) {
  const fields = [
    guestName,
    guestPhone,
    domestic(guestPhone ?? ""),
    externalId,
    memo,
  ];
  return [...new Set(fields.filter(Boolean).map(fold))].join("|");
}

/** A LIKE pattern for the names that a masked one may be; null if it hides nothing, or all. */
export function namePatternOf({ guestName }) {
  const name = fold(guestName ?? "");
  return name.includes("*") && /[^*]/.test(name)
    ? name.replace(/\*+/g, "_%")
    : null;
}

/** A LIKE pattern of letters, digits and a "_" for each masked one. Empty matches nothing. */
export function searchTermOf(query) {
  const term = fold(domestic(query));
  return /[^*]/.test(term) ? term.replaceAll("*", "_") : "";
}

const withoutCounter = (text) => text.replace(/(\d)호실?$/, "$1");

/** A room is found by any part of its name, and a unit by all of its own: "1" is not bed 12. */
export const isRoomFound = (name, term) =>
  fold(name).includes(withoutCounter(term));
export const isUnitFound = (name, term) =>
  withoutCounter(fold(name)) === withoutCounter(term);

const likePattern = (like) => like.replaceAll("_", ".").replaceAll("%", ".*");

const searchTexts = new WeakMap();

/** Gives `(stay) => boolean`. `matching` in server/reservations/search.js is its SQL twin. */
export function stayMatcher(query) {
  const term = searchTermOf(query);
  if (!term) return () => false;
  const typed = new RegExp(likePattern(term), "u");
  const isMaskedName = (pattern) =>
    pattern !== null && new RegExp(`^${likePattern(pattern)}$`, "u").test(term);
  const isRoom = memoize((name) => isRoomFound(name, term));
  const isPlace = ({ roomName = "", unitNames }) =>
    isRoom(roomName) || unitNames.some((name) => isUnitFound(name, term));
  return (stay) => {
    if (!searchTexts.has(stay)) {
      searchTexts.set(stay, [searchTextOf(stay), namePatternOf(stay)]);
    }
    const [text, pattern] = searchTexts.get(stay);
    return (
      typed.test(text) || isMaskedName(pattern) || allLegsOf(stay).some(isPlace)
    );
  };
}
