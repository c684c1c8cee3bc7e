import { balanceOf } from "../../../rules/balance.js";
import { leftEarlyOn } from "../../../rules/status.js";
import { confirm, toast, toastError } from "../feedback";
import { editWrite } from "../offline/overlay";
import { useWriter } from "../offline/useWrites";
import { justMoved, whileMoving } from "./justMoved";
import { moneyBefore, moneySentences } from "../money/payments";
import { statusTaps } from "./secondTap";
import { firstFreedNight, statusQuestion } from "./statusQuestions";
import { guestLabel, savedText } from "./stayWords";
import { useUndo } from "./useUndo";

/** Gives `(status, tapY) => promise`; `tapY` is where on the screen the button was tapped, if known. */
export function useStatusMove(stay, words) {
  const { t, format, today } = words;
  const { save } = useWriter();
  const undo = useUndo(words);

  const writeOf = (edits) =>
    editWrite(stay, edits, {
      leftOn: leftEarlyOn({ ...stay, ...edits }, today),
      ...(edits.release && { releasedFrom: firstFreedNight(stay, today) }),
    });

  function announce(saved, edits, tapY) {
    const owed = balanceOf(saved);
    const done = [
      t(`desk.moved.${edits.status}`, { guest: guestLabel(stay, words) }),
      ...moneySentences(stay, saved, words),
      owed > 0 && t("desk.money.stillOwed", { amount: format.money(owed) }),
    ];
    const money = moneyBefore(stay, edits);
    toast(savedText(saved, done.filter(Boolean).join("\n"), words), {
      clearOf: tapY,
      isSaidOnce: true,
      action: { label: t("common.undo"), onPress: () => undo(saved, money) },
    });
  }

  return async (status, tapY) => {
    const tap = statusTaps.judge(tapY);
    if (tap === "bounce" || justMoved(stay.id)) return;
    const isRepeat = tap === "repeat";
    const question = statusQuestion(stay, status, words, { isRepeat });
    const answer = !question || (await confirm(question));
    if (!answer) return statusTaps.noteGoingBack();
    const lastTapY = question ? undefined : tapY;
    statusTaps.noteMove(lastTapY);
    try {
      const edits = { status, ...(answer !== true && answer) };
      const write = writeOf(edits);
      const saved = await whileMoving(stay.id, status, () => save(write));
      announce(saved, edits, lastTapY);
    } catch (error) {
      toastError(error);
    }
  };
}
