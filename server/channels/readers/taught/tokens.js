// A message as the small pieces that layouts are compared by. Spacing and line ends do not count,
// since forwarders change them. Korean glues words together, so each syllable is a piece.

// A booking's details come long before this. What follows is terms and footers.
const MOST_TOKENS = 2500;

const ENGLISH_DAY =
  "(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?";
export const WEEKDAY = String.raw`\( ?(?:[일월화수목금토](?:요일)?|${ENGLISH_DAY}\.?) ?\)|[일월화수목금토]요일|\b${ENGLISH_DAY}\b|(?<=[\d일.] )[일월화수목금토](?![가-힣])`;

// Any one of these stands for any other of its kind.
const INTERCHANGEABLE = {
  link: String.raw`https?://\S+|[\w.+-]{1,64}@[\w-]{1,60}\.[\w.-]{1,60}`,
  time: String.raw`(?:오[전후] ?)?\d{1,2}(?:(?::\d\d){1,2}(?: ?[ap]m\b)?|시(?!간)(?: ?\d{1,2}분)?)`,
  weekday: WEEKDAY,
};
const KINDS = Object.keys(INTERCHANGEABLE);
const TOKEN = new RegExp(
  String.raw`${KINDS.map((kind) => `(${INTERCHANGEABLE[kind]})`).join("|")}|\d+|[\p{Script=Latin}\p{M}]+|\S`,
  "giu",
);

// A Korean particle changes with the word before it, as an English noun does with its count.
const PARTICLES = { 를: "을", 가: "이", 는: "은", 과: "와" };
const plainKey = (word) =>
  PARTICLES[word] ?? word.toLowerCase().replace(/(?<=...)s$/, "");

const isWordy = (character) => /[\p{L}\p{N}]/u.test(character);

/**
 * `{ text, tokens, isCut }`, where a token is `{ key, start, end, cell, isGlued }`. Tokens with the
 * same `cell` stand on one line and in one table cell; `isGlued` if it goes on the word before it.
 */
export function tokenise(raw) {
  const text = raw.normalize("NFKC");
  const tokens = [];
  let cell = 0;
  for (const match of text.matchAll(TOKEN)) {
    if (tokens.length === MOST_TOKENS) return { text, tokens, isCut: true };
    const { 0: word, index: start } = match;
    const gap = text.slice(tokens.at(-1)?.end ?? start, start);
    if (/[\n\t]/.test(gap)) cell++;
    const kind = KINDS.find((_, i) => match[i + 1]);
    tokens.push({
      key: kind ? `<${kind}>` : plainKey(word),
      start,
      end: start + word.length,
      cell,
      isGlued: start > 0 && isWordy(text[start - 1]) && isWordy(word[0]),
    });
  }
  return { text, tokens, isCut: false };
}

/** The text of the tokens from `from` up to `to`. */
export const textOf = ({ text, tokens }, { from, to }) =>
  from < to ? text.slice(tokens[from].start, tokens[to - 1].end) : "";
