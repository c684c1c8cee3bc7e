import { heldUntil, holdsNights } from "../../../rules/availability.js";
import { addDays, laterOf } from "../../../rules/dates.js";
import { allLegsOf } from "../../../rules/moves.js";
import { useAction } from "../../lib/action";
import { undoQuestion } from "../../lib/desk/statusQuestions";
import { roomVacancy } from "../../lib/desk/stayForm";
import { useRoomNights } from "../../lib/desk/useRoomNights";
import { tellUndoRefusal, useUndo } from "../../lib/desk/useUndo";
import { confirm } from "../../lib/feedback";
import { statusBefore } from "../../lib/offline/overlay";
import { isOnline } from "../../lib/online";
import Button from "../Button";

/** The first night that `stay` gave up and cannot have back, as far as this device knows. */
function firstLostNight(stay, rooms, today) {
  const freedFrom = holdsNights(stay) ? heldUntil(stay) : stay.checkIn;
  for (const leg of allLegsOf(stay)) {
    const checkIn = laterOf(leg.from, laterOf(freedFrom, today));
    const room = rooms.find(({ id }) => id === leg.roomId);
    if (!room || checkIn >= leg.to) continue;
    const wanted = { checkIn, checkOut: leg.to, units: leg.units };
    const { fullOn } = roomVacancy(room, wanted, stay);
    if (fullOn) return fullOn;
  }
  return null;
}

export default function UndoButton({ stay, words }) {
  const { t, today } = words;
  const undo = useUndo(words);
  const from = laterOf(stay.checkIn, today);
  const { rooms } = useRoomNights(
    from,
    laterOf(stay.checkOut, addDays(from, 1)),
  );

  const { run } = useAction(async () => {
    const date = !isOnline() && firstLostNight(stay, rooms, today);
    if (date) {
      return tellUndoRefusal(
        { code: "room_full", details: { date } },
        stay,
        words,
      );
    }
    if (await confirm(undoQuestion(stay, statusBefore(stay), words)))
      await undo(stay);
  });

  return (
    <Button
      kind="secondary"
      icon="undo"
      label={t(`desk.undo.action.${stay.status}`)}
      onPress={run}
    />
  );
}
