import { useState } from "react";
import { useTranslation } from "react-i18next";
import Dialog from "../Dialog";
import IconButton from "../IconButton";
import Row from "../Row";
import DateButton from "./DateButton";
import Field from "./Field";
import FieldFrame from "./FieldFrame";
import MonthPicker from "./MonthPicker";

export default function DateField({
  label,
  hint,
  disabled,
  min,
  max,
  clearable,
  style,
  ...binding
}) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <Field {...binding}>
      {({ value, onChange, error }) => (
        <FieldFrame {...{ label, hint, error, style }}>
          <Row gap="xs">
            <DateButton
              {...{ label, value, error, disabled }}
              onPress={() => setOpen(true)}
            />
            {Boolean(clearable && value) && (
              <IconButton
                icon="close"
                label={t("form.clear", { name: label })}
                disabled={disabled}
                onPress={() => onChange(null)}
              />
            )}
          </Row>
          {isOpen && (
            <Dialog dark title={label} onClose={() => setOpen(false)}>
              <MonthPicker
                {...{ min, max }}
                from={value}
                onPick={(date) => {
                  setOpen(false);
                  onChange(date);
                }}
              />
            </Dialog>
          )}
        </FieldFrame>
      )}
    </Field>
  );
}
