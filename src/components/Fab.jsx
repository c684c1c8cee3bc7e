import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import styles from "../styles/Fab.styles";
import { colors } from "../styles/theme";
import IconButton from "./IconButton";

/** The "+" floats in a strip of its own below the list, so that no row scrolls under it. `children` stand beside it. */
export default function Fab({ children, ...props }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.dock, { paddingBottom: bottom }]}>
      <View style={styles.beside}>{children}</View>
      <IconButton
        {...props}
        icon="plus"
        color={colors.navy}
        style={styles.fab}
      />
    </View>
  );
}
