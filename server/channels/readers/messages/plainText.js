import { compile } from "html-to-text";
import { removeCardNumbers } from "../values/index.js";

// Far above any booking mail. It bounds the work that one input can cause.
const MOST_HTML_CHARS = 500_000;
const MOST_NESTING = 200;

const HTML = /<(?:html|body|table|tr|td|div|p|br|span)(?:\s[^<>]{0,500})?\/?>/i;
const ENTITY = /&(?:#\d{1,6}|#x[\da-f]{1,5}|[a-z]{2,8});/gi;
const INVISIBLE = /\u034f|[\u00ad\u200b-\u200f\u2060\ufeff]|[^\P{Cc}\t\n]/gu;
// Other links are tracking, and may sign their reader in.
const LINK_WITH_ID = /reservations\/details\/\w+|res_id=\d+/;

const htmlToText = compile({
  wordwrap: false,
  limits: { maxDepth: MOST_NESTING },
  formatters: {
    cell(element, walk, builder) {
      walk(element.children, builder);
      builder.addLiteral("\t");
    },
    link(element, walk, builder) {
      walk(element.children, builder);
      const { href = "" } = element.attribs;
      if (LINK_WITH_ID.test(href)) builder.addInline(` <${href}> `);
    },
    logo({ attribs }, walk, builder) {
      if (attribs.alt) builder.addInline(` [${attribs.alt}] `);
    },
  },
  selectors: [
    ...["td", "th"].map((selector) => ({ selector, format: "cell" })),
    ...["tr", "ul", "li", "dt", "dd", "h1", "h2", "h3", "h4", "h5", "h6"].map(
      (selector) => ({ selector, format: "block" }),
    ),
    { selector: "a", format: "link" },
    { selector: "img", format: "logo" },
    { selector: "title", format: "skip" },
  ],
});

export const textOfHtml = (html) => htmlToText(html.slice(0, MOST_HTML_CHARS));

const tidyLine = (line) =>
  line
    .replace(/^[\s>]+/, "")
    .replace(/\s+/g, (gap) => (/\t|\s\s\s/.test(gap) ? "\t" : " "))
    .trim();

/**
 * The lines of a message however it travelled: as HTML, quoted, with entities or
 * decomposed Hangul. A tab parts table cells. Card numbers are gone from here on.
 */
export function plainLines(raw) {
  const text = HTML.test(raw) ? textOfHtml(raw) : raw;
  const lines = text
    .replace(ENTITY, (entity) => htmlToText(entity) || " ")
    .replace(/\r\n?|[\u2028\u2029]/g, "\n")
    .replace(INVISIBLE, "")
    .replaceAll("：", ":")
    .toWellFormed()
    .normalize("NFC")
    .split("\n")
    .map(tidyLine)
    .filter(Boolean);
  return lines.length ? removeCardNumbers(lines.join("\n")).split("\n") : [];
}
