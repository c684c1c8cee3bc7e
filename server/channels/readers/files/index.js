import {
  CHANNEL_COLUMNS,
  IMPORT_LIMITS,
  LIST_COLUMNS,
} from "../../../../rules/imports.js";
import { roomNameKey } from "../../../../rules/rooms.js";
import { judgeIds, plainId } from "./ids.js";
import { isGrid } from "./ledger/grid.js";
import { joinNights } from "./ledger/nights.js";
import { ledgerRecords } from "./ledger/records.js";
import { groupOrders, reportOf } from "./orders.js";
import { FileProblem } from "./problems.js";
import { isBooking, placeOf, recordOf } from "./records.js";
import { readRow } from "./rows.js";
import { readSheets } from "./sheets.js";
import { statusKey } from "./status.js";
import { readStayDates } from "./stayDates.js";
import { describeColumns, tableOf } from "./tables.js";

// More different words than this means that the column is not a status.
const MOST_STATUS_QUESTIONS = 20;

/** The sheets that hold bookings, and what the column picker shows of the first. */
function findTables(sheets, options) {
  const all = sheets.map((sheet) => ({
    ...tableOf(sheet, options),
    label: sheets.length > 1 ? sheet.name : undefined,
  }));
  const tables = all.filter(({ missing }) => !missing.length);
  const shown = tables[0] ?? all.reduce((a, b) => (b.score > a.score ? b : a));
  const fields = options.isList ? LIST_COLUMNS : CHANNEL_COLUMNS;
  const picker = describeColumns(shown, fields);
  if (!tables.length) {
    const mayBeGrid = options.isList && !options.columns;
    if (
      mayBeGrid &&
      sheets.some((sheet, i) => isGrid(sheet, all[i], options.knownRooms))
    ) {
      throw new FileProblem("file_is_grid");
    }
    const { missing } = shown;
    throw new FileProblem("file_columns_needed", { missing, ...picker });
  }
  const otherSheets = all.filter(({ missing }) => missing.length);
  return { tables, picker, skippedSheets: otherSheets.map(({ name }) => name) };
}

function checkIds(records, knownDamaged = []) {
  for (const { cells } of records)
    cells.externalId &&= plainId(cells.externalId);
  const ids = records.map(({ cells }) => cells.externalId ?? "");
  const { damaged, doubtful } = judgeIds(ids);
  for (const id of knownDamaged) damaged.add(id);
  // Better one clear message than an Inbox item for every row.
  if (ids.length > 0 && ids.every((id) => damaged.has(id))) {
    const { row } = placeOf(records[0]);
    throw new FileProblem("file_ids_damaged", { row, example: ids[0] });
  }
  return { damagedIds: damaged, doubtfulIds: doubtful };
}

function statusQuestions(rows) {
  const counts = new Map();
  for (const { unknownWord: word } of rows) {
    if (word !== undefined) counts.set(word, (counts.get(word) ?? 0) + 1);
  }
  return [...counts]
    .slice(0, MOST_STATUS_QUESTIONS)
    .map(([word, count]) => ({ word, count }));
}

function readOrders(records, options) {
  const grouped = groupOrders(records, options);
  const { stayOf, ...aboutDates } = readStayDates(records, options);
  const orders = grouped.map((order) =>
    order.map((record) => readRow(record, stayOf(record), options)),
  );
  return {
    orders: options.isList ? joinNights(orders) : orders,
    ...aboutDates,
  };
}

const recordsOf = (table, { isList }) =>
  isList ? ledgerRecords(table) : table.rows.map((row) => recordOf(table, row));

const lookUpsOf = ({ knownRooms = [], statuses = {} }) => ({
  knownRooms: new Set(knownRooms.map(roomNameKey)),
  statuses: new Map(
    Object.entries(statuses).map(([word, meaning]) => [
      statusKey(word),
      meaning,
    ]),
  ),
});

/**
 * Reads an export or the owner's own list (`isList`) into one report an order,
 * or throws a FileProblem. Options are the import's, and: `reader` (the channel
 * whose layouts to expect), `currency`, `today`, `remembered` (columns picked
 * before), `knownDamaged` (ids), `knownRooms` (names and codes), `onlyRoom` (its
 * name) and `ownChannels` (`{ name, soldOn }` for each connected one).
 * `places[i]` is where `reports[i]` stands.
 */
export async function readFile(bytes, given) {
  const settings = { ...given, ...lookUpsOf(given) };
  const sheets = await readSheets(bytes, settings);
  const { tables, picker, skippedSheets } = findTables(sheets, settings);
  const all = tables.flatMap((table) => recordsOf(table, settings));
  if (all.length > IMPORT_LIMITS.rows) {
    throw new FileProblem("file_too_many_rows");
  }
  const records = all.filter(isBooking);
  const { damagedIds, doubtfulIds } = checkIds(records, given.knownDamaged);
  const { orders, dateQuestions, inferredYears } = readOrders(records, {
    ...settings,
    damagedIds,
  });

  const kept = orders
    .map((rows) => rows.filter((row) => !row.isSkipped))
    .filter((rows) => rows.length > 0);
  const rows = kept.flat();
  const taken = new Set(rows.map(({ record }) => record));
  const example = rows.find((row) => row.smallFigure)?.smallFigure;
  const { channel } = tables[0].layout;
  return {
    reports: kept.map(reportOf),
    places: kept.map(([first]) => placeOf(first.record)),
    skippedRows: all.filter((record) => !taken.has(record)).map(placeOf),
    skippedSheets,
    doubtfulIds,
    questions: {
      statuses: statusQuestions(rows),
      ...dateQuestions,
      ...(example && { amountUnit: { example } }),
    },
    inferredYears,
    looksLike: channel && channel !== given.reader ? channel : null,
    ...picker,
  };
}
