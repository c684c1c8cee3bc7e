import { useState } from "react";
import { useRooms } from "../../lib/api/rooms";
import { canMove } from "../../lib/moves/moving";
import Button from "../Button";
import MoveDialog from "./MoveDialog";

export default function MoveButton({ stay, words: { t }, initial, ...look }) {
  const { data: rooms = [] } = useRooms();
  const [isOpen, setOpen] = useState(false);
  if (!canMove(stay, rooms)) return null;
  return (
    <>
      <Button
        kind="secondary"
        icon="swap-horizontal"
        label={t("desk.moving.action")}
        {...look}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <MoveDialog
          stay={stay}
          initial={initial}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
