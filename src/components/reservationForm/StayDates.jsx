import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { addDays } from "../../../rules/dates.js";
import { useRoomNights } from "../../lib/calendar/useRoomNights";
import { takenNights } from "../../lib/reservationForm/vacancy";
import DateRangeField from "../fields/DateRangeField";

// A month, and the days of its neighbours that fill its first and last week.
const [DAYS_BEFORE, DAYS_AFTER] = [7, 42];

/** Marks the nights on which the picked room, or else every room, has too few units left, or is in doubt. */
export default function StayDates({ form, values, units, editing }) {
  const { t } = useTranslation();
  const [month, setMonth] = useState(`${values.checkIn?.slice(0, 7)}-01`);
  const from = addDays(month, -DAYS_BEFORE);
  const to = addDays(month, DAYS_AFTER);
  const { rooms } = useRoomNights(from, to, editing?.id);
  const { roomId } = values;

  const taken = useMemo(() => {
    const wanted = rooms.filter(({ id }) => !roomId || id === roomId);
    return takenNights(wanted, from, to, editing, units);
  }, [rooms, roomId, from, to, editing, units]);

  return (
    <DateRangeField
      form={form}
      names={["checkIn", "checkOut"]}
      labels={[t("desk.field.checkIn"), t("desk.field.checkOut")]}
      {...taken}
      onMonth={setMonth}
    />
  );
}
