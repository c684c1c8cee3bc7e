import { View } from "react-native";
import styles from "../../styles/imports/ColumnLine.styles";
import Icon from "../Icon";
import Text from "../Text";
import Touchable from "../Touchable";

export default function ColumnLine({
  title,
  value,
  example,
  isUnset,
  tone,
  icon,
  onPress,
}) {
  const label = title ? `${title}: ${value}` : value;
  return (
    <Touchable label={label} onPress={onPress} style={styles.line}>
      {title && (
        <Text variant="label" style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.value}>
        <Text tone={tone} muted={isUnset && !tone}>
          {value}
        </Text>
        {example ? (
          <Text variant="caption" muted numberOfLines={1}>
            {example}
          </Text>
        ) : null}
      </View>
      <Icon name={icon} />
    </Touchable>
  );
}
