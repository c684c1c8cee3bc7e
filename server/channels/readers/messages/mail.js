import { simpleParser } from "mailparser";
import { MESSAGE_LIMITS } from "../../../../rules/mailbox.js";
import { textOfHtml } from "./plainText.js";

const PARSING = {
  skipHtmlToText: true,
  skipTextToHtml: true,
  skipImageLinks: true,
  skipTextLinks: true,
};

/**
 * `{ text, subject, sender, sentAt?, authentication }` of a raw mail.
 * `authentication` is the topmost Authentication-Results, which the receiving server wrote.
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
    authentication: header("authentication-results"),
  };
}
