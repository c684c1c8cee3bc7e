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
  /^(?:-{2,40} ?(?:forwarded|original|message|mensaje|weitergeleitete|ursprüngliche|전달|원본|転送|元の|转发|原始)|begin forwarded message|전달된 메시지)/i;
// A copy of Gmail's page starts so, and has the folder and then the sender under the subject.
const PAGE_TOP = /^(?:None selected|Skip to content|콘텐츠로 건너뛰기)$/;
const PAGE_SENDER = /^[^<>:]{0,60}<[^\s<>]{3,100}>$/;
const UNDER_SUBJECT = /^(?:Inbox|받은 ?편지함)(?: x)?$/;
const MOST_WRAPPED_LINES = 2;

// A mail program writes the header of a forwarded mail in its user's language.
const header = (names) => new RegExp(`^(?:${names}) ?:\\s?(.*)`, "i");
const FROM = header(
  "from|de|von|da|van|từ|dari|보낸 ?사람|보낸이|발신자?|差出人|送信元|发件人|寄件者",
);
const SUBJECT = header(
  "subject|objet|betreff|asunto|assunto|oggetto|onderwerp|chủ đề|tiêu đề|subjek|제목|件名|主题|主旨",
);
const SENT = header(
  "date|sent|envoyé|gesendet|datum|fecha|enviad[oa](?: el| em)?|data|inviato|verzonden|ngày|đã gửi|tanggal|날짜|보낸 ?(?:날짜|시간)|送信日時|日付|发送时间|日期|寄件日期",
);
const RECIPIENT = header(
  "to|cc|reply-to|à|a|an|aan|para|đến|tới|kepada|받[는은] ?사람|받는이|수신자?|참조|宛先|收件[人者]",
);
const ADDRESS = /[\w.+-]{1,64}@[a-z\d.-]{1,200}\.[a-z]{2,20}/i;
const FORWARD_PREFIX =
  /^(?:\[?(?:fwd?|전달|tr|wg|rv|enc|転送|转发|轉寄) ?[:\]]\s?){1,5}/i;

const dayIn = (text) => readDate(text).date;

const bareSubject = (subject) => subject.replace(FORWARD_PREFIX, "");

const subjectLine = (subject) => ({
  isSubject: true,
  isForwarded: FORWARD_PREFIX.test(subject),
  text: bareSubject(subject),
});

function readMailHeader(line, next, isInHeader) {
  if (FORWARD_DIVIDER.test(line) || PAGE_TOP.test(line)) {
    return { isHeader: true, opens: "mail" };
  }
  const from = FROM.exec(line)?.[1];
  const sender = from && ADDRESS.exec(from)?.[0].toLowerCase();
  // Outlook leaves out the address of a sender that it knows by name.
  if (sender || (from && SENT.test(next))) {
    return { isHeader: true, opens: "mail", sender, senderName: from };
  }
  const subject = SUBJECT.exec(line)?.[1];
  if (subject) {
    return { isHeader: true, ...subjectLine(subject) };
  }
  const isAboveForward =
    FORWARD_PREFIX.test(line) && FORWARD_DIVIDER.test(next);
  if (UNDER_SUBJECT.test(next) || isAboveForward)
    return { isHeader: true, ...subjectLine(line) };
  // Outside a mail's header, "Date" and "To" may label the stay's dates.
  if (!isInHeader) return null;
  if (UNDER_SUBJECT.test(line)) return { isHeader: true };
  if (PAGE_SENDER.test(line)) {
    return { isHeader: true, sender: ADDRESS.exec(line)?.[0].toLowerCase() };
  }
  const sent = SENT.exec(line)?.[1];
  if (sent) return { isHeader: true, sentOn: dayIn(sent) };
  return RECIPIENT.test(line) ? { isHeader: true } : null;
}

/** Gmail wraps a long subject, and writes the recipient below it. */
function joinWrappedSubjects(lines) {
  lines.forEach((line, i) => {
    if (!SUBJECT.test(line.raw)) return;
    const below = lines.slice(i + 1, i + 2 + MOST_WRAPPED_LINES);
    const end = below.findIndex(
      ({ raw, isAfterGap }) =>
        isAfterGap ||
        [FROM, SUBJECT, SENT, RECIPIENT, FORWARD_DIVIDER].some((it) =>
          it.test(raw),
        ),
    );
    const last = below[end];
    if (end < 1 || !RECIPIENT.test(last.raw) || !ADDRESS.test(last.raw)) return;
    const parts = [line, ...lines.splice(i + 1, end)];
    line.raw = parts.map(({ raw }) => raw).join(" ");
  });
  return lines;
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
 * Each line that is not empty as `{ raw, text, isAfterGap, opens?, isSubject?, isForwarded?, sender?, senderName?, sentOn? }`.
 * `text` is what the channel wrote; `opens` is "text" or "mail" where a new one begins.
 */
export function unwrapLines(plain) {
  const lines = joinWrappedSubjects(
    plain
      .map((raw, i) => ({ raw, isAfterGap: plain[i - 1] === "" }))
      .filter(({ raw }) => raw),
  );
  let isInHeader = false;
  return lines.map(({ raw, isAfterGap }, i) => {
    const next = lines[i + 1]?.raw ?? "";
    const line = readMailHeader(raw, next, isInHeader) ?? readTextPrefix(raw);
    isInHeader = Boolean(line.isHeader);
    return { raw, isAfterGap, text: "", ...line };
  });
}
