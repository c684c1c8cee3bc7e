import { sortBy } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSettledStays } from "../../lib/api/sales";
import { formatDate } from "../../lib/dateText";
import { useFormat } from "../../lib/format";
import { useSellerName } from "../../lib/sales/sellerName";
import styles from "../../styles/sales/SettledStays.styles";
import Dialog from "../Dialog";
import QueryState from "../QueryState";
import Text from "../Text";
import Touchable from "../Touchable";

const unknownFirst = (stays) =>
  sortBy(stays, [({ amount }) => amount !== null]);

/** The stays that one settlement line counts. */
export default function SettledStays({ month, line, onOpen, onClose }) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const name = useSellerName()(line);
  const query = useSettledStays(month, line.channelId);

  function row(stay) {
    // The title has the year.
    const dates = [stay.checkIn, stay.checkOut]
      .map((date) => formatDate(date, i18n.language, "shortDay"))
      .join(" – ");
    return (
      <Touchable key={stay.id} onPress={() => onOpen(stay)} style={styles.stay}>
        <View style={styles.words}>
          <Text variant="heading">
            {stay.guestName ?? stay.externalId ?? t("sales.settlement.noName")}
          </Text>
          <Text variant="caption">{`${dates} · ${stay.roomName}`}</Text>
        </View>
        <View style={styles.amount}>
          <Text
            variant="label"
            tone={stay.amount === null ? "warning" : undefined}
          >
            {format.money(stay.amount)}
          </Text>
          {stay.amountIsNet && (
            <Text variant="caption">{t("sales.settlement.payout")}</Text>
          )}
        </View>
      </Touchable>
    );
  }

  return (
    <Dialog title={`${name} · ${format.month(month)}`} onClose={onClose}>
      <QueryState query={query}>
        {({ items }) => <View>{unknownFirst(items).map(row)}</View>}
      </QueryState>
    </Dialog>
  );
}
