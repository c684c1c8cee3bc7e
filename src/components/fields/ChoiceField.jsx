import { View } from "react-native";
import styles from "../../styles/fields/ChoiceField.styles";
import Chip from "../Chip";
import Field from "./Field";
import FieldFrame from "./FieldFrame";

const toggled = (values, value) =>
  values.includes(value)
    ? values.filter((other) => other !== value)
    : [...values, value];

export default function ChoiceField({
  label,
  hint,
  options,
  multiple,
  disabled,
  style,
  ...binding
}) {
  return (
    <Field {...binding}>
      {({ value, onChange, error }) => {
        const chosen = multiple ? (value ?? []) : [value];
        return (
          <FieldFrame {...{ label, hint, error, style }}>
            <View
              role={multiple ? "group" : "radiogroup"}
              aria-label={label}
              style={[styles.choices, options.length === 7 && styles.tight]}
            >
              {options.map((option) => (
                <Chip
                  key={String(option.value)}
                  role={multiple ? "checkbox" : "radio"}
                  label={option.label}
                  icon={option.icon}
                  selected={chosen.includes(option.value)}
                  disabled={disabled || option.disabled}
                  onPress={() =>
                    onChange(
                      multiple ? toggled(chosen, option.value) : option.value,
                    )
                  }
                />
              ))}
            </View>
          </FieldFrame>
        );
      }}
    </Field>
  );
}
