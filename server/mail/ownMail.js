// Our alerts name a channel, a guest and dates, and may land in the watched mailbox. So they are marked.
import { randomUUID } from "node:crypto";

const HEADER = "X-Guesthouse-Mail";
const HEADER_LINE = new RegExp(`^${HEADER}:`, "im");

// The mark is secret: a guest who wrote it in a request could get their booking's mail ignored.
const markOf = (app) => `gh${app.vault.sign("own mail").slice(0, 12)}`;

/** The mark goes in three places: a reply keeps the id, a bounce the headers, and a forwarded mail only the text. */
export function markedAsOwn(app, message, domain) {
  const mark = markOf(app);
  return {
    ...message,
    messageId: `<${randomUUID()}.${mark}@${domain}>`,
    headers: { [HEADER]: mark, "Auto-Submitted": "auto-generated" },
    text: `${message.text}\n\n자동 발송 · Sent automatically (${mark})`,
  };
}

/** Whether a mail, as `bytes` and as its `text`, is ours or quotes ours. The header also finds an earlier install's mail. */
export function isOwnMail(app, bytes, text) {
  const mark = markOf(app);
  const source = bytes.toString("latin1");
  const [headers] = source.split(/\r?\n\r?\n/, 1);
  return (
    HEADER_LINE.test(headers) || source.includes(mark) || text.includes(mark)
  );
}
