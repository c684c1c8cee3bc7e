import { simpleParser } from "mailparser";
import { MESSAGE_LIMITS } from "../../../../rules/mailbox.js";
import { textOfHtml } from "./plainText.js";

const PARSING = {
  skipHtmlToText: true,
  skipTextToHtml: true,
  skipImageLinks: true,
  skipTextLinks: true,
};
const TRACE = ["received", "authentication-results", "received-spf"];
const MOST_TRACE_HEADERS = 50;
const MOST_TRACE_CHARS = 4000;

/** A header that is too long is emptied: a cut could leave a comment's words outside its brackets. */
const traceOf = (headerLines) =>
  headerLines
    .filter(({ key }) => TRACE.includes(key))
    .slice(0, MOST_TRACE_HEADERS)
    .map(({ key, line }) => {
      const value = line.slice(line.indexOf(":") + 1).replace(/\s+/g, " ");
      const isWhole = value.length <= MOST_TRACE_CHARS;
      return { key, value: isWhole ? value.trim().toLowerCase() : "" };
    });

/**
 * `{ text, subject, sender, sentAt?, template?, trace }` of a raw mail.
 * `trace` is the headers that tell of its way here, topmost first, as `{ key, value }` in lower case.
 */
export async function openMail(bytes) {
  const mail = await simpleParser(bytes, PARSING);
  const header = (name) =>
    mail.headerLines
      .find(({ key }) => key === name)
      ?.line.slice(name.length + 1) ?? "";
  // The parser puts the present in place of a date that it cannot read.
  const sentMs = Date.parse(header("date"));
  // The HTML part keeps a listing's letter case and a table's cells.
  const text = mail.html ? textOfHtml(mail.html) : (mail.text ?? "");
  const senders = mail.from?.value ?? [];
  return {
    text: text.slice(0, MESSAGE_LIMITS.pasteChars),
    subject: mail.subject?.slice(0, 1000),
    sender:
      senders.length === 1 ? senders[0].address?.toLowerCase() : undefined,
    sentAt: Number.isNaN(sentMs) ? undefined : new Date(sentMs).toISOString(),
    // Airbnb names each mail's type here.
    template: header("x-template").trim() || undefined,
    trace: traceOf(mail.headerLines),
  };
}
