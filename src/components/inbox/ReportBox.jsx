import { View } from "react-native";
import styles from "../../styles/inbox/StayBox.styles";
import BookingFacts from "./BookingFacts";

/** A booking as the channel reported it, which is not in the list yet. */
export default function ReportBox({ report }) {
  if (!report) return null;
  return (
    <View style={[styles.box, styles.unplaced, styles.facts]}>
      <BookingFacts booking={report} />
    </View>
  );
}
