import { View } from "react-native";
import styles from "../styles/Chip.styles";
import { colors } from "../styles/theme";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

export default function Chip({
  label,
  icon,
  selected = false,
  accessibilityLabel = label,
  ...props
}) {
  const color = selected ? colors.white : colors.muted;
  return (
    <Touchable
      {...props}
      label={accessibilityLabel}
      selected={selected}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {Boolean(icon) && <Icon name={icon} size={16} color={color} />}
        <Text variant="label" numberOfLines={1} style={{ color }}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
