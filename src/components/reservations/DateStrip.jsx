import { memo, useEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CalendarProvider, WeekCalendar } from "react-native-calendars";
import {
  addDays,
  earlierOf,
  laterOf,
  weekdayOf,
} from "../../../rules/dates.js";
import { useCalendarLocale } from "../../lib/calendarLocale";
import { arrivalsByDay } from "../../lib/desk/stayFilter";
import { StripContext } from "../../lib/desk/stripContext";
import { onStripSwipe } from "../../lib/desk/stripSwipe";
import { useKnownStays } from "../../lib/desk/useStays";
import { useFormat } from "../../lib/format";
import { useToday } from "../../lib/today";
import styles, { weekTheme } from "../../styles/reservations/DateStrip.styles";
import { DAY_HEIGHT } from "../../styles/reservations/StripDay.styles";
import Chip from "../Chip";
import IconButton from "../IconButton";
import Text from "../Text";
import StripDay from "./StripDay";

const REACH_DAYS = 30;

const weekOf = (date) => addDays(date, -weekdayOf(date));

function rangeLabel({ from, to }, t, format) {
  if (!to) return t("desk.strip.from", { date: format.shortDay(from) });
  if (!from) return t("desk.strip.until", { date: format.shortDay(to) });
  return from === to
    ? format.day(from)
    : `${format.shortDay(from)} – ${format.shortDay(to)}`;
}

/** Today and 30 days either way, a week at a time. `onPick` gets a date, or nothing for all coming. */
function DateStrip({ from, to, onPick }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const known = useKnownStays();
  const locale = useCalendarLocale();
  const [width, setWidth] = useState(0);
  const [turnedTo, setTurnedTo] = useState(from === to ? from : null);

  const first = addDays(today, -REACH_DAYS);
  const last = addDays(today, REACH_DAYS);
  const shownDay = earlierOf(last, laterOf(first, turnedTo ?? today));
  const week = weekOf(shownDay);
  const picked = from === to ? from : undefined;
  const arrivals = useMemo(() => arrivalsByDay(known), [known]);

  const weeks = useRef(null);
  useEffect(
    () =>
      onStripSwipe(weeks.current, (date) => {
        if (weekOf(date) !== week) setTurnedTo(date);
      }),
    [week],
  );

  function pick(date) {
    if (date) setTurnedTo(date);
    onPick(date);
  }
  const days = {
    today,
    first,
    last,
    week,
    picked,
    arrivals,
    pick,
    t,
    format,
  };

  function showAllComing() {
    setTurnedTo(null);
    onPick(undefined);
  }

  const arrow = (direction, step, edge) => (
    <IconButton
      icon={`chevron-${direction}`}
      label={t(`desk.strip.${direction}`)}
      disabled={week === weekOf(edge)}
      onPress={() => setTurnedTo(addDays(shownDay, step))}
    />
  );

  return (
    <View style={styles.card}>
      <View style={styles.head}>
        <View style={styles.title}>
          {from || to ? (
            <Chip
              selected
              role="button"
              icon="close"
              label={rangeLabel({ from, to }, t, format)}
              onPress={showAllComing}
            />
          ) : (
            <Text variant="heading" style={styles.month}>
              {format.month(shownDay)}
            </Text>
          )}
        </View>
        {arrow("left", -7, first)}
        {arrow("right", 7, last)}
      </View>
      <View
        ref={weeks}
        style={styles.weeks}
        onLayout={({ nativeEvent }) =>
          setWidth(Math.floor(nativeEvent.layout.width))
        }
      >
        {width > 0 && (
          <StripContext value={days}>
            {/* The calendar reads its width and language only once. */}
            <CalendarProvider
              key={`${width} ${locale.key}`}
              date={shownDay}
              onDateChanged={setTurnedTo}
            >
              <WeekCalendar
                hideDayNames
                allowShadow={false}
                calendarWidth={width}
                calendarHeight={DAY_HEIGHT}
                dayComponent={StripDay}
                theme={weekTheme}
              />
            </CalendarProvider>
          </StripContext>
        )}
      </View>
    </View>
  );
}

export default memo(DateStrip);
