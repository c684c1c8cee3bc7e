// Lists with one date column, where a row is a night unless a note says "2박".
import { memoize } from "es-toolkit";
import { countDates, hasDate, readNights } from "../../values/index.js";
import { spelledOut } from "../stayDates.js";

const SAMPLE_ROWS = 30;
const NIGHTS = /\d ?(?:박|nights?\b)/i;
// "1박 추가" and "2박 문의" do not say how long the stay is.
const UNSETTLED =
  /박\S* ?(?:추가|더|연장|문의|가능|예정|취소|할인|이상|시\b)|박.*\d ?박|(?:extra|more) night/i;

/** Whether a column under an unknown header holds dates, which may be the check-in or check-out. */
export function hasOtherDates({ columns, names, rows }) {
  const taken = Object.values(columns);
  const sample = rows.slice(0, SAMPLE_ROWS);
  return names.some(
    (_, i) =>
      !taken.includes(i) &&
      sample.filter(({ cells }) => hasDate(spelledOut(cells[i]))).length >
        sample.length / 2,
  );
}

/** Gives `fillNights(record)`, which says how many nights a row with no check-out has. */
export function nightsFillerOf(table) {
  const isNightly = table.columns.checkOut == null && !hasOtherDates(table);
  const isOneDate = memoize(
    (cell) => countDates(cell) === 1 && !NIGHTS.test(cell),
  );
  return (record) => {
    const { row, cells } = record;
    if (cells.checkOut || cells.nights || !isOneDate(cells.checkIn)) return;
    const note = row.cells.find((cell) => NIGHTS.test(cell));
    if (note ? UNSETTLED.test(note) : !isNightly) return;
    cells.nights = String(note ? readNights(note) : 1);
    record.isNightly = isNightly;
  };
}

const isJoinable = ({ record, problem, isSkipped, fields }) =>
  record.isNightly &&
  !problem &&
  !isSkipped &&
  fields.guestName &&
  !fields.externalId;

/** Whether `row` is a further night of the stay that `last` is the latest row of. */
function continues({ fields: last }, { fields }) {
  const phones = [last.guestPhone, fields.guestPhone];
  const isOtherGuest = phones.every(Boolean) && phones[0] !== phones[1];
  return (
    !isOtherGuest &&
    last.checkIn < fields.checkIn &&
    fields.checkIn <= last.checkOut
  );
}

/** `orders` with each guest's nights in a row, in one room, as one order. */
export function joinNights(orders) {
  const latest = new Map();
  return orders.filter((order) => {
    const [row] = order;
    if (!isJoinable(row)) return true;
    const key = [row.rooms, row.fields.guestName, row.fields.kind].join("|");
    const stay = latest.get(key);
    if (!stay || !continues(stay.at(-1), row)) {
      latest.set(key, order);
      return true;
    }
    // A night that an earlier "2박" already covers does not lengthen the stay.
    const last = stay.at(-1).fields;
    const isCovered = row.fields.checkIn < last.checkOut;
    if (isCovered) row.fields.checkOut = last.checkOut;
    last.checkOut = row.fields.checkIn;
    stay.push(row);
    return false;
  });
}
