import { View } from "react-native";
import { unitKind } from "../../lib/rooms/words";
import styles from "../../styles/reservationForm/PriceLines.styles";
import Row from "../Row";
import Text from "../Text";

function nameOf({ kind, season }, room, t) {
  if (kind !== "base") {
    return [season, t(`prices.line.${kind}`)].filter(Boolean).join(" · ");
  }
  const hasWeekend = room.saturdayPrice != null;
  return season ?? t(hasWeekend ? "prices.line.weekday" : "prices.line.base");
}

/** Such as "₩25,000 × 3 beds × 2 nights". */
function factorsOf({ kind, price, count, nights }, room, { t, format }) {
  const counted =
    kind === "extraGuests"
      ? t("prices.line.guests", { count })
      : count > 1 && t(`rooms.${unitKind(room)}.count`, { count });
  const each = (counted || nights > 1) && price != null && format.money(price);
  return [each, counted, format.nights(nights)].filter(Boolean).join(" × ");
}

/** How `price` is made. A single line is its own total. */
export default function PriceLines({ price, room, words }) {
  const { t, format } = words;
  const rows = price.lines.map((line) => ({
    name: nameOf(line, room, t),
    detail: factorsOf(line, room, words),
    amount: format.money(line.amount),
  }));
  if (price.saving > 0) {
    rows.push({
      name: t("desk.field.discountId"),
      detail: price.discountName,
      amount: `−${format.money(price.saving)}`,
      tone: "success",
    });
  }

  return (
    <View role="list" aria-label={t("prices.line.label")} style={styles.lines}>
      {rows.map(({ name, detail, amount, tone }, at) => (
        <Row key={at} role="listitem" top>
          <View style={styles.words}>
            <Text variant="label">{name}</Text>
            <Text variant="caption">{detail}</Text>
          </View>
          <Text variant="label" tone={tone} style={styles.amount}>
            {amount}
          </Text>
        </Row>
      ))}
      {rows.length > 1 && (
        <Row role="listitem" spread style={styles.total}>
          <Text variant="heading">
            {t("prices.line.total", { nights: format.nights(price.nights) })}
          </Text>
          <Text variant="heading" style={styles.amount}>
            {format.money(price.amount)}
          </Text>
        </Row>
      )}
    </View>
  );
}
