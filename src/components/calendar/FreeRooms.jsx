import { useState } from "react";
import { View } from "react-native";
import { addDays } from "../../../rules/dates.js";
import { LIMITS } from "../../../rules/limits.js";
import { dayMarks } from "../../lib/dayMarks";
import { countFree, freeKindsIn, freeWords } from "../../lib/desk/freeCounts";
import { useFreeRooms } from "../../lib/desk/useFreeRooms";
import { useWords } from "../../lib/desk/useWords";
import { useOnline } from "../../lib/online";
import styles from "../../styles/calendar/FreeRooms.styles";
import Banner from "../Banner";
import IconButton from "../IconButton";
import QueryState from "../QueryState";
import Row from "../Row";
import Text from "../Text";
import FreeRoomRow from "./FreeRoomRow";

/** The rooms for a stay that starts on `date`, the free ones first. `onBook` gets the form's parameters. */
export default function FreeRooms({ date, onDate, onBook }) {
  const words = useWords();
  const { t, format } = words;
  const isOnline = useOnline();
  const [nights, setNights] = useState(1);
  const dates = { checkIn: date, checkOut: addDays(date, nights) };
  const { offers, calendar, isComplete } = useFreeRooms(date, dates.checkOut);
  const isWaiting = !isComplete && isOnline;
  const { tone, holiday } = dayMarks(date, words);
  const counts = isComplete ? countFree(offers) : undefined;
  const hasDoubt = offers.some(({ doubtOn }) => doubtOn);
  const hasFree = counts && freeKindsIn(counts).length > 0;

  const dayButton = (direction, step) => (
    <IconButton
      icon={`chevron-${direction}`}
      label={t(`desk.calendar.${step > 0 ? "nextDay" : "previousDay"}`)}
      onPress={() => onDate(addDays(date, step))}
    />
  );
  const nightsButton = (step, limit) => (
    <IconButton
      icon={step > 0 ? "plus" : "minus"}
      label={t(`desk.calendar.${step > 0 ? "moreNights" : "fewerNights"}`)}
      disabled={nights === limit}
      onPress={() => setNights(nights + step)}
      style={styles.step}
    />
  );

  return (
    <View style={styles.panel}>
      <Row style={styles.days}>
        {dayButton("left", -1)}
        <View style={styles.day}>
          <Text variant="heading" tone={tone}>
            {format.day(date)}
          </Text>
          {holiday && (
            <Text variant="caption" tone={tone} numberOfLines={1}>
              {holiday.name}
            </Text>
          )}
        </View>
        {dayButton("right", 1)}
      </Row>
      <Row gap="xs">
        <Text variant="caption" style={styles.checkOut}>
          {t("desk.calendar.leaves", { date: format.day(dates.checkOut) })}
        </Text>
        {nightsButton(-1, 1)}
        <Text variant="heading" style={styles.nights}>
          {format.nights(nights)}
        </Text>
        {nightsButton(1, LIMITS.stayNights)}
      </Row>
      {isWaiting ? (
        <QueryState query={calendar}>{() => null}</QueryState>
      ) : (
        <>
          {isComplete ? (
            <Text
              variant="heading"
              aria-live="polite"
              tone={hasFree ? "success" : hasDoubt ? "warning" : "danger"}
            >
              {freeWords({ counts, hasDoubt }, t)}
            </Text>
          ) : (
            <Banner tone="warning" message={t("desk.calendar.partial")} />
          )}
          {offers.map((offer) => (
            <FreeRoomRow
              key={offer.room.id}
              {...{ offer, dates, words }}
              isKnown={isComplete}
              onPress={() => onBook({ roomId: offer.room.id, ...dates })}
            />
          ))}
        </>
      )}
    </View>
  );
}
