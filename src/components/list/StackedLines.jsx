import { View } from "react-native";
import styles from "../../styles/list/StackedLines.styles";
import Row from "../Row";
import Text from "../Text";
import Touchable from "../Touchable";

/** A row on a phone: three lines of facts, with the status over its button. */
export default function StackedLines({ stay, words, onOpen, ...parts }) {
  const { t, format } = words;
  const { balance } = parts;
  const owed =
    balance === stay.amount
      ? t("desk.row.allOwed")
      : t("desk.row.owes", { amount: format.money(balance) });
  return (
    <View style={styles.lines}>
      <View style={styles.facts}>
        <Touchable onPress={onOpen} style={styles.who}>
          <Row gap={6} style={styles.guest}>
            {parts.badge}
            {parts.guest}
          </Row>
          <Text variant="caption" style={styles.text}>
            <Text variant="label" style={styles.text}>
              {parts.room}
            </Text>
            {parts.party && ` · ${parts.party}`}
          </Text>
        </Touchable>
        <Row gap={0}>
          <View style={styles.facts}>
            <Text variant="caption" style={styles.text}>
              {`${parts.dates} · ${parts.nights}`}
            </Text>
            <Text variant="caption" style={styles.text}>
              {`${parts.amount} · `}
              {balance > 0 ? (
                <Text variant="label" tone="warning" style={styles.text}>
                  {owed.replace(" ", "\u00a0")}
                </Text>
              ) : (
                parts.source
              )}
            </Text>
          </View>
          {parts.call}
        </Row>
      </View>
      <View style={styles.side}>
        {parts.status}
        {parts.move}
      </View>
    </View>
  );
}
