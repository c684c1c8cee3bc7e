export const cellAt = (row, night) =>
  row.cells.find(({ start, end }) => start <= night && night < end);

const clamp = (value, last) => Math.max(0, Math.min(last, value));

/** Where a key takes the calendar's cursor, `{ row, night }`; null for a key that does not move it. */
export function movedCursor(rows, { row, night }, key) {
  const cell = cellAt(rows[row], night);
  const lastNight = rows[row].cells.at(-1).end - 1;
  const [toRow, toNight] =
    {
      ArrowLeft: [row, cell.start - 1],
      ArrowRight: [row, cell.end],
      ArrowUp: [row - 1, night],
      ArrowDown: [row + 1, night],
      PageUp: [row - 10, night],
      PageDown: [row + 10, night],
      Home: [row, 0],
      End: [row, lastNight],
    }[key] ?? [];
  if (toRow === undefined) return null;
  return {
    row: clamp(toRow, rows.length - 1),
    night: clamp(toNight, lastNight),
  };
}
