// Which catalogued channel a sender or a name in the text stands for.
import { CATALOGUE } from "../../catalogue/index.js";

// Anyone can have an address at these, so one says nothing about a channel.
const PUBLIC_MAIL = ["naver.com", "kakao.com", "daum.net", "gmail.com"];

const fold = (text) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, "");

const NAMES = CATALOGUE.flatMap((entry) =>
  [entry.name, entry.nameKo, ...entry.aliases]
    .filter(Boolean)
    .map((name) => ({ name: fold(name), entry })),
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
