// Reads one message: picks its layout, and judges whether what was found is enough.
import { readStatus, STATUS_FIELDS, withoutBlanks } from "../values/index.js";
import { channelOfSender, channelOfTag } from "./brands.js";
import { labelledFields } from "./fields.js";
import { findHeadline, mayBeHeadline, SIGN_IN_CODE } from "./layout.js";
import { general } from "./layouts/general.js";
import { LAYOUTS } from "./layouts/index.js";

// A booking's details come long before this. What follows is terms and footers.
const MOST_READ_CHARS = 20_000;
const TOP_LINES = 3;

const LINK = /[<[]?https?:\/\/[^\s<>\]]+[>\]]?/g;
const BOOKING_WORDS = /예약|숙박|입실|체크인|객실|booking|r[eé]serv|check-?in/i;
const NOT_A_BOOKING_SUBJECT =
  /\(광고\)|후기|리뷰|정산|문의|reminder|review|invoice|statement|inquiry|message from/i;

function assemble(allLines, context) {
  const last = (key) => allLines.findLast((line) => line[key])?.[key];
  const subject = allLines.findLast((line) => line.isSubject)?.text ?? "";
  // What someone wrote above the mail that they forward is not the channel's.
  const start = allLines.findLastIndex((line) => line.opens === "mail");
  const written = allLines.slice(start + 1).filter((line) => !line.isSubject);
  const textOf = (some) => some.map((line) => line.text).join("\n");
  const linesOf = (text) =>
    text
      .replace(LINK, "")
      .slice(0, MOST_READ_CHARS)
      .split("\n")
      .map((line) => line.trim())
      .filter(Boolean);

  const firstFact = written.findIndex((line) => line.isFact);
  const lines = linesOf(textOf(written));
  const body = lines.join("\n");
  const links = (textOf(written).match(LINK) ?? []).join(" ");
  return {
    subject,
    lines,
    body,
    links,
    whole: [subject, body, links].join("\n").slice(0, 2 * MOST_READ_CHARS),
    top:
      firstFact < 0 ? lines : linesOf(textOf(written.slice(0, firstFact + 1))),
    sender: last("sender") ?? context.sender,
    senderName: last("senderName"),
    sentOn: last("sentOn") ?? context.sentOn,
    isKorean: /[가-힣]/.test(body),
    currency: context.currency,
  };
}

/** The kind comes from the subject or the headline, never from below the details. */
function headlineOf(layout, { subject, top }) {
  if (layout.subjectDecides) {
    if (!subject) return findHeadline(layout, top.slice(0, TOP_LINES));
    return findHeadline(layout, [subject]) ?? findHeadline(general, [subject]);
  }
  const plainTop = top.slice(0, TOP_LINES).filter(mayBeHeadline);
  const own = layout === general ? [] : [subject, ...top];
  return (
    findHeadline(layout, own.slice(0, 1)) ??
    findHeadline(general, [subject]) ??
    findHeadline(layout, own) ??
    findHeadline(general, top.length === 1 ? [top[0].split(":")[0]] : plainTop)
  );
}

/** A status that is written out must agree with the headline about a cancellation. */
function kindFields(status, statusWord) {
  const headline = STATUS_FIELDS[status];
  if (!statusWord) return headline;
  const written = readStatus(statusWord);
  return written && headline && headline.kind !== written.kind
    ? undefined
    : (written ?? undefined);
}

function missingFrom(found, lacks, dateProblem = "no_dates") {
  const misses = (field) => !found[field] && !lacks.includes(field);
  if (!found.kind) return "no_kind";
  if (misses("externalId")) return "no_id";
  if (found.kind === "cancelled" && found.externalId) return undefined;
  if (misses("checkIn") || misses("checkOut")) return dateProblem;
  return misses("roomCode") ? "no_room" : undefined;
}

function readWith(layout, message, { status, isChange } = {}) {
  const text = { ...message, status, find: layout.findLabels(message.body) };
  const labelled = labelledFields(text);
  const read = { status, ...labelled, ...layout.read(text, labelled) };
  const { status: said, statusWord, problem, doubt, ...fields } = read;
  const found = withoutBlanks({
    ...kindFields(said, statusWord),
    ...(isChange && { isChange }),
    ...fields,
  });
  const reason = missingFrom(found, layout.lacks, problem) ?? doubt;
  return { found, reason, isDoubted: Boolean(doubt) };
}

/** What a channel's own layout missed, the general reader may have found. */
function completed(own, second, layout) {
  // Whether a total is the host's or the guest's is only the layout's to say.
  const { amount, currency, amountIsNet, ...others } = second.found;
  const price =
    layout.hasGuestTotal || own.found.amount !== undefined
      ? {}
      : withoutBlanks({ amount, currency, amountIsNet });
  const stay = own.found.checkOut
    ? {}
    : withoutBlanks({ checkIn: others.checkIn });
  const found = { ...others, ...price, ...own.found, ...stay };
  return { found, reason: second.reason && own.reason };
}

function channelNamedIn({ subject, lines, senderName }) {
  const tops = [subject, ...lines.slice(0, 2)];
  const tags = tops.flatMap(
    (line) => /\[([^\]]{1,40})\]/.exec(line)?.[1] ?? [],
  );
  return [...tags, senderName ?? "", subject, lines[0] ?? ""]
    .map(channelOfTag)
    .find(Boolean);
}

/** How much the text looks like a booking: "booking", "perhaps" or "none". */
function likenessOf(message, { found, reason }, { layout, channelCode }) {
  const { kind, externalId, roomCode, checkIn, checkOut } = found;
  if (!reason) return "booking";
  if (!checkIn && !roomCode && SIGN_IN_CODE.test(message.whole)) return "none";
  const isOtherMail = !kind && NOT_A_BOOKING_SUBJECT.test(message.subject);
  const signs = [kind, externalId, roomCode, checkOut].filter(Boolean).length;
  const isLikely = layout
    ? externalId || checkIn
    : channelCode
      ? signs >= 2
      : checkOut && signs >= 3;
  if (isLikely && !isOtherMail) return "booking";
  return signs || checkIn || BOOKING_WORDS.test(message.whole)
    ? "perhaps"
    : "none";
}

function chooseLayout({ whole, sender }) {
  const senderCode = channelOfSender(sender);
  const own = LAYOUTS.filter(({ code }) => code === senderCode);
  const layout = (own.length ? own : LAYOUTS).find(({ marks }) =>
    marks.test(whole),
  );
  return { layout, senderCode, family: layout ?? own[0] };
}

/** `lines` are one message of splitMessages. See readMessages for the answer. */
export function readMessage(lines, context) {
  const message = assemble(lines, context);
  const { layout, senderCode, family } = chooseLayout(message);
  const headline = headlineOf(layout ?? general, message);
  const own = readWith(layout ?? general, message, headline);
  const wantsHelp = layout && own.reason && !own.isDoubted;
  const reading = wantsHelp
    ? completed(own, readWith(general, message, headline), layout)
    : own;

  const namedCode = senderCode ?? channelNamedIn(message);
  const channelCode =
    layout && !(layout.unbranded && namedCode) ? layout.code : namedCode;
  const heading = message.subject || (message.lines[0] ?? "");
  const isPassedOver =
    family?.notBookings?.test(heading) && !findHeadline(family, [heading]);
  const { found, reason } = reading;
  const text = lines.map((line) => line.raw).join("\n");
  return {
    channelCode,
    isPassedOn: lines.some((line) => line.sender),
    isNamed: Boolean(namedCode),
    isBranded: Boolean(layout && !layout.unbranded),
    heading: [message.senderName, message.subject, message.lines[0]].join(" "),
    likeness: isPassedOver
      ? "none"
      : likenessOf(message, reading, { layout, channelCode }),
    report: reason
      ? { kind: "unreadable", reason, text, found }
      : { ...found, text },
  };
}
