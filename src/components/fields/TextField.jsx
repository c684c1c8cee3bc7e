import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import styles from "../../styles/fields/TextField.styles";
import IconButton from "../IconButton";
import Field from "./Field";
import FieldFrame from "./FieldFrame";
import Input from "./Input";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false };

const KINDS = {
  email: { ...VERBATIM, inputMode: "email", autoComplete: "email" },
  password: { ...VERBATIM, autoComplete: "current-password" },
  newPassword: { ...VERBATIM, autoComplete: "new-password" },
  phone: { inputMode: "tel" },
  url: { ...VERBATIM, inputMode: "url" },
  code: VERBATIM,
  search: { ...VERBATIM, inputMode: "search", enterKeyHint: "search" },
};

export default function TextField({
  form,
  name,
  value,
  onChange,
  error,
  label,
  hint,
  kind,
  style,
  ...props
}) {
  const { t } = useTranslation();
  const [isRevealed, setRevealed] = useState(false);
  const isSecret = kind === "password" || kind === "newPassword";
  return (
    <Field {...{ form, name, value, onChange, error }}>
      {(field) => (
        <FieldFrame {...{ label, hint, style }} error={field.error}>
          <View>
            <Input
              autoComplete="off"
              {...KINDS[kind]}
              ref={field.ref}
              label={label}
              value={field.value ?? ""}
              error={field.error}
              onChangeText={field.onChange}
              onBlur={field.onBlur}
              secureTextEntry={isSecret && !isRevealed}
              contentStyle={isSecret && styles.besideEye}
              {...props}
            />
            {isSecret && (
              <IconButton
                icon={isRevealed ? "eye-off-outline" : "eye-outline"}
                label={t(
                  isRevealed ? "form.hidePassword" : "form.showPassword",
                )}
                onPress={() => setRevealed(!isRevealed)}
                style={styles.eye}
              />
            )}
          </View>
        </FieldFrame>
      )}
    </Field>
  );
}
