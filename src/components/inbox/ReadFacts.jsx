import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormat } from "../../lib/format";
import { messageKindOf } from "../../lib/inbox/completion";
import styles from "../../styles/inbox/ReadFacts.styles";
import Fact from "../stay/Fact";

/** Each value that was read from a message under its name, so that one in the wrong place shows. */
export default function ReadFacts({ item: { report, details } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const kind = messageKindOf(report);
  const { checkIn, checkOut, amount } = report;
  const values = {
    kind: kind && t(`inbox.messageKinds.${kind}`),
    externalId: report.externalId,
    roomId: details.roomName ?? report.roomCode,
    units: report.units,
    checkIn: checkIn && format.day(checkIn),
    checkOut: checkOut && format.day(checkOut),
    guestName: report.guestName,
    guestPhone: report.guestPhone,
    adults: report.adults,
    children: report.children,
    amount: amount == null ? null : format.money(amount, report.currency),
  };
  return (
    <View role="group" aria-label={t("inbox.read")} style={styles.facts}>
      {Object.entries(values)
        .filter(([, value]) => value != null)
        .map(([field, value]) => (
          <Fact
            key={field}
            label={t(`inbox.unreadable.${field}`)}
            value={String(value)}
            tone={field === "kind" && kind === "cancelled" && "danger"}
          />
        ))}
    </View>
  );
}
