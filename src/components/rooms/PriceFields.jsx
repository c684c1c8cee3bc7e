import { useTranslation } from "react-i18next";
import Field from "../fields/Field";
import MoneyField from "../fields/MoneyField";
import NumberField from "../fields/NumberField";
import Row from "../Row";
import Text from "../Text";
import SeasonsField from "./SeasonsField";
import WeekendFields from "./WeekendFields";

/** A room's prices beyond its base price. `rooms` lend their seasons. */
export default function PriceFields({ form, rooms }) {
  const { t } = useTranslation();
  return (
    <>
      <WeekendFields form={form} hint={t("rooms.prices.weekendHint")} />
      <Row equal gap="md">
        <NumberField
          form={form}
          name="baseGuests"
          label={t("rooms.prices.baseGuests")}
        />
        <MoneyField
          form={form}
          name="extraGuestPrice"
          label={t("rooms.prices.extraGuestPrice")}
        />
      </Row>
      <Text variant="caption">{t("rooms.prices.guestsHint")}</Text>
      <Field form={form} name="seasons">
        {(field) => <SeasonsField field={field} rooms={rooms} />}
      </Field>
    </>
  );
}
