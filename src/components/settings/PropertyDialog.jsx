import { useTranslation } from "react-i18next";
import { propertySchema } from "../../../rules/property.js";
import { updateProperty } from "../../lib/api/account";
import { useForm } from "../../lib/form";
import { toProperty } from "../../lib/propertyInput";
import { useProperty } from "../../lib/today";
import PropertyFields from "../account/PropertyFields";
import FormDialog from "../FormDialog";

export default function PropertyDialog({ onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    schema: propertySchema,
    defaultValues: useProperty(),
    toInput: toProperty,
    onSubmit: updateProperty,
    onSaved: onClose,
  });
  return (
    <FormDialog
      title={t("account.property.edit")}
      form={form}
      onClose={onClose}
    >
      <PropertyFields form={form} />
    </FormDialog>
  );
}
