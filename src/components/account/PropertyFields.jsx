import { useTranslation } from "react-i18next";
import CurrencyField from "../fields/CurrencyField";
import TextField from "../fields/TextField";
import Row from "../Row";

export default function PropertyFields({ form }) {
  const { t } = useTranslation();
  const field = (name, props) => (
    <TextField
      form={form}
      name={name}
      label={t(`account.property.${name}`)}
      onSubmitEditing={form.submit}
      {...props}
    />
  );
  return (
    <>
      {field("name")}
      <Row equal>
        {field("checkInTime", { inputMode: "numeric", placeholder: "15:00" })}
        {field("checkOutTime", { inputMode: "numeric", placeholder: "11:00" })}
      </Row>
      <CurrencyField
        form={form}
        name="currency"
        label={t("account.property.currency")}
      />
      {field("timeZone", { kind: "code" })}
    </>
  );
}
