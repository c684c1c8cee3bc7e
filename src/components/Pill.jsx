import { View } from "react-native";
import styles from "../styles/Pill.styles";
import { colors, tones } from "../styles/theme";
import Icon from "./Icon";
import Text from "./Text";

export default function Pill({ label, tone = "neutral", icon, soft, small }) {
  const color = soft ? tones[tone].solid : colors.white;
  const backgroundColor = soft ? tones[tone].soft : tones[tone].solid;
  return (
    <View style={[styles.pill, small && styles.small, { backgroundColor }]}>
      {Boolean(icon) && <Icon name={icon} size={14} color={color} />}
      <Text style={[styles.label, { color }]}>{label}</Text>
    </View>
  );
}
