import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { addDays, nightsBetween } from "../../../rules/dates.js";
import { closureSchema, roomsSharingWith } from "../../../rules/rooms.js";
import { closeNights } from "../../lib/api/rooms";
import { useForm } from "../../lib/form";
import { useFormat } from "../../lib/format";
import { newId } from "../../lib/device/newId";
import { unitKind } from "../../lib/rooms/words";
import { useToday } from "../../lib/propertyTime";
import Banner from "../Banner";
import ChoiceField from "../fields/ChoiceField";
import DateRangeField from "../fields/DateRangeField";
import NumberField from "../fields/NumberField";
import TextField from "../fields/TextField";
import FormDialog from "../FormDialog";

export default function ClosureDialog({ room, rooms, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const queryClient = useQueryClient();
  const [closureId] = useState(newId);
  const form = useForm({
    schema: closureSchema,
    defaultValues: {
      roomId: room.id,
      from: today,
      to: addDays(today, 1),
      units: room.units,
      unit: null,
      note: "",
    },
    toInput({ unit, units, ...values }) {
      if (unit) return { ...values, unit, units: 1 };
      // Without units, the closure also covers units that are added later.
      return units === room.units ? values : { ...values, units };
    },
    onSubmit: (closure) => closeNights(closureId, closure),
    onSaved() {
      queryClient.invalidateQueries({ queryKey: ["closures"] });
      onClose();
    },
  });
  const [from, to, unit] = useWatch({
    control: form.control,
    name: ["from", "to", "unit"],
  });
  const sharing = roomsSharingWith(rooms, room.id);
  const alsoClosed = rooms.filter(({ id }) => sharing.includes(id));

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
      {alsoClosed.length > 0 && (
        <Banner
          message={t("rooms.house.alsoCloses", {
            names: alsoClosed.map(({ name }) => name).join(", "),
          })}
        />
      )}
      {room.units > 1 && room.unitNames?.length > 0 && (
        <ChoiceField
          form={form}
          name="unit"
          label={t("rooms.closedUnit")}
          options={[
            { value: null, label: t("rooms.byCount") },
            ...room.unitNames.map((name) => ({ value: name, label: name })),
          ]}
        />
      )}
      {room.units > 1 && !unit && (
        <NumberField
          form={form}
          name="units"
          label={t(`rooms.${unitKind(room)}.toClose`)}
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
