import { useTranslation } from "react-i18next";
import NumberField from "../fields/NumberField";
import TextField from "../fields/TextField";

export default function TermsFields({ form, commissionHint }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        form={form}
        name="externalAccount"
        kind="code"
        label={t("channels.form.account")}
        hint={t("channels.form.accountHint")}
      />
      <NumberField
        form={form}
        name="commissionPct"
        decimal
        suffix="%"
        label={t("channels.form.commission")}
        hint={commissionHint ?? t("channels.form.commissionHint")}
      />
    </>
  );
}
