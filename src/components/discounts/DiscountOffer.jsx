import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import {
  DISCOUNT_KINDS,
  DISCOUNT_LIMITS,
  mostFixedValue,
  VALUE_TYPES,
} from "../../../rules/discounts.js";
import { useFormat } from "../../lib/format";
import Card from "../Card";
import ChoiceField from "../fields/ChoiceField";
import DateRangeField from "../fields/DateRangeField";
import MoneyField from "../fields/MoneyField";
import NumberField from "../fields/NumberField";
import SwitchField from "../fields/SwitchField";
import TextField from "../fields/TextField";

/** The discount form's fields for how much comes off, and when. */
export default function DiscountOffer({ form, rooms }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, valueType, roomIds } = useWatch({ control: form.control });
  const word = (key, values) => t(`sales.discounts.${key}`, values);
  const field = (name) => ({ form, name, label: word(name) });
  const choices = (values) =>
    values.map((value) => ({ value, label: word(value) }));
  const most = mostFixedValue(rooms, roomIds);

  return (
    <Card>
      <TextField {...field("name")} />
      <ChoiceField {...field("kind")} options={choices(DISCOUNT_KINDS)} />
      {kind === "period" && (
        <DateRangeField
          form={form}
          names={["startDate", "endDate"]}
          labels={[word("startDate"), word("endDate")]}
          hint={word("periodHint")}
          inclusive
        />
      )}
      <ChoiceField
        {...field("valueType")}
        options={choices(VALUE_TYPES)}
        // 10 percent must not turn into 10 won.
        onChange={(next) => next !== valueType && form.setValue("value", null)}
      />
      {valueType === "percent" ? (
        <NumberField
          {...field("value")}
          suffix="%"
          hint={word("percentHint", { most: DISCOUNT_LIMITS.percent })}
        />
      ) : (
        <MoneyField
          {...field("value")}
          hint={
            Number.isFinite(most) &&
            word("fixedHint", { most: format.money(most) })
          }
        />
      )}
      <SwitchField {...field("active")} hint={word("activeHint")} />
    </Card>
  );
}
