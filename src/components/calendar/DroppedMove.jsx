import { useEffect } from "react";
import { useStay } from "../../lib/desk/useStays";
import { toastError } from "../../lib/feedback";
import MoveDialog from "../reservations/MoveDialog";

/** Asks to confirm a drop. A bar is only a leg, and a move needs the whole record. */
export default function DroppedMove({ id, initial, onClose }) {
  const { data: stay, error } = useStay(id);
  const failure = stay ? null : error;
  useEffect(() => {
    if (!failure) return;
    toastError(failure);
    onClose();
  }, [failure, onClose]);

  if (!stay) return null;
  return <MoveDialog stay={stay} initial={initial} onClose={onClose} />;
}
