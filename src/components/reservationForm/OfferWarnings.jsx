import { channelLabel } from "../../lib/desk/doubtWords";
import Banner from "../Banner";

export default function OfferWarnings({ warnings, words }) {
  const texts = warnings.map(({ code, ...facts }) =>
    words.t(`desk.warning.${code}`, {
      replace: { ...facts, channel: channelLabel(facts, words) },
    }),
  );
  return [...new Set(texts)].map((text) => (
    <Banner key={text} tone="warning" message={text} />
  ));
}
