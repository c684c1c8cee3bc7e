import { useTranslation } from "react-i18next";
import { useChannelName } from "../api/catalogue";

/** Gives the name of a settlement line or a row of statistics: its channel's, or the direct stays'. */
export function useSellerName() {
  const { t } = useTranslation();
  const nameOf = useChannelName();
  return ({ channelCode, channelName }) =>
    channelCode ? nameOf(channelCode, channelName) : t("common.direct");
}
