import { useTranslation } from "react-i18next";
import { recipientSchema } from "../../../rules/settlement.js";
import { mailSettlement } from "../../lib/api/sales";
import { toast, toastError } from "../../lib/feedback";
import { useForm } from "../../lib/form";
import { useFormat } from "../../lib/format";
import Button from "../Button";
import Dialog from "../Dialog";
import TextField from "../fields/TextField";

export default function MailDialog({ month, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useForm({
    schema: recipientSchema,
    defaultValues: { to: "" },
    guard: false,
    onSubmit: ({ to }) =>
      mailSettlement(month, to).catch((error) => {
        toastError(error);
        throw error;
      }),
    onSaved({ to }) {
      onClose();
      toast(t("sales.settlement.sent", { to }));
    },
  });
  return (
    <Dialog
      title={t("sales.settlement.mailTitle", { month: format.month(month) })}
      onClose={onClose}
      actions={
        <Button
          label={t("sales.settlement.send")}
          loading={form.busy}
          needsServer
          onPress={form.submit}
        />
      }
    >
      <TextField
        form={form}
        name="to"
        kind="email"
        label={t("sales.settlement.recipient")}
        hint={t("sales.settlement.recipientHint")}
        autoFocus
        onSubmitEditing={form.submit}
      />
    </Dialog>
  );
}
