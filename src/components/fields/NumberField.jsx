import { useTranslation } from "react-i18next";
import { plainNumberText } from "../../lib/fields/numberText";
import styles from "../../styles/fields/NumberField.styles";
import IconButton from "../IconButton";
import Row from "../Row";
import Field from "./Field";
import FieldFrame from "./FieldFrame";
import NumberInput from "./NumberInput";

export default function NumberField({
  form,
  name,
  value,
  onChange,
  error,
  label,
  hint,
  decimal,
  stepper,
  text = plainNumberText,
  style,
  ...props
}) {
  const { t } = useTranslation();

  function stepButton(field, step) {
    const { min = 0, max = Infinity } = stepper;
    const now = typeof field.value === "number" ? field.value : null;
    const next = Math.min(max, Math.max(min, (now ?? 0) + step));
    return (
      <IconButton
        icon={step > 0 ? "plus" : "minus"}
        label={t(step > 0 ? "form.more" : "form.fewer", { name: label })}
        disabled={props.disabled || next === now}
        onPress={() => field.onChange(next)}
        style={styles.step}
      />
    );
  }

  return (
    <Field {...{ form, name, value, onChange, error }}>
      {(field) => (
        <FieldFrame {...{ label, hint, style }} error={field.error}>
          <Row gap="xs">
            {stepper && stepButton(field, -1)}
            <NumberInput
              {...{ field, label, text }}
              ref={field.ref}
              inputMode={decimal ? "decimal" : "numeric"}
              centred={Boolean(stepper)}
              {...props}
            />
            {stepper && stepButton(field, 1)}
          </Row>
        </FieldFrame>
      )}
    </Field>
  );
}
