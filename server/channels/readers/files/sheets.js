// From a file's bytes to sheets of text: `{ name?, rows: [{ number, cells }] }`.
// The spreadsheet libraries load slowly, so a CSV does without them.
import { decodeBuffer } from "encoding-sniffer";
import { IMPORT_LIMITS } from "../../../../rules/imports.js";
import { checkArchive } from "./archive.js";
import { readDelimited } from "./delimited.js";
import { FileProblem } from "./problems.js";

/** How many rows may stand above the bookings, the header included. */
export const HEAD_ROWS = 30;

const MOST_ROWS = IMPORT_LIMITS.rows + HEAD_ROWS;
const ZIP = "504b0304";
// An old .xls, or an .xlsx locked with a password.
const COMPOUND = "d0cf11e0";

const signatureOf = (bytes) => bytes.toString("hex", 0, 4);

async function unlocked(bytes, password) {
  const { default: office } = await import("officecrypto-tool");
  if (!office.isEncrypted(bytes)) return bytes;
  if (!password) throw new FileProblem("file_password_needed");
  try {
    return Buffer.from(await office.decrypt(bytes, { password }));
  } catch (error) {
    if (!/password/i.test(error.message)) throw error;
    throw new FileProblem("file_password_wrong");
  }
}

async function workbookSheets(content) {
  const { readWorkbook } = await import("./workbook.js");
  return readWorkbook(content);
}

async function rawSheets(bytes, { password, encoding }) {
  const isCompound = signatureOf(bytes) === COMPOUND;
  const plain = isCompound ? await unlocked(bytes, password) : bytes;
  const isZip = signatureOf(plain) === ZIP;
  if (isZip) checkArchive(plain, MOST_ROWS);
  if (isZip || isCompound) return workbookSheets(plain);

  const text = decodeBuffer(bytes, { userEncoding: encoding });
  if (text.includes("\0") || text.startsWith("%PDF")) {
    throw new FileProblem("file_unreadable");
  }
  if (text.includes("\uFFFD")) {
    throw new FileProblem("file_encoding", { encoding });
  }
  const isMarkup = /^\s*</.test(text) && /<table[\s>]/i.test(text);
  return isMarkup ? workbookSheets(text) : readDelimited(text, MOST_ROWS);
}

const FULL_WIDTH = /[！-～]/g;
const CLEAN = /^$|^[\w가-힣](?:[ -~가-힣]*[!-~가-힣])?$/;

// ="0123" and '0123 are how exports keep a spreadsheet from eating zeros.
const tidy = (cell) =>
  CLEAN.test(cell)
    ? cell
    : cell
        .normalize("NFC")
        .replace(/[\u200B\u200E\u200F\uFEFF]/g, "")
        .replace(FULL_WIDTH, (letter) => letter.normalize("NFKC"))
        .trim()
        .replace(/^="(.*)"$|^'(?=[\d+])/, "$1");

export async function readSheets(bytes, options) {
  const raw = await rawSheets(bytes, options).catch((error) => {
    throw error instanceof FileProblem
      ? error
      : new FileProblem("file_unreadable");
  });
  const sheets = raw
    .map((sheet) => ({
      ...sheet,
      rows: sheet.rows
        .map((row) => ({
          ...row,
          cells: Array.from(row.cells, (cell = "") => tidy(cell)),
        }))
        .filter(({ cells }) => cells.some(Boolean)),
    }))
    .filter(({ rows }) => rows.length > 0);
  if (!sheets.length) throw new FileProblem("file_empty");
  return sheets;
}
