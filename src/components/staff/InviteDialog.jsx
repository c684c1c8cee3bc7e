import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { inviteSchema } from "../../../rules/accounts.js";
import { invite } from "../../lib/api/staff";
import { useForm } from "../../lib/form";
import ChoiceField from "../fields/ChoiceField";
import TextField from "../fields/TextField";
import FormDialog from "../FormDialog";

export default function InviteDialog({ onInvited, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    schema: inviteSchema,
    defaultValues: { email: "", role: "staff" },
    onSubmit: invite,
    onSaved: onInvited,
  });
  const role = useWatch({ control: form.control, name: "role" });
  return (
    <FormDialog
      title={t("account.staff.inviteTitle")}
      submitLabel={t("account.staff.invite")}
      form={form}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="email"
        kind="email"
        autoComplete="off"
        autoFocus
        label={t("account.email")}
        onSubmitEditing={form.submit}
      />
      <ChoiceField
        form={form}
        name="role"
        label={t("account.staff.role")}
        hint={t(`account.staff.can.${role}`)}
        options={["staff", "owner"].map((value) => ({
          value,
          label: t(`account.roles.${value}`),
        }))}
      />
    </FormDialog>
  );
}
