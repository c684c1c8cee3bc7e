// Finds "label: value" however it is laid out: on one line or two, in table
// cells, under a header row, or run together in a paragraph.

const MOST_VALUE_CHARS = 400;
const BULLET = /^[^\p{L}\p{N}]{0,4}(?:\d[.)] ?)?$/u;
const UNKNOWN_LABEL = /^[^:\d\n]{1,20}:/;

/** The label of words that a guest wrote. */
export const NOTE =
  /요청 ?사항|전달 ?사항|취소 ?사유|메모|비고|special requests?|remarks?\b|notes? ?:/i;

const fold = (label) => label.toLowerCase().replace(/[\s-]/g, "");

const sourceOf = (label) =>
  label.replace(/[.()#/]/g, "\\$&").replace(/[ -]/g, "[ \\n-]?");

function findLabels(body, pattern, fieldOf, flowing) {
  const isOneLine = !body.includes("\n");
  const found = [];
  for (const match of body.matchAll(pattern)) {
    const { index: start, groups } = match;
    const end = start + match[0].length;
    const previous = found.at(-1);
    const gap = previous && body.slice(previous.end, start);
    const lead = body.slice(Math.max(0, start - 9), start).split(/[\n\t]/);
    const label = {
      name: fold(groups.label),
      field: fieldOf.get(fold(groups.label)),
      start,
      end,
      hasColon: Boolean(groups.colon),
      startsCell: BULLET.test(lead.at(-1)),
      sharesLine: Boolean(previous) && !gap.includes("\n"),
    };
    const followsEmpty = Boolean(previous) && gap.trim() === "";
    // "Room" then "Room 101": the second is the value.
    const repeats = followsEmpty && previous.field === label.field;
    const counts = label.hasColon
      ? label.startsCell || label.sharesLine || isOneLine || flowing
      : !(repeats && label.field === "room") &&
        (label.startsCell || flowing || (followsEmpty && !previous.hasColon));
    if (counts) found.push(label);
  }
  return found;
}

function addValues(labels, body, flowing) {
  labels.forEach((label, i) => {
    const next = labels[i + 1]?.start ?? body.length;
    const end = Math.min(next, label.end + MOST_VALUE_CHARS);
    const text = body.slice(label.end, end);
    const isOwnValue = label.hasColon && !/^[ \t]?\n/.test(text);
    label.block = /[\p{L}\p{N}]/u.test(text) ? text.trim() : "";
    if (flowing) label.value = label.block;
    else if (!isOwnValue && UNKNOWN_LABEL.test(label.block)) label.value = "";
    else [label.value] = label.block.split("\n");
  });
}

/** Labels with nothing between them are a header row, and what follows is their `row`. */
function addRows(labels) {
  let header = [];
  for (const label of labels) {
    header.push(label);
    if (!label.block) continue;
    const cells = label.block.split("\n")[0].split("\t");
    const isTable = header.length > 1 && label.sharesLine && !label.hasColon;
    header.forEach((column, i) => {
      if (header.length > 1 && !column.hasColon) column.row = label.block;
      if (!isTable) return;
      column.value = cells.length === header.length ? cells[i] : "";
      column.block = column.value;
    });
    header = [];
  }
}

/**
 * `spellings` is `{ field: "label|other label" }`; a space in one is optional.
 * With `flowing`, labels stand anywhere and values run over line ends.
 * Returns `(body) => (field) => [{ value, block, row? }]`, the likeliest first.
 */
export function labelFinder(spellings, { flowing } = {}) {
  const pairs = Object.entries(spellings)
    .flatMap(([field, all]) => all.split("|").map((label) => [label, field]))
    .sort(([a], [b]) => fold(b).length - fold(a).length);
  const fieldOf = new Map(pairs.map(([label, field]) => [fold(label), field]));
  const any = pairs.map(([label]) => sourceOf(label)).join("|");
  const pattern = new RegExp(
    String.raw`(?<![\p{L}\p{N}(])(?<label>${any})(?:\([^)\n]{1,20}\))?(?:[\]*]?(?<colon> ?:\*?|\])|\*?(?=[\s#]|$))`,
    "giu",
  );

  return (body) => {
    const labels = findLabels(body, pattern, fieldOf, flowing);
    addValues(labels, body, flowing);
    if (!flowing) addRows(labels);
    // In flowing text, labels above a guest's note win: a colon in the note would make its words look like a label.
    const noteAt = flowing ? body.search(NOTE) : -1;
    const rank = ({ start, hasColon, startsCell }) =>
      4 * (start < noteAt) + 2 * hasColon + startsCell;
    return (field) =>
      labels
        .filter((label) => label.field === field)
        .sort((a, b) => rank(b) - rank(a));
  };
}
