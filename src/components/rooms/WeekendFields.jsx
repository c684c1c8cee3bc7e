import { useTranslation } from "react-i18next";
import MoneyField from "../fields/MoneyField";
import Row from "../Row";
import Text from "../Text";

export default function WeekendFields({ form, hint }) {
  const { t } = useTranslation();
  return (
    <>
      <Row equal gap="md">
        {["fridayPrice", "saturdayPrice"].map((name) => (
          <MoneyField
            key={name}
            form={form}
            name={name}
            label={t(`rooms.prices.${name}`)}
          />
        ))}
      </Row>
      <Text variant="caption">{`${hint} ${t("rooms.prices.holidayEve")}`}</Text>
    </>
  );
}
