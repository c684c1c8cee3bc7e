import { useQueryClient } from "@tanstack/react-query";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { addDays, nightsBetween } from "../../../rules/dates.js";
import { closureSchema } from "../../../rules/rooms.js";
import { closeNights } from "../../lib/api/rooms";
import { useForm } from "../../lib/form";
import { useFormat } from "../../lib/format";
import { useToday } from "../../lib/today";
import DateRangeField from "../fields/DateRangeField";
import NumberField from "../fields/NumberField";
import TextField from "../fields/TextField";
import FormDialog from "../FormDialog";

export default function ClosureDialog({ room, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const queryClient = useQueryClient();
  const form = useForm({
    schema: closureSchema,
    defaultValues: {
      roomId: room.id,
      from: today,
      to: addDays(today, 1),
      units: room.units,
      note: "",
    },
    // Without units, the closure also covers units that are added later.
    toInput: (values) =>
      values.units === room.units ? { ...values, units: null } : values,
    onSubmit: closeNights,
    onSaved() {
      queryClient.invalidateQueries({ queryKey: ["closures"] });
      onClose();
    },
  });
  const [from, to] = useWatch({ control: form.control, name: ["from", "to"] });

  return (
    <FormDialog
      title={t("rooms.closeNamed", { name: room.name })}
      submitLabel={t("rooms.close")}
      form={form}
      onClose={onClose}
    >
      <DateRangeField
        form={form}
        names={["from", "to"]}
        labels={[t("rooms.closedFrom"), t("rooms.closedTo")]}
        hint={t("rooms.closeHint", {
          nights: format.nights(nightsBetween(from, to)),
        })}
        min={today}
      />
      {room.units > 1 && (
        <NumberField
          form={form}
          name="units"
          label={t("rooms.closedUnits")}
          stepper={{ min: 1, max: room.units }}
        />
      )}
      <TextField
        form={form}
        name="note"
        label={t("rooms.note")}
        placeholder={t("rooms.noteExample")}
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
}
