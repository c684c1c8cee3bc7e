import { View } from "react-native";
import { useQuote } from "../../lib/api/reservations";
import { useOnline } from "../../lib/offline/online";
import { unitKind } from "../../lib/rooms/words";
import { useSession } from "../../lib/account/session";
import styles from "../../styles/calendar/FreeRoomRow.styles";
import Row from "../Row";
import Text from "../Text";
import Touchable from "../Touchable";

/** An offer of `useFreeRooms`. Unless `isKnown`, a room that looks free may be taken. */
export default function FreeRoomRow({
  offer,
  dates,
  adults,
  isKnown,
  words,
  onPress,
}) {
  const { t, format } = words;
  const { room, fullOn, doubtOn, left, isTooSmall } = offer;
  const { isOwner } = useSession();
  const isOnline = useOnline();
  // Staff are not sent the discounts, so only the server knows their price.
  const asksServer = !isOwner && isOnline && !fullOn;
  const { data, isPlaceholderData } = useQuote(
    { roomId: room.id, ...dates, adults },
    asksServer,
  );
  const quote = asksServer && !isPlaceholderData && data;
  const price = quote || offer.price;
  const amount = format.money(price.amount);
  const { maxGuests, baseGuests, extraGuestPrice } = room;
  const chargesExtra = extraGuestPrice > 0 && baseGuests < maxGuests && !fullOn;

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
      : t("desk.calendar.available");
  }

  const Frame = fullOn ? View : Touchable;
  const tone = fullOn ? "neutral" : doubtOn || !isKnown ? "warning" : "success";
  return (
    <Frame
      testID="room-offer"
      {...(!fullOn && { onPress })}
      style={[styles.row, doubtOn && styles.doubt, fullOn && styles.full]}
    >
      <Row top>
        <Text variant="heading" muted={Boolean(fullOn)} style={styles.wide}>
          {room.name}
        </Text>
        {!fullOn && (
          <Text variant="heading">
            {isOwner || price === quote
              ? amount
              : t("desk.aboutAmount", { amount })}
          </Text>
        )}
      </Row>
      <Row wrap spread gap={0}>
        <Text variant="caption" style={styles.facts}>
          <Text variant="label" tone={tone}>
            {vacancy()}
          </Text>
          {" · "}
          <Text variant="caption" tone={isTooSmall ? "warning" : undefined}>
            {t(isTooSmall ? "prices.rooms.tooSmall" : "desk.calendar.sleeps", {
              count: maxGuests,
            })}
          </Text>
        </Text>
        {!fullOn && price.saving > 0 && (
          <Text variant="caption" tone="accent">
            {t("desk.calendar.saving", { amount: format.money(price.saving) })}
          </Text>
        )}
      </Row>
      {chargesExtra && (
        <Text variant="caption">
          {t("desk.calendar.extraGuest", {
            baseGuests,
            price: format.money(extraGuestPrice),
          })}
        </Text>
      )}
    </Frame>
  );
}
