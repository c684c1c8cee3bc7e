import { clamp, range } from "es-toolkit";
import { memo, useLayoutEffect, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { addDays, nightsBetween } from "../../../rules/dates.js";
import { arrivalsByDay } from "../../lib/desk/stayFilter";
import { useKnownStays } from "../../lib/desk/useStays";
import { useFormat } from "../../lib/format";
import { useIsPainted } from "../../lib/layout";
import { useToday } from "../../lib/today";
import styles from "../../styles/reservations/DateStrip.styles";
import { space } from "../../styles/theme";
import IconButton from "../IconButton";
import StripDay from "./StripDay";

const REACH_DAYS = 30;

// Weeks are counted from today, so that the coming Saturday is always in view.
const FIRST_WEEK = Math.floor(-REACH_DAYS / 7);
const LAST_WEEK = Math.floor(REACH_DAYS / 7);
const WEEKS = range(FIRST_WEEK, LAST_WEEK + 1);

const weekOf = (date, today) =>
  clamp(Math.floor(nightsBetween(today, date) / 7), FIRST_WEEK, LAST_WEEK);

/** Today and 30 days either way, a week at a time. `onPick` gets a date, or nothing for all coming. */
function DateStrip({ picked, onPick }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const known = useKnownStays();
  const arrivals = useMemo(() => arrivalsByDay(known), [known]);
  const [width, setWidth] = useState(0);

  const pickedWeek = picked ? weekOf(picked, today) : 0;
  const [week, setWeek] = useState(pickedWeek);
  // With the day's filter cleared, the strip returns to today.
  const [wasPicked, setWasPicked] = useState(picked);
  if (picked !== wasPicked) {
    setWasPicked(picked);
    setWeek(pickedWeek);
  }

  const scroller = useRef(null);
  const swipedTo = useRef(null);
  const scrollToWeek = () =>
    scroller.current?.scrollTo({
      x: (week - FIRST_WEEK) * width,
      animated: false,
    });
  useLayoutEffect(() => {
    // A swipe finds its own way to the week's edge.
    const { current } = swipedTo;
    if (current?.week !== week || current.width !== width) scrollToWeek();
    if (width === 0) swipedTo.current = null;
  });
  function followSwipe({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    // The strip is being hidden or resized.
    if (Math.abs(layoutMeasurement.width - width) > 1) return;
    const inView = FIRST_WEEK + Math.round(contentOffset.x / width);
    swipedTo.current = { week: clamp(inView, FIRST_WEEK, LAST_WEEK), width };
    setWeek(swipedTo.current.week);
  }

  const weeksAround = useIsPainted() ? 1 : 0;
  const daysOf = (each) =>
    range(each * 7, each * 7 + 7).map((offset) => {
      const date = addDays(today, offset);
      return (
        <StripDay
          key={date}
          {...{ date, t, format, onPick }}
          arrivals={arrivals.get(date) ?? 0}
          isToday={offset === 0}
          isPicked={date === picked}
          startsWeek={offset % 7 === 0}
          isAside={each !== week}
          disabled={Math.abs(offset) > REACH_DAYS}
        />
      );
    });

  const arrow = (icon, label, step, edge) => (
    <IconButton
      icon={icon}
      label={label}
      disabled={week === edge}
      hitSlop={space.sm}
      style={styles.arrow}
      onPress={() => setWeek(week + step)}
    />
  );

  return (
    <View style={styles.strip}>
      {arrow("chevron-left", t("desk.strip.left"), -1, FIRST_WEEK)}
      <View
        style={styles.weeks}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <ScrollView
            ref={scroller}
            horizontal
            pagingEnabled
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={32}
            onScroll={followSwipe}
            // A phone cannot scroll until it has measured the weeks.
            onContentSizeChange={scrollToWeek}
          >
            {WEEKS.map((each) => (
              <View key={each} style={[styles.week, { width }]}>
                {Math.abs(each - week) <= weeksAround && daysOf(each)}
              </View>
            ))}
          </ScrollView>
        )}
      </View>
      {arrow("chevron-right", t("desk.strip.right"), 1, LAST_WEEK)}
    </View>
  );
}

export default memo(DateStrip);
