import {
  CHANNEL_COLUMNS,
  IMPORT_LIMITS,
  LIST_COLUMNS,
} from "../../../../rules/imports.js";
import { judgeIds, plainId } from "./ids.js";
import { groupOrders, reportOf } from "./orders.js";
import { FileProblem } from "./problems.js";
import { isBooking, placeOf, recordOf } from "./records.js";
import { readRow, statusKey } from "./rows.js";
import { readSheets } from "./sheets.js";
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

function readOrders(tables, records, options) {
  const orders = groupOrders(records, options);
  const dates = new Map(
    tables.map((table) => {
      const own = records.filter((record) => record.table === table);
      return [table, readStayDates(table, own, options)];
    }),
  );
  const read = (record) =>
    readRow(record, dates.get(record.table).stayOf(record.cells), options);
  return {
    orders: orders.map((order) => order.map(read)),
    dateQuestions: [...dates.values()].find((one) => one.questions)?.questions,
  };
}

/**
 * Reads an export or the owner's own list (`isList`) into one report an order,
 * or throws a FileProblem. Options are the import's, and: `reader` (the channel
 * whose layouts to expect), `currency`, `today`, `remembered` (columns picked
 * before) and `knownDamaged` (ids). `places[i]` is where `reports[i]` stands.
 */
export async function readFile(bytes, given) {
  const sheets = await readSheets(bytes, given);
  const { tables, picker, skippedSheets } = findTables(sheets, given);
  const all = tables.flatMap((table) =>
    table.rows.map((row) => recordOf(table, row)),
  );
  if (all.length > IMPORT_LIMITS.rows) {
    throw new FileProblem("file_too_many_rows");
  }
  const records = all.filter(isBooking);
  const { damagedIds, doubtfulIds } = checkIds(records, given.knownDamaged);
  const statuses = new Map(
    Object.entries(given.statuses ?? {}).map(([word, meaning]) => [
      statusKey(word),
      meaning,
    ]),
  );
  const options = { ...given, damagedIds, statuses };
  const { orders, dateQuestions } = readOrders(tables, records, options);

  const kept = orders
    .map((rows) => rows.filter((row) => !row.isSkipped))
    .filter((rows) => rows.length > 0);
  const taken = new Set(kept.flat().map(({ record }) => record));
  const { channel } = tables[0].layout;
  return {
    reports: kept.map(reportOf),
    places: kept.map(([first]) => placeOf(first.record)),
    skippedRows: all.filter((record) => !taken.has(record)).map(placeOf),
    skippedSheets,
    doubtfulIds,
    questions: { statuses: statusQuestions(kept.flat()), ...dateQuestions },
    looksLike: channel && channel !== given.reader ? channel : null,
    ...picker,
  };
}
