import { useTranslation } from "react-i18next";
import { useDiscountTerms } from "../../lib/discounts/discountTerms";
import { useToday } from "../../lib/propertyTime";
import Card from "../Card";
import Pill from "../Pill";
import Text from "../Text";

const TONES = { active: "success", inactive: "neutral", ended: "neutral" };

function stateOf({ active, endDate }, today) {
  if (!active) return "inactive";
  return endDate && endDate < today ? "ended" : "active";
}

export default function DiscountCard({ discount, onPress }) {
  const { t } = useTranslation();
  const state = stateOf(discount, useToday());
  const { saving, conditions } = useDiscountTerms(discount);
  return (
    <Card
      title={discount.name}
      right={<Pill tone={TONES[state]} label={t(`sales.discounts.${state}`)} />}
      onPress={onPress}
    >
      <Text variant="title" tone={state === "active" ? "accent" : "neutral"}>
        {saving}
      </Text>
      <Text variant="caption">{conditions}</Text>
    </Card>
  );
}
