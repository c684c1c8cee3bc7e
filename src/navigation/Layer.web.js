import { useIsFocused } from "@react-navigation/native";
import { View } from "react-native";
import styles from "../styles/navigation/Layer.styles";

// A browser's stack discards the layout of a screen under an opaque one, and going back pays for all of it again.
export const LAYER_OPTIONS = { presentation: "transparentModal" };

// Safari before 18 cannot skip a covered screen, where the Tab key would still reach it.
const CAN_SKIP = CSS.supports("content-visibility", "hidden");

/** One screen of the stack. While covered it is not drawn and cannot be reached, but keeps its layout. */
export default function Layer({ children }) {
  const isCovered = !useIsFocused();
  return (
    <View
      inert={isCovered && !CAN_SKIP}
      style={[styles.layer, isCovered && styles.covered]}
    >
      {children}
    </View>
  );
}
