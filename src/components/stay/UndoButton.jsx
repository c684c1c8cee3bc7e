import { addDays, laterOf } from "../../../rules/dates.js";
import { allLegsOf } from "../../../rules/moves.js";
import { useAction } from "../../lib/action";
import { useStayRecord } from "../../lib/api/reservations";
import { moneyUndone } from "../../lib/money/payments";
import { undoQuestion } from "../../lib/stay/statusQuestions";
import { useRoomNights } from "../../lib/calendar/useRoomNights";
import { tellUndoRefusal, useUndo } from "../../lib/stay/useUndo";
import { vacancyFor } from "../../lib/reservationForm/vacancy";
import { confirm } from "../../lib/feedback";
import { statusBefore } from "../../lib/offline/overlay";
import { useWrites } from "../../lib/offline/useWrites";
import { isOnline } from "../../lib/offline/online";
import Button from "../Button";

/** The first night from `from` on that `stay` gave up and cannot have back, as far as this device knows. */
function firstLostNight(stay, rooms, from) {
  const legs = allLegsOf(stay)
    .filter((leg) => leg.to > from)
    .map((leg) => ({ ...leg, from: laterOf(leg.from, from) }));
  return vacancyFor(legs, rooms, stay)?.fullOn;
}

export default function UndoButton({ stay, words }) {
  const { t, today } = words;
  const undo = useUndo(words);
  const { data: record } = useStayRecord(stay.id, false);
  const { waiting } = useWrites();
  const from = laterOf(stay.checkIn, today);
  const { rooms } = useRoomNights(
    from,
    laterOf(stay.checkOut, addDays(from, 1)),
  );

  const { run } = useAction(async () => {
    const date = !isOnline() && firstLostNight(stay, rooms, from);
    if (date) {
      return tellUndoRefusal(
        { code: "room_full", details: { date } },
        stay,
        words,
      );
    }
    const unsent = waiting.filter((it) => it.reservationId === stay.id);
    const money = moneyUndone(stay, unsent, record);
    if (await confirm(undoQuestion(stay, statusBefore(stay), money, words)))
      await undo(stay, money);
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
