import { View } from "react-native";
import styles from "../../styles/fields/SwitchField.styles";
import Text from "../Text";
import Touchable from "../Touchable";
import Field from "./Field";
import FieldFrame from "./FieldFrame";

/** The whole row is the switch, so that it is large enough for a thumb. */
export default function SwitchField({
  label,
  hint,
  disabled,
  accessibilityLabel = label,
  style,
  ...binding
}) {
  return (
    <Field {...binding}>
      {({ value, onChange, error }) => (
        <FieldFrame error={error} style={style}>
          <Touchable
            role="switch"
            label={accessibilityLabel}
            selected={Boolean(value)}
            disabled={disabled}
            onPress={() => onChange(!value)}
            style={styles.row}
          >
            <View style={styles.words}>
              <Text style={styles.label}>{label}</Text>
              {Boolean(hint) && <Text variant="caption">{hint}</Text>}
            </View>
            <View style={[styles.track, value && styles.on]}>
              <View style={styles.thumb} />
            </View>
          </Touchable>
        </FieldFrame>
      )}
    </Field>
  );
}
