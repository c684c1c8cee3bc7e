// Lays a layout over a message with as few differences as can be. A layout's parts are
// `{ text }` for fixed words, `{ choices }` for words that have several forms, and slots.
import { SHAPES } from "./slots.js";
import { textOf, tokenise } from "./tokens.js";

// One differing token outweighs any number of values that are merely unusual.
const DIFFERENCE = 20;
const NEW_DIFFERENCE = 5;
const MISSING_VALUE = 3;

const keysIn = (text) => tokenise(text).tokens.map(({ key }) => key);

/** One step for each fixed token, and one for each other part. */
export function stepsOf(parts) {
  return parts.flatMap((part) => {
    if (part.choices) return { part, forms: part.choices.map(keysIn) };
    if (part.shape) return { part, shape: SHAPES[part.shape] };
    const { text, tokens } = tokenise(part.text);
    return tokens.map(({ key, end }, i) => ({
      key,
      forms: [[key]],
      text: text.slice(tokens[i - 1]?.end ?? 0, end),
    }));
  });
}

const isMidWord = (tokens, at) =>
  tokens[at]?.isGlued && !/\d/.test(tokens[at].key + tokens[at - 1].key);

/** `[to, cost]` for each way in which `step` can take the tokens from `from` on. */
function waysToTake(step, next, message, from, context) {
  const { tokens } = message;
  if (step.forms) {
    return step.forms
      .filter((keys) => keys.every((key, i) => tokens[from + i]?.key === key))
      .map((keys) => [from + keys.length, 0]);
  }
  const { most, isOptional, cost } = step.shape;
  const ways = isOptional ? [[from, 1]] : [];
  if (isMidWord(tokens, from) && !step.part.isGlued) return ways;
  for (let to = from + 1; to <= from + most && to <= tokens.length; to++) {
    if (tokens[to - 1].cell !== tokens[from].cell) break;
    // Nothing but a gap tells where one value ends and the next begins.
    if (next?.shape && isMidWord(tokens, to)) continue;
    const unusual = cost(textOf(message, { from, to }), step.part, context);
    if (unusual !== undefined) ways.push([to, unusual]);
  }
  return ways;
}

function movesTo(state) {
  const moves = [];
  for (let at = state; at.before; at = at.before) {
    const { step, before, position: to, differs } = at;
    moves.push({ step, from: before.position, to, differs });
  }
  return moves.reverse();
}

/**
 * The cheapest way through `steps`, or null if more than `allowed` tokens differ. It is a list of
 * moves `{ step, from, to, differs }`: one with no step is a token that the layout lacks.
 * `context` has the known `roomIds` by name. With `isCut`, anything may follow the last step.
 */
export function fit({ steps, isCut }, message, allowed, context) {
  const { length } = message.tokens;
  const limit = (allowed + 1) * DIFFERENCE;
  const byCost = [[{ index: 0, position: 0 }]];
  const reached = new Set();
  for (let cost = 0; cost < byCost.length; cost++) {
    for (const state of byCost[cost] ?? []) {
      const { index, position } = state;
      const place = index * (length + 1) + position;
      if (reached.has(place)) continue;
      reached.add(place);
      const step = steps[index];
      if (!step && (isCut || position === length)) return movesTo(state);

      const go = (taken, to, price, differs) => {
        // Differences that lie together are likelier than scattered ones.
        const extra =
          price + Number(differs && !state.differs) * NEW_DIFFERENCE;
        if (cost + extra >= limit) return;
        const next = { index: index + Number(Boolean(taken)), position: to };
        (byCost[cost + extra] ??= []).push({
          ...next,
          before: state,
          step: taken,
          differs,
        });
      };
      // Passing over a word that fits never helps, and trying it would multiply the ways.
      if (step?.key && step.key === message.tokens[position]?.key) {
        go(step, position + 1, 0, false);
        continue;
      }
      if (position < length) go(undefined, position + 1, DIFFERENCE, true);
      if (!step) continue;
      const ways = waysToTake(
        step,
        steps[index + 1],
        message,
        position,
        context,
      );
      for (const [to, unusual] of ways) go(step, to, unusual, false);
      go(
        step,
        position,
        DIFFERENCE * (step.part?.fields?.length ? MISSING_VALUE : 1),
        true,
      );
    }
  }
  return null;
}
