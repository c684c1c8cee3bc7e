import { memo } from "react";
import { Pressable } from "react-native";
import { amountLabel, sourceLabel } from "../../lib/desk/stayWords";
import { useWords } from "../../lib/desk/useWords";
import styles from "../../styles/reservations/StayRow.styles";
import Row from "../Row";
import Text from "../Text";
import Touchable from "../Touchable";
import CallButton from "./CallButton";
import FlagPills from "./FlagPills";
import StatusButton from "./StatusButton";
import StayHeading from "./StayHeading";

function moveFromRow({ status, checkIn, checkOut }, today) {
  if (status === "checked_in") return "checked_out";
  const isHere = checkIn <= today && today <= checkOut;
  return status === "confirmed" && isHere ? "checked_in" : null;
}

function StayRow({ stay, isOpen, onOpen }) {
  const words = useWords();
  const { today } = words;
  const next = moveFromRow(stay, today);
  const isDue =
    next === "checked_in" ? stay.checkIn === today : stay.checkOut <= today;
  const { lastWriteId, ...answered } = stay;
  const open = () => onOpen(stay.id);

  return (
    // The whole card takes a tap, but only its top is a button, since buttons cannot nest.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={open}
      testID="stay"
      style={({ pressed }) => [styles.card, (isOpen || pressed) && styles.open]}
    >
      <Touchable onPress={open} style={styles.top}>
        <StayHeading stay={stay} words={words} />
        <FlagPills stay={answered} />
      </Touchable>
      <Row style={styles.foot}>
        <Text variant="caption" muted style={styles.money}>
          <Text variant="label" muted={stay.amount == null}>
            {amountLabel(stay, words)}
          </Text>
          {` · ${sourceLabel(stay, words)}`}
        </Text>
        <CallButton stay={stay} words={words} />
        <StatusButton
          stay={stay}
          status={next}
          words={words}
          kind={isDue ? "primary" : "secondary"}
          namesGuest
        />
      </Row>
      {/* Below the button, which must not slide from under the finger that pressed it. */}
      <FlagPills stay={{ lastWriteId }} style={styles.waiting} />
    </Pressable>
  );
}

export default memo(StayRow);
