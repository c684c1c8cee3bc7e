import { useState } from "react";
import { View } from "react-native";
import { useAction } from "../../lib/action";
import { placeText } from "../../lib/desk/history";
import {
  isAMove,
  isIn,
  legOn,
  splittingDate,
  usualStart,
} from "../../lib/desk/moving";
import {
  guestLabel,
  placeLabel,
  savedText,
  sourceLabel,
} from "../../lib/desk/stayWords";
import { useMoveChoices } from "../../lib/desk/useMoveChoices";
import { useWords } from "../../lib/desk/useWords";
import { toast } from "../../lib/feedback";
import { moveWrite } from "../../lib/offline/overlay";
import { useWriter } from "../../lib/offline/useWrites";
import { useOnline } from "../../lib/online";
import Button from "../Button";
import Dialog from "../Dialog";
import Text from "../Text";
import MoveDoubt from "./MoveDoubt";
import MoveRooms from "./MoveRooms";
import MoveStart from "./MoveStart";
import MoveUnits from "./MoveUnits";

/** `initial` may have the `roomId`, the `unit` or `unitNames`, and the date `from` to start with. */
export default function MoveDialog({ stay, initial = {}, onMoved, onClose }) {
  const words = useWords();
  const { t, format, today } = words;
  const isOnline = useOnline();
  const { save } = useWriter();
  const [start, setStart] = useState(initial.from ?? usualStart(stay, today));
  // The stay's dates may change while this is open.
  const from = splittingDate(stay, start);
  const namesIn = (roomId) =>
    isIn(stay, roomId, from) ? legOn(stay, from).unitNames : [];
  const [{ roomId, names }, setPlace] = useState({
    roomId: initial.roomId,
    names: initial.unit
      ? [initial.unit]
      : (initial.unitNames ?? namesIn(initial.roomId)),
  });
  const { choices, isKnown, refreshDoubts } = useMoveChoices(stay, from);
  const choice = choices.find((it) => it.roomId === roomId);
  const unitNames = names
    .filter(
      (name) =>
        choice?.unitNames.includes(name) && !choice.takenUnits.includes(name),
    )
    .slice(0, choice?.units);
  const isReady =
    choice && !choice.fullOn && isAMove(stay, choice, unitNames, from);

  const move = useAction(async (more) => {
    const place = {
      roomId,
      units: choice.units,
      ...(unitNames.length > 0 && { unitNames }),
    };
    const write = moveWrite(
      stay,
      { ...place, from, ...more },
      { roomName: choice.name },
    );
    const saved = await save(write).catch((error) => {
      // The doubt may be newer than the last live event.
      if (error.code === "room_in_doubt") refreshDoubts();
      throw error;
    });
    const done = t(from ? "desk.moving.doneFrom" : "desk.moving.done", {
      guest: guestLabel(stay, words),
      place: placeText(place, words),
      date: from && format.day(from),
    });
    onClose();
    toast(savedText(saved, done, words));
    await onMoved?.(saved);
  });

  return (
    <Dialog
      title={t("desk.moving.title")}
      onClose={onClose}
      actions={
        <>
          <Button
            kind="secondary"
            label={t("common.cancel")}
            onPress={onClose}
          />
          <Button
            label={t("desk.moving.confirm")}
            disabled={!isReady || Boolean(choice.doubtOn)}
            loading={move.busy}
            onPress={move.run}
          />
        </>
      }
    >
      <View>
        <Text variant="heading">{guestLabel(stay, words)}</Text>
        <Text variant="caption">{placeLabel(stay, words)}</Text>
      </View>
      <Text>
        {t(
          stay.source === "channel"
            ? "desk.moving.keepsOnChannel"
            : "desk.moving.keeps",
          {
            channel: sourceLabel(stay, words),
          },
        )}
      </Text>
      <MoveStart stay={stay} from={from} onChange={setStart} words={words} />
      {!isOnline && (
        <Text variant="caption" tone="warning">
          {t(isKnown ? "desk.form.checkedOnDevice" : "desk.form.notChecked")}
        </Text>
      )}
      <MoveRooms
        {...{ stay, from, choices, isKnown, words }}
        firstId={initial.roomId}
        value={roomId}
        onChange={(id) => setPlace({ roomId: id, names: namesIn(id) })}
      >
        {choice?.unitNames.length > 0 && !choice.fullOn && (
          <MoveUnits
            choice={choice}
            isOwnRoom={isIn(stay, roomId, from)}
            value={unitNames}
            onChange={(picked) => setPlace({ roomId, names: picked })}
            words={words}
          />
        )}
        {Boolean(choice?.doubtOn) && (
          <MoveDoubt
            choice={choice}
            onMoveAnyway={() => move.run({ despiteDoubt: true })}
            words={words}
          />
        )}
      </MoveRooms>
    </Dialog>
  );
}
