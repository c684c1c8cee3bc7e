import { View } from "react-native";
import styles from "../../styles/stay/Fact.styles";
import Text from "../Text";

export default function Fact({ label, value, muted, tone, children }) {
  return (
    <View style={styles.fact}>
      <Text variant="caption" muted style={styles.label}>
        {label}
      </Text>
      <Text selectable muted={muted} tone={tone} style={styles.value}>
        {value}
      </Text>
      {children && <View style={styles.control}>{children}</View>}
    </View>
  );
}
