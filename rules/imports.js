import { z } from "zod";
import { flag, id, text } from "./fields.js";
import { LIMITS } from "./limits.js";

const MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = Object.freeze({
  fileBytes: 10 * MEGABYTE,
  unpackedBytes: 100 * MEGABYTE,
  rows: 50_000,
  columns: 200,
  readSeconds: 30,
  readMegabytes: 768,
  // An import's result lists only this many created rows, and counts the rest. Other rows are all listed.
  createdRowsListed: 200,
});

export const inMegabytes = (bytes) => bytes / MEGABYTE;

/** How year, month and day are ordered in a date such as 07/02/27. */
export const DATE_ORDERS = ["ymd", "mdy", "dmy"];

export const ENCODINGS = ["utf-8", "windows-949", "windows-1252"];

const OTHER_LABELS = new Map([
  ["utf8", "utf-8"],
  ["cp949", "windows-949"],
  ["euc-kr", "windows-949"],
  ["cp1252", "windows-1252"],
]);

/** What the owner can say that an unknown status word means. */
export const STATUS_MEANINGS = [
  "booked",
  "pending",
  "cancelled",
  "no_show",
  "skip",
];

/** The status word under which rows that are only partly struck through are asked about. */
export const PARTLY_STRUCK = "(partly struck through)";

/** A bare 15 in the owner's list may mean 150,000, 15,000 or 15 won. */
export const AMOUNT_UNITS = [10_000, 1000, 1];

const STAY_COLUMNS = [
  "roomCode",
  "checkIn",
  "checkOut",
  "nights",
  "guestName",
  "guestPhone",
  "status",
  "adults",
  "children",
  "amount",
];

/** The fields that the owner can pick a column for. */
export const CHANNEL_COLUMNS = [
  "externalId",
  ...STAY_COLUMNS,
  "netAmount",
  "currency",
  "requests",
];
export const LIST_COLUMNS = [
  ...STAY_COLUMNS,
  "paidAmount",
  "balance",
  "source",
  "memo",
];

// A multipart field is text, so an object arrives as JSON.
const json = (schema) =>
  z.preprocess((value) => {
    try {
      return typeof value === "string" ? JSON.parse(value) : value;
    } catch {
      return value;
    }
  }, schema);

const pickable = z.enum([...new Set([...CHANNEL_COLUMNS, ...LIST_COLUMNS])]);

export const importOptionsSchema = z
  .object({
    password: z.string().max(LIMITS.passwordMax),
    encoding: text(LIMITS.name)
      .toLowerCase()
      .transform((label) => OTHER_LABELS.get(label) ?? label)
      .pipe(z.enum(ENCODINGS)),
    columns: json(z.partialRecord(pickable, text(LIMITS.code).nullable())),
    statuses: json(z.record(text(LIMITS.code), z.enum(STATUS_MEANINGS))),
    rooms: json(z.record(text(LIMITS.code), id)),
    dateOrder: z.enum(DATE_ORDERS),
    year: z.string().regex(/^(?:20\d\d|upcoming)$/),
    amountUnit: z.coerce.number().pipe(z.literal(AMOUNT_UNITS)),
    preview: flag,
    closedElsewhere: flag,
  })
  .partial();
