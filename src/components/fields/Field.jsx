import { useEffect } from "react";
import { Controller } from "react-hook-form";
import { FieldContext } from "../../lib/fields/shownErrors";

/** Calls `children({ value, onChange, error, onBlur, ref })`, from `form` and `name` or from its own props. */
export default function Field({
  form,
  name,
  value,
  onChange,
  error,
  children,
}) {
  const shownFields = form?.shownFields;
  useEffect(() => {
    shownFields?.add(name);
    return () => void shownFields?.delete(name);
  }, [shownFields, name]);

  if (!form) return children({ value, onChange, error });
  return (
    <FieldContext value={{ form, name }}>
      <Controller
        control={form.control}
        name={name}
        render={({ field, fieldState }) =>
          children({
            ...field,
            error: fieldState.error?.message ?? error,
            onChange(next) {
              field.onChange(next);
              onChange?.(next);
            },
          })
        }
      />
    </FieldContext>
  );
}
