import { useRef } from "react";
import { useJustMoved } from "../../lib/stay/justMoved";
import { guestLabel } from "../../lib/stay/stayWords";
import { useStatusMove } from "../../lib/stay/useStatusMove";
import Button from "../Button";

const ROUTINE = ["checked_in", "checked_out"];

/**
 * Checks `stay` in or out, whichever `status` is, if any. For a moment after that it only says
 * what was done, and so takes the second half of a double tap.
 */
export default function StatusButton({
  stay,
  status,
  words,
  namesGuest,
  ...look
}) {
  const { t } = words;
  const move = useStatusMove(stay, words);
  const moved = useJustMoved(stay.id);
  const tapY = useRef(undefined);
  const isDone = ROUTINE.includes(moved?.status);
  if (!isDone && !status) return null;

  const label = t(isDone ? `desk.done.${moved.status}` : `desk.move.${status}`);
  function press() {
    move(status, tapY.current);
    tapY.current = undefined;
  }

  return (
    <Button
      {...look}
      {...(isDone && { kind: "secondary", icon: "check" })}
      label={label}
      accessibilityLabel={
        namesGuest ? `${label}: ${guestLabel(stay, words)}` : label
      }
      loading={isDone && moved.isSaving}
      onPressIn={({ nativeEvent }) => (tapY.current = nativeEvent.pageY)}
      onPress={press}
    />
  );
}
