import { View } from "react-native";
import styles from "../../styles/channels/Steps.styles";
import Row from "../Row";
import Text from "../Text";

export default function Steps({ title, steps }) {
  return (
    <View style={styles.steps}>
      {title ? <Text variant="label">{title}</Text> : null}
      {steps.map((step, index) => (
        <Row key={step} top>
          <Text variant="label" style={styles.number}>
            {index + 1}
          </Text>
          <Text style={styles.words}>{step}</Text>
        </Row>
      ))}
    </View>
  );
}
