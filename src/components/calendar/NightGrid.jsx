import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from "react";
import {
  Animated,
  Platform,
  ScrollView,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { addDays, nightsOf } from "../../../rules/dates.js";
import { dayMarks } from "../../lib/calendar/dayMarks";
import { gridOf } from "../../lib/calendar/grid";
import { movedCursor } from "../../lib/calendar/gridCursor";
import { GridScroll } from "../../lib/calendar/gridScroll";
import { useBarDrag } from "../../lib/calendar/useBarDrag";
import { useWords } from "../../lib/stay/useWords";
import { useIsPainted, useIsWide } from "../../lib/layout";
import styles, {
  LANE_HEIGHT,
  NAMES_WIDTH,
  NIGHT_WIDTH,
} from "../../styles/calendar/NightGrid.styles";
import { tones } from "../../styles/theme";
import DropTarget from "./DropTarget";
import GridHead from "./GridHead";
import Lane from "./Lane";
import LaneName from "./LaneName";

// Only the lanes in view are drawn, with this many to spare on either side.
const SPARE_LANES = 6;
// The header, the toolbar and the dates are at least as high as this many lanes.
const HEAD_LANES = 3;

/**
 * The names stand outside the sideways scroll; the dates stand above both and follow it.
 * The store `scrolled` is told how many nights are out of view on the left, and `ref` has `scrollToStart`.
 */
export default function NightGrid({
  ref,
  rooms,
  ownBlocks,
  from,
  nights,
  knows,
  picked,
  onPick,
  scrolled,
  onOpen,
  onDrop,
}) {
  const words = useWords();
  const { t, format, today } = words;
  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const namesStyle = useIsWide() ? styles.wideNames : styles.names;
  const view = useMemo(() => ({ from, nights, today }), [from, nights, today]);
  const rows = useMemo(
    () => gridOf(rooms, ownBlocks, view),
    [rooms, ownBlocks, view],
  );
  const days = useMemo(
    () =>
      nightsOf(from, addDays(from, nights)).map((date) => ({
        date,
        ...dayMarks(date, { t, format }),
      })),
    [from, nights, t, format],
  );

  const [topLane, setTopLane] = useState(0);
  const [scrollX] = useState(() => new Animated.Value(0));
  const sideways = useRef(null);
  const scrollToStart = useCallback(() => {
    sideways.current.scrollTo({ x: 0, animated: false });
    scrolled.setState(0);
  }, [scrolled]);
  useEffect(scrollToStart, [from, scrollToStart]);
  useImperativeHandle(ref, () => ({ scrollToStart }), [scrollToStart]);
  const onScrollSideways = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: Platform.OS !== "web",
        // A phone lets the grid be pulled past its start.
        listener: ({ nativeEvent: { contentOffset } }) =>
          scrolled.setState(
            Math.max(0, Math.round(contentOffset.x / NIGHT_WIDTH)),
          ),
      }),
    [scrollX, scrolled],
  );
  const scroll = useMemo(() => ({ scrollX, scrolled }), [scrollX, scrolled]);

  // One cell is the grid's tab stop, and the arrow keys move it.
  const [wanted, setCursor] = useState({ row: 0, night: 1 });
  const cursor = { ...wanted, row: Math.min(wanted.row, rows.length - 1) };
  function onKeyDown(event) {
    const moved = movedCursor(rows, cursor, event.key);
    if (!moved) return;
    event.preventDefault();
    setCursor({ ...moved, takesFocus: true });
  }
  const press = useCallback(
    (index, row, cell) => {
      setCursor({ row: index, night: cell.start });
      onOpen(row, cell);
    },
    [onOpen],
  );

  const body = useRef(null);
  const { draggedRow, target } = useBarDrag(
    body,
    { rooms, rows, view },
    onDrop,
  );

  // The first paint has only what is in view.
  const isPainted = useIsPainted();
  const drawnNights = isPainted
    ? nights
    : Math.ceil((width - NAMES_WIDTH) / NIGHT_WIDTH);
  const lastLane =
    topLane + height / LANE_HEIGHT + (isPainted ? SPARE_LANES : -HEAD_LANES);
  const drawn = [...rows.entries()].filter(
    ([index]) =>
      index === cursor.row ||
      index === draggedRow ||
      (index >= topLane - SPARE_LANES && index <= lastLane),
  );
  const size = {
    width: nights * NIGHT_WIDTH,
    height: rows.length * LANE_HEIGHT,
  };

  const onScroll = ({ nativeEvent }) =>
    setTopLane(Math.round(nativeEvent.contentOffset.y / LANE_HEIGHT));
  // Find the top lane's room, whose heading may have scrolled away: "12" alone could be a bed of any dormitory.
  const topRow = rows[topLane];
  const isUnderHeading = topRow?.room.unitNames.length > 0 && !topRow.isFirst;

  return (
    <View style={styles.grid}>
      <GridHead
        {...{ rooms, knows, namesStyle, days, today, picked, scrollX, onPick }}
        drawnNights={drawnNights}
        topRoom={isUnderHeading ? topRow.room : null}
      />
      <ScrollView
        onScroll={onScroll}
        scrollEventThrottle={32}
        contentContainerStyle={{ paddingBottom: bottom }}
      >
        <View ref={body} style={styles.body}>
          <View style={[namesStyle, { height: size.height }]}>
            {drawn.map(([index, row]) => (
              <LaneName key={row.key} row={row} index={index} t={t} />
            ))}
          </View>
          <Animated.ScrollView
            horizontal
            ref={sideways}
            scrollEventThrottle={1}
            onScroll={onScrollSideways}
          >
            <View
              role="group"
              aria-label={t("desk.calendar.keys")}
              onKeyDown={onKeyDown}
              style={[styles.nights, size]}
            >
              {days.slice(0, drawnNights).map(({ date, tone }) => (
                <View
                  key={date}
                  style={[
                    styles.night,
                    tone && { backgroundColor: tones[tone].soft },
                    date === today && styles.today,
                    date === picked && styles.picked,
                  ]}
                />
              ))}
              <GridScroll value={scroll}>
                {drawn.map(([index, row]) => (
                  <Lane
                    key={row.key}
                    row={row}
                    index={index}
                    {...{ days, drawnNights, words }}
                    cursor={index === cursor.row ? cursor : null}
                    onPress={press}
                  />
                ))}
              </GridScroll>
              {target && (
                <DropTarget
                  target={target}
                  row={rows[target.index]}
                  nights={nights}
                />
              )}
            </View>
          </Animated.ScrollView>
        </View>
      </ScrollView>
    </View>
  );
}
