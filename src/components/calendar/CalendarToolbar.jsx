import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { addDays } from "../../../rules/dates.js";
import { useFormat } from "../../lib/format";
import { useIsWide } from "../../lib/layout";
import { firstOfMonth } from "../../lib/calendar/months";
import styles from "../../styles/calendar/CalendarToolbar.styles";
import Chip from "../Chip";
import Dialog from "../Dialog";
import MonthPicker from "../fields/MonthPicker";
import Icon from "../Icon";
import IconButton from "../IconButton";
import Text from "../Text";
import Touchable from "../Touchable";

const VIEWS = ["grid", "month"];

/** Its title and arrows go by the first date in view: `start` plus the nights that the grid has `scrolled`. */
export default function CalendarToolbar({
  view,
  start,
  scrolled,
  onView,
  onGoTo,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const count = useIsWide() ? 14 : 7;
  const [isPicking, setPicking] = useState(false);
  const nights = useStore(scrolled);
  const date = view === "grid" ? addDays(start, nights) : start;
  const goTo = t("desk.calendar.goTo");

  function arrow(icon, sign) {
    const [label, to] =
      view === "month"
        ? [
            t(sign > 0 ? "picker.nextMonth" : "picker.previousMonth"),
            firstOfMonth(date, sign),
          ]
        : [
            t(`desk.calendar.${sign > 0 ? "later" : "earlier"}`, { count }),
            addDays(date, sign * count),
          ];
    return <IconButton icon={icon} label={label} onPress={() => onGoTo(to)} />;
  }

  return (
    <View style={styles.toolbar}>
      {arrow("chevron-left", -1)}
      <Touchable
        label={`${goTo}: ${format.month(date)}`}
        onPress={() => setPicking(true)}
        style={styles.month}
      >
        <Text variant="heading" style={styles.monthName}>
          {format.month(date)}
        </Text>
        <Icon name="menu-down" size={18} />
      </Touchable>
      {arrow("chevron-right", 1)}
      <View
        role="radiogroup"
        aria-label={t("desk.calendar.view.label")}
        style={styles.views}
      >
        {VIEWS.map((name) => (
          <Chip
            key={name}
            role="radio"
            label={t(`desk.calendar.view.${name}`)}
            selected={name === view}
            onPress={() => onView(name, date)}
          />
        ))}
      </View>
      {isPicking && (
        <Dialog dark title={goTo} onClose={() => setPicking(false)}>
          <MonthPicker
            from={date}
            onPick={(picked) => {
              setPicking(false);
              onGoTo(picked);
            }}
          />
        </Dialog>
      )}
    </View>
  );
}
