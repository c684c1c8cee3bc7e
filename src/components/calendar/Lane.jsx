import { memo, useEffect, useRef } from "react";
import { Pressable, View } from "react-native";
import { useCatalogueEntry } from "../../lib/api/catalogue";
import { cellAt } from "../../lib/desk/gridCursor";
import { flagsOf, guestLabel, sourceLabel } from "../../lib/desk/stayWords";
import { useWords } from "../../lib/desk/useWords";
import styles from "../../styles/calendar/Lane.styles";
import {
  LANE_HEIGHT,
  NIGHT_WIDTH,
} from "../../styles/calendar/NightGrid.styles";
import Bar from "./Bar";

function cellLabel({ stay, closure, isFree, start }, room, days, words) {
  const { t, format } = words;
  if (closure) {
    return [
      t("desk.calendar.closed"),
      room.name,
      format.range(closure.from, closure.to),
    ];
  }
  if (!stay)
    return [
      room.name,
      days[start].label,
      t(isFree ? "desk.form.free" : "picker.full"),
    ];
  return [
    guestLabel(stay, words),
    room.name,
    format.range(stay.checkIn, stay.checkOut),
    sourceLabel(stay, words),
    t(`status.${stay.status}`),
    ...flagsOf(stay).map(({ name }) => t(`desk.flag.${name}`)),
  ];
}

function Lane({ row, index, days, cursor, onPress }) {
  const words = useWords();
  const entryOf = useCatalogueEntry();
  const current = cursor && cellAt(row, cursor.night);
  const currentView = useRef(null);
  const focusKey = cursor?.takesFocus ? current.key : null;
  useEffect(() => {
    if (focusKey !== null) currentView.current.focus();
  }, [focusKey]);

  return (
    <View
      style={[
        styles.lane,
        row.isLast && styles.lastLane,
        { top: index * LANE_HEIGHT },
      ]}
    >
      {row.cells.map((cell) => (
        <Pressable
          key={cell.key}
          ref={cell === current ? currentView : null}
          role="button"
          aria-label={cellLabel(cell, row.room, days, words).join(", ")}
          tabIndex={cell === current ? 0 : -1}
          onPress={() => onPress(index, row.room, cell)}
          style={({ pressed, hovered }) => [
            { width: (cell.end - cell.start) * NIGHT_WIDTH },
            cell.isFree === false && styles.full,
            (pressed || hovered) &&
              (cell.isFree ? styles.hovered : styles.dimmed),
          ]}
        >
          {(cell.stay || cell.closure) && (
            <Bar
              bar={cell}
              entry={entryOf(cell.stay?.channelCode)}
              words={words}
            />
          )}
        </Pressable>
      ))}
    </View>
  );
}

export default memo(Lane);
