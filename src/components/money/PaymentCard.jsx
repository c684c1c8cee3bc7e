import { balanceOf, isOverdue, keptOf } from "../../../rules/balance.js";
import { UNSOLD_STATUSES } from "../../../rules/status.js";
import { useEstimateDiscounts } from "../../lib/api/reservations";
import { valueText } from "../../lib/stay/history";
import { channelCollects } from "../../lib/money/payments";
import { amountLabel } from "../../lib/stay/stayWords";
import Card from "../Card";
import Pill from "../Pill";
import Fact from "../stay/Fact";
import Text from "../Text";
import MoneyActions from "./MoneyActions";

/** What the house holds above the amount, as after an amount was lowered; null where there is none to compare. */
function surplusOf(stay) {
  const isUnsold = UNSOLD_STATUSES.includes(stay.status);
  if (isUnsold || channelCollects(stay) || stay.amount == null) return null;
  return keptOf(stay) - stay.amount;
}

export default function PaymentCard({ stay, words }) {
  const { t, format, today } = words;
  // Staff, and a discount since deleted, get no name.
  const discount = useEstimateDiscounts().find(
    ({ id }) => id === stay.discountId,
  );
  const balance = balanceOf(stay);
  const surplus = surplusOf(stay);
  const isPaid = surplus === 0 && stay.amount > 0;
  const isLate = isOverdue(stay, today);

  const fact = (field, value = valueText(field, stay[field], words), look) => (
    <Fact label={t(`desk.field.${field}`)} value={value} {...look} />
  );
  const figure = (name, amount) => (
    <Fact
      label={t(`desk.money.${name}`)}
      value={format.money(amount)}
      tone="accent"
    />
  );
  const note = (key) => <Text variant="caption">{t(key)}</Text>;

  return (
    <Card
      title={t("desk.detail.payment")}
      label={t("desk.detail.payment")}
      right={isPaid && <Pill tone="success" label={t("desk.money.paid")} />}
    >
      {fact("amount", amountLabel(stay, words), { muted: stay.amount == null })}
      {stay.discountId &&
        fact(
          "discountId",
          [discount?.name, t("desk.detail.discounted")]
            .filter(Boolean)
            .join(" · "),
        )}
      {(stay.paidAmount > 0 || !channelCollects(stay)) && fact("paidAmount")}
      {stay.refundedAmount > 0 && fact("refundedAmount")}
      {(stay.paidAmount > 0 || channelCollects(stay)) && fact("paymentMethod")}
      {balance > 0 && figure("owed", balance)}
      {surplus > 0 && figure("surplus", surplus)}
      {Boolean(balance > 0 && keptOf(stay) === 0 && stay.payBy) &&
        fact(
          "payBy",
          t(isLate ? "desk.money.passed" : "desk.money.due", {
            date: format.day(stay.payBy),
          }),
          { tone: isLate ? "danger" : undefined },
        )}
      {channelCollects(stay) && note("desk.money.channelCollects")}
      {stay.amountIsNet && note("desk.detail.netMeans")}
      <MoneyActions stay={stay} words={words} />
    </Card>
  );
}
