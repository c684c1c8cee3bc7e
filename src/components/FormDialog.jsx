import { useTranslation } from "react-i18next";
import Button from "./Button";
import Dialog from "./Dialog";
import FormError from "./fields/FormError";

/** A dialog that saves `form` on the server, and asks before closing loses what was typed. */
export default function FormDialog({
  title,
  form,
  submitLabel,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const close = async () => (await form.confirmClose()) && onClose();
  return (
    <Dialog
      title={title}
      onClose={close}
      actions={
        <>
          <Button kind="secondary" label={t("common.cancel")} onPress={close} />
          <Button
            needsServer
            label={submitLabel ?? t("common.save")}
            loading={form.busy}
            onPress={form.submit}
          />
        </>
      }
    >
      {children}
      <FormError form={form} />
    </Dialog>
  );
}
