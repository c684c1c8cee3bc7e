import { confirm, toast, toastError } from "../feedback";
import { editWrite } from "../offline/overlay";
import { useWriter } from "../offline/useWrites";
import { justMoved, whileMoving } from "./justMoved";
import { statusTaps } from "./secondTap";
import { firstFreedNight, statusQuestion } from "./statusQuestions";
import { guestLabel, savedText } from "./stayWords";
import { useUndo } from "./useUndo";

/** Gives `(status, tapY) => promise`; `tapY` is where on the screen the button was tapped, if known. */
export function useStatusMove(stay, words) {
  const { t, today } = words;
  const { save } = useWriter();
  const undo = useUndo(words);

  const writeOf = (status, releases) =>
    releases
      ? editWrite(
          stay,
          { status, release: true },
          { releasedFrom: firstFreedNight(stay, today) },
        )
      : editWrite(stay, { status });

  function announce(saved, status, tapY) {
    const done = t(`desk.moved.${status}`, { guest: guestLabel(stay, words) });
    toast(savedText(saved, done, words), {
      clearOf: tapY,
      isSaidOnce: true,
      action: { label: t("common.undo"), onPress: () => undo(saved) },
    });
  }

  return async (status, tapY) => {
    const tap = statusTaps.judge(tapY);
    if (tap === "bounce" || justMoved(stay.id)) return;
    const isRepeat = tap === "repeat";
    const question = statusQuestion(stay, status, words, { isRepeat });
    const answer = !question || (await confirm(question));
    if (!answer) return;
    const lastTapY = question ? undefined : tapY;
    statusTaps.noteMove(lastTapY);
    try {
      const write = writeOf(status, answer === "release");
      const saved = await whileMoving(stay.id, status, () => save(write));
      announce(saved, status, lastTapY);
    } catch (error) {
      toastError(error);
    }
  };
}
