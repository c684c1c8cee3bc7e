import { IMPORT_LIMITS, inMegabytes } from "../../../../rules/imports.js";

const PROBLEMS = {
  file_too_large: {
    limit: inMegabytes(IMPORT_LIMITS.fileBytes),
    say: ({ limit }) =>
      `The file is larger than ${limit} MB; download a shorter period`,
  },
  file_too_many_rows: {
    limit: IMPORT_LIMITS.rows,
    say: ({ limit }) =>
      `The file has more than ${limit} rows; download a shorter period`,
  },
  file_unpacks_too_large: {
    limit: inMegabytes(IMPORT_LIMITS.unpackedBytes),
    say: ({ limit }) =>
      `The file unpacks to more than ${limit} MB; download a shorter period`,
  },
  file_too_heavy: {
    say: () =>
      "The file takes too much time or memory to read; split it, or save it as CSV",
  },
  file_empty: { say: () => "The file has no rows" },
  file_unreadable: {
    say: () => "The file is damaged, or is not .xlsx, .xls, CSV or TSV",
  },
  file_open_quote: {
    say: ({ row }) => `A quotation mark in row ${row} is never closed`,
  },
  file_password_needed: { say: () => "The file is locked; give its password" },
  file_password_wrong: { say: () => "That password does not open the file" },
  file_encoding: {
    say: ({ encoding }) =>
      `The file's text is not ${encoding}; choose its encoding: utf-8, or windows-949 for Korean Excel`,
  },
  file_columns_needed: {
    say: ({ missing, headers }) =>
      `No column was found for ${missing.join(", ")}; pick columns from: ${headers.map(({ name }) => name).join(", ")}`,
  },
  file_is_grid: {
    say: () =>
      "The sheet is a grid of dates by rooms; copy it into a list with one booking a row, under the headers Check-in, Check-out, Room and Guest",
  },
  file_ids_damaged: {
    say: ({ row, example }) =>
      `A spreadsheet has cut digits off the booking numbers (row ${row}: ${example}); download the file again and import it without saving it first`,
  },
};

/** Why a whole file cannot be read. Nothing of it is applied. */
export class FileProblem extends Error {
  constructor(code, details = {}) {
    const { limit, say } = PROBLEMS[code];
    const facts = { ...(limit && { limit }), ...details };
    super(say(facts));
    this.code = code;
    this.details = facts;
  }
}
