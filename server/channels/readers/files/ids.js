// A spreadsheet keeps 15 digits of a number. Saved from one, a 16-digit booking
// number reads 2.80303E+15 or ends in 0, and would pass for another booking.
const SCIENTIFIC = /^\d(?:[.,]\d+)?e\+\d+$/i;
const LONG = /^\d{16,}$/;
const ZEROED = /^\d{15}0+$/;
// One real id in ten ends in 0. If three or more long ids all do, they have lost digits.
const ZEROED_BY_CHANCE = 2;

/** Without the grouping or decimals that a number format adds. */
export const plainId = (cell = "") =>
  /^\d{1,3}(?:[, ]\d{3})+(?:\.0+)?$|^\d+\.0+$/.test(cell)
    ? cell.replace(/[, ]|\.0+$/g, "")
    : cell;

/** Of a file's ids, those that have lost digits, and those that only may have. */
export function judgeIds(ids) {
  const long = ids.filter((id) => LONG.test(id));
  const zeroed = long.every((id) => ZEROED.test(id)) ? long : [];
  const isSure = new Set(zeroed).size > ZEROED_BY_CHANCE;
  const scientific = ids.filter((id) => SCIENTIFIC.test(id));
  return {
    damaged: new Set(isSure ? [...scientific, ...zeroed] : scientific),
    doubtful: isSure ? [] : [...new Set(zeroed)],
  };
}
