import { parse } from "csv-parse/sync";
import { IMPORT_LIMITS } from "../../../../rules/imports.js";
import { FileProblem } from "./problems.js";

const SEPARATORS = ["\t", ";", "|", ","];
const SAMPLE_CHARACTERS = 20_000;

const LENIENT = {
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  ltrim: true,
};

/** The separator that gives the most cells in rows of one width. */
function separatorOf(text) {
  const lines = text
    .slice(0, SAMPLE_CHARACTERS)
    .replace(/"[^"]*"/g, "")
    // Commas inside amounts are no evidence, where another separator is in use.
    .replace(/(?<=\d),(?=\d{3}\b)/g, "")
    .split(/[\r\n]+/);
  const scores = SEPARATORS.map((separator) => {
    const byCount = new Map();
    for (const line of lines) {
      const count = line.split(separator).length - 1;
      byCount.set(count, (byCount.get(count) ?? 0) + count);
    }
    return Math.max(...byCount.values());
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))];
}

/** CSV or TSV text as one sheet. Rows are numbered as a spreadsheet shows them. */
export function readDelimited(text, mostRows) {
  const rows = [];
  const keep = (cells, { records, empty_lines: emptyLines }) => {
    if (!cells.some(Boolean)) return;
    if (rows.length === mostRows) throw new FileProblem("file_too_many_rows");
    const number = records + emptyLines;
    rows.push({ number, cells: cells.slice(0, IMPORT_LIMITS.columns) });
  };
  try {
    parse(text, { ...LENIENT, delimiter: separatorOf(text), on_record: keep });
  } catch (error) {
    if (error.code !== "CSV_QUOTE_NOT_CLOSED") throw error;
    const row = error.records + error.empty_lines + 1;
    throw new FileProblem("file_open_quote", { row });
  }
  return [{ rows, isDelimited: true }];
}
