import { View } from "react-native";
import styles from "../styles/Tile.styles";
import Text from "./Text";
import Touchable from "./Touchable";

export default function Tile({ label, value, tone, selected, onPress, style }) {
  const Frame = onPress ? Touchable : View;
  const name = `${label} ${value}`;
  const access = onPress
    ? { onPress, label: name, selected: Boolean(selected) }
    : { role: "group", "aria-label": name };
  return (
    <Frame
      {...access}
      style={[styles.tile, selected && styles.selected, style]}
    >
      <Text
        variant="title"
        tone={tone}
        style={[styles.text, selected && styles.onSelected]}
      >
        {value}
      </Text>
      <Text
        variant="label"
        muted
        style={[styles.text, styles.label, selected && styles.onSelected]}
      >
        {label}
      </Text>
    </Frame>
  );
}
