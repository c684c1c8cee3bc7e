// Reads one message: picks its layout, and judges whether what was found is enough.
import { readStatus, STATUS_FIELDS, withoutBlanks } from "../values/index.js";
import { channelOfSender, channelOfTag, channelsMentioned } from "./brands.js";
import { hasRivalDates, labelledFields } from "./fields.js";
import { findHeadline, mayBeHeadline } from "./layout.js";
import { general } from "./layouts/general.js";
import { LAYOUTS } from "./layouts/index.js";
import { likenessOf } from "./likeness.js";
import { CANCEL_WORD, looseFields } from "./signs.js";

// A booking's details come long before this. What follows is terms and footers.
const MOST_READ_CHARS = 20_000;
const TOP_LINES = 3;

const LINK = /[<[]?https?:\/\/[^\s<>\]]+[>\]]?/g;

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
    heading: subject || (lines[0] ?? ""),
    template: context.template,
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

/** The headline in the layout's own words. The kind never comes from below the details. */
function ownHeadline(layout, { template = "", subject, top }) {
  const titled = findHeadline(layout, [template, subject]);
  if (!layout.subjectDecides) return titled ?? findHeadline(layout, top);
  return subject ? titled : findHeadline(layout, top.slice(0, 2 * TOP_LINES));
}

function headlineOf(layout, message) {
  const { subject, top } = message;
  if (layout?.subjectDecides) return ownHeadline(layout, message);
  const titled =
    (layout && findHeadline(layout, [subject])) ??
    findHeadline(general, [subject]);
  if (titled) return titled;
  const plainTop = top.slice(0, TOP_LINES).filter(mayBeHeadline);
  const headline =
    (layout && ownHeadline(layout, message)) ??
    findHeadline(general, top.length === 1 ? [top[0].split(":")[0]] : plainTop);
  // A request to cancel may quote the booking, headline and all.
  const isQuoted =
    headline?.status !== "cancelled" && CANCEL_WORD.test(subject);
  return isQuoted ? {} : headline;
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
  if (found.isChange && misses("checkIn")) return dateProblem;
  if (misses("externalId")) return "no_id";
  if (found.kind === "cancelled" && found.externalId) return undefined;
  if (misses("checkIn") || misses("checkOut")) return dateProblem;
  return misses("roomCode") ? "no_room" : undefined;
}

function readWith(layout, message, { status, isChange } = {}) {
  const body = layout.focus(message.body);
  const text = { ...message, body, status, find: layout.findLabels(body) };
  const labelled = labelledFields(text);
  const read = {
    status,
    isChange,
    ...labelled,
    ...layout.read(text, labelled),
  };
  const { status: said, statusWord, problem, doubt, ...fields } = read;
  const found = withoutBlanks({ ...kindFields(said, statusWord), ...fields });
  // Naver's change gives the old dates under the old number.
  const mayBeOldDates =
    found.isChange && !found.replacesExternalId && hasRivalDates(text, found);
  const doubted = doubt ?? (mayBeOldDates ? "ambiguous_dates" : undefined);
  const reason = missingFrom(found, layout.lacks, problem) ?? doubted;
  return { found, reason, isDoubted: Boolean(doubted) };
}

/** What a channel's own layout missed, the general reader may have found. */
function completed(own, second, layout) {
  // Only the layout knows whether a total is the host's or the guest's, so the general reader's may be dropped.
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

function readingOf(message, { layout, family }) {
  const headline = headlineOf(layout, message);
  if (!layout) {
    const reading = readWith(general, message, headline);
    const { kind, pending, ...found } = reading.found;
    const mayBeOwnTrip = family?.writesToTravellers && kind === "booked";
    return mayBeOwnTrip ? { found, reason: "no_kind" } : reading;
  }
  const own = readWith(layout, message, headline);
  if (!own.reason || own.isDoubted) return own;
  const focused = { ...message, body: layout.focus(message.body) };
  // If the layout refused the headline, the general reader must not use it either.
  const isKindRefused = headline && !own.found.kind;
  const second = readWith(general, focused, isKindRefused ? {} : headline);
  return completed(own, second, layout);
}

/** For the owner's form: what stands in an unread text without a label. */
function withLooseFields(message, { found, reason }) {
  const { externalId, ...stay } = looseFields(message);
  const filled = withoutBlanks({
    externalId,
    ...(!found.checkIn && reason !== "ambiguous_dates" && stay),
    ...found,
  });
  const isNowFound =
    (reason === "no_id" && !found.externalId) || reason === "no_dates";
  return {
    found: filled,
    reason: (isNowFound && missingFrom(filled, [])) || reason,
  };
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

function chooseLayout(message) {
  const senderCode = channelOfSender(message.sender);
  const own = LAYOUTS.filter(({ code }) => code === senderCode);
  const { whole, subject, template = "" } = message;
  const layout =
    (own.length ? own : LAYOUTS).find(({ marks }) => marks.test(whole)) ??
    // Airbnb's change may lack the code that marks its mail.
    own.find(
      (it) => it.subjectDecides && findHeadline(it, [template, subject]),
    );
  return { layout, senderCode, family: layout ?? own[0] };
}

/** `lines` are one message of splitMessages. See readMessages for the answer. */
export function readMessage(lines, context) {
  const message = assemble(lines, context);
  const { layout, senderCode, family } = chooseLayout(message);
  const reading = readingOf(message, { layout, family });

  const namedCode = senderCode ?? channelNamedIn(message);
  const channelCode =
    layout && !(layout.unbranded && namedCode) ? layout.code : namedCode;
  const hasHeadline = Boolean(layout && ownHeadline(layout, message));
  const source = { layout, family, channelCode, hasHeadline };
  const { found, reason } =
    reading.reason && !layout ? withLooseFields(message, reading) : reading;
  const text = lines.map((line) => line.raw).join("\n");
  const { subject, body, sender, senderName } = message;
  return {
    channelCode,
    mentioned: channelCode
      ? []
      : channelsMentioned([senderName, subject, body].join("\n"), sender),
    isPassedOn: lines.some((line) => line.opens === "mail" && line.senderName),
    isNamed: Boolean(namedCode),
    isBranded: Boolean(layout && !layout.unbranded),
    heading: [senderName, subject, message.lines[0]].join(" "),
    ...likenessOf(message, reading, source),
    report: reason
      ? { kind: "unreadable", reason, text, found }
      : { ...found, text },
  };
}
