// Cuts a paste into its messages.
import { idIn } from "./fields.js";
import { labelFinder, NOTE } from "./labels.js";
import {
  findHeadline,
  headlineText,
  mayBeHeadline,
  SIGN_IN_CODE,
} from "./layout.js";
import { CHECK_IN_LABELS, general, ID_LABELS } from "./layouts/general.js";
import { LAYOUTS } from "./layouts/index.js";
import { NOL_ID } from "./layouts/yanolja.js";

const LOOK_AHEAD_LINES = 12;
const FACT_CHARS = 200;

const HEADLINES = LAYOUTS.flatMap((layout) =>
  layout.headlines.map((headline) => ({ ...headline, code: layout.code })),
);
const BARE_NOL_ID = new RegExp(`^${NOL_ID.source}$`);
const LONG_ID = /\d{8,20}|HM[A-Z\d]{8}/;
const UNLABELLED_FACT = /^\d{6,20}(?: ?\/|$)|booking! ?\(\d|체크인 \d/i;
const SCREEN_STATUS = /^(?:예약 ?상태|예약 ?(?:확정|대기|취소)$|이용 ?완료$)/;
const BARE_NOTE_LABEL = new RegExp(`^(?:${NOTE.source}) ?:?$`, "i");
const findIds = labelFinder({ id: ID_LABELS }, { flowing: true });
const findDates = labelFinder({
  stay: `${CHECK_IN_LABELS}|예약 날짜|Staying period`,
});

/** Adds what a line tells: a channel's `headline`, an `idLabel` and its `id`, or that the details have begun. */
function describe(line, i, lines) {
  const text = line.text.slice(0, FACT_CHARS).split(NOTE)[0];
  const squeezed = headlineText(line.text);
  const [idLabel] = findIds(text)("id");
  const [dateLabel] = findDates(text)("stay");
  const headline = HEADLINES.find(({ pattern }) => pattern.test(squeezed));
  const idText = idLabel && (idLabel.value || lines[i + 1]?.text || "");
  const id = idLabel ? idIn(idText) : headline && LONG_ID.exec(text)?.[0];
  const isDate = dateLabel && /^$|\d/.test(dateLabel.value);
  return {
    ...line,
    headline,
    idLabel: id && idLabel?.name,
    id,
    isFact: Boolean((id && idLabel) || isDate || UNLABELLED_FACT.test(text)),
  };
}

function newPiece() {
  return { lines: [], headlines: new Set(), ids: new Map(), idsToCome: 0 };
}

function addLine(piece, line) {
  piece.lines.push(line);
  piece.hasText ||= Boolean(line.text) && !line.isSubject;
  piece.hasFacts ||= line.isFact && (piece.hasText || !line.idLabel);
  // Naver's change names the new booking, then the old one.
  if (/^신규 ?예약 ?내역/.test(line.text)) piece.idsToCome = 2;
  if (line.idLabel) piece.idsToCome--;
  piece.isSignInCode ||= !piece.headline && SIGN_IN_CODE.test(line.text);
  piece.headline ??= line.headline;
  piece.id ??= line.id ?? BARE_NOL_ID.exec(line.text)?.[0];
  if (line.headline && !line.isSubject) piece.headlines.add(line.headline);
  if (line.idLabel) piece.ids.set(line.idLabel, line.id);
}

function headlineOpens(piece, { headline, id, text }, ahead) {
  // A mail's body may repeat its subject.
  if (id && piece.id) return id !== piece.id || piece.headline !== headline;
  // One word, such as "Cancellation", may as well head a paragraph of the terms.
  if (/^[a-z]+$/i.test(text) && !leadsToId(ahead)) return false;
  const isOtherChannel =
    piece.headline && piece.headline.code !== headline.code;
  return piece.hasFacts || isOtherChannel || piece.headlines.has(headline);
}

const looksLikeHeadline = ({ text }) =>
  (mayBeHeadline(text) && findHeadline(general, [text])) ||
  SCREEN_STATUS.test(text);

/** Whether a booking number comes before anything else that could start a message. */
function leadsToId(ahead) {
  const next = ahead.find(
    (line, i) =>
      line.idLabel ||
      line.opens ||
      line.headline ||
      /^\[/.test(line.text) ||
      (i > 1 && !SCREEN_STATUS.test(line.text) && looksLikeHeadline(line)),
  );
  return Boolean(next?.idLabel);
}

/** A copied screen ends in buttons such as "예약완료", just above the next message's headline. */
const isButton = ({ text }, [next]) =>
  text === "예약완료" && next && looksLikeHeadline(next);

function opensMessage(piece, line, ahead) {
  const isHeadline = () => line.headline || looksLikeHeadline(line);
  if (piece.isSignInCode && !piece.id && isHeadline()) return true;
  if (line.opens === "text") return piece.hasText;
  if (line.opens === "mail" || line.isSubject) {
    return piece.hasFacts || Boolean(piece.id && piece.hasText);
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
  const isTagged = /^\[[^\]]{1,30}\]/.test(line.text);
  if (!isTagged && BARE_NOTE_LABEL.test(piece.lines.at(-1).text)) return false;
  return (
    Boolean(piece.hasFacts) &&
    Boolean(piece.id || piece.headline) &&
    (isTagged || (looksLikeHeadline(line) && !isButton(line, ahead))) &&
    leadsToId(ahead)
  );
}

/** `lines` are unwrapped ones. Each message is a list of them, marked with `isFact`. */
export function splitMessages(lines, { isOneMessage }) {
  const described = lines.map(describe);
  if (isOneMessage) return [described];
  const pieces = [newPiece()];
  described.forEach((line, i) => {
    const ahead = described.slice(i + 1, i + 1 + LOOK_AHEAD_LINES);
    if (opensMessage(pieces.at(-1), line, ahead)) pieces.push(newPiece());
    addLine(pieces.at(-1), line);
  });
  return pieces.map((piece) => piece.lines).filter((one) => one.length);
}
