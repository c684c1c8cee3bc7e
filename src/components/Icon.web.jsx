import { memo } from "react";
import PATHS from "../styles/icons.json";
import { colors } from "../styles/theme";

const FIXED = { flexShrink: 0, pointerEvents: "none" };

/** The same icons as paths, since their font would be half a megabyte to fetch. */
function Icon({ name, size = 20, color = colors.muted }) {
  if (name && !PATHS[name]) throw new Error(`The app has no icon "${name}"`);
  return (
    <svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 24 24"
      style={FIXED}
    >
      <path d={PATHS[name]} fill={color} />
    </svg>
  );
}

export default memo(Icon);
