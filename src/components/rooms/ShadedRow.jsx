import { View } from "react-native";
import styles from "../../styles/rooms/ShadedRow.styles";
import Icon from "../Icon";
import Row from "../Row";
import Text from "../Text";

/** A stretch of a room's nights, with its actions as `children`. */
export default function ShadedRow({ icon, title, detail, children }) {
  return (
    <Row style={styles.row}>
      {icon && <Icon name={icon} />}
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        <Text variant="caption">{detail}</Text>
      </View>
      {children}
    </Row>
  );
}
