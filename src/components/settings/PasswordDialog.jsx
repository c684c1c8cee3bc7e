import { useTranslation } from "react-i18next";
import { passwordChangeSchema } from "../../../rules/accounts.js";
import { LIMITS } from "../../../rules/limits.js";
import { changePassword } from "../../lib/api/account";
import { toast } from "../../lib/feedback";
import { useForm } from "../../lib/form";
import TextField from "../fields/TextField";
import FormDialog from "../FormDialog";

export default function PasswordDialog({ onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: "account" });
  const form = useForm({
    schema: passwordChangeSchema,
    defaultValues: { current: "", next: "" },
    onSubmit: changePassword,
    onSaved() {
      onClose();
      toast(t("passwordChanged"));
    },
  });
  return (
    <FormDialog title={t("changePassword")} form={form} onClose={onClose}>
      <TextField
        form={form}
        name="current"
        kind="password"
        autoFocus
        label={t("currentPassword")}
        onSubmitEditing={() => form.setFocus("next")}
      />
      <TextField
        form={form}
        name="next"
        kind="newPassword"
        label={t("newPassword")}
        hint={t("passwordHint", { min: LIMITS.passwordMin })}
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
}
