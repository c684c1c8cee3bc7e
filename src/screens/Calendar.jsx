import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { addDays, isDate } from "../../rules/dates.js";
import Banner from "../components/Banner";
import Button from "../components/Button";
import DroppedMove from "../components/calendar/DroppedMove";
import NightGrid from "../components/calendar/NightGrid";
import DateField from "../components/fields/DateField";
import IconButton from "../components/IconButton";
import QueryState from "../components/QueryState";
import NoRooms from "../components/reservations/NoRooms";
import Screen from "../components/Screen";
import { useOwnBlocks } from "../lib/api/ownBlocks";
import { useOpenCell } from "../lib/desk/useOpenCell";
import { useRoomNights } from "../lib/desk/useRoomNights";
import { useFormat } from "../lib/format";
import { useIsWide } from "../lib/layout";
import { useOnline } from "../lib/online";
import { useToday } from "../lib/today";
import styles from "../styles/Calendar.styles";

const NIGHTS = 35;
const NO_BLOCKS = [];

export default function Calendar({ navigation, route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const isOnline = useOnline();
  const step = useIsWide() ? 14 : 7;
  const date = isDate(route.params?.date) ? route.params.date : today;
  // The night before shows who leaves on that morning.
  const from = addDays(date, -1);
  const { rooms, roomsQuery, calendar, isComplete } = useRoomNights(
    from,
    addDays(from, NIGHTS),
  );
  const { data: ownBlocks = NO_BLOCKS } = useOwnBlocks();
  const goTo = (to) => navigation.setParams({ date: to });
  const open = useOpenCell(from);
  const [dropped, setDropped] = useState(null);

  function body() {
    if (rooms.length === 0) return <NoRooms />;
    // Nights that are not known yet would look free.
    if (!isComplete && isOnline) {
      return <QueryState query={calendar}>{() => null}</QueryState>;
    }
    return (
      <>
        {!isComplete && (
          <View style={styles.note}>
            <Banner tone="warning" message={t("desk.calendar.partial")} />
          </View>
        )}
        <NightGrid
          rooms={rooms}
          ownBlocks={ownBlocks}
          from={from}
          nights={NIGHTS}
          onOpen={open}
          onDrop={setDropped}
        />
      </>
    );
  }

  return (
    <Screen
      title={t("screens.Calendar")}
      subtitle={format.month(date)}
      actions={
        <Button
          kind="onDark"
          label={t("picker.today")}
          onPress={() => goTo(undefined)}
        />
      }
    >
      <View style={styles.toolbar}>
        <IconButton
          icon="chevron-left"
          label={t("desk.calendar.earlier", { count: step })}
          onPress={() => goTo(addDays(date, -step))}
        />
        <View style={styles.date}>
          <DateField
            label={t("desk.calendar.goTo")}
            value={date}
            onChange={goTo}
          />
        </View>
        <IconButton
          icon="chevron-right"
          label={t("desk.calendar.later", { count: step })}
          onPress={() => goTo(addDays(date, step))}
        />
      </View>
      <QueryState query={roomsQuery}>{body}</QueryState>
      {dropped && <DroppedMove {...dropped} onClose={() => setDropped(null)} />}
    </Screen>
  );
}
