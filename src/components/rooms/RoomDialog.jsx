import { useQueryClient } from "@tanstack/react-query";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { LIMITS } from "../../../rules/limits.js";
import { roomSchema } from "../../../rules/rooms.js";
import { createRoom, updateRoom } from "../../lib/api/rooms";
import { useRecordForm } from "../../lib/clashes/recordForm";
import {
  hasSpecialPrices,
  includableRooms,
  roomInputOf,
  roomValuesOf,
  typedNames,
} from "../../lib/rooms/roomForm";
import { roomPartsOf } from "../../lib/rooms/roomParts";
import Field from "../fields/Field";
import MoneyField from "../fields/MoneyField";
import NumberField from "../fields/NumberField";
import TextField from "../fields/TextField";
import Fold from "../Fold";
import FormDialog from "../FormDialog";
import Row from "../Row";
import Text from "../Text";
import PriceFields from "./PriceFields";
import RoomClashes from "./RoomClashes";
import UnitNamesField from "./UnitNamesField";
import WholeHouseFields from "./WholeHouseFields";

const schema = roomSchema.required();

// Saved as an ordinary room, a whole house would be sold over its rooms.
const SOUNDS_WHOLE = /독채|전체|whole|entire/i;

export default function RoomDialog({ room, rooms, onClose }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const kind = {
    schemaOf: () => schema,
    valuesOf: (details) => roomValuesOf(details, t),
    inputOf: (values, saved) => roomInputOf(values, saved, t),
    partsOf: roomPartsOf,
    create: createRoom,
    update: updateRoom,
  };
  const { form, seen, elsewhere } = useRecordForm(kind, room, {
    onSaved() {
      queryClient.invalidateQueries({ queryKey: ["rooms"] });
      onClose();
    },
  });
  const [name, isWholeHouse, namesText] = useWatch({
    control: form.control,
    name: ["name", "isWholeHouse", "unitNames"],
  });
  const names = isWholeHouse ? [] : typedNames(namesText, seen, t);
  const includable = includableRooms(rooms, seen);
  const offersWholeHouse = includable.length > 0;
  // The typed count is kept meanwhile, and is back once the names are cleared.
  const fixedUnits = isWholeHouse ? 1 : names.length;
  const unitsField = {
    label: t("rooms.units"),
    stepper: { min: 1, max: LIMITS.units },
  };
  const unitsHint = isWholeHouse
    ? "rooms.house.unitsHint"
    : names.length > 0
      ? "rooms.names.unitsHint"
      : "rooms.unitsHint";

  return (
    <FormDialog
      title={t(room ? "rooms.edit" : "rooms.add")}
      form={form}
      onClose={onClose}
    >
      <RoomClashes form={form} elsewhere={elsewhere} rooms={rooms} />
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
        hint={room && t("rooms.prices.agreedStay")}
        onSubmitEditing={form.submit}
      />
      <Row equal gap="md">
        {fixedUnits ? (
          <Field form={form} name="units">
            {({ error }) => (
              <NumberField
                {...unitsField}
                value={fixedUnits}
                error={error}
                disabled
              />
            )}
          </Field>
        ) : (
          <NumberField {...unitsField} form={form} name="units" />
        )}
        <NumberField
          form={form}
          name="maxGuests"
          label={t("rooms.maxGuests")}
          stepper={{ min: 1, max: LIMITS.guests }}
        />
      </Row>
      <Text variant="caption">{t(unitsHint)}</Text>
      <Fold
        title={t("rooms.prices.more")}
        startsOpen={rooms.some(hasSpecialPrices)}
      >
        <PriceFields form={form} rooms={rooms} />
      </Fold>
      <Fold
        title={t(offersWholeHouse ? "rooms.more" : "rooms.moreNames")}
        startsOpen={
          isWholeHouse ||
          seen?.includes?.length > 0 ||
          seen?.unitNames?.length > 0 ||
          (offersWholeHouse && SOUNDS_WHOLE.test(name))
        }
      >
        {offersWholeHouse && (
          <WholeHouseFields
            form={form}
            rooms={includable}
            isWholeHouse={isWholeHouse}
          />
        )}
        {!isWholeHouse && (
          <UnitNamesField form={form} names={names} room={seen} />
        )}
      </Fold>
    </FormDialog>
  );
}
