import { useTranslation } from "react-i18next";
import { fromToday } from "../../../rules/assistant.js";
import { DISCOUNT_DEFAULTS, discountFields } from "../../../rules/discounts.js";
import Empty from "../../components/Empty";
import QueryState from "../../components/QueryState";
import DiscountEditor from "../../components/discounts/DiscountEditor";
import Screen from "../../components/Screen";
import { useRooms } from "../../lib/api/rooms";
import { useDiscounts } from "../../lib/api/sales";
import { useToday } from "../../lib/propertyTime";

const BLANK = {
  ...DISCOUNT_DEFAULTS,
  name: "",
  kind: "period",
  valueType: "percent",
  value: null,
};

/** The assistant's suggestion travels in the link, where anything may stand. */
function draftIn(text, today) {
  try {
    const draft = discountFields.parse(JSON.parse(text));
    return fromToday({ ...draft, active: false }, today);
  } catch {
    return null;
  }
}

export default function DiscountForm({ route }) {
  const { t } = useTranslation();
  const rooms = useRooms();
  const discounts = useDiscounts();
  const id = route.params?.id;
  const draft = draftIn(route.params?.draft, useToday());

  function editor(saved) {
    const discount = id
      ? saved.find((it) => it.id === id)
      : { ...BLANK, ...draft };
    if (!discount) return <Empty icon="sale" message={t("errors.not_found")} />;
    return (
      <DiscountEditor
        discount={discount}
        rooms={rooms.data}
        isSuggested={Boolean(draft)}
      />
    );
  }

  return (
    <Screen title={t(`screens.${route.name}`)}>
      <QueryState query={rooms}>
        {() => <QueryState query={discounts}>{editor}</QueryState>}
      </QueryState>
    </Screen>
  );
}
