import { useContext } from "react";
import { View } from "react-native";
import { FieldContext, useShownError } from "../../lib/fields/shownErrors";
import styles from "../../styles/fields/FieldFrame.styles";
import Text from "../Text";

export default function FieldFrame({ label, hint, error, style, children }) {
  const { form, name } = useContext(FieldContext);
  const frame = useShownError(form, Boolean(error), name);
  return (
    <View ref={frame} style={[styles.field, style]}>
      {Boolean(label) && <Text variant="label">{label}</Text>}
      {children}
      {Boolean(error) && (
        <Text variant="label" tone="danger" role="alert">
          {error}
        </Text>
      )}
      {Boolean(hint) && <Text variant="caption">{hint}</Text>}
    </View>
  );
}
