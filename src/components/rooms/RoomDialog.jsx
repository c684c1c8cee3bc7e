import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { LIMITS } from "../../../rules/limits.js";
import { ROOM_DEFAULTS, roomSchema } from "../../../rules/rooms.js";
import { saveRoom } from "../../lib/api/rooms";
import { useForm } from "../../lib/form";
import MoneyField from "../fields/MoneyField";
import NumberField from "../fields/NumberField";
import TextField from "../fields/TextField";
import FormDialog from "../FormDialog";
import Row from "../Row";
import Text from "../Text";

const schema = roomSchema.required();

/** Adds a room, or edits `room`. */
export default function RoomDialog({ room, onClose }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const form = useForm({
    schema,
    defaultValues: room ?? { name: "", basePrice: null, ...ROOM_DEFAULTS },
    onSubmit: (details) => saveRoom(room?.id, details),
    onSaved() {
      queryClient.invalidateQueries({ queryKey: ["rooms"] });
      onClose();
    },
  });
  return (
    <FormDialog
      title={t(room ? "rooms.edit" : "rooms.add")}
      form={form}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label={t("rooms.name")}
        hint={t("rooms.nameHint")}
        autoFocus={!room}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("basePrice")}
      />
      <MoneyField
        form={form}
        name="basePrice"
        label={t("rooms.basePrice")}
        onSubmitEditing={form.submit}
      />
      <Row equal gap="md">
        <NumberField
          form={form}
          name="units"
          label={t("rooms.units")}
          stepper={{ min: 1, max: LIMITS.units }}
        />
        <NumberField
          form={form}
          name="maxGuests"
          label={t("rooms.maxGuests")}
          stepper={{ min: 1, max: LIMITS.guests }}
        />
      </Row>
      <Text variant="caption">{t("rooms.unitsHint")}</Text>
    </FormDialog>
  );
}
