// The slots of a layout that is being made, as spans of its example's tokens, none overlapping another.
import { omit, sumBy, uniq } from "es-toolkit";
import { overlap } from "./locate.js";
import { traitsOf } from "./slots.js";
import { textOf } from "./tokens.js";

// Below MOST_TOKENS, so that a later mail with longer values still has all of these tokens.
const KEPT_OF_LONG_MAIL = 2000;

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

export function placesIn(message) {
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
  const having = (field) =>
    spans.filter(({ fields }) => fields?.includes(field));
  const isFree = (span) => Boolean(sameAs(span)) || !isTaken(span);
  return {
    isFree,
    having,
    has: (field) => having(field).length > 0,
    countFixed: () =>
      message.tokens.length - sumBy(spans, (it) => it.to - it.from),
    asParts: () => partsOf(message, spans),
    add(span, fields = span.fields ?? []) {
      const same = span.shape && sameAs(span);
      if (same) same.fields = uniq([...same.fields, ...fields]);
      else if (!isTaken(span)) {
        spans.push({ ...span, text: textOf(message, span), fields });
      }
    },
  };
}
