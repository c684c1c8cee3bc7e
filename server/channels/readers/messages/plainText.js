import { compile } from "html-to-text";
import { removeCardNumbers } from "../values/index.js";

// Far above any booking mail. It bounds the work that one input can cause.
const MOST_HTML_CHARS = 500_000;
const MOST_NESTING = 200;

const HTML = /<(?:html|body|table|tr|td|div|p|span)(?:\s[^<>]{0,500})?\/?>/i;
// Plain text has these too: Booking.com's pushes break lines so, and Naver's text part keeps its comments.
const LINE_BREAK = /<br ?\/?>/gi;
const COMMENT = /<!--[^]{0,300}?-->/g;
// Gmail's "*label*" and "*label: *value", but not the stars of a masked name.
const BOLD = /(?<![^\s(])\*([^\s*][^*]{0,200})(?:(?<=:\s?)\*|\*(?![^\s:,.)]))/g;
// A push comes as a title and a text, which together are its headline.
const BEFORE_PUSH_TEXT = /\n{1,3}(?=#\d{10} (?:\(|\d\d? x ))/g;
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

function textOf(raw) {
  const bare = raw.replace(COMMENT, "");
  return HTML.test(bare) ? textOfHtml(raw) : bare.replace(LINE_BREAK, "\n");
}

/**
 * The lines of a message however it travelled: as HTML, quoted, with entities or
 * decomposed Hangul. A tab parts table cells, and an empty line paragraphs.
 * Card numbers are gone from here on.
 */
export function plainLines(raw) {
  const text = textOf(raw)
    .replace(ENTITY, (entity) => htmlToText(entity) || " ")
    .replace(/\r\n?|[\u2028\u2029]/g, "\n")
    .replace(INVISIBLE, "")
    .replaceAll("：", ":")
    .toWellFormed()
    .normalize("NFC")
    .replace(BOLD, (_, words) => words.replaceAll("\n", " "))
    .split("\n")
    .map(tidyLine)
    .join("\n")
    .replace(/\n{3,}/g, "\n\n")
    .replace(BEFORE_PUSH_TEXT, " ")
    .trim();
  return text ? removeCardNumbers(text).split("\n") : [];
}
