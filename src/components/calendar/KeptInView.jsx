import { useMemo } from "react";
import { Animated, View } from "react-native";
import styles from "../../styles/calendar/KeptInView.styles";

/** Slides a bar's words along the bar once `scrollX` has passed `left`, where the bar starts. */
export default function KeptInView({ left, scrollX, children }) {
  const translateX = useMemo(
    () =>
      scrollX.interpolate({
        inputRange: [left, left + 1],
        outputRange: [0, 1],
        extrapolateLeft: "clamp",
      }),
    [scrollX, left],
  );
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.words, { transform: [{ translateX }] }]}>
        {children}
      </Animated.View>
    </View>
  );
}
