import { useMemo } from "react";
import { Animated, View } from "react-native";
import { useScrollAtEdge } from "../../lib/calendar/gridScroll";
import styles from "../../styles/calendar/KeptInView.styles";
import { NIGHT_WIDTH } from "../../styles/calendar/NightGrid.styles";

/** Slides a bar's words along it while its start is scrolled out of view. */
export default function KeptInView({ bar, children }) {
  const scrollX = useScrollAtEdge(bar);
  const left = bar.start * NIGHT_WIDTH;
  const translateX = useMemo(
    () =>
      scrollX?.interpolate({
        inputRange: [left, left + 1],
        outputRange: [0, 1],
        extrapolateLeft: "clamp",
      }),
    [scrollX, left],
  );
  return (
    <View style={styles.track}>
      {translateX ? (
        <Animated.View style={[styles.words, { transform: [{ translateX }] }]}>
          {children}
        </Animated.View>
      ) : (
        <View style={styles.words}>{children}</View>
      )}
    </View>
  );
}
