import { View } from "react-native";
import { balanceOf, keptOf } from "../../../rules/balance.js";
import { amountLabel } from "../../lib/stay/stayWords";
import styles from "../../styles/money/BalanceBox.styles";
import Row from "../Row";
import Text from "../Text";

/** What the guest still owes, large enough to read out, and how it comes about. */
export default function BalanceBox({ stay, words }) {
  const { t, format } = words;
  const paid = keptOf(stay);
  return (
    <View style={styles.box}>
      <Row spread wrap>
        <Text variant="label">{t("desk.money.owed")}</Text>
        <Text variant="display" tone="accent">
          {format.money(balanceOf(stay))}
        </Text>
      </Row>
      <Text variant="caption">
        {t(paid > 0 ? "desk.money.partPaid" : "desk.money.nothingPaid", {
          amount: amountLabel(stay, words),
          paid: format.money(paid),
        })}
      </Text>
    </View>
  );
}
