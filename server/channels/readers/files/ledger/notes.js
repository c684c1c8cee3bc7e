// What a note in the owner's list says of its stay. A wrong "cancelled" frees a
// room that is sold, so only a plain statement counts, and the rest is asked about.

export const UNSURE = "unsure";

const anyOf = (...patterns) => `(?:${patterns.join("|")})`;

const MENTION = /취소|캔슬|환불|노쇼|cancel|refund|no.?show/i;
const DATE_OR_MONEY =
  /\d+월 ?\d+일|\d+(?:[-./]\d+)+\.?(?:\([월화수목금토일]\))?[자에]?|\d[\d,]*(?:만 ?원?|원|%|일 ?전|일)/g;

// What can be called off while the guest still comes.
const EXTRA = new RegExp(
  anyOf(
    "바[베비]큐|숯불|그릴|불멍|조식|석식|픽업|온수|스파|수영장|침구|이불",
    "옵션|추가|보증금|애견|반려|카드|현금영수증",
    "bbq|barbecue|breakfast|pick.?up|extra",
  ),
);
const EXTRA_CALLED_OFF = new RegExp(
  `${EXTRA.source}(?: ?(?:신청|예약|인원|결제|비용?|요금))?[은는만]? ?(?:${MENTION.source})`,
  "g",
);

// Words that make "취소" a rule, a question or a denial.
const OF_TERMS = anyOf(
  "불가|가능|금지|규정|정책|약관|안내|문의",
  "시(?![킴켰켜])|하면|되면|[할의]?경우",
  "안[됨함한]|(?:하지)?않|없|아님",
);
const TERMS = new RegExp(
  anyOf(
    `(?:취소|캔슬|환불|노쇼)[및와나]?(?:변경|환불)?(?:[은는이가]|수수료|위약금)?${OF_TERMS}(?:[^취]{0,8}환불)?`,
    "무료취소|nonrefundable|freecancel|cancell?ation(?:policy|terms)",
    "(?:not?|if|cannot)(?:cancel|refund)",
  ),
  "g",
);
// The mark in "취소/환불 불가" joins two words, and does not end a clause.
const JOINED = new RegExp(
  `(?<=취소) ?[/·] ?(?=(?:변경|환불) ?${OF_TERMS})`,
  "g",
);

const DOUBT = new RegExp(
  anyOf(
    String.raw`\?|요청|예정|대기|보류|고민|할지|[할될] ?수|확인|예상|request|pending|maybe`,
    "철회|번복|복구|재예약|다시|변경|이월|연기|rebook",
    String.raw`일부|자리|대신|\d ?[박명인]`,
    `취소[^가-힣]*${OF_TERMS}|취소, ?환불 ?${OF_TERMS}`,
  ),
);

const CAUSE =
  ".+(?:로|때문에?|인해|인한|사정상?|변심)|우천|태풍|폭설|폭우|미입금";
const WHO_OR_WHEN = "예약|고객|손님|게스트|본인|당일|전날|하루전|전화|문자";
const REFUND =
  "(?:전액|부분|예약금|계약금)?환불(?:완료?|함|됨|했음|처리|해줌)?";
const DONE = "됨|함|완료?|했음|하심|하셨음|처리함?|건";
const CANCELLED = new RegExp(
  `^${anyOf(
    `(?:${CAUSE})?(?:${WHO_OR_WHEN})*(?:${REFUND}후?)?(?:취소|캔슬)(?:${DONE})?(?:[후및]?${REFUND})?`,
    "(?:guest|booking)?cancell?(?:ed)?(?:by(?:the)?guest|on)?(?:(?:and)?refunded)?",
  )}$`,
);
const NO_SHOW = /^(?:노쇼(?:함|처리)?|noshow)$/;

const fold = (text) => text.replace(/[^\p{L}\p{N}]/gu, "");

/** "취소(개인 사정)" and "취소 - 환불함" state it first, and explain after. */
function statedIn(clause) {
  const lead = clause
    .split(/[()[\]:→-]/)
    .map(fold)
    .find(Boolean);
  if (NO_SHOW.test(lead) || NO_SHOW.test(fold(clause))) return "no_show";
  const isStated = CANCELLED.test(lead) || CANCELLED.test(fold(clause));
  return isStated ? "cancelled" : undefined;
}

/** False of "바베큐 취소" and "취소 시 환불". */
function isAboutStay(clause) {
  const rest = fold(clause.replace(EXTRA_CALLED_OFF, "")).replace(TERMS, "");
  return MENTION.test(rest) || Boolean(statedIn(clause));
}

/** "cancelled", "no_show", UNSURE, or undefined for a note that leaves the stay alone. */
export function readNote(note) {
  if (!MENTION.test(note)) return undefined;
  const text = note
    .normalize("NFKC")
    .toLowerCase()
    .replace(DATE_OR_MONEY, " ")
    .replace(JOINED, "");
  const clauses = text.split(/[,;/\n]|\. /).filter(isAboutStay);
  if (!clauses.length) return undefined;
  const stated = clauses.map(statedIn).find(Boolean);
  return stated && !DOUBT.test(text) && !EXTRA.test(text) ? stated : UNSURE;
}
