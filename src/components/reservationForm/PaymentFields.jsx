import { PAYMENT_METHODS } from "../../../rules/reservations.js";
import { usePriceChoice } from "../../lib/reservationForm/usePriceChoice";
import { useOnline } from "../../lib/offline/online";
import Card from "../Card";
import ChoiceField from "../fields/ChoiceField";
import MoneyField from "../fields/MoneyField";
import Row from "../Row";
import Text from "../Text";
import BalanceFields from "./BalanceFields";
import PriceChoice from "./PriceChoice";
import PriceLines from "./PriceLines";

export default function PaymentFields({
  form,
  values,
  offer,
  editing,
  needsPrice,
  field,
  words,
}) {
  const { t } = words;
  const isOnline = useOnline();
  const price = needsPrice ? offer.price : undefined;
  const choice = usePriceChoice(form, values.amountIsTyped, price, editing);
  const methods = PAYMENT_METHODS.filter(
    (method) =>
      method !== "channel" ||
      values.source === "channel" ||
      editing?.paymentMethod === method,
  );

  return (
    <Card>
      {price && <PriceLines price={price} room={offer.room} words={words} />}
      {price && <PriceChoice {...choice} words={words} />}
      <Row equal>
        <MoneyField {...field("amount")} onChange={choice.onTyped} />
        <MoneyField {...field("paidAmount")} />
      </Row>
      {values.source === "channel" && (!editing || editing.byHand) && (
        <Text variant="caption">{t("desk.form.soldFor")}</Text>
      )}
      {price && !values.amountIsTyped && !isOnline && (
        <Text variant="caption" tone="warning">
          {t("desk.form.estimate")}
        </Text>
      )}
      <BalanceFields {...{ form, values, editing, words }} />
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
