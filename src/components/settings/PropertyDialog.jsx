import { useTranslation } from "react-i18next";
import { currencyDigits, sameFigureIn } from "../../../rules/money.js";
import { propertyEditSchema } from "../../../rules/property.js";
import { updateProperty } from "../../lib/api/account";
import { confirm } from "../../lib/feedback";
import { CALLED_OFF, useForm } from "../../lib/form";
import { useFormat } from "../../lib/format";
import { toProperty } from "../../lib/account/propertyInput";
import { useProperty } from "../../lib/propertyTime";
import PropertyFields from "../account/PropertyFields";
import FormDialog from "../FormDialog";

export default function PropertyDialog({ onClose }) {
  const { t } = useTranslation();
  const property = useProperty();
  const format = useFormat();

  function askToKeepFigures(currency, price) {
    const after = sameFigureIn(currency, property.currency, price);
    const isRounded =
      currencyDigits(currency) < currencyDigits(property.currency);
    const means = t("account.currency.means", {
      before: format.money(price),
      after: format.money(after, currency),
    });
    return confirm({
      title: t("account.currency.ask", { currency }),
      message: isRounded ? `${means} ${t("account.currency.rounded")}` : means,
      confirmLabel: t("account.currency.agree"),
    });
  }

  async function save(details) {
    try {
      await updateProperty(details);
    } catch (error) {
      if (error.code !== "currency_has_prices") throw error;
      const agrees = await askToKeepFigures(
        details.currency,
        error.details.price,
      );
      if (!agrees) throw CALLED_OFF;
      await updateProperty({ ...details, keepFigures: true });
    }
  }

  const form = useForm({
    schema: propertyEditSchema,
    defaultValues: property,
    toInput: toProperty,
    changesOnly: true,
    onSubmit: save,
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
