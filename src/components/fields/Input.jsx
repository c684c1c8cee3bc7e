import { memo, useCallback, useInsertionEffect, useRef } from "react";
import { TextInput } from "react-native-paper";
import styles from "../../styles/fields/Input.styles";
import { colors } from "../../styles/theme";

// A form renders all its fields at once, and Paper's input is the dearest part of each.
const DrawnInput = memo(function DrawnInput({
  label,
  error,
  disabled,
  multiline,
  style,
  contentStyle,
  ...props
}) {
  return (
    <TextInput
      mode="outlined"
      aria-label={label}
      aria-invalid={Boolean(error)}
      aria-disabled={disabled}
      error={Boolean(error)}
      editable={!disabled}
      multiline={multiline}
      textColor={disabled ? colors.muted : colors.text}
      placeholderTextColor={colors.placeholder}
      outlineStyle={[styles.outline, disabled && styles.locked]}
      style={[styles.input, multiline ? styles.tall : styles.line, style]}
      contentStyle={[
        styles.content,
        multiline && styles.tallContent,
        contentStyle,
      ]}
      {...props}
    />
  );
});

/** A function that keeps its identity and calls the latest `handler`, so that a memoized child can skip a render. */
function useSteadyHandler(handler) {
  const latest = useRef(handler);
  useInsertionEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current?.(...args), []);
}

/** The bare box of the text and number fields. */
export default function Input({ onChangeText, onBlur, ...props }) {
  return (
    <DrawnInput
      {...props}
      onChangeText={useSteadyHandler(onChangeText)}
      onBlur={useSteadyHandler(onBlur)}
    />
  );
}
