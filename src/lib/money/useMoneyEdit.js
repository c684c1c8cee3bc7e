import { useAction } from "../action";
import { toast, toastError } from "../feedback";
import { editWrite } from "../offline/overlay";
import { useWriter } from "../offline/useWrites";
import { moneyBefore, moneySentences } from "./payments";
import { savedText } from "../stay/stayWords";

/** Gives `(stay, edits, tapY) => promise`, which records a payment or a refund, and offers to take it back. */
export function useMoneyEdit(words) {
  const { save } = useWriter();

  async function record(stay, edits) {
    const saved = await save(editWrite(stay, edits));
    const done = moneySentences(stay, { ...stay, ...edits }, words).join("\n");
    return { saved, text: savedText(saved, done, words) };
  }

  return useAction(async (stay, edits, tapY) => {
    const before = moneyBefore(stay, edits);
    if (!before) return;
    const { saved, text } = await record(stay, edits);
    const takeBack = () =>
      record(saved, before).then((undone) => toast(undone.text), toastError);
    toast(text, {
      clearOf: tapY,
      isSaidOnce: true,
      action: { label: words.t("common.undo"), onPress: takeBack },
    });
  }).run;
}
