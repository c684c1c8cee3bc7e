import { useContext, useEffect, useRef, useState } from "react";
import { View } from "react-native";
import { inOfferOrder, vacancyOf } from "../../lib/reservationForm/roomOrder";
import { useIsWide, useScreenfulFirst } from "../../lib/layout";
import { useOnline } from "../../lib/offline/online";
import { ScrollContext } from "../../lib/fields/shownErrors";
import styles from "../../styles/reservationForm/RoomChoices.styles";
import Button from "../Button";
import FieldFrame from "../fields/FieldFrame";
import Text from "../Text";
import RoomOption from "./RoomOption";

// With no more rooms than this, all are always shown.
const SHORT_LIST = 4;
const SCREENFUL = 10;

export default function RoomChoices({
  field: { value, onChange, error },
  offer,
  onPick,
  words,
}) {
  const { t } = words;
  const isOnline = useOnline();
  const isWide = useIsWide();
  const drawn = useScreenfulFirst(isWide ? 2 * SCREENFUL : SCREENFUL);
  // What the operator asked to see since the last pick: the "others" that are not full, or "all".
  const [asked, setAsked] = useState(null);
  const { isComplete } = offer;
  const choices = inOfferOrder(offer.choices, offer.party);
  const picked = choices.find(({ room }) => room.id === value);
  const others = choices.filter((choice) => choice !== picked);
  const open = others.filter((choice) => vacancyOf(choice) !== "full");
  const freeCount = choices.filter((it) => vacancyOf(it) === "free").length;
  const isSettled = picked && vacancyOf(picked) === "free" && !asked;

  function shownChoices() {
    if (choices.length <= SHORT_LIST) return choices;
    if (isSettled) return [picked];
    return [picked, ...(asked === "all" ? others : open)].filter(Boolean);
  }
  const shown = shownChoices();
  const hiddenCount = choices.length - shown.length;

  // A pick goes to the top of a long list, which may be off screen.
  const scroll = useContext(ScrollContext);
  const heading = useRef(null);
  const [pickCount, setPickCount] = useState(0);
  useEffect(() => {
    if (pickCount > 0) scroll.show(heading.current);
  }, [pickCount, scroll]);

  function pick(room) {
    if (choices.length > SHORT_LIST) setPickCount(pickCount + 1);
    setAsked(null);
    onPick(room);
    onChange(room.id);
  }

  return (
    <View style={styles.field}>
      <Text ref={heading} variant="label">
        {t("desk.field.roomId")}
        {isComplete && offer.hasDates && (
          <Text variant="caption" muted>
            {` · ${t("desk.form.freeRooms", { count: freeCount, total: choices.length })}`}
          </Text>
        )}
      </Text>
      {error && <FieldFrame error={t("desk.form.pickRoom")} />}
      <View
        role="radiogroup"
        aria-label={t("desk.field.roomId")}
        style={styles.options}
      >
        {drawn(shown).map((choice) => (
          <View
            key={choice.room.id}
            style={[styles.slot, isWide && styles.halfSlot]}
          >
            <RoomOption
              {...{ choice, offer, words }}
              isPicked={choice === picked}
              onPress={() => pick(choice.room)}
            />
          </View>
        ))}
      </View>
      {hiddenCount > 0 && (
        <Button
          kind="quiet"
          icon="chevron-down"
          label={
            isSettled
              ? t("prices.rooms.others")
              : t("prices.rooms.full", { count: hiddenCount })
          }
          onPress={() =>
            setAsked(isSettled && open.length > 0 ? "others" : "all")
          }
          style={styles.more}
        />
      )}
      {!isOnline && (
        <Text variant="caption" tone="warning">
          {t(isComplete ? "desk.form.checkedOnDevice" : "desk.form.notChecked")}
        </Text>
      )}
    </View>
  );
}
