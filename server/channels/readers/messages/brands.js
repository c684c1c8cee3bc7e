// Which catalogued channel a sender or a name in the text stands for.
import { escapeRegExp } from "es-toolkit";
import { CATALOGUE } from "../../catalogue/index.js";

// Anyone can have an address at these, so one says nothing about a channel.
const PUBLIC_MAIL = ["naver.com", "kakao.com", "daum.net", "gmail.com"];

// Names that are also ordinary words or other services. They count in a tag, or where the grammar makes them a site.
const EVERYDAY = [
  "네이버",
  "Naver",
  "여기 어때",
  "트리플",
  "Triple",
  "Auction",
  "EAN",
  "쿠팡",
  "떠나요",
];
// What Korean joins to a name without a space.
const JOINED =
  "(?:(?:앱|닷컴)?(?:에서[는도]?)?|으로|입니다|예약|고객|파트너|[로의를을가이는은에])?";
// Channels pass on what guests write from addresses of their own.
const GUEST_RELAY =
  /@(?:(?:guest|mchat)\.(?:booking|trip)|reply\.airbnb|agoda-messaging|m\.expediapartnercentral)\.com$/;

const fold = (text) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, "");

const NAMES = CATALOGUE.flatMap((entry) =>
  [entry.name, entry.nameKo, ...entry.aliases]
    .filter(Boolean)
    .map((name) => ({ name: fold(name), written: name, entry })),
).sort((a, b) => b.name.length - a.name.length);

export const isWithin = (host, domain) =>
  host === domain || host.endsWith(`.${domain}`);

export function channelOfSender(address = "") {
  const host = address.split("@").at(-1);
  if (PUBLIC_MAIL.includes(host)) return undefined;
  return CATALOGUE.find(({ domains }) =>
    domains.some((domain) => isWithin(host, domain)),
  )?.code;
}

/** The channel whose name a tag such as "쿠팡 트래블 알림" starts with. */
export function channelOfTag(tag) {
  const words = tag.split(/[\s_,:-]+/, 5);
  const starts = words.map((word, i) => fold(words.slice(0, i + 1).join("")));
  return NAMES.find(({ name }) => starts.includes(name))?.entry.code;
}

/** The brand, among those that `accepts` takes, whose name is anywhere in `text`. */
export function brandIn(text, accepts) {
  const folded = fold(text);
  return NAMES.find(
    ({ name, entry }) => accepts(entry) && folded.includes(name),
  )?.entry.code;
}

export const isGuestRelay = (address = "") => GUEST_RELAY.test(address);

const wholeName = (names) =>
  new RegExp(
    String.raw`(?<![\p{L}\p{N}@])(${names.map(escapeRegExp).join("|")})${JOINED}(?![\p{L}\p{N}])`,
    "giu",
  );

const ANY_NAME = wholeName(
  NAMES.map(({ written }) => written).filter((it) => !EVERYDAY.includes(it)),
);

const AS_A_SITE =
  /(?<!\p{L})(쿠팡|떠나요)(?:에서|입니다|닷컴|앱| ?예약| ?파트너| 드림)|(?<=^[-– ]{0,3})(떠나요)(?!\S)/gmu;

/** Whether `name` stands anywhere in `text`, and not as part of a longer word. */
export const hasName = (text, name) => wholeName([name]).test(text);

/** The channels that `text` names anywhere, or that the sender's domain is named after. */
export function channelsMentioned(text, sender = "") {
  const host = sender.split("@").at(-1);
  const names = [
    ...(PUBLIC_MAIL.includes(host) ? [] : host.split(".")),
    ...Array.from(text.matchAll(ANY_NAME), ([, name]) => name),
    ...Array.from(text.matchAll(AS_A_SITE), ([, a, b]) => a ?? b),
  ];
  const codes = [...new Set(names.map(fold))].flatMap(
    (folded) =>
      NAMES.find(({ name, entry }) => [name, entry.code].includes(folded))
        ?.entry.code ?? [],
  );
  return [...new Set(codes)];
}
