import { View } from "react-native";
import { useQuote } from "../../lib/api/reservations";
import { useOnline } from "../../lib/online";
import { unitKind } from "../../lib/rooms/words";
import { useSession } from "../../lib/session";
import styles from "../../styles/calendar/FreeRoomRow.styles";
import Text from "../Text";
import Touchable from "../Touchable";

function sizeOf(room, { t, format }) {
  const { maxGuests, baseGuests, extraGuestPrice } = room;
  if (!extraGuestPrice || !baseGuests || baseGuests >= maxGuests) {
    return [t("desk.calendar.sleeps", { count: maxGuests })];
  }
  return [
    t("desk.calendar.sleepsWithExtra", { baseGuests, maxGuests }),
    t("desk.calendar.extraGuest", { price: format.money(extraGuestPrice) }),
  ];
}

/** An offer of `useFreeRooms`. Unless `isKnown`, a room that looks free may be taken. */
export default function FreeRoomRow({ offer, dates, isKnown, words, onPress }) {
  const { t, format } = words;
  const { room, fullOn, doubtOn, left } = offer;
  const { isOwner } = useSession();
  const isOnline = useOnline();
  // Staff are not sent the discounts, so only the server knows their price.
  const asksServer = !isOwner && isOnline && !fullOn;
  const { data: quote } = useQuote({ roomId: room.id, ...dates }, asksServer);
  const price = (asksServer && quote) || offer.price;
  const amount = format.money(price.amount);

  function vacancy() {
    const stopsOn = fullOn ?? doubtOn;
    const kind = fullOn ? "full" : "doubt";
    if (stopsOn && price.nights > 1) {
      return t(`grid.drop.${kind}`, { date: format.shortDay(stopsOn) });
    }
    if (stopsOn) return t(`desk.calendar.night.${kind}`);
    if (!isKnown) return t("desk.calendar.notKnown");
    return room.units > 1
      ? t(`rooms.${unitKind(room)}.left`, { count: left })
      : t("desk.calendar.night.free");
  }

  const Frame = fullOn ? View : Touchable;
  const tone = fullOn ? "neutral" : doubtOn || !isKnown ? "warning" : "success";
  return (
    <Frame
      testID="room-offer"
      {...(!fullOn && { onPress })}
      style={[styles.row, doubtOn && styles.doubt, fullOn && styles.full]}
    >
      <View style={styles.room}>
        <Text variant="heading" muted={Boolean(fullOn)} numberOfLines={2}>
          {room.name}
        </Text>
        <Text variant="caption">{sizeOf(room, words).join(" · ")}</Text>
      </View>
      <View style={styles.offer}>
        {!fullOn && (
          <Text variant="heading">
            {isOwner || price === quote
              ? amount
              : t("desk.aboutAmount", { amount })}
          </Text>
        )}
        <Text variant="label" tone={tone}>
          {vacancy()}
        </Text>
        {!fullOn && price.saving > 0 && (
          <Text variant="caption" tone="accent">
            {t("desk.calendar.saving", { amount: format.money(price.saving) })}
          </Text>
        )}
      </View>
    </Frame>
  );
}
