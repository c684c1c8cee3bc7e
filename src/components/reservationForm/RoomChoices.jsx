import { useState } from "react";
import { View } from "react-native";
import { useOnline } from "../../lib/online";
import { unitKind } from "../../lib/rooms/words";
import styles from "../../styles/reservationForm/RoomChoices.styles";
import Button from "../Button";
import Text from "../Text";
import Touchable from "../Touchable";

const FOLDED_COUNT = 6;

const VACANCIES = ["free", "doubt", "full"];
const TONES = { free: "success", doubt: "warning", full: "danger" };

const vacancyOf = ({ fullOn, doubtOn }) =>
  fullOn ? "full" : doubtOn ? "doubt" : "free";

/** A few rooms, the free ones first, and always the picked one. */
function folded(choices, pickedId) {
  const rank = (choice) => VACANCIES.indexOf(vacancyOf(choice));
  const ranked = [...choices].sort((a, b) => rank(a) - rank(b));
  return ranked.filter(
    ({ room }, index) => index < FOLDED_COUNT || room.id === pickedId,
  );
}

export default function RoomChoices({
  field: { value, onChange, error },
  offer,
  onPick,
  words: { t, format },
}) {
  const isOnline = useOnline();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const { choices, isComplete } = offer;
  const shown =
    isUnfolded || choices.length <= FOLDED_COUNT
      ? choices
      : folded(choices, value);
  const knowsVacancy = isComplete && offer.hasDates;
  const freeCount = choices.filter((it) => vacancyOf(it) === "free").length;

  function vacancyText({ room, fullOn, doubtOn, left }) {
    const counted = (key) =>
      t(`rooms.${unitKind(room)}.${key}`, { count: left });
    if (fullOn) return left > 0 ? counted("onlyLeft") : t("picker.full");
    if (doubtOn) return t("desk.doubt.label");
    if (!knowsVacancy) return null;
    return room.units > 1 && left > 0 ? counted("left") : t("desk.form.free");
  }

  function option(choice) {
    const { room, price, fullThrough } = choice;
    const vacancy = vacancyOf(choice);
    const isPicked = room.id === value;
    const amount = isPicked ? offer.price?.amount : price?.amount;
    const ink = isPicked && styles.pickedText;
    return (
      <View key={room.id} style={styles.slot}>
        <Touchable
          role="radio"
          selected={isPicked}
          onPress={() => {
            onPick(room);
            onChange(room.id);
          }}
          style={[styles.option, styles[vacancy], isPicked && styles.picked]}
        >
          <Text variant="label" numberOfLines={2} style={ink}>
            {room.name}
          </Text>
          <Text variant="caption" muted style={ink}>
            <Text variant="label" tone={TONES[vacancy]} style={ink}>
              {vacancyText(choice)}
            </Text>
            {price &&
              vacancy === "free" &&
              `${knowsVacancy ? " · " : ""}${format.money(amount)}`}
            {fullThrough &&
              ` · ${t(`rooms.house.through.${fullThrough.kind}`, { room: fullThrough.roomName })}`}
          </Text>
        </Touchable>
      </View>
    );
  }

  return (
    <View style={styles.field}>
      <Text variant="label">
        {t("desk.field.roomId")}
        {knowsVacancy && (
          <Text variant="caption" muted>
            {` · ${t("desk.form.freeRooms", { count: freeCount, total: choices.length })}`}
          </Text>
        )}
      </Text>
      <View
        role="radiogroup"
        aria-label={t("desk.field.roomId")}
        style={styles.options}
      >
        {shown.map(option)}
      </View>
      {shown.length < choices.length && (
        <Button
          kind="quiet"
          label={t("desk.form.allRooms", { count: choices.length })}
          onPress={() => setIsUnfolded(true)}
        />
      )}
      {!isOnline && (
        <Text variant="caption" tone="warning">
          {t(isComplete ? "desk.form.checkedOnDevice" : "desk.form.notChecked")}
        </Text>
      )}
      {error && (
        <Text variant="caption" tone="danger" role="alert">
          {t("desk.form.pickRoom")}
        </Text>
      )}
    </View>
  );
}
