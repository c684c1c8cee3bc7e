import { useMemo, useState } from "react";
import { View } from "react-native";
import styles from "../../styles/fields/NumberInput.styles";
import Text from "../Text";
import Input from "./Input";

/** Shows what is being typed as it is typed, and tidies it when the field is left. */
export default function NumberInput({
  ref,
  field,
  text,
  suffix,
  centred,
  ...props
}) {
  const [draft, setDraft] = useState(null);
  const value = field.value ?? null;
  const tidy = typeof value === "number" ? text.show(value) : (value ?? "");
  const isDraftCurrent = draft !== null && text.read(draft) === value;
  const contentStyle = useMemo(
    () => [suffix && styles.besideSuffix, centred && styles.narrow],
    [suffix, centred],
  );

  return (
    <View style={styles.box}>
      <Input
        autoComplete="off"
        selectTextOnFocus
        {...props}
        ref={ref}
        error={field.error}
        value={isDraftCurrent ? draft : tidy}
        onChangeText={(typed) => {
          setDraft(typed);
          field.onChange(text.read(typed));
        }}
        onBlur={() => {
          setDraft(null);
          field.onBlur?.();
        }}
        style={centred && styles.centred}
        contentStyle={contentStyle}
      />
      {Boolean(suffix) && (
        <View style={styles.suffix}>
          <Text muted>{suffix}</Text>
        </View>
      )}
    </View>
  );
}
