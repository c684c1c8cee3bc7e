import { catalogueEntry } from "../channels/catalogue/index.js";

const DIRECT = { en: "Phone and on-site", ko: "전화·현장" };

/** Who sold a stay or a line. A channel that the owner has not renamed has a Korean name too. */
export function sellerName({ channelCode, channelName }, language) {
  if (!channelName) return DIRECT[language];
  const entry = catalogueEntry(channelCode);
  const isTranslated = language === "ko" && channelName === entry?.name;
  return (isTranslated && entry.nameKo) || channelName;
}
