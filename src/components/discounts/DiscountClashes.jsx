import { useTranslation } from "react-i18next";
import { useChannelName } from "../../lib/api/catalogue";
import { useChannels } from "../../lib/api/channels";
import { useDiscountWords } from "../../lib/discounts/discountTerms";
import RecordClashes from "../clashes/RecordClashes";

export default function DiscountClashes({ form, elsewhere }) {
  const { t } = useTranslation();
  const nameOf = useChannelName();
  const { data: channels = [] } = useChannels();
  const texts = {
    ...useDiscountWords(),
    name: ({ name }) => name,
    active: ({ active }) =>
      t(`sales.discounts.${active ? "active" : "inactive"}`),
    channelIds: ({ channelIds }) =>
      channels
        .filter(({ id }) => channelIds.includes(id))
        .map((it) => nameOf(it.code, it.displayName))
        .join(", "),
  };
  return (
    <RecordClashes
      {...{ form, elsewhere }}
      labelOf={({ part }) => t(`sales.discounts.${part.name}`)}
      textOf={({ name }, side) => texts[name](side) || t("common.notSet")}
    />
  );
}
