import { View } from "react-native";
import styles from "../styles/Banner.styles";
import { tones } from "../styles/theme";
import { TONE_ICONS } from "../styles/toneIcons";
import Button from "./Button";
import Icon from "./Icon";
import Text from "./Text";

export default function Banner({
  tone = "info",
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
  style,
  children,
}) {
  const { solid, soft } = tones[tone];
  return (
    <View
      role={tone === "danger" ? "alert" : "status"}
      style={[
        styles.banner,
        { backgroundColor: soft, borderColor: `${solid}40` },
        style,
      ]}
    >
      <Icon name={icon} color={solid} />
      <View style={styles.words}>
        {Boolean(title) && (
          <Text variant="heading" tone={tone}>
            {title}
          </Text>
        )}
        {Boolean(message) && <Text>{message}</Text>}
        {children}
        {Boolean(action) && (
          <Button kind="secondary" {...action} style={styles.action} />
        )}
      </View>
    </View>
  );
}
