import { useTranslation } from "react-i18next";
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
      <Row equal>
        {field("currency", { kind: "code", autoCapitalize: "characters" })}
        {field("timeZone", { kind: "code" })}
      </Row>
    </>
  );
}
