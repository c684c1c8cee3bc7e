import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "../Button";
import Card from "../Card";
import Dialog from "../Dialog";
import ColumnLine from "./ColumnLine";

/** Which of the file's `headers` holds each field. `columns` is what the server matched. */
export default function ColumnPicker({
  headers,
  columns,
  required,
  busy,
  onAnswer,
  onClose,
}) {
  const { t } = useTranslation();
  const [picks, setPicks] = useState(columns);
  const [openField, setOpenField] = useState(null);
  const missing = required.filter((field) => !picks[field]);
  const exampleOf = (name) => headers.find((one) => one.name === name)?.example;

  function pick(name) {
    // A column holds one field, so it leaves the field that had it.
    const others = Object.entries(picks).map(([field, picked]) => [
      field,
      picked === name ? null : picked,
    ]);
    setPicks({ ...Object.fromEntries(others), [openField]: name });
    setOpenField(null);
  }

  function unpickedText(field) {
    if (missing.includes(field)) return t("imports.columns.required");
    return t(`imports.columns.${field === "externalId" ? "advised" : "none"}`);
  }

  return (
    <Card
      title={t("imports.columns.title")}
      subtitle={t("imports.columns.hint")}
    >
      <View>
        {Object.entries(picks).map(([field, name]) => (
          <ColumnLine
            key={field}
            title={t(`imports.fields.${field}`)}
            value={name ?? unpickedText(field)}
            example={exampleOf(name)}
            isUnset={!name}
            tone={missing.includes(field) ? "danger" : undefined}
            icon="chevron-down"
            onPress={() => setOpenField(field)}
          />
        ))}
      </View>
      <Button
        label={t("imports.columns.use")}
        onPress={() => onAnswer({ columns: picks })}
        disabled={missing.length > 0}
        loading={busy}
        needsServer
      />
      {onClose && (
        <Button kind="quiet" label={t("common.cancel")} onPress={onClose} />
      )}
      {openField && (
        <Dialog
          title={t("imports.columns.which", {
            field: t(`imports.fields.${openField}`),
          })}
          onClose={() => setOpenField(null)}
          actions={
            <Button
              kind="secondary"
              label={t("imports.columns.none")}
              onPress={() => pick(null)}
            />
          }
        >
          <View>
            {headers.map(({ name, example }) => (
              <ColumnLine
                key={name}
                value={name}
                example={example}
                icon={
                  picks[openField] === name
                    ? "radiobox-marked"
                    : "radiobox-blank"
                }
                onPress={() => pick(name)}
              />
            ))}
          </View>
        </Dialog>
      )}
    </Card>
  );
}
