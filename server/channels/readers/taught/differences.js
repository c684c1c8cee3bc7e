// Where a message's words differ from a layout's, as whole words and phrases.
import { tellsState } from "./slots.js";
import { textOf } from "./tokens.js";

// Two different phrases may share a syllable or a mark by chance.
const MOST_SHARED = 2;
const ENDING = /^(?:님|에서|[을를이가은는에의로으])+$/;

const MOST_VALUE_CHARS = 40;
const WORDING = /[다요][.!~ ]*$|[.!?]$|\n|예약|신규|booking|reserv|\bnew\b/i;

/** Whether words that differ are like a name or a figure, and not like the channel's own wording. */
export function mayBeValue(words) {
  const text = words.trim();
  const isShort = text.length > 0 && text.length <= MOST_VALUE_CHARS;
  return isShort && !tellsState(text) && !WORDING.test(text);
}

const isFixed = (move) => move?.step?.forms && !move.differs;

/** For each move, whether it is part of a difference. */
function widened({ tokens }, moves) {
  const marks = moves.map(({ differs, step }) => differs && !step?.shape);
  const spread = (i, j) => {
    const joint = moves[Math.max(i, j)].from;
    if (marks[i] && isFixed(moves[j]) && tokens[joint]?.isGlued)
      marks[j] = true;
  };
  for (let i = 1; i < moves.length; i++) spread(i - 1, i);
  for (let i = moves.length - 1; i > 0; i--) spread(i, i - 1);

  moves.forEach((move, i) => {
    const next = marks.indexOf(true, i + 1);
    const between = marks[i] && next > 0 ? moves.slice(i + 1, next) : [];
    const isChance = (it) =>
      isFixed(it) &&
      !/[/|:,]/.test(it.step.key) &&
      tokens[it.from].cell === tokens[it.from - 1]?.cell &&
      tokens[it.from].cell === tokens[it.to]?.cell;
    if (between.length <= MOST_SHARED && between.every(isChance)) {
      marks.fill(true, i + 1, i + 1 + between.length);
    }
  });
  return marks;
}

/** A particle that both words end in is not part of them. */
function withoutEnding(message, run) {
  const last = run.findLastIndex(({ differs }) => differs);
  const { to } = run.at(-1);
  const start = run.findIndex(
    ({ from }, i) => i > last && ENDING.test(textOf(message, { from, to })),
  );
  return start < 0 ? run : run.slice(0, start);
}

/** Each is `{ from, to, text, was }`, where `was` lists the forms that the layout had there. */
export function differencesOf(message, moves) {
  const runs = [];
  widened(message, moves).forEach((differs, i, marks) => {
    if (differs && marks[i - 1]) runs.at(-1).push(moves[i]);
    else if (differs) runs.push([moves[i]]);
  });
  return runs.map((whole) => {
    const run = withoutEnding(message, whole);
    const span = { from: run[0].from, to: run.at(-1).to };
    const was = run.reduce(
      (forms, { step }) =>
        forms.flatMap((form) =>
          (step?.part?.choices ?? [step?.text ?? ""]).map((it) => form + it),
        ),
      [""],
    );
    return { ...span, text: textOf(message, span), was };
  });
}
