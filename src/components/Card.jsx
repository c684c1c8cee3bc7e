import { View } from "react-native";
import styles from "../styles/Card.styles";
import { tones } from "../styles/theme";
import Row from "./Row";
import Text from "./Text";
import Touchable from "./Touchable";

export default function Card({
  title,
  subtitle,
  right,
  onPress,
  label,
  tone,
  style,
  children,
  ...props
}) {
  const Frame = onPress ? Touchable : View;
  const access = onPress
    ? { onPress, label }
    : label && { role: "group", "aria-label": label };
  return (
    <Frame
      {...access}
      {...props}
      style={[styles.card, tone && { borderColor: tones[tone].solid }, style]}
    >
      {Boolean(title) && (
        <Row>
          <View style={styles.titles}>
            <Text
              variant="heading"
              role={onPress ? undefined : "heading"}
              aria-level={onPress ? undefined : 2}
            >
              {title}
            </Text>
            {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
          </View>
          {right}
        </Row>
      )}
      {children}
    </Frame>
  );
}
