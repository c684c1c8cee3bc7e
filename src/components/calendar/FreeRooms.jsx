import { useState } from "react";
import { View } from "react-native";
import { addDays } from "../../../rules/dates.js";
import { LIMITS } from "../../../rules/limits.js";
import { useRooms } from "../../lib/api/rooms";
import { dayMarks } from "../../lib/calendar/dayMarks";
import {
  countFree,
  freeKindsIn,
  freeWords,
} from "../../lib/calendar/freeCounts";
import { useFreeRooms } from "../../lib/calendar/useFreeRooms";
import { useWords } from "../../lib/stay/useWords";
import { useOnline } from "../../lib/offline/online";
import { unitKind } from "../../lib/rooms/words";
import styles from "../../styles/calendar/FreeRooms.styles";
import Banner from "../Banner";
import IconButton from "../IconButton";
import QueryState from "../QueryState";
import Row from "../Row";
import Text from "../Text";
import FreeRoomRow from "./FreeRoomRow";

const USUAL_PARTY = 2;

/** The rooms for a stay that starts on `date`, the free ones first. `onBook` gets the form's parameters. */
export default function FreeRooms({ date, onDate, onBook }) {
  const words = useWords();
  const { t, format } = words;
  const isOnline = useOnline();
  const [nights, setNights] = useState(1);
  const dates = { checkIn: date, checkOut: addDays(date, nights) };
  const [guests, setGuests] = useState(USUAL_PARTY);
  const asksParty = useRooms().data?.some((room) => room.extraGuestPrice > 0);
  const adults = asksParty ? guests : undefined;
  const { offers, calendar, isComplete } = useFreeRooms(
    date,
    dates.checkOut,
    adults,
  );
  const isWaiting = !isComplete && isOnline;
  const { tone, holiday } = dayMarks(date, words);
  const counts = isComplete ? countFree(offers) : undefined;
  const hasDoubt = offers.some(({ doubtOn }) => doubtOn);
  const hasFree = counts && freeKindsIn(counts).length > 0;

  // A bed's price is for one, whatever the party.
  const book = (room) =>
    onBook({
      roomId: room.id,
      ...dates,
      ...(unitKind(room) === "room" && { adults }),
    });

  const dayButton = (icon, step) => (
    <IconButton
      icon={icon}
      label={t(`desk.calendar.${step > 0 ? "nextDay" : "previousDay"}`)}
      onPress={() => onDate(addDays(date, step))}
    />
  );
  function counter(name, count, onChange, { caption, text, most }) {
    const button = (icon, way, step, limit) => (
      <IconButton
        icon={icon}
        label={t(`desk.calendar.${way}${name}`)}
        disabled={count === limit}
        onPress={() => onChange(count + step)}
        style={styles.step}
      />
    );
    return (
      <Row gap="xs">
        <Text variant="caption" style={styles.caption}>
          {caption}
        </Text>
        {button("minus", "fewer", -1, 1)}
        <Text variant="heading" style={styles.count}>
          {text}
        </Text>
        {button("plus", "more", 1, most)}
      </Row>
    );
  }

  return (
    <View style={styles.panel}>
      <Row style={styles.days}>
        {dayButton("chevron-left", -1)}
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
        {dayButton("chevron-right", 1)}
      </Row>
      {counter("Nights", nights, setNights, {
        caption: t("desk.calendar.leaves", {
          date: format.day(dates.checkOut),
        }),
        text: format.nights(nights),
        most: LIMITS.stayNights,
      })}
      {asksParty &&
        counter("Guests", guests, setGuests, {
          caption: t("desk.calendar.pricedFor"),
          text: t("today.guests", { count: guests }),
          most: LIMITS.guests,
        })}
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
              {...{ offer, dates, adults, words }}
              isKnown={isComplete}
              onPress={() => book(offer.room)}
            />
          ))}
        </>
      )}
    </View>
  );
}
