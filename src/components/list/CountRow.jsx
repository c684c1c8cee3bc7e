import { View } from "react-native";
import styles from "../../styles/list/CountRow.styles";
import { tones } from "../../styles/theme";
import Icon from "../Icon";
import Text from "../Text";
import Touchable from "../Touchable";

/** Counts something and leads to it. Beside others it shows only its `brief`. */
export default function CountRow({
  icon,
  tone,
  label,
  detail,
  brief,
  onPress,
  style,
}) {
  const { solid, soft } = tones[tone];
  return (
    <Touchable
      role="link"
      label={[label, detail].filter(Boolean).join(" ")}
      onPress={onPress}
      style={[styles.row, { borderColor: solid, backgroundColor: soft }, style]}
    >
      <Icon name={icon} size={18} color={solid} />
      <View style={styles.words}>
        <Text variant="label" tone={tone} style={brief && styles.brief}>
          {brief || label}
        </Text>
        {detail && !brief ? (
          <Text variant="caption" numberOfLines={1}>
            {detail}
          </Text>
        ) : null}
      </View>
      {!brief && <Icon name="chevron-right" color={solid} />}
    </Touchable>
  );
}
