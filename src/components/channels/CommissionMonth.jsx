import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FIRST_MONTH, withRate } from "../../../rules/commission.js";
import { firstOfMonth } from "../../lib/calendar/months";
import { useFormat } from "../../lib/format";
import Bullets from "../Bullets";
import Field from "../fields/Field";
import FieldFrame from "../fields/FieldFrame";
import PeriodStepper from "../sales/PeriodStepper";
import Text from "../Text";

/** Asks from which month the rate counts, and shows each month's rate as saving would leave it. */
export default function CommissionMonth({ form, rates, isChanged }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [commissionPct, from] = useWatch({
    control: form.control,
    name: ["commissionPct", "commissionFrom"],
  });
  const isApplied = isChanged && typeof commissionPct === "number";
  const after = isApplied ? withRate(rates, { from, commissionPct }) : rates;
  const replaced = rates.filter(
    (it) => isApplied && it.from > from && it.commissionPct !== commissionPct,
  );

  function wordsFor(rate, next) {
    const isFirst = rate.from === FIRST_MONTH;
    const span = isFirst ? (next ? "until" : "always") : "from";
    const month =
      isFirst && next ? firstOfMonth(`${next.from}-01`, -1) : rate.from;
    return t(`channels.rates.${span}`, {
      month: format.month(month),
      percent: rate.commissionPct,
    });
  }

  return (
    <Field form={form} name="commissionFrom">
      {({ value, onChange, error }) => (
        <FieldFrame label={t("channels.rates.ask")} error={error}>
          <PeriodStepper
            unit="month"
            date={`${value}-01`}
            onChange={(first) => onChange(first.slice(0, 7))}
          />
          <Bullets lines={after.map((it, at) => wordsFor(it, after[at + 1]))} />
          {replaced.map((rate) => (
            <Text key={rate.from} variant="label" tone="warning">
              {t("channels.rates.replaces", {
                month: format.month(rate.from),
                percent: rate.commissionPct,
              })}
            </Text>
          ))}
        </FieldFrame>
      )}
    </Field>
  );
}
