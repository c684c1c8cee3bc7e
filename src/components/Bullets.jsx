import { View } from "react-native";
import styles from "../styles/Bullets.styles";
import Text from "./Text";

export default function Bullets({ label, lines, muted }) {
  return (
    <View role="list" aria-label={label} style={styles.list}>
      {lines.map((line, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <Text aria-hidden muted>
            •
          </Text>
          <Text muted={muted} style={styles.line}>
            {line}
          </Text>
        </View>
      ))}
    </View>
  );
}
