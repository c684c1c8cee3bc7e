import { useTranslation } from "react-i18next";
import { isDate } from "../../../rules/dates.js";
import { useFormat } from "../../lib/format";
import Text from "../Text";

function datesOf({ checkIn, checkOut }, format) {
  if (!isDate(checkIn)) return null;
  if (!isDate(checkOut) || checkOut <= checkIn) return format.day(checkIn);
  return format.stay(checkIn, checkOut);
}

/** Whatever is known of a reservation, or of a channel's report of one. */
export default function BookingFacts({ booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { guestName, roomName, roomCode, amount, currency, externalId } =
    booking;
  const lines = [
    datesOf(booking, format),
    [roomName ?? roomCode, amount != null && format.money(amount, currency)]
      .filter(Boolean)
      .join(" · "),
    booking.guestPhone,
    // A calendar's own ids are long and mean nothing to a person.
    externalId?.length <= 24 && t("inbox.bookingNumber", { externalId }),
  ];
  return (
    <>
      <Text variant="heading" numberOfLines={2}>
        {guestName || t("inbox.noName")}
      </Text>
      {lines.filter(Boolean).map((line) => (
        <Text key={line} variant="caption" muted>
          {line}
        </Text>
      ))}
    </>
  );
}
