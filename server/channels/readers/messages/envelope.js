// What phones, KakaoTalk and mail programs wrap around a message.
import { readDate } from "../values/index.js";

const TIME = String.raw`(?:오[전후] ?)?\d{1,2}:\d\d(?: ?[AP]M)?`;
const DAY = String.raw`\d{4}[년.] ?\d{1,2}[월.] ?\d{1,2}[일.]`;
const BUBBLE = new RegExp(
  String.raw`^(?:\[(?<name>[^\]]{1,40})\] ?\[${TIME}\]|\[?(?<day>${DAY}) ${TIME}[,\]] (?<exportedName>[^:]{1,40}):)\s?`,
);
const CARRIER_TAG = /^\[(?:Web|국제|국외) ?발신\]\s?/i;
const FORWARDER_LINE =
  /^\[(?<name>수신날짜|발신번호|수신번호)\]\s?(?<value>.*)/;
const DAY_DIVIDER = new RegExp(String.raw`^-{3,40} ?${DAY}`);
const FORWARD_DIVIDER =
  /^(?:-{2,40} ?(?:forwarded|original|message|전달|원본)|begin forwarded message|전달된 메시지)/i;

const header = (names) => new RegExp(`^\\*?(?:${names}) ?:\\*?\\s?(.*)`, "i");
const FROM = header("from|de|보낸 ?사람|보낸이|발신자?");
const SUBJECT = header("subject|objet|제목");
const SENT = header("date|sent|날짜|보낸 ?날짜");
const RECIPIENT = header("to|cc|reply-to|à|받는 ?사람|참조");
const ADDRESS = /[\w.+-]{1,64}@[a-z\d.-]{1,200}\.[a-z]{2,20}/i;
const FORWARD_PREFIX = /^(?:\[?(?:fwd?|전달|tr) ?[:\]]\s?){1,5}/i;

const dayIn = (text) => readDate(text).date;

const bareSubject = (subject) => subject.replace(FORWARD_PREFIX, "");

function readMailHeader(line, isInHeader) {
  if (FORWARD_DIVIDER.test(line)) return { isHeader: true, opens: "mail" };
  const sender = ADDRESS.exec(FROM.exec(line)?.[1] ?? "")?.[0].toLowerCase();
  if (sender) return { isHeader: true, opens: "mail", sender };
  const subject = SUBJECT.exec(line)?.[1];
  if (subject) {
    return { isHeader: true, isSubject: true, text: bareSubject(subject) };
  }
  // Anywhere else, "Date" and "To" may be the stay's.
  if (!isInHeader) return null;
  const sent = SENT.exec(line)?.[1];
  if (sent) return { isHeader: true, sentOn: dayIn(sent) };
  return RECIPIENT.test(line) ? { isHeader: true } : null;
}

function readTextPrefix(line) {
  if (DAY_DIVIDER.test(line)) return { opens: "text", sentOn: dayIn(line) };
  const forwarder = FORWARDER_LINE.exec(line)?.groups;
  if (forwarder) return { opens: "text", sentOn: dayIn(forwarder.value) };

  const { name, exportedName, day } = BUBBLE.exec(line)?.groups ?? {};
  const text = line.replace(BUBBLE, "").replace(CARRIER_TAG, "");
  return {
    text: bareSubject(text),
    opens: text === line ? undefined : "text",
    senderName: name ?? exportedName,
    sentOn: day && dayIn(day),
  };
}

/**
 * Each line as `{ raw, text, opens?, isSubject?, sender?, senderName?, sentOn? }`.
 * `text` is what the channel wrote; `opens` is "text" or "mail" where a new one begins.
 */
export function unwrapLines(lines) {
  let isInHeader = false;
  return lines.map((raw) => {
    const line = readMailHeader(raw, isInHeader) ?? readTextPrefix(raw);
    isInHeader = Boolean(line.isHeader);
    return { raw, text: "", ...line };
  });
}
