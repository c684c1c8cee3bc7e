import { View } from "react-native";
import { useScrollAtEdge } from "../../lib/calendar/gridScroll";
import styles from "../../styles/calendar/KeptInView.styles";

/** A browser keeps a bar's words in view by itself, where `Animated` would trail the scroll by a frame. */
export default function KeptInView({ bar, children }) {
  const isAtEdge = Boolean(useScrollAtEdge(bar));
  return (
    <View style={styles.track}>
      <View style={isAtEdge && styles.runway}>
        <View style={[styles.words, isAtEdge && styles.sticky]}>
          {children}
        </View>
      </View>
    </View>
  );
}
