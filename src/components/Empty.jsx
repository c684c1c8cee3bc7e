import { View } from "react-native";
import styles from "../styles/Empty.styles";
import Icon from "./Icon";
import Row from "./Row";
import Text from "./Text";

export default function Empty({ icon = "tray", title, message, children }) {
  return (
    <View style={styles.empty}>
      <View style={styles.disc}>
        <Icon name={icon} size={30} />
      </View>
      {Boolean(title) && (
        <Text variant="heading" style={styles.words}>
          {title}
        </Text>
      )}
      {Boolean(message) && (
        <Text muted style={styles.words}>
          {message}
        </Text>
      )}
      {Boolean(children) && (
        <Row wrap style={styles.actions}>
          {children}
        </Row>
      )}
    </View>
  );
}
