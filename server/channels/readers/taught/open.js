// A stored message as layouts see it: without what forwarders wrap around it, or what its guest wrote.
import { unwrapLines } from "../messages/envelope.js";
import { plainLines } from "../messages/plainText.js";
import { tellsStay } from "../messages/signs.js";
import { UNDOING } from "./slots.js";
import { tokenise } from "./tokens.js";

const LABEL = String.raw`(?:고객 ?)?(?<label>요청 ?사항|전달 ?사항|취소 ?사유|메모|비고|옵션|special requests?|remarks?|notes?|comments?|reason)`;
// It ends with its cell, or at the next label where a forwarder has dropped the line ends.
const WORDS = String.raw`(?<words>[^\n\t/|]{0,1000}?)(?=$|[\t/|]| \p{L}{1,8} ?: )`;
const NOTE = new RegExp(
  String.raw`(?:^[^\p{L}\p{N}\n]{0,3}|(?<!\p{L}))${LABEL}(?: ?:[ \t]?|\]?[\t\n]|\] ?|(?<=^.{2,6}) )${WORDS}`,
  "gimu",
);
const NOTHING = /^(?:[-.]|없음|none|n\/a)?$/i;
const EVERY_UNDOING = new RegExp(UNDOING, "gi");

/**
 * The message's tokens, with its `requests`, the `sentOn` that its envelope gives, and its count of
 * `undoings`. It `isUnderstood` once the owner has said what it means.
 */
export function openMessage(stored, { isUnderstood } = {}) {
  const lines = unwrapLines(plainLines(stored));
  const notes = [];
  const text = lines
    .flatMap((line) => line.text || [])
    .join("\n")
    .replace(NOTE, (all, label, words) => {
      if (/사유|reason/i.test(label)) return "";
      // A note that cancels or gives a stay may be the channel's words or the next message, so it is left in.
      const isDoubtful = UNDOING.test(words) || tellsStay(words);
      if (/\d{5}/.test(words) || (isDoubtful && !isUnderstood)) return all;
      if (!NOTHING.test(words.trim())) notes.push(words.trim());
      return "";
    });
  return {
    ...tokenise(text),
    requests: notes.join("\n") || undefined,
    sentOn: lines.findLast((line) => line.sentOn)?.sentOn,
    undoings: text.match(EVERY_UNDOING)?.length ?? 0,
  };
}
