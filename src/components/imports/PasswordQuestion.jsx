import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../Button";
import Card from "../Card";
import TextField from "../fields/TextField";

export default function PasswordQuestion({ isWrong, busy, onAnswer }) {
  const { t } = useTranslation();
  const [password, setPassword] = useState("");
  const submit = () => password && onAnswer({ password });
  return (
    <Card title={t("imports.password.title")} tone="warning">
      <TextField
        kind="password"
        label={t("imports.password.label")}
        hint={t("imports.password.hint")}
        error={isWrong && !busy ? t("imports.password.wrong") : undefined}
        value={password}
        onChange={setPassword}
        onSubmitEditing={submit}
        autoComplete="off"
        autoFocus
      />
      <Button
        label={t("imports.password.open")}
        onPress={submit}
        disabled={!password}
        loading={busy}
        needsServer
      />
    </Card>
  );
}
