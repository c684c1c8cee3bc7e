import { View } from "react-native";
import styles from "../../styles/reservations/CountRow.styles";
import { tones } from "../../styles/theme";
import Icon from "../Icon";
import Text from "../Text";
import Touchable from "../Touchable";

/** A line under the tiles that counts something and leads to it. */
export default function CountRow({
  icon,
  tone,
  label,
  detail,
  onPress,
  style,
}) {
  const { solid, soft } = tones[tone];
  return (
    <Touchable
      role="link"
      onPress={onPress}
      style={[styles.row, { borderColor: solid, backgroundColor: soft }, style]}
    >
      <Icon name={icon} color={solid} />
      <View style={styles.words}>
        <Text variant="label" tone={tone}>
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-right" color={solid} />
    </Touchable>
  );
}
