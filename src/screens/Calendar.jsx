import { useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createStore } from "zustand";
import { date as dateField } from "../../rules/fields.js";
import Button from "../components/Button";
import CalendarToolbar from "../components/calendar/CalendarToolbar";
import FreeRoomsPane from "../components/calendar/FreeRoomsPane";
import GridView from "../components/calendar/GridView";
import MonthView from "../components/calendar/MonthView";
import QueryState from "../components/QueryState";
import NoRooms from "../components/rooms/NoRooms";
import Screen from "../components/Screen";
import { useRooms } from "../lib/api/rooms";
import { useFormat } from "../lib/format";
import { firstOfMonth } from "../lib/calendar/months";
import { useToday } from "../lib/propertyTime";
import styles from "../styles/Calendar.styles";

const dateIn = (param) => dateField.safeParse(param).data;

/** Parameters: `date` opens that night's free rooms, `from` is where the calendar stands, and `view` may be "month". */
export default function Calendar({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const rooms = useRooms();
  const view = params.view === "month" ? "month" : "grid";
  const picked = dateIn(params.date);
  const start = dateIn(params.from) ?? picked ?? today;

  const grid = useRef(null);
  // A store, so that scrolling draws the toolbar again and not the grid.
  const [scrolled] = useState(() => createStore(() => 0));

  function goTo(changes) {
    navigation.setParams(changes);
    // The grid may have been scrolled away from the very date that is wanted.
    grid.current?.scrollToStart();
  }
  // The calendar stays where it is while a day is opened and closed.
  const pick = useCallback(
    (date) => navigation.setParams({ date, from: start }),
    [navigation, start],
  );

  const calendar = (
    <View style={styles.columns}>
      <View style={styles.calendar}>
        <CalendarToolbar
          {...{ view, start, scrolled }}
          onView={(name, from) => goTo({ view: name, from })}
          onGoTo={(from) => goTo({ from })}
        />
        {view === "month" ? (
          <MonthView
            month={firstOfMonth(start)}
            picked={picked}
            onPick={pick}
          />
        ) : (
          <GridView
            ref={grid}
            start={start}
            picked={picked}
            onPick={pick}
            scrolled={scrolled}
          />
        )}
      </View>
      {picked && (
        <FreeRoomsPane
          date={picked}
          onDate={(date) => goTo({ date, from: undefined })}
          onClose={() => pick(undefined)}
        />
      )}
    </View>
  );

  return (
    <Screen
      title={t("screens.Calendar")}
      subtitle={format.day(today)}
      actions={
        <Button
          kind="onDark"
          label={t("picker.today")}
          accessibilityLabel={t("desk.calendar.toToday")}
          onPress={() => goTo({ from: undefined, date: picked && today })}
        />
      }
    >
      <QueryState query={rooms}>
        {({ length }) => (length > 0 ? calendar : <NoRooms />)}
      </QueryState>
    </Screen>
  );
}
