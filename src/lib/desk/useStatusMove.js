import { useState } from "react";
import { confirm, toast, toastError } from "../feedback";
import { editWrite } from "../offline/overlay";
import { useWriter } from "../offline/useWrites";
import { guestLabel, sourceLabel } from "./stayWords";

// No move can be undone, so any that is not the day's routine is asked about first.
function questionFor(stay, status, today) {
  if (status === "checked_in") return stay.checkIn > today && "earlyCheckIn";
  if (status === "checked_out") return stay.checkOut > today && "earlyCheckOut";
  if (status === "no_show") return "noShow";
  return stay.source === "channel" ? "cancelChannel" : "cancel";
}

/** `moving` is the status being saved, if any. */
export function useStatusMove(stay, words) {
  const { t, format, today } = words;
  const { save } = useWriter();
  const [moving, setMoving] = useState(null);
  const guest = guestLabel(stay, words);

  const ask = (question, status) =>
    confirm({
      title: t(`desk.ask.${question}.title`),
      message: t(`desk.ask.${question}.message`, {
        guest,
        channel: sourceLabel(stay, words),
        dates: format.range(stay.checkIn, stay.checkOut),
      }),
      confirmLabel: t(`desk.move.${status}`),
      cancelLabel: t("desk.ask.keep"),
      danger: ["cancelled", "no_show"].includes(status),
    });

  async function move(status) {
    const question = questionFor(stay, status, today);
    if (question && !(await ask(question, status))) return;
    setMoving(status);
    try {
      const saved = await save(editWrite(stay, { status }));
      toast(
        t(saved.lastWriteId ? "desk.queued" : `desk.moved.${status}`, {
          guest,
        }),
      );
    } catch (error) {
      toastError(error);
    } finally {
      setMoving(null);
    }
  }

  return { move, moving };
}
