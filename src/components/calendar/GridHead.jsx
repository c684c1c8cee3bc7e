import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { addDays } from "../../../rules/dates.js";
import { countFree, freeByDay, kindsIn } from "../../lib/calendar/freeCounts";
import styles from "../../styles/calendar/GridHead.styles";
import Text from "../Text";
import DateHeader from "./DateHeader";

const FIXED_SIZE = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

/** The dates, with what is free in all `rooms`, or in `topRoom` while its heading is scrolled out of sight. */
export default function GridHead({
  rooms,
  topRoom,
  knows,
  namesStyle,
  ...header
}) {
  const { t } = useTranslation();
  const { days } = header;
  const kinds = useMemo(
    () => kindsIn(countFree(rooms.map((room) => ({ room, left: 0 })))),
    [rooms],
  );
  const all = useMemo(
    () =>
      freeByDay(
        topRoom ? [topRoom] : rooms,
        days[0].date,
        addDays(days.at(-1).date, 1),
      ),
    [rooms, topRoom, days],
  );
  const free = useMemo(
    () => all.map((it, night) => (knows(days[night].date) ? it : {})),
    [all, days, knows],
  );

  return (
    <View style={styles.head}>
      <View style={[namesStyle, styles.corner]}>
        {topRoom && (
          <Text
            {...FIXED_SIZE}
            variant="label"
            numberOfLines={2}
            style={styles.topRoom}
          >
            {topRoom.name}
          </Text>
        )}
        {kinds.map((kind) => (
          <Text {...FIXED_SIZE} key={kind} variant="caption">
            {kind in all[0].counts ? t(`desk.calendar.key.${kind}`) : "\u00a0"}
          </Text>
        ))}
      </View>
      <DateHeader {...header} free={free} kinds={kinds} />
    </View>
  );
}
