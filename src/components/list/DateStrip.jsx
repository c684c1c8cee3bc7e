import {
  createContext,
  memo,
  use,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CalendarProvider, WeekCalendar } from "react-native-calendars";
import { createStore, useStore } from "zustand";
import {
  addDays,
  earlierOf,
  laterOf,
  nightsBetween,
  weekdayOf,
} from "../../../rules/dates.js";
import { arrivalsByDay } from "../../lib/list/stayFilter";
import { onStripSwipe } from "../../lib/list/stripSwipe";
import { useKnownStays } from "../../lib/stay/useStays";
import { useFormat } from "../../lib/format";
import { useIsPainted } from "../../lib/layout";
import { useToday } from "../../lib/propertyTime";
import styles, { weekTheme } from "../../styles/list/DateStrip.styles";
import { DAY_HEIGHT } from "../../styles/list/StripDay.styles";
import { space } from "../../styles/theme";
import IconButton from "../IconButton";
import StripDay from "./StripDay";

const REACH_DAYS = 30;

// Weeks start on today's weekday, so that the coming Saturday is always in view.
const weekOf = (date, today) =>
  addDays(today, Math.floor(nightsBetween(today, date) / 7) * 7);

// The calendar passes its days nothing but a date.
const StripContext = createContext(null);

function CalendarDay({ date: { dateString: date } }) {
  const { today, first, last, week, picked, arrivals, ...shared } =
    use(StripContext);
  const offset = nightsBetween(week, date);
  const isAside = offset < 0 || offset >= 7;
  // The calendar draws eleven weeks at once. The ten out of view must not hold up a tap.
  const isDrawn = useDeferredValue(true, !isAside);
  if (!isDrawn) return null;
  return (
    <StripDay
      {...shared}
      date={date}
      arrivals={arrivals.get(date) ?? 0}
      isToday={date === today}
      isPicked={date === picked}
      startsWeek={offset % 7 === 0}
      isAside={isAside}
      disabled={date < first || date > last}
    />
  );
}

// The calendar works out a hundred weeks at each render.
const Weeks = memo(function Weeks({ width, today, shownDay, onTurn }) {
  return (
    <CalendarProvider date={shownDay} onDateChanged={onTurn}>
      <WeekCalendar
        hideDayNames
        firstDay={weekdayOf(today)}
        allowShadow={false}
        calendarWidth={width}
        calendarHeight={DAY_HEIGHT}
        dayComponent={CalendarDay}
        theme={weekTheme}
      />
    </CalendarProvider>
  );
});

/** Today and 30 days either way, a week at a time. `onPick` gets a date, or nothing for all coming. */
function DateStrip({ picked, onPick }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const known = useKnownStays();
  // The strip takes as long to render as all the rows, so it waits for the first paint.
  const isPainted = useIsPainted();
  // The calendar throws if it measures itself while hidden. A store, unlike state, removes it before it can.
  const [measured] = useState(() => createStore(() => 0));
  const width = useStore(measured);
  const [turnedTo, setTurnedTo] = useState(picked);

  const first = addDays(today, -REACH_DAYS);
  const last = addDays(today, REACH_DAYS);
  const shownDay = earlierOf(last, laterOf(first, turnedTo ?? today));
  const week = weekOf(shownDay, today);
  const arrivals = useMemo(() => arrivalsByDay(known), [known]);

  // With the day's filter cleared, the strip returns to today.
  const [wasPicked, setWasPicked] = useState(picked);
  if (picked !== wasPicked) {
    setWasPicked(picked);
    setTurnedTo(picked);
  }

  const weeks = useRef(null);
  useEffect(
    () =>
      onStripSwipe(weeks.current, (date) => {
        if (weekOf(date, today) !== week) setTurnedTo(date);
      }),
    [week, today],
  );

  const days = {
    today,
    first,
    last,
    week,
    picked,
    arrivals,
    onPick,
    t,
    format,
  };

  const arrow = (icon, label, step, edge) => (
    <IconButton
      icon={icon}
      label={label}
      disabled={week === weekOf(edge, today)}
      hitSlop={space.sm}
      style={styles.arrow}
      onPress={() => setTurnedTo(addDays(shownDay, step))}
    />
  );

  return (
    <View style={styles.strip}>
      {arrow("chevron-left", t("desk.strip.left"), -7, first)}
      <View
        ref={weeks}
        style={styles.weeks}
        onLayout={({ nativeEvent }) =>
          measured.setState(Math.floor(nativeEvent.layout.width))
        }
      >
        {isPainted && width > 0 && (
          <StripContext value={days}>
            {/* The calendar reads its width and first day only once. */}
            <Weeks
              key={`${width} ${today}`}
              {...{ width, today, shownDay }}
              onTurn={setTurnedTo}
            />
          </StripContext>
        )}
      </View>
      {arrow("chevron-right", t("desk.strip.right"), 7, last)}
    </View>
  );
}

export default memo(DateStrip);
