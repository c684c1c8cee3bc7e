import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { fromToday } from "../../../rules/assistant.js";
import { useDiscountTerms } from "../../lib/discounts/discountTerms";
import { useToday } from "../../lib/propertyTime";
import Banner from "../Banner";

export default function SuggestedDiscount({ discount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // An answer is kept, and may be read when some of its nights have passed.
  const draft = fromToday(discount, useToday());
  const { saving, conditions } = useDiscountTerms(draft ?? discount);
  return (
    <Banner
      tone="accent"
      icon="sale"
      title={discount.name}
      message={[saving, conditions, !draft && t("sales.discounts.ended")]
        .filter(Boolean)
        .join(" · ")}
      action={
        draft && {
          label: t("sales.assistant.saveDraft"),
          needsServer: true,
          onPress: () =>
            navigation.navigate("NewDiscount", {
              draft: JSON.stringify(draft),
            }),
        }
      }
    />
  );
}
