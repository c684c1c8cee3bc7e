// Finds guests' names in a question, whole or in part. A part that is also an ordinary word,
// such as May or 여름, counts only where the sentence uses it for a person.
import { escapeRegExp } from "es-toolkit";
import { CALENDAR_WORDS, ORDINARY_WORDS } from "./ordinaryWords.js";

const GUEST = "[guest]";

// Hangul is a word by itself, since a particle follows a foreign name with no space.
const WORD = /[가-힣*]+|(?:(?![가-힣])[\p{L}\p{M}*])+/gu;
const HANGUL = /[가-힣]/;
const UNSPACED = /^[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}ー]{2,}$/u;
const SURNAME = /^(?:남궁|황보|제갈|선우|독고|사공|서문|동방)(?=.)|^./;

const TITLE_BEFORE = /\b(?:mr|mrs|ms|miss|dr|named|called)\.? *$/i;
const TITLE_AFTER = /^ ?(?:씨|님|(?:사장|선생|대표|고객)님)/;
const ADDRESSED = /^이(?:에게|한테|네)/;
// These are no names, though there are guests named 손 and 고.
const ROLE = /^(?:손|고객|사장|선생|대표)님/;

/** Channels mask letters with several signs. Each becomes one "*", so positions stay the same. */
const withPlainMasks = (text) =>
  text
    .replace(/[○●◯＊]/g, "*")
    .replace(/(?<=[가-힣])o+(?![a-z])/gi, (mask) => "*".repeat(mask.length));

const fold = (word) =>
  word.normalize("NFKD").replace(/\p{M}/gu, "").normalize().toLowerCase();

const wordsIn = (text) => (withPlainMasks(text).match(WORD) ?? []).map(fold);

/** The first letters of a Korean word that `part` stands for, where a mask is any letter. */
const startLike = (word, part) =>
  word.length >= part.length &&
  [...part].every((it, at) => [it, "*"].includes(word[at]) || it === "*") &&
  [...part].some((it, at) => it !== "*" && it === word[at]);

function koreanParts(word) {
  const [surname] = SURNAME.exec(word);
  // 선우진 may be 선우 진 or 선 우진.
  return [word, surname, word.slice(surname.length), word.slice(-2)];
}

function partsOf(guestName) {
  const words = wordsIn(guestName.replace(/(?<=..) ?(고객)?님$/, ""));
  // Min-jun and Min Jun are also typed Minjun.
  const joined = words.slice(1).map((word, at) => words[at] + word);
  return [...words, ...joined].flatMap((word) => {
    if (HANGUL.test(word)) return word.length > 4 ? word : koreanParts(word);
    if (UNSPACED.test(word)) return [word, word.slice(0, 2), word.slice(-2)];
    return word.length > 1 && /\p{L}/u.test(word) ? word : [];
  });
}

/** How many of a Korean word's letters are a name; 0 if none. */
function koreanNameLength({ word, after }, parts, isOrdinary) {
  const isName = (part) => {
    const ending = word.slice(part.length);
    const shown = part.replaceAll("*", "").length;
    const startsOrdinary = [...word].some(
      (_, at) =>
        (at + 1 >= part.length || shown < part.length) &&
        isOrdinary(word.slice(0, at + 1)),
    );
    if (word.slice(0, part.length).includes("*")) return true;
    if (TITLE_AFTER.test(ending + after)) return !ROLE.test(word);
    if (shown > 1 && ADDRESSED.test(ending)) return true;
    return shown > 1 && !startsOrdinary;
  };
  const found = parts.filter((part) => startLike(word, part) && isName(part));
  return Math.max(0, ...found.map((part) => part.length));
}

function isForeignName({ typed, word, before, after }, parts, isOrdinary) {
  if (!parts.has(word)) return false;
  if (TITLE_BEFORE.test(before) || TITLE_AFTER.test(after)) return true;
  if (CALENDAR_WORDS.has(word)) return false;
  const isCapitalised =
    /^\p{Lu}\p{Ll}/u.test(typed) &&
    (/\p{L},? $/u.test(before) || /^['’]s\b/.test(after));
  return ORDINARY_WORDS.has(word) ? isCapitalised : !isOrdinary(word);
}

/** Names that are plain enough to take out wherever they stand, and however their words are joined. */
function wholeNamePatterns(guestName, isOrdinary) {
  const words = wordsIn(guestName);
  // "Will Price" is a person, and "Airbnb guest" or "단체 예약" is not.
  if (words.every(isOrdinary) && /(?:^| )\P{Lu}/u.test(guestName)) return [];
  if (words.length > 1 && !/\*/.test(words.join(""))) {
    return [words, words.toReversed()].map((order) =>
      order.map(escapeRegExp).join("[ ,.'’/-]*"),
    );
  }
  return words.filter((word) => /^[가-힣]{3,}$/.test(word));
}

/** `question` with "[guest]" for each of `guestNames` or part of one. `ownNames` are the rooms' and channels', which stay. */
export function withoutNames(question, guestNames, ownNames) {
  const ownWords = new Set(ownNames.flatMap(wordsIn));
  const isOrdinary = (word) => ORDINARY_WORDS.has(word) || ownWords.has(word);
  const parts = new Set(guestNames.flatMap(partsOf));
  const korean = [...parts].filter((part) => HANGUL.test(part));
  const asked = fold(question);
  const wholes = guestNames
    .filter((name) => wordsIn(name).every((word) => asked.includes(word)))
    .flatMap((name) => wholeNamePatterns(name, isOrdinary))
    .concat([...parts].filter((it) => UNSPACED.test(it) && asked.includes(it)))
    .sort((a, b) => b.length - a.length)
    // "Jo An" is not in "banjo and". Korean runs straight into its particle, so only Latin letters bound a name.
    .map((name) => new RegExp(`(?<![a-z[])${name}(?![a-z])`, "giu"));

  function withoutPart(typed, at, text) {
    const [before, after] = [text.slice(0, at), text.slice(at + typed.length)];
    const place = { typed, word: fold(typed), before, after };
    if (!HANGUL.test(typed)) {
      return isForeignName(place, parts, isOrdinary) ? GUEST : typed;
    }
    const length = koreanNameLength(place, korean, isOrdinary);
    return length > 0 ? GUEST + typed.slice(length) : typed;
  }

  return wholes
    .reduce((text, name) => text.replace(name, GUEST), withPlainMasks(question))
    .replace(WORD, withoutPart)
    .replace(/\[guest\](?:[ '’-]\[guest\])+/g, GUEST);
}
