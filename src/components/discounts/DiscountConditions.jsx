import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useChannelName } from "../../lib/api/catalogue";
import { useChannels } from "../../lib/api/channels";
import { useFormat } from "../../lib/format";
import { WEEKDAYS } from "../../lib/discounts/discountTerms";
import Card from "../Card";
import ChoiceField from "../fields/ChoiceField";
import NumberField from "../fields/NumberField";
import Row from "../Row";

const DIRECT = "direct";

/** The discount form's fields for which stays get it. `saved` is the discount as the form opened it. */
export default function DiscountConditions({ form, rooms, saved }) {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useChannelName();
  const { data: channels = [] } = useChannels();
  const channelIds = useWatch({ control: form.control, name: "channelIds" });
  const word = (key) => t(`sales.discounts.${key}`);
  const field = (name) => ({ form, name, label: word(name) });

  const removedIds = saved.roomIds.filter(
    (id) => !rooms.some((room) => room.id === id),
  );
  const roomOptions = [
    ...rooms.map(({ id, name }) => ({ value: id, label: name })),
    ...removedIds.map((value) => ({ value, label: word("removedRoom") })),
  ];
  const channelOptions = [
    { value: DIRECT, label: t("common.direct"), icon: "lock", disabled: true },
    ...channels
      .filter((it) => it.takesRates)
      .map((it) => ({
        value: it.id,
        label: nameOf(it.code, it.displayName),
      })),
  ];
  const chooseChannels = (chosen) =>
    form.setValue(
      "channelIds",
      chosen.filter((id) => id !== DIRECT),
      { shouldDirty: true },
    );

  return (
    <Card title={word("conditions")} subtitle={word("conditionsHint")}>
      <Row equal>
        <NumberField {...field("minNights")} />
        <NumberField {...field("daysBeforeMin")} />
      </Row>
      <ChoiceField
        {...field("weekdays")}
        multiple
        options={WEEKDAYS.map((value) => ({
          value,
          label: format.weekday(value),
        }))}
        hint={word("weekdaysHint")}
      />
      <ChoiceField
        {...field("roomIds")}
        multiple
        options={roomOptions}
        hint={word("roomsHint")}
      />
      <ChoiceField
        label={word("channelIds")}
        multiple
        options={channelOptions}
        value={[DIRECT, ...channelIds]}
        onChange={chooseChannels}
        hint={word(
          channelOptions.length > 1 ? "channelsHint" : "noChannelsHint",
        )}
      />
    </Card>
  );
}
