import { useTranslation } from "react-i18next";
import { useRooms } from "../api/rooms";
import { useFormat } from "../format";

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** A discount in words: what it takes off, and from which stays. */
export function useDiscountTerms(discount) {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: rooms } = useRooms();
  const { kind, valueType, value, minNights, daysBeforeMin } = discount;
  const word = (key, values) => t(`sales.discounts.${key}`, values);
  const roomName = (id) =>
    rooms.find((room) => room.id === id)?.name ?? word("removedRoom");
  const conditions = [
    kind === "period"
      ? format.range(discount.startDate, discount.endDate)
      : word("permanent"),
    minNights > 1 && word("fromNights", { count: minNights }),
    WEEKDAYS.filter((day) => discount.weekdays?.includes(day))
      .map(format.weekday)
      .join(", "),
    daysBeforeMin && word("daysAhead", { count: daysBeforeMin }),
    rooms && discount.roomIds.map(roomName).join(", "),
  ];
  const amount = valueType === "percent" ? `${value}%` : format.money(value);
  return {
    saving: word("off", { amount }),
    conditions: conditions.filter(Boolean).join(" · "),
  };
}
