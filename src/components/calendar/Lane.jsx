import { memo, useEffect, useRef } from "react";
import { Pressable, View } from "react-native";
import { cellLabel } from "../../lib/calendar/cellWords";
import { cellAt } from "../../lib/calendar/gridCursor";
import styles from "../../styles/calendar/Lane.styles";
import {
  LANE_HEIGHT,
  NIGHT_WIDTH,
} from "../../styles/calendar/NightGrid.styles";
import { colors, tones } from "../../styles/theme";
import { DOUBT_ICON } from "../../styles/toneIcons";
import Icon from "../Icon";
import Text from "../Text";
import Bar from "./Bar";

const FIXED_SIZE = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

function Lane({ row, index, days, drawnNights, words, cursor, onPress }) {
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
        row.kind === "room" && styles.heading,
        row.unit && styles.namedLane,
        row.isLast && styles.lastLane,
        { top: index * LANE_HEIGHT },
      ]}
    >
      {row.cells
        .filter(({ start }) => start < drawnNights)
        .map((cell) => (
          <Pressable
            key={cell.key}
            ref={cell === current ? currentView : null}
            role="button"
            aria-label={cellLabel(cell, row, days, words)}
            tabIndex={cell === current ? 0 : -1}
            onPress={() => onPress(index, row, cell)}
            style={({ pressed, hovered }) => [
              { width: (cell.end - cell.start) * NIGHT_WIDTH },
              cell.vacancy && styles.gap,
              row.kind !== "room" && styles[cell.vacancy],
              (pressed || hovered) &&
                (cell.vacancy === "free" ? styles.hovered : styles.dimmed),
            ]}
          >
            {cell.vacancy === "doubt" && (
              <Icon name={DOUBT_ICON} size={14} color={tones.warning.solid} />
            )}
            {Boolean(row.unit) && cell.vacancy === "full" && (
              <Icon name="close" size={14} color={colors.muted} />
            )}
            {row.kind === "room" && cell.vacancy !== "doubt" && (
              <Text
                {...FIXED_SIZE}
                variant="label"
                tone={cell.left > 0 ? "success" : "danger"}
              >
                {cell.left}
              </Text>
            )}
            {!cell.vacancy && (
              <Bar
                bar={cell}
                entry={words.channelOf(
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
