import { View } from "react-native";
import { fitsParty, vacancyOf } from "../../lib/reservationForm/roomOrder";
import { unitKind } from "../../lib/rooms/words";
import styles from "../../styles/reservationForm/RoomOption.styles";
import Text from "../Text";
import Touchable from "../Touchable";

const TONES = { free: "success", doubt: "warning", full: "danger" };

function vacancyText({ room, fullOn, doubtOn, left }, knowsVacancy, t) {
  const counted = (key) => t(`rooms.${unitKind(room)}.${key}`, { count: left });
  if (fullOn) return left > 0 ? counted("onlyLeft") : t("picker.full");
  if (doubtOn) return t("desk.doubt.label");
  if (!knowsVacancy) return null;
  return room.units > 1 && left > 0 ? counted("left") : t("desk.form.free");
}

/** What the price is for: so many beds, or rooms for so many guests. */
function sizeText({ room, units }, isTooSmall, t) {
  if (unitKind(room) === "bed") return t("prices.rooms.beds", { count: units });
  const guests = t(isTooSmall ? "prices.rooms.tooSmall" : "rooms.guestCount", {
    count: room.maxGuests * units,
  });
  return units > 1
    ? `${t("rooms.room.count", { count: units })}, ${guests}`
    : guests;
}

export default function RoomOption({
  choice,
  offer,
  isPicked,
  onPress,
  words,
}) {
  const { t, format } = words;
  const { room, fullThrough } = choice;
  const vacancy = vacancyOf(choice);
  const isFull = vacancy === "full";
  const isTooSmall = !isFull && !fitsParty(choice, offer.party);
  const price = isPicked ? offer.price : choice.price;
  const ink = isPicked && styles.pickedText;
  const state = vacancyText(choice, offer.isComplete && offer.hasDates, t);
  const detail = isFull
    ? fullThrough &&
      t(`rooms.house.through.${fullThrough.kind}`, {
        room: fullThrough.roomName,
      })
    : sizeText(choice, isTooSmall, t);

  return (
    <Touchable
      role="radio"
      selected={isPicked}
      onPress={onPress}
      style={[styles.option, styles[vacancy], isPicked && styles.picked]}
    >
      <View style={styles.words}>
        <Text variant="label" numberOfLines={2} style={ink}>
          {room.name}
        </Text>
        <Text variant="caption" style={ink}>
          <Text variant="label" tone={TONES[vacancy]} style={ink}>
            {state}
          </Text>
          {state && detail && " · "}
          <Text
            variant={isTooSmall ? "label" : "caption"}
            tone={isTooSmall ? "warning" : undefined}
            style={ink}
          >
            {detail}
          </Text>
        </Text>
      </View>
      {price && !isFull && (
        <Text variant="heading" style={[styles.price, ink]}>
          {format.money(price.amount)}
        </Text>
      )}
    </Touchable>
  );
}
