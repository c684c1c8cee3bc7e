// Files as spreadsheets save them, and their upload.
import * as XLSX from "@e965/xlsx";

/** Rows from lines of cells between bars. */
export const table = (text) =>
  text
    .trim()
    .split("\n")
    .map((line) => line.split("|"));

export function csvOf(rows, { separator = ",", newline = "\n" } = {}) {
  const quoted = (cell) =>
    /["\n]/.test(cell) || String(cell).includes(separator)
      ? `"${cell.replaceAll('"', '""')}"`
      : cell;
  const lines = rows.map((cells) => cells.map(quoted).join(separator));
  return Buffer.from(lines.join(newline) + newline);
}

/** `sheets` is rows, or `{ name: rows }`. `merges` are ranges such as "A2:A3"; the other options are SheetJS's. */
export function workbookOf(sheets, { merges = [], ...saving } = {}) {
  const book = XLSX.utils.book_new();
  const named = Array.isArray(sheets) ? { Sheet1: sheets } : sheets;
  for (const [name, rows] of Object.entries(named)) {
    const sheet = XLSX.utils.aoa_to_sheet(rows, { UTC: true, dense: true });
    sheet["!merges"] = merges.map(XLSX.utils.decode_range);
    XLSX.utils.book_append_sheet(book, sheet, name);
  }
  return XLSX.write(book, {
    type: "buffer",
    bookType: "xlsx",
    compression: true,
    ...saving,
  });
}

/** Posts `bytes` with `fields` as a browser would; gives `{ status, body }`. */
export async function upload(client, path, bytes, fields = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.append(
      name,
      typeof value === "object" ? JSON.stringify(value) : value,
    );
  }
  if (bytes) form.append("file", new Blob([bytes]), "bookings");
  const encoded = new Response(form);
  const headers = { "content-type": encoded.headers.get("content-type") };
  const payload = Buffer.from(await encoded.arrayBuffer());
  return client.send("POST", path, payload, headers);
}
