import { View } from "react-native";
import styles from "../../styles/inbox/StayBox.styles";
import Text from "../Text";
import BookingFacts from "./BookingFacts";

/** A booking as the channel reported it, which is not in the list yet. */
export default function ReportBox({ report, label }) {
  if (!report) return null;
  return (
    <View style={[styles.box, styles.unplaced, styles.facts]}>
      {label ? (
        <Text variant="label" tone="warning">
          {label}
        </Text>
      ) : null}
      <BookingFacts booking={report} />
    </View>
  );
}
