import { navigator } from "../../navigation/navigator";
import { confirm, toast } from "../feedback";
import { errorText } from "../i18n";
import { undoWrite } from "../offline/overlay";
import { useWriter } from "../offline/useWrites";
import { doubtSentence } from "./doubtWords";
import { forgetMove } from "./justMoved";
import { legOn } from "../moves/moving";
import { moneySentences } from "../money/payments";
import { statusTaps } from "./secondTap";
import { guestLabel, savedText, sourceLabel } from "./stayWords";

/** Says why `stay`'s last status move stands. */
export function tellUndoRefusal(error, stay, words) {
  const { t } = words;
  const { code, details } = error;
  const reason = t(`desk.undo.refused.${code}`, {
    date: details?.date,
    room: legOn(stay, details?.date).roomName,
    channel: sourceLabel(stay, words),
    defaultValue: errorText(error),
  });
  toast(`${t("desk.undo.notDone")}\n${reason}`, {
    tone: "danger",
    action: code === "changed_elsewhere" && {
      label: t("desk.form.view"),
      onPress: () => navigator.navigate("ReservationDetail", { id: stay.id }),
    },
  });
}

const mayUndoOver = ({ doubts }, words) =>
  confirm({
    title: words.t("desk.doubt.title"),
    message: doubts.map((doubt) => doubtSentence(doubt, words)).join("\n\n"),
    confirmLabel: words.t("desk.undo.anyway"),
    cancelLabel: words.t("desk.ask.keep"),
    resistsDoubleTap: true,
  });

/**
 * Gives `(stay, money) => promise`, which takes back the status that `stay` has, and says how that went.
 * `money` is the fields that the server will put back with it, which show so while the undo waits.
 */
export function useUndo(words) {
  const { save } = useWriter();
  return async function undo(stay, money, fields) {
    try {
      const write = undoWrite(stay, fields);
      const preview = { ...write.preview, ...money };
      const saved = await save({ ...write, preview });
      forgetMove(stay.id);
      statusTaps.forget();
      const guest = guestLabel(stay, words);
      const done = [
        words.t(`desk.undo.done.${stay.status}`, { guest }),
        ...moneySentences(stay, saved, words),
      ];
      // A plain success is gone too soon to read what became of the money.
      const tone = done.length > 1 ? "info" : "success";
      toast(savedText(saved, done.join("\n"), words), { tone });
    } catch (error) {
      if (error.code !== "room_in_doubt") tellUndoRefusal(error, stay, words);
      else if (await mayUndoOver(error.details, words))
        await undo(stay, money, { despiteDoubt: true });
    }
  };
}
