import { useTranslation } from "react-i18next";
import { sendingSchema } from "../../../rules/mailbox.js";
import { useForm } from "../../lib/form";
import NumberField from "../fields/NumberField";
import TextField from "../fields/TextField";
import FormDialog from "../FormDialog";
import Text from "../Text";

export default function SendingDialog({
  sending: { host, port, from },
  onSubmit,
  onClose,
}) {
  const { t } = useTranslation(undefined, { keyPrefix: "alerts.sending" });
  const form = useForm({
    schema: sendingSchema,
    defaultValues: { host, port, from, password: "" },
    onSubmit,
    onSaved: onClose,
  });
  const field = (name) => ({ form, name, label: t(name) });
  return (
    <FormDialog
      title={t("title")}
      submitLabel={t("turnOn")}
      form={form}
      onClose={onClose}
    >
      <Text muted>{t("intro")}</Text>
      <TextField {...field("host")} kind="url" placeholder="smtp.example.com" />
      <NumberField {...field("port")} hint={t("portHint")} />
      <TextField {...field("from")} kind="email" />
      <TextField
        {...field("password")}
        kind="newPassword"
        hint={t("passwordHint")}
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
}
