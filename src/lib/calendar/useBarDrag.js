import { useEffect, useEffectEvent, useState } from "react";
import { LANE_HEIGHT } from "../../styles/calendar/NightGrid.styles";
import { onBarDrag } from "./barDrag";
import { dragOf } from "./dragMove";
import { targetIn } from "./dropTarget";

const rowAt = (y) => Math.floor(y / LANE_HEIGHT);

/**
 * Follows a bar that is dragged over `rows`, which the view in `gridRef` draws. Gives the index of the row
 * that it came from, and its `target` (see dropTarget.js). A drop calls `onDrop` with the move to propose.
 */
export function useBarDrag(gridRef, { rooms, rows, view }, onDrop) {
  const [drag, setDrag] = useState(null);
  const [index, setIndex] = useState(null);
  const targetAt = (at) => drag && rows[at] && targetIn(rows[at], drag, view);

  const start = useEffectEvent((key, y) => {
    const row = rows[rowAt(y)];
    const bar = row?.cells.find((cell) => cell.key === key);
    if (!bar) return;
    setDrag({ ...dragOf(bar, row.room, rooms, view.today), row: rowAt(y) });
  });
  const over = useEffectEvent((y) => {
    const at = y === null ? null : rowAt(y);
    setIndex(at);
    return Boolean(targetAt(at)?.initial);
  });
  const drop = useEffectEvent((y) => {
    const initial = targetAt(rowAt(y))?.initial;
    if (initial) onDrop({ id: drag.stay.id, initial });
  });

  useEffect(
    () =>
      onBarDrag(gridRef.current, {
        start,
        over,
        drop,
        end() {
          setDrag(null);
          setIndex(null);
        },
      }),
    [gridRef],
  );
  const target = targetAt(index);
  return { draggedRow: drag?.row, target: target && { ...target, index } };
}
