// Finds the texts in what a phone's forwarding app sent. Apps differ in their fields, label
// their bodies wrongly, and fill their templates without escaping, so the label is not believed.
import { pasteSchema } from "../../../../rules/mailbox.js";

// Field names in lower case and without punctuation, the likeliest first.
// A notification's plain text is cut short where it also has a big one.
const TEXT = [
  ...["bigtext", "textbig", "text", "message", "body", "content", "msg"],
  ...["sms", "smsmessage", "smsbody", "messagebody", "notificationtext"],
  ...["notification", "내용", "문자", "메시지", "텍스트"],
];
const TITLE = ["title", "notificationtitle", "제목"];
const SENDER = ["from", "sender", "fromname", "app", "appname", "phonenumber"];
// A plain "timestamp" is often the time of the request, which says nothing of the text's age.
const TIME = ["receivedat", "sentstamp", "receivedstamp"];
const NOT_TEXT = [...TITLE, ...SENDER, ...TIME, "subject", "timestamp", "sim"];
const NAMED = [...TEXT, ...NOT_TEXT].join("|");
const NEXT_FORM_FIELD = new RegExp(`&(?=(?:${NAMED})=)`, "i");
const NEXT_JSON_FIELD = /[{,]\s*"([\p{L}\w.-]+)"\s*:\s*/u;
const DEEPEST = 4;
const FEWEST_WORDS_UNNAMED = 4;

const isObject = (value) => typeof value === "object" && value !== null;
const isText = (value) => typeof value === "string" && value.trim() !== "";

const byPlainName = (fields) =>
  new Map(
    Object.entries(fields).map(([name, value]) => [
      name.toLowerCase().replace(/[^\p{L}]/gu, ""),
      value,
    ]),
  );

const textsUnder = (named, names) =>
  names.map((name) => named.get(name)).filter(isText);

export const textIn = (fields) => textsUnder(byPlainName(fields), TEXT)[0];

/** An ISO time, or milliseconds since 1970. A time in another spelling is no reason to refuse a booking. */
function timeOf(value) {
  if (/^1\d{12}$/.test(value)) return new Date(Number(value)).toISOString();
  return pasteSchema.shape.receivedAt.safeParse(value).data;
}

/** If the owner gave the text's field a name that we do not know, take the longest sentence. */
const longestSentence = (named) =>
  [...named]
    .filter(([name, value]) => !NOT_TEXT.includes(name) && isText(value))
    .map(([, value]) => value)
    .filter((value) => value.trim().split(/\s+/).length >= FEWEST_WORDS_UNNAMED)
    .sort((a, b) => b.length - a.length)[0];

function postsIn(fields, depth = 0) {
  if (!isObject(fields) || depth > DEEPEST) return [];
  const within = () =>
    Object.values(fields).flatMap((it) => postsIn(it, depth + 1));
  if (Array.isArray(fields)) {
    return fields.flatMap((it) =>
      postsIn(depth === 0 && isText(it) ? { text: it } : it, depth + 1),
    );
  }
  const named = byPlainName(fields);
  const [namedText] = textsUnder(named, TEXT);
  const inner = namedText ? [] : within();
  if (inner.length > 0) return inner;

  const body = namedText ?? longestSentence(named) ?? "";
  const [title] = textsUnder(named, TITLE);
  const text = title && !body.includes(title) ? `${title}\n${body}` : body;
  if (!text) return [];
  const times = TIME.map((name) => named.get(name)).filter(
    (it) => !isObject(it),
  );
  return [
    {
      text,
      // A KakaoTalk notification's title is its sender.
      senders: textsUnder(named, [...SENDER, ...TITLE]),
      receivedAt: times.map(timeOf).find(Boolean),
    },
  ];
}

function parsedJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** JSON with raw line breaks or quotes in its values, cut at each `"name":`. */
function looseJson(text) {
  const [, ...parts] = text.split(NEXT_JSON_FIELD);
  const fields = new Map();
  for (let i = 0; i < parts.length; i += 2) {
    const raw = parts[i + 1];
    const end = raw.lastIndexOf('"');
    const value = raw.startsWith('"')
      ? raw.slice(1, end > 0 ? end : undefined)
      : /^\d*/.exec(raw)[0];
    const unescaped = value.replace(
      /\\(?:u[\da-fA-F]{4}|["\\/nrt])/g,
      (escape) => JSON.parse(`"${escape}"`),
    );
    if (!fields.get(parts[i])) fields.set(parts[i], unescaped);
  }
  return Object.fromEntries(fields);
}

/** In a form that was not encoded, "&" and "+" are part of the text. */
const formFields = (text) =>
  Object.fromEntries(
    /\s/.test(text)
      ? text.split(NEXT_FORM_FIELD).map((field) => field.split(/=(.*)/s))
      : new URLSearchParams(text),
  );

function fieldsOfText(text) {
  const json = parsedJson(text);
  if (isObject(json)) return json;
  if (typeof json === "string") return { text: json };
  if (text.search(NEXT_JSON_FIELD) === 0) {
    const fields = looseJson(text);
    return postsIn(fields).length > 0 ? fields : { text };
  }
  return /^[\p{L}\w%.-]+=/u.test(text) ? formFields(text) : { text };
}

export const isMultipart = (headers) =>
  /^multipart\/form-data/i.test(headers["content-type"]);

async function fieldsOfBody(bytes, given) {
  if (isMultipart(given)) {
    const headers = { "content-type": given["content-type"] };
    const form = await new Response(bytes, { headers })
      .formData()
      .catch(() => undefined);
    if (form) return Object.fromEntries(form);
  }
  return fieldsOfText(bytes.toString().trim());
}

/** Each text of a request whose body is bytes, as `{ text, senders, receivedAt? }`. */
export async function postedTexts({ body, headers, query }) {
  const fields = body && (await fieldsOfBody(body, headers));
  const posts = postsIn(fields);
  return posts.length > 0 ? posts : postsIn(query);
}
