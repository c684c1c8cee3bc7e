// Where a row of the owner's list says that its booking came from.
import { memoize } from "es-toolkit";
import { CATALOGUE } from "../../../catalogue/index.js";
import { headerKey } from "../columnNames.js";

const WALK_IN = /현장|(?<!재)방문|워크 ?인|walk|on-?site/i;
// "네이버 블로그" and "에어비앤비 보고 전화" are how a guest found the house, not who sold the stay.
const DIRECT = /전화|문자|직접|직거래|블로그|카페|검색|톡톡|phone|direct/i;
const ENDING = /(?:예약|결제|앱|어플|펜션)$/;

// Too short to mean a channel anywhere but in the source column.
const SHORT_NAMES = {
  airbnb: ["에어", "에비", "에어비", "에어bnb", "비앤비", "abnb", "air"],
  booking: ["부킹", "booking", "bcom"],
  yanolja: ["야놀", "놀"],
  yeogi: ["여기", "여어"],
  naver: ["네이버플레이스", "n예약", "네예"],
  trip: ["트립", "trip"],
};

const nameKey = (name) => headerKey(name).replace(ENDING, "");

const FULL = new Map(
  CATALOGUE.flatMap(({ code, name, nameKo, aliases }) =>
    [name, nameKo, ...aliases].filter(Boolean).map((it) => [nameKey(it), code]),
  ),
);
const SHORT = new Map(
  Object.entries(SHORT_NAMES).flatMap(([code, names]) =>
    names.map((name) => [nameKey(name), code]),
  ),
);

const ownNamesOf = memoize(
  (channels) => new Map(channels.map((it) => [nameKey(it.name), it.soldOn])),
  { cache: new WeakMap() },
);

/** The channel that `text`, or a part of it between commas or brackets, is the whole name of. */
function channelNamedIn(text, lists) {
  if (!text) return undefined;
  const find = (name) => lists.map((it) => it.get(nameKey(name))).find(Boolean);
  if (DIRECT.test(text)) return find(text);
  return (
    find(text) ??
    text
      .split(/[,/()\n]/)
      .map(find)
      .find(Boolean)
  );
}

/** `{ source, soldOn? }`. Where the source cell is blank, a memo may name the channel. */
export function sourceOf({ source = "", memo }, { ownChannels }) {
  const names = ownChannels ? [ownNamesOf(ownChannels), FULL] : [FULL];
  return {
    source: WALK_IN.test(source) ? "onsite" : "phone",
    soldOn: source
      ? channelNamedIn(source, [...names, SHORT])
      : channelNamedIn(memo, names),
  };
}
