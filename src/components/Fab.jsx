import { useSafeAreaInsets } from "react-native-safe-area-context";
import styles from "../styles/Fab.styles";
import { colors, space } from "../styles/theme";
import IconButton from "./IconButton";

export default function Fab({ icon = "plus", style, ...props }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <IconButton
      {...props}
      icon={icon}
      color={colors.navy}
      style={[styles.fab, { bottom: bottom + space.lg }, style]}
    />
  );
}
