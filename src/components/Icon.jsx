import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { View } from "react-native";
import { colors } from "../styles/theme";

/** `name` is one of Material Community Icons, written whole so that the desktop's build finds it. */
export default function Icon({ name, size = 20, color = colors.muted }) {
  // The box holds its place while the icon font loads.
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialCommunityIcons
        name={name}
        size={size}
        color={color}
        style={{ lineHeight: size }}
      />
    </View>
  );
}
