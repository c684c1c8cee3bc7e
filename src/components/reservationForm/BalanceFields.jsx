import { useState } from "react";
import { useWatch } from "react-hook-form";
import { balanceOf, keptOf } from "../../../rules/balance.js";
import { addDays, laterOf } from "../../../rules/dates.js";
import styles from "../../styles/reservationForm/BalanceFields.styles";
import Button from "../Button";
import ChoiceField from "../fields/ChoiceField";
import DateField from "../fields/DateField";
import Row from "../Row";
import Text from "../Text";

const DAYS_TO_PAY = { today: 0, tomorrow: 1, inThreeDays: 3 };

/** What is left to pay after the paid amount, and for a direct stay the date to pay by. */
export default function BalanceFields({ form, values, editing, words }) {
  const { t, format, today } = words;
  const [amount, paid, paymentMethod, payBy] = useWatch({
    control: form.control,
    name: ["amount", "paidAmount", "paymentMethod", "payBy"],
  });
  const [isAsked, setAsked] = useState(false);
  const stay = { ...editing, amount, paidAmount: paid ?? 0, paymentMethod };
  const isKnown = [amount, stay.paidAmount].every(Number.isInteger);
  const balance = isKnown ? balanceOf(stay) : 0;
  const surplus = isKnown ? keptOf(stay) - amount : null;
  const lastDay = laterOf(today, values.checkIn ?? today);
  const isDirect = values.source !== "channel";
  const showsDate = isDirect && (isAsked || Boolean(payBy));
  const isExpected = !editing || editing.status === "confirmed";

  return (
    <>
      {balance > 0 && (
        <Row spread wrap>
          <Text variant="label">
            {t("prices.balance.left", { amount: format.money(balance) })}
          </Text>
          {isDirect && isExpected && !showsDate && (
            <Button
              kind="quiet"
              label={t("prices.payBy.ask")}
              onPress={() => setAsked(true)}
              style={styles.ask}
            />
          )}
        </Row>
      )}
      {surplus === 0 && amount > 0 && (
        <Text variant="label" tone="success">
          {t("prices.balance.none")}
        </Text>
      )}
      {surplus > 0 && (
        <Text variant="label" tone="warning">
          {t("prices.balance.over", { amount: format.money(surplus) })}
        </Text>
      )}
      {showsDate && (
        <>
          <DateField
            form={form}
            name="payBy"
            label={t("prices.payBy.label")}
            min={today}
            max={lastDay}
            clearable
            onChange={(date) => setAsked(Boolean(date))}
          />
          <ChoiceField
            hint={t("prices.payBy.hint")}
            options={Object.entries(DAYS_TO_PAY)
              .map(([name, days]) => ({
                value: addDays(today, days),
                label: t(`prices.payBy.${name}`),
              }))
              .filter(({ value }) => value <= lastDay)}
            value={payBy}
            onChange={(date) =>
              form.setValue("payBy", date, { shouldDirty: true })
            }
          />
        </>
      )}
    </>
  );
}
