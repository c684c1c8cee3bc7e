import { useTranslation } from "react-i18next";
import Button from "../Button";
import Dialog from "../Dialog";
import FormError from "../fields/FormError";

/** A form in a dialog, which asks before it loses what was typed. */
export default function FormDialog({
  title,
  form,
  onClose,
  otherAction,
  children,
}) {
  const { t } = useTranslation();
  return (
    <Dialog
      title={title}
      onClose={async () => (await form.confirmClose()) && onClose()}
      actions={
        <>
          {otherAction}
          <Button
            label={t("common.save")}
            needsServer
            loading={form.busy}
            onPress={form.submit}
          />
        </>
      }
    >
      <FormError form={form} />
      {children}
    </Dialog>
  );
}
