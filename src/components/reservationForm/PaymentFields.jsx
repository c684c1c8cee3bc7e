import { PAYMENT_METHODS } from "../../../rules/reservations.js";
import { useOnline } from "../../lib/online";
import Button from "../Button";
import Card from "../Card";
import ChoiceField from "../fields/ChoiceField";
import MoneyField from "../fields/MoneyField";
import Fact from "../reservations/Fact";
import Row from "../Row";
import Text from "../Text";

export default function PaymentFields({
  form,
  values,
  offer,
  editing,
  needsPrice,
  field,
  words,
}) {
  const { t, format } = words;
  const isOnline = useOnline();
  const price = needsPrice ? offer.price : undefined;
  const setTyped = (isTyped) =>
    form.setValue("amountIsTyped", isTyped, { shouldDirty: true });
  const methods = PAYMENT_METHODS.filter(
    (method) =>
      method !== "channel" ||
      values.source === "channel" ||
      editing?.paymentMethod === method,
  );

  return (
    <Card>
      {price && (
        <>
          <Fact
            label={t("desk.form.roomPrice")}
            value={`${format.money(price.base)} · ${format.nights(price.nights)}`}
          />
          {price.saving > 0 && (
            <Fact
              label={t("desk.field.discountId")}
              value={`−${format.money(price.saving)} · ${price.discountName}`}
              tone="success"
            />
          )}
        </>
      )}
      <Row equal>
        <MoneyField {...field("amount")} onChange={() => setTyped(true)} />
        <MoneyField {...field("paidAmount")} />
      </Row>
      {values.source === "channel" && (!editing || editing.byHand) && (
        <Text variant="caption">{t("desk.form.soldFor")}</Text>
      )}
      {price && values.amountIsTyped && (
        <Button
          kind="quiet"
          icon="restore"
          label={t("desk.form.usePrice", {
            amount: format.money(price.amount),
          })}
          onPress={() => setTyped(false)}
        />
      )}
      {price && !values.amountIsTyped && !isOnline && (
        <Text variant="caption" tone="warning">
          {t("desk.form.estimate")}
        </Text>
      )}
      <ChoiceField
        {...field("paymentMethod")}
        options={methods.map((value) => ({
          value,
          label: t(`desk.payment.${value}`),
        }))}
      />
    </Card>
  );
}
