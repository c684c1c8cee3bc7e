// Cuts a paste into its messages.
import { idIn } from "./fields.js";
import { labelFinder, NOTE } from "./labels.js";
import { findHeadline, headlineText, mayBeHeadline } from "./layout.js";
import { AIRBNB_CODE } from "./layouts/airbnb.js";
import { CHECK_IN_LABELS, general } from "./layouts/general.js";
import { LAYOUTS } from "./layouts/index.js";
import { NOL_ID } from "./layouts/yanolja.js";
import { SIGN_IN_CODE } from "./otherMail.js";
import { findIds } from "./signs.js";
import { endsUnknown, leadOf, opensAtDetails, opensUnknown } from "./strays.js";

const LOOK_AHEAD_LINES = 12;
const LOOK_FAR_LINES = 40;
const FACT_CHARS = 200;

const HEADLINES = LAYOUTS.flatMap((layout) =>
  layout.headlines.map((headline) => ({ ...headline, layout })),
);
const BARE_NOL_ID = new RegExp(`^${NOL_ID.source}$`);
const LONG_ID = /\d{8,20}|HM[A-Z\d]{8}/;
const UNLABELLED_FACT =
  /^\d{6,20}(?: ?\/|$)|[(（]\d{10}[,，、]|#\d{10} |\(ref: ?\d|^Reservation: ?\d|체크인 \d|숙소를 예약했|리스팅에 대한/i;
// Trip.com writes its number with no space, between hashes, or after a bare "Reservation".
const TRIP_ID = /(?:no\. ?#? ?|^Reservation: ?)(\d{13,20})/i;
const SCREEN_STATUS = /^(?:예약 ?상태|예약 ?(?:확정|대기|취소)$|이용 ?완료$)/;
const BARE_NOTE_LABEL = new RegExp(`^(?:${NOTE.source}) ?:?$`, "i");
const findDates = labelFinder({
  stay: `${CHECK_IN_LABELS}|예약 날짜|Staying period`,
});

/** The subject of a mail that carries another says nothing that the inner one does not. */
function isOuterSubject({ isSubject, isForwarded, text }, lines, i) {
  if (!isSubject) return false;
  const ahead = lines.slice(i + 1, i + 1 + LOOK_AHEAD_LINES);
  const inner = ahead.find((line) => line.isSubject);
  const isCarrier = isForwarded || (i === 0 && inner?.text === text);
  return isCarrier && inner && ahead.some((line) => line.opens === "mail");
}

/** Adds what a line tells: a channel's `headline`, an `idLabel` and its `id`, or that the details have begun. */
function describe(line, i, lines) {
  if (isOuterSubject(line, lines, i)) return line;
  const text = line.text.slice(0, FACT_CHARS).split(NOTE)[0];
  const squeezed = headlineText(line.text);
  const [idLabel] = findIds(text)("id");
  const [dateLabel] = findDates(text)("stay");
  const headline = HEADLINES.find(({ pattern }) => pattern.test(squeezed));
  const idText = idLabel && (idLabel.value || lines[i + 1]?.text || "");
  const [code] = AIRBNB_CODE.exec(text) ?? [];
  const tripId = headline ? undefined : TRIP_ID.exec(text)?.[1];
  const labelledId = (idLabel && idIn(idText)) ?? tripId;
  const id = labelledId ?? (headline && LONG_ID.exec(text)?.[0]) ?? code;
  const isDate = dateLabel && /^$|\d/.test(dateLabel.value);
  return {
    ...line,
    headline,
    idLabel: labelledId && (idLabel?.name ?? "reservation"),
    id,
    isFact: Boolean(
      labelledId || (code && !headline) || isDate || UNLABELLED_FACT.test(text),
    ),
  };
}

/** `hasFacts` once a number or date has come, and `hasBody` once one has come below the subject and headline. */
function newPiece() {
  return { lines: [], titles: new Set(), ids: new Map(), idsToCome: 0 };
}

function addLine(piece, line) {
  piece.lines.push(line);
  // What stands above a forwarded mail's header is not part of that mail.
  if (line.opens === "mail") piece.hasText = false;
  piece.hasText ||= Boolean(line.text) && !line.isSubject;
  piece.hasSubject ||= line.isSubject;
  piece.hasFacts ||= line.isFact && (piece.hasText || !line.idLabel);
  piece.hasBody ||= line.isFact && !line.isSubject && !line.headline;
  // Naver's change names the new booking, then the old one.
  if (/^신규 ?예약 ?내역/.test(line.text)) piece.idsToCome = 2;
  if (line.idLabel) piece.idsToCome--;
  piece.isSignInCode ||= !piece.headline && SIGN_IN_CODE.test(line.text);
  piece.headline ??= line.headline;
  piece.id ??= line.id ?? BARE_NOL_ID.exec(line.text)?.[0];
  if (line.headline && !line.isSubject) piece.titles.add(line.text);
  if (line.idLabel) piece.ids.set(line.idLabel, line.id);
}

function headlineOpens(piece, { headline, id, text }, ahead) {
  // A mail's body may repeat its subject.
  if (id && piece.id) return id !== piece.id || piece.headline !== headline;
  // One word, such as "Cancellation", may as well head a paragraph of the terms.
  if (/^[a-z]+$/i.test(text) && !idAhead(ahead)) return false;
  if (piece.titles.has(text)) return true;
  const nextId = ahead.find((line) => line.id)?.id;
  const isOwnId = () =>
    nextId && piece.lines.some((line) => line.text.includes(nextId));
  const isTranslation = headline.layout.isBilingual && isOwnId();
  if (!piece.headline) {
    return !isTranslation && (piece.hasFacts || endsUnknown(piece));
  }
  if (piece.headline.layout.code !== headline.layout.code) return true;
  if (piece.headline !== headline) return piece.hasFacts;
  // The body's headline repeats the subject's.
  if (isTranslation || (piece.hasSubject && isOwnId())) return false;
  return piece.hasBody || (piece.hasFacts && Boolean(id));
}

const looksLikeHeadline = ({ text }) =>
  (mayBeHeadline(text) && findHeadline(general, [text])) ||
  SCREEN_STATUS.test(text);

/** The booking number that comes before anything else that could start a message. */
function idAhead(ahead) {
  const next = ahead.find(
    (line, i) =>
      line.idLabel ||
      line.opens ||
      line.headline ||
      /^\[/.test(line.text) ||
      (i > 1 && !SCREEN_STATUS.test(line.text) && looksLikeHeadline(line)),
  );
  return next?.idLabel && next.id;
}

/** A copied screen ends in buttons such as "예약완료", just above the next message's headline. */
const isButton = (piece, { text }, [next]) =>
  text === "예약완료" &&
  ((next && looksLikeHeadline(next)) ||
    piece.lines.slice(-4).some((line) => line.text.startsWith("입금예정가")));

/** A mail may give its number first in the subject or a link, and only later under a label. */
const isOtherBooking = (piece, id) =>
  Boolean(id) &&
  !(
    id === piece.id &&
    (piece.hasSubject || !piece.hasBody || AIRBNB_CODE.test(id))
  );

/** "Booking confirmation — 5566778899" below that booking's subject. */
const repeatsId = (piece, line) =>
  piece.hasSubject && piece.id && line.text.includes(piece.id);

function opensMessage(piece, line, ahead) {
  const isHeadline = () => line.headline || looksLikeHeadline(line);
  if (piece.isSignInCode && !piece.id && isHeadline()) return true;
  if (line.opens === "text") return piece.hasText;
  if (line.opens === "mail" || line.isSubject) {
    const isDone = piece.hasFacts || (piece.id && piece.hasText);
    return Boolean(isDone) || endsUnknown(piece);
  }
  if (line.headline) return headlineOpens(piece, line, ahead);
  const hasBegun = piece.hasFacts || piece.id;
  if (!hasBegun || piece.idsToCome > 0) return false;
  if (line.idLabel) return (piece.ids.get(line.idLabel) ?? line.id) !== line.id;
  if (BARE_NOL_ID.test(line.text)) {
    const previous = piece.lines.at(-1);
    const isOwnId = !piece.hasFacts && piece.id === line.text;
    return previous.id !== line.text && !isOwnId;
  }
  if (repeatsId(piece, line)) return false;
  const isTagged = /^\[[^\]]{1,30}\]/.test(line.text);
  if (!isTagged && BARE_NOTE_LABEL.test(piece.lines.at(-1).text)) return false;
  return (
    Boolean(piece.hasFacts) &&
    Boolean(piece.id || piece.headline) &&
    (isTagged || looksLikeHeadline(line)) &&
    isOtherBooking(piece, idAhead(ahead))
  );
}

const mayStartDetails = (line, ahead) =>
  line.idLabel ||
  BARE_NOL_ID.test(line.text) ||
  /^(?:Booking|Itinerary) ID$/.test(line.text) ||
  (idAhead(ahead) && looksLikeHeadline(line));

/** `lines` are unwrapped ones. Each message is a list of them, marked with `isFact`. */
export function splitMessages(lines, { isOneMessage }) {
  const described = lines.map(describe);
  if (isOneMessage) return [described];
  const pieces = [newPiece()];
  described.forEach((line, i) => {
    const piece = pieces.at(-1);
    const far = described.slice(i + 1, i + 1 + LOOK_FAR_LINES);
    const ahead = far.slice(0, LOOK_AHEAD_LINES);
    if (isButton(piece, line, ahead)) return addLine(piece, line);
    const isKnown =
      opensMessage(piece, line, ahead) ||
      (mayStartDetails(line, ahead) && opensAtDetails(piece, line, far));
    if (isKnown || opensUnknown(piece, line, far)) {
      const lead = isKnown ? piece.lines.splice(leadOf(piece, line)) : [];
      pieces.push(newPiece());
      for (const moved of lead) addLine(pieces.at(-1), moved);
    }
    addLine(pieces.at(-1), line);
  });
  return pieces.map((piece) => piece.lines).filter((one) => one.length);
}
