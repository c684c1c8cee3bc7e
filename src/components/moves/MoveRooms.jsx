import { Fragment } from "react";
import { View } from "react-native";
import { partyOf } from "../../../rules/party.js";
import { isIn } from "../../lib/moves/moving";
import { roomLabel } from "../../lib/stay/stayWords";
import looks from "../../styles/reservationForm/RoomChoices.styles";
import Text from "../Text";
import Touchable from "../Touchable";

/** The rooms that a stay could move to. `children` stand under the picked one, and `firstId` leads. */
export default function MoveRooms({
  stay,
  from,
  choices,
  isKnown,
  firstId,
  value,
  onChange,
  words,
  children,
}) {
  const { t, format } = words;
  const isOwn = ({ roomId }) => isIn(stay, roomId, from);
  const offered = choices
    .filter((choice) => !isOwn(choice) || choice.unitNames.length > 0)
    .sort((a, b) => (b.roomId === firstId) - (a.roomId === firstId));

  function vacancyOf(choice) {
    const { fullOn, doubtOn, units } = choice;
    if (fullOn) {
      const key = units > 1 ? "desk.moving.tooFew" : "desk.moving.full";
      return ["danger", t(key, { date: format.day(fullOn), units })];
    }
    if (doubtOn) return ["warning", t("desk.doubt.label")];
    if (isOwn(choice)) return ["neutral", t("desk.moving.sameRoom")];
    return ["success", isKnown ? t("desk.form.free") : ""];
  }

  function option(choice) {
    const { roomId, name, units, maxGuests, fitsParty, fullOn } = choice;
    // A room that is full for this many units stays open if fewer would fit.
    const isClosed =
      fullOn && !(choice.left >= choice.counts[0] && choice.counts[0] < units);
    const isPicked = roomId === value;
    const ink = isPicked && !isClosed && looks.pickedText;
    const [tone, vacancy] = vacancyOf(choice);
    const size = t(fitsParty ? "desk.moving.holds" : "desk.moving.tooSmall", {
      most: maxGuests * units,
      party: partyOf(stay),
    });
    // A disabled button would fade, and why the room is full is to be read.
    const [Option, access] = isClosed
      ? [
          View,
          { accessible: true, "aria-disabled": true, "aria-checked": false },
        ]
      : [Touchable, { selected: isPicked, onPress: () => onChange(roomId) }];
    return (
      <Fragment key={roomId}>
        <Option
          role="radio"
          {...access}
          style={[
            looks.option,
            isClosed ? looks.full : isPicked && looks.picked,
          ]}
        >
          <Text variant="label" muted={Boolean(isClosed)} style={ink}>
            {roomLabel({ roomName: name, units }, words)}
          </Text>
          <Text variant="caption" style={ink}>
            <Text variant="label" tone={tone} style={ink}>
              {vacancy}
            </Text>
            {!fullOn && (
              <Text
                variant="caption"
                tone={fitsParty ? undefined : "warning"}
                style={ink}
              >
                {vacancy ? ` · ${size}` : size}
              </Text>
            )}
          </Text>
        </Option>
        {isPicked && children}
      </Fragment>
    );
  }

  return (
    <View
      role="radiogroup"
      aria-label={t("desk.moving.to")}
      style={looks.field}
    >
      <Text variant="label">{t("desk.moving.to")}</Text>
      {offered.every(({ fullOn, left }) => fullOn && left < 1) && (
        <Text muted>{t("desk.moving.noneFree")}</Text>
      )}
      {offered.map(option)}
    </View>
  );
}
