import { useIsFocused } from "@react-navigation/native";
import { View } from "react-native";
import { balanceOf, balancePaid } from "../../../rules/balance.js";
import {
  askingRefund,
  channelCollects,
  paymentQuestion,
} from "../../lib/money/payments";
import { useMoneyEdit } from "../../lib/money/useMoneyEdit";
import { confirm, useOverlayKey } from "../../lib/feedback";
import Button from "../Button";
import Row from "../Row";
import TapShield from "../TapShield";
import PayButtons from "./PayButtons";

/** Takes the balance or a part of it, and records or corrects a refund. */
export default function MoneyActions({ stay, words }) {
  const { t, format } = words;
  const record = useMoneyEdit(words);
  const balance = balanceOf(stay);
  const mayRefund = stay.paidAmount > 0 && !channelCollects(stay);
  const refundLabel = t(
    stay.refundedAmount ? "desk.money.correctRefund" : "desk.money.refund",
  );
  // Whenever one of these changes, the buttons may have just come to lie under a finger.
  const scene = [
    stay.id,
    stay.status,
    balance,
    useOverlayKey(),
    useIsFocused(),
  ];

  async function takePart() {
    const part = await confirm(paymentQuestion(stay, words));
    if (!part) return;
    const { amount, paymentMethod } = part;
    await record(stay, { paidAmount: stay.paidAmount + amount, paymentMethod });
  }

  async function refund() {
    const question = {
      title: refundLabel,
      confirmLabel: t("common.save"),
      isCorrection: true,
    };
    const edits = await confirm(askingRefund(question, stay, words));
    if (edits) await record(stay, edits);
  }

  if (balance === 0 && !mayRefund) return null;
  return (
    <>
      {balance > 0 && (
        <View>
          <PayButtons
            label={t("desk.money.take", { amount: format.money(balance) })}
            words={words}
            onPay={(paymentMethod, tapY) =>
              record(stay, { ...balancePaid(stay), paymentMethod }, tapY)
            }
          />
          <TapShield key={scene.join()} />
        </View>
      )}
      <Row wrap>
        {balance > 0 && (
          <Button
            kind="secondary"
            label={t("desk.money.takePart")}
            onPress={takePart}
          />
        )}
        {mayRefund && (
          <Button kind="secondary" label={refundLabel} onPress={refund} />
        )}
      </Row>
    </>
  );
}
