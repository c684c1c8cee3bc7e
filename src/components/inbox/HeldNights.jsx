import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormat } from "../../lib/format";
import styles from "../../styles/inbox/HeldNights.styles";
import Text from "../Text";

/** The nights that a question is about, and whether they can be sold meanwhile. */
export default function HeldNights({ item: { details, stays, report } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { roomName, from, to, holdsNights, reason } = details;
  // A stay holds its own nights, and a cancellation or day use asks for none.
  const wantsNights =
    stays.length === 0 && report?.kind !== "cancelled" && reason !== "day_use";
  if (!from || !(holdsNights || wantsNights)) return null;
  return (
    <View style={[styles.box, holdsNights && styles.held]}>
      <Text variant="label">
        {[roomName, format.stay(from, to)].filter(Boolean).join(" · ")}
      </Text>
      <Text variant="caption" tone={holdsNights ? "warning" : undefined}>
        {t(holdsNights ? "inbox.nightsHeld" : "inbox.nightsNotHeld")}
      </Text>
    </View>
  );
}
