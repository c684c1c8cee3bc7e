import { View } from "react-native";
import styles from "../../styles/list/LedgerLine.styles";
import Row from "../Row";
import Text from "../Text";
import Touchable from "../Touchable";

/** A row as a line of a table. With `isPaired` there is room for half the columns, so each holds two facts. */
export default function LedgerLine({ words, isPaired, onOpen, ...parts }) {
  const balance = parts.balance > 0 && words.format.money(parts.balance);
  const size = [parts.nights, parts.party].filter(Boolean).join(" · ");
  const fact = (text, style, look = { variant: "caption" }) => (
    <Text {...look} style={[styles.text, style]}>
      {text}
    </Text>
  );
  const strong = { variant: "label" };
  const owed = { variant: "label", tone: "warning" };

  return (
    <Row style={styles.line}>
      <Touchable onPress={onOpen} style={styles.who}>
        {parts.badge}
        <View style={isPaired ? styles.whoPaired : styles.who}>
          <View style={!isPaired && styles.guest}>{parts.guest}</View>
          {isPaired ? fact(parts.room) : fact(parts.room, styles.room, strong)}
        </View>
      </Touchable>
      {isPaired ? (
        <>
          <View style={styles.dates}>
            {fact(parts.dates)}
            {fact(size)}
          </View>
          <View style={styles.money}>
            {fact(parts.amount, styles.figure)}
            {balance
              ? fact(
                  words.t("desk.row.owes", { amount: balance }),
                  styles.figure,
                  owed,
                )
              : fact(parts.source, styles.figure)}
          </View>
        </>
      ) : (
        <>
          {fact(parts.dates, styles.dates)}
          {fact(size, styles.size)}
          {fact(parts.source, styles.channel)}
          {fact(parts.amount, styles.amount)}
          {fact(balance || "", styles.balance, owed)}
        </>
      )}
      <View style={styles.status}>{parts.status}</View>
      <View style={styles.actions}>
        <View>{parts.call}</View>
        {parts.move}
      </View>
    </Row>
  );
}
