// What is struck through in an .xlsx. SheetJS reads the fonts, but does not say
// which cell has which, so that is looked up in the sheet's own XML.
import * as XLSX from "@e965/xlsx";

const CELL = /<(?:\w+:)?c\s[^<>]*>/g;
const LINK = /<Relationship\s[^<>]*>/g;
const RUN_END = "</r>";
const STRIKE = /<strike(?! val="(?:0|false)")/;

const attributeOf = (tag, name) =>
  new RegExp(String.raw`\s${name}="([^"]*)"`).exec(tag)?.[1];

const partOf = ({ files }, path) =>
  Buffer.from(files?.[path]?.content ?? []).toString();

function xmlOf(book, sheetName) {
  const { id } = book.Workbook.Sheets.find(({ name }) => name === sheetName);
  const links = partOf(book, "xl/_rels/workbook.xml.rels").match(LINK) ?? [];
  const link = links.find((tag) => attributeOf(tag, "Id") === id) ?? "";
  const target = attributeOf(link, "Target") ?? "";
  return partOf(
    book,
    target.startsWith("/") ? target.slice(1) : `xl/${target}`,
  );
}

/** `{ r, c }` for each cell of a sheet whose font is struck through. */
export function struckCellsOf(book, sheetName) {
  const { Fonts = [], CellXf = [] } = book.Styles ?? {};
  const isStruck = CellXf.map(({ fontId }) => Boolean(Fonts[fontId]?.strike));
  if (!isStruck.includes(true)) return [];
  return (xmlOf(book, sheetName).match(CELL) ?? [])
    .filter((tag) => isStruck[attributeOf(tag, "s")])
    .map((tag) => XLSX.utils.decode_cell(attributeOf(tag, "r") ?? ""));
}

/** A cell's value without the words that were struck out of it, as an old date is beside the new one. */
export function withoutStruckRuns(cell) {
  if (!cell?.r || !STRIKE.test(cell.r)) return cell?.v;
  let rest = cell.v;
  const kept = cell.r.split(RUN_END).map((run) => {
    // `cell.v` is already decoded, so each run of the XML is used only for its length.
    const { length } = run
      .replace(/<[^<>]*>|(?<=>)\s+(?=<[^/])/g, "")
      .replace(/&#?\w+;/g, "&");
    const text = rest.slice(0, length);
    rest = rest.slice(length);
    return STRIKE.test(run) ? "" : text;
  });
  return kept.join("").trim() || cell.v;
}
