import { sumBy } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { LIMITS } from "../../../rules/limits.js";
import { ROOM_DEFAULTS } from "../../../rules/rooms.js";
import ChoiceField from "../fields/ChoiceField";
import SwitchField from "../fields/SwitchField";

export default function WholeHouseFields({ form, rooms, isWholeHouse }) {
  const { t } = useTranslation();

  // Most houses are sold with all their rooms.
  function startWithAll(isOn) {
    if (!isOn || form.getValues("includes").length > 0) return;
    const plain = rooms.filter(({ includes }) => !includes?.length);
    form.setValue(
      "includes",
      plain.map(({ id }) => id),
    );
    const sleeps = sumBy(plain, (it) => it.maxGuests * it.units);
    if (form.getValues("maxGuests") === ROOM_DEFAULTS.maxGuests) {
      form.setValue("maxGuests", Math.min(sleeps, LIMITS.guests));
    }
  }

  return (
    <>
      <SwitchField
        form={form}
        name="isWholeHouse"
        label={t("rooms.house.switch")}
        hint={t("rooms.house.hint")}
        onChange={startWithAll}
      />
      {isWholeHouse && (
        <ChoiceField
          form={form}
          name="includes"
          multiple
          label={t("rooms.house.rooms")}
          options={rooms.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
    </>
  );
}
