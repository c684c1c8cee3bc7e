import { useMemo, useState } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { addDays, laterOf, nightsBetween } from "../../../rules/dates.js";
import { freeByDay, kindsIn } from "../../lib/calendar/freeCounts";
import { useRoomNights } from "../../lib/calendar/useRoomNights";
import { useWords } from "../../lib/stay/useWords";
import { firstOfMonth, weeksOf } from "../../lib/calendar/months";
import { useOnline } from "../../lib/offline/online";
import styles from "../../styles/calendar/MonthView.styles";
import { space, tones } from "../../styles/theme";
import { DOUBT_ICON, UNIT_ICONS } from "../../styles/toneIcons";
import Banner from "../Banner";
import Icon from "../Icon";
import QueryState from "../QueryState";
import Row from "../Row";
import Text from "../Text";
import HolidayList from "./HolidayList";
import MonthDay from "./MonthDay";
import WeekdayRow from "./WeekdayRow";

// From this width on, a day has room for words beside its counts.
const WORDS_FROM = 700;

/** What is free on each coming night of the month that starts on `month`. */
export default function MonthView({ month, picked, onPick }) {
  const words = useWords();
  const { t, today } = words;
  const isOnline = useOnline();
  const { bottom } = useSafeAreaInsets();
  const [isWide, setWide] = useState(false);
  const from = laterOf(month, today);
  const to = laterOf(firstOfMonth(month, 1), addDays(from, 1));
  const { rooms, calendar, isComplete, knows } = useRoomNights(from, to);
  const free = useMemo(() => freeByDay(rooms, from, to), [rooms, from, to]);

  if (!isComplete && isOnline) {
    return <QueryState query={calendar}>{() => null}</QueryState>;
  }

  const day = (date, weekday) => (
    <View key={weekday} style={[styles.slot, weekday > 0 && styles.divided]}>
      {date && (
        <MonthDay
          {...{ date, isWide, words }}
          free={knows(date) ? free[nightsBetween(from, date)] : {}}
          isPicked={date === picked}
          onPress={() => onPick(date)}
        />
      )}
    </View>
  );
  const key = (icon, tone, text) => (
    <Row key={icon} gap="xs">
      <Icon name={icon} size={16} color={tones[tone].solid} />
      <Text variant="caption">{text}</Text>
    </Row>
  );

  return (
    <ScrollView
      contentContainerStyle={[
        styles.page,
        { paddingBottom: space.md + bottom },
      ]}
    >
      {!isComplete && (
        <Banner tone="warning" message={t("desk.calendar.partialMonth")} />
      )}
      <View
        style={styles.card}
        onLayout={({ nativeEvent }) =>
          setWide(nativeEvent.layout.width >= WORDS_FROM)
        }
      >
        <WeekdayRow />
        {weeksOf(month).map((week, at) => (
          <View key={at} style={styles.week}>
            {week.map(day)}
          </View>
        ))}
      </View>
      <View style={styles.notes}>
        <HolidayList month={month} />
        <Row wrap gap="md">
          {kindsIn(free[0].counts).map((kind) =>
            key(UNIT_ICONS[kind], "success", t(`desk.calendar.key.${kind}`)),
          )}
          {free.some(({ hasDoubt }) => hasDoubt) &&
            key(DOUBT_ICON, "warning", t("desk.calendar.key.doubt"))}
        </Row>
      </View>
    </ScrollView>
  );
}
