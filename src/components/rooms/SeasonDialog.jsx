import { useTranslation } from "react-i18next";
import { useForm } from "../../lib/form";
import { BLANK_SEASON, seasonAmong } from "../../lib/rooms/seasons";
import DateRangeField from "../fields/DateRangeField";
import MoneyField from "../fields/MoneyField";
import TextField from "../fields/TextField";
import FormDialog from "../FormDialog";
import WeekendFields from "./WeekendFields";

/** Hands the season to the room's form, which saves it. `others` are the room's other seasons. */
export default function SeasonDialog({
  season,
  others,
  isNew,
  onDone,
  onClose,
}) {
  const { t } = useTranslation();
  const form = useForm({
    schema: seasonAmong(others),
    defaultValues: { ...BLANK_SEASON, ...season },
    onSubmit: (values) => values,
    onSaved(values) {
      onDone(values);
      onClose();
    },
  });

  return (
    <FormDialog
      title={t(isNew ? "rooms.seasons.add" : "rooms.seasons.edit")}
      submitLabel={t("rooms.seasons.done")}
      form={form}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label={t("rooms.seasons.name")}
        placeholder={t("rooms.seasons.nameExample")}
        autoFocus={!season.name}
      />
      <DateRangeField
        form={form}
        names={["from", "to"]}
        labels={[t("rooms.seasons.from"), t("rooms.seasons.to")]}
        inclusive
      />
      <MoneyField
        form={form}
        name="basePrice"
        label={t("rooms.seasons.basePrice")}
        autoFocus={isNew && Boolean(season.name)}
        onSubmitEditing={form.submit}
      />
      <WeekendFields form={form} hint={t("rooms.seasons.weekendHint")} />
    </FormDialog>
  );
}
