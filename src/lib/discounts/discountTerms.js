import { useTranslation } from "react-i18next";
import { useRooms } from "../api/rooms";
import { useFormat } from "../format";

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

/** For each term of a discount, `(discount) => words`. One that limits nothing has none. */
export function useDiscountWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: rooms } = useRooms();
  const word = (key, values) => t(`sales.discounts.${key}`, values);
  const roomName = (id) =>
    rooms.find((room) => room.id === id)?.name ?? word("removedRoom");
  return {
    value: ({ valueType, value }) =>
      word("off", {
        amount: valueType === "percent" ? `${value}%` : format.money(value),
      }),
    period: ({ kind, startDate, endDate }) =>
      kind === "period" ? format.range(startDate, endDate) : word("permanent"),
    minNights: ({ minNights: count }) =>
      count > 1 && word("fromNights", { count }),
    weekdays: ({ weekdays }) =>
      WEEKDAYS.filter((day) => weekdays?.includes(day))
        .map(format.weekday)
        .join(", "),
    daysBeforeMin: ({ daysBeforeMin: count }) =>
      count && word("daysAhead", { count }),
    roomIds: ({ roomIds }) => rooms && roomIds.map(roomName).join(", "),
  };
}

/** A discount in words: what it takes off, and from which stays. */
export function useDiscountTerms(discount) {
  const { value, ...conditions } = useDiscountWords();
  return {
    saving: value(discount),
    conditions: Object.values(conditions)
      .map((wordsOf) => wordsOf(discount))
      .filter(Boolean)
      .join(" · "),
  };
}
