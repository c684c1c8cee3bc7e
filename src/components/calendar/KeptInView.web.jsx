import { View } from "react-native";
import styles from "../../styles/calendar/KeptInView.styles";

/** The browser keeps a bar's words in view by itself, where `Animated` would draw every bar again on each scroll. */
export default function KeptInView({ children }) {
  return (
    <View style={styles.track}>
      <View style={styles.runway}>
        <View style={[styles.words, styles.sticky]}>{children}</View>
      </View>
    </View>
  );
}
