import { View } from "react-native";
import styles from "../../styles/inbox/Explained.styles";
import Text from "../Text";

/** An answer's button with what it will do: beside it where there is room, else below. */
export default function Explained({ means, children }) {
  if (!means) return children;
  return (
    <View style={styles.answer}>
      <View style={styles.button}>{children}</View>
      <Text variant="caption" style={styles.means}>
        {means}
      </Text>
    </View>
  );
}
