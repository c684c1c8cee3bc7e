import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useDiscountTerms } from "../../lib/sales/discountTerms";
import Banner from "../Banner";

export default function SuggestedDiscount({ discount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { saving, conditions } = useDiscountTerms(discount);
  return (
    <Banner
      tone="accent"
      icon="sale"
      title={discount.name}
      message={`${saving} · ${conditions}`}
      action={{
        label: t("sales.assistant.saveDraft"),
        needsServer: true,
        onPress: () =>
          navigation.navigate("NewDiscount", {
            draft: JSON.stringify(discount),
          }),
      }}
    />
  );
}
