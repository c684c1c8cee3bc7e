import { useState } from "react";
import Row from "../Row";
import DateButton from "./DateButton";
import Field from "./Field";
import FieldFrame from "./FieldFrame";
import RangeDialog from "./RangeDialog";

/** Two dates picked on one calendar. The end is a check-out day unless `inclusive`. */
export default function DateRangeField({
  form,
  names = [],
  value,
  onChange,
  error,
  labels,
  hint,
  disabled,
  ...picker
}) {
  const [picking, setPicking] = useState(null);

  function change(range) {
    if (form) {
      form.setValue(names[0], range.from, { shouldDirty: true });
      form.setValue(names[1], range.to, { shouldDirty: true });
      if (form.formState.isSubmitted) form.trigger(names);
    }
    onChange?.(range);
  }

  const end = (side, label, field) => (
    <FieldFrame label={label}>
      <DateButton
        label={label}
        value={field.value}
        error={field.error}
        disabled={disabled}
        onPress={() => setPicking(side)}
      />
    </FieldFrame>
  );

  return (
    <Field form={form} name={names[0]} value={value?.from}>
      {(from) => (
        <Field form={form} name={names[1]} value={value?.to} error={error}>
          {(to) => (
            <FieldFrame hint={hint} error={from.error ?? to.error}>
              <Row equal>
                {end("from", labels[0], from)}
                {end("to", labels[1], to)}
              </Row>
              {picking && (
                <RangeDialog
                  {...picker}
                  labels={labels}
                  range={{ from: from.value, to: to.value }}
                  startWith={from.value ? picking : "from"}
                  onChange={change}
                  onClose={() => setPicking(null)}
                />
              )}
            </FieldFrame>
          )}
        </Field>
      )}
    </Field>
  );
}
