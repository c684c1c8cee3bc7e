import { View } from "react-native";
import { guestLabel, placeLabel, sourceLabel } from "../../lib/stay/stayWords";
import { useMove } from "../../lib/moves/useMove";
import { useWords } from "../../lib/stay/useWords";
import { useOnline } from "../../lib/offline/online";
import Button from "../Button";
import Dialog from "../Dialog";
import Text from "../Text";
import MovePlace from "./MovePlace";
import MoveRooms from "./MoveRooms";
import MoveStart from "./MoveStart";

/** `initial` may have the `roomId`, `units`, the `unit` or `unitNames`, and the date `from` to start with. */
export default function MoveDialog({ stay, initial = {}, onMoved, onClose }) {
  const words = useWords();
  const { t } = words;
  const isOnline = useOnline();
  function finish(saved) {
    onClose();
    return onMoved?.(saved);
  }
  const move = useMove(stay, initial, finish, words);
  const { from, choices, isKnown, choice } = move;
  const isInDoubt = Boolean(choice?.doubtOn);
  const keeps = stay.source === "channel" ? "keepsOnChannel" : "keeps";

  return (
    <Dialog
      title={t("desk.moving.title")}
      onClose={onClose}
      actions={
        <>
          {/* A button of its own: a doubt that arrives just as Move is pressed must not be booked over. */}
          {isInDoubt && (
            <Button
              kind="secondary"
              label={t("desk.moving.anyway")}
              onPress={() => move.send({ despiteDoubt: true })}
            />
          )}
          <Button
            kind="secondary"
            label={t("common.cancel")}
            onPress={onClose}
          />
          <Button
            label={t("desk.moving.confirm")}
            disabled={!move.isReady || isInDoubt}
            loading={move.busy}
            onPress={move.send}
          />
        </>
      }
    >
      <View>
        <Text variant="heading">{guestLabel(stay, words)}</Text>
        <Text variant="caption">{placeLabel(stay, words)}</Text>
      </View>
      <Text>
        {t(`desk.moving.${keeps}`, { channel: sourceLabel(stay, words) })}
      </Text>
      <MoveStart
        stay={stay}
        from={from}
        onChange={move.setFrom}
        words={words}
      />
      {!isOnline && (
        <Text variant="caption" tone="warning">
          {t(isKnown ? "desk.form.checkedOnDevice" : "desk.form.notChecked")}
        </Text>
      )}
      <MoveRooms
        {...{ stay, from, choices, isKnown, words }}
        firstId={initial.roomId}
        value={choice?.roomId}
        onChange={move.pickRoom}
      >
        {choice && <MovePlace stay={stay} move={move} words={words} />}
      </MoveRooms>
    </Dialog>
  );
}
