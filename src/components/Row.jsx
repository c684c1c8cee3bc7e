import { Children } from "react";
import { View } from "react-native";
import styles from "../styles/Row.styles";
import { space } from "../styles/theme";

/** `equal` gives each child the same width; `gap` is a number or a name in `space`. */
export default function Row({
  gap = "sm",
  wrap,
  spread,
  top,
  equal,
  style,
  children,
  ...props
}) {
  return (
    <View
      {...props}
      style={[
        styles.row,
        { gap: space[gap] ?? gap },
        wrap && styles.wrap,
        spread && styles.spread,
        (top || equal) && styles.top,
        style,
      ]}
    >
      {equal
        ? Children.map(
            children,
            (child) => child && <View style={styles.share}>{child}</View>,
          )
        : children}
    </View>
  );
}
