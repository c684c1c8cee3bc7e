import { memo } from "react";
import Svg, { Path } from "react-native-svg";
import styles from "../styles/Icon.styles";
import PATHS from "../styles/icons.json";
import { colors } from "../styles/theme";

/** The same icons as paths, since their font would be half a megabyte to fetch. */
function Icon({ name, size = 20, color = colors.muted, style }) {
  if (name && !PATHS[name]) throw new Error(`The app has no icon "${name}"`);
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 24 24"
      style={[styles.icon, style]}
    >
      <Path d={PATHS[name]} fill={color} />
    </Svg>
  );
}

export default memo(Icon);
