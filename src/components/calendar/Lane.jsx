import { memo, useEffect, useRef } from "react";
import { Pressable, View } from "react-native";
import { useCatalogueEntry } from "../../lib/api/catalogue";
import { channelLabel } from "../../lib/desk/doubtWords";
import { cellAt } from "../../lib/desk/gridCursor";
import { flagsOf, guestLabel, sourceLabel } from "../../lib/desk/stayWords";
import { useWords } from "../../lib/desk/useWords";
import styles from "../../styles/calendar/Lane.styles";
import {
  LANE_HEIGHT,
  NIGHT_WIDTH,
} from "../../styles/calendar/NightGrid.styles";
import { tones } from "../../styles/theme";
import { DOUBT_ICON } from "../../styles/toneIcons";
import Icon from "../Icon";
import Bar from "./Bar";

function cellLabel(cell, room, days, words) {
  const { t, format } = words;
  const { stay, closure, doubt, block, vacancy, start } = cell;
  if (vacancy)
    return [room.name, days[start].label, t(`desk.calendar.night.${vacancy}`)];
  const nightsOf = ({ from, to }) => [room.name, format.range(from, to)];
  if (closure) return [t("desk.calendar.closed"), ...nightsOf(closure)];
  if (doubt || block) {
    return [
      t(doubt ? "desk.doubt.label" : "desk.ownBlock.label"),
      ...nightsOf(doubt ?? block),
      channelLabel(doubt ?? block, words),
    ];
  }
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
            styles[cell.vacancy],
            (pressed || hovered) &&
              (cell.vacancy === "free" ? styles.hovered : styles.dimmed),
          ]}
        >
          {cell.vacancy === "doubt" && (
            <Icon name={DOUBT_ICON} size={14} color={tones.warning.solid} />
          )}
          {!cell.vacancy && (
            <Bar
              bar={cell}
              entry={entryOf(
                (cell.stay ?? cell.doubt ?? cell.block)?.channelCode,
              )}
              words={words}
            />
          )}
        </Pressable>
      ))}
    </View>
  );
}

export default memo(Lane);
