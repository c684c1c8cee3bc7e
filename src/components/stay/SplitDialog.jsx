import { useState } from "react";
import { addDays } from "../../../rules/dates.js";
import { useAction } from "../../lib/action";
import { splitStay } from "../../lib/api/reservations";
import Button from "../Button";
import Dialog from "../Dialog";
import DateField from "../fields/DateField";
import Text from "../Text";

export default function SplitDialog({ stay, words: { t, format }, onClose }) {
  const earliest = addDays(stay.checkIn, 1);
  const [date, setDate] = useState(earliest);
  const split = useAction(() => splitStay(stay.id, date).then(onClose), {
    success: t("desk.feed.split.done"),
  });

  return (
    <Dialog
      title={t("desk.feed.split.action")}
      onClose={onClose}
      actions={
        <>
          <Button
            kind="secondary"
            label={t("common.cancel")}
            onPress={onClose}
          />
          <Button
            needsServer
            label={t("desk.feed.split.confirm")}
            loading={split.busy}
            onPress={split.run}
          />
        </>
      }
    >
      <DateField
        label={t("desk.feed.split.date")}
        value={date}
        onChange={setDate}
        min={earliest}
        max={addDays(stay.checkOut, -1)}
      />
      <Text muted>
        {`${format.range(stay.checkIn, date)}\n${format.range(date, stay.checkOut)}`}
      </Text>
    </Dialog>
  );
}
