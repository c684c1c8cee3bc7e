import { useNavigation } from "@react-navigation/native";
import { sumBy } from "es-toolkit";
import { View } from "react-native";
import { addDays } from "../../../rules/dates.js";
import { placeText } from "../../lib/today/cleanersText";
import {
  countFree,
  freeKindsIn,
  freeWords,
} from "../../lib/calendar/freeCounts";
import { useScreenfulFirst } from "../../lib/layout";
import styles from "../../styles/today/DayPart.styles";
import FreeRoomRow from "../calendar/FreeRoomRow";
import Card from "../Card";
import Pill from "../Pill";
import Row from "../Row";
import Text from "../Text";
import GuestLine from "./GuestLine";

const SCREENFUL = 14;
const DUE = { arriving: "checked_in", leaving: "checked_out" };

/** Free rooms and free beds are counted apart: "3+12". */
export function countOf(plan, part) {
  const items = plan[part];
  if (part === "toClean") return sumBy(items, ({ units }) => units);
  if (part !== "free") return items.length;
  const counts = countFree(items);
  return (
    freeKindsIn(counts)
      .map((kind) => counts[kind])
      .join("+") || 0
  );
}

export default function DayPart({ part, plan, day, words }) {
  const { t, today } = words;
  const navigation = useNavigation();
  const items = plan[part];
  const drawn = useScreenfulFirst(SCREENFUL);
  const dates = { checkIn: day, checkOut: addDays(day, 1) };

  const guest = (leg) => (
    <GuestLine
      key={leg.stay.id}
      leg={leg}
      due={day === today && DUE[part]}
      words={words}
    />
  );
  const job = (it) => (
    <Row key={`${it.roomId} ${it.isTurnover}`} testID="job" style={styles.job}>
      <Text variant="heading" style={styles.place}>
        {placeText(it, words)}
      </Text>
      {it.isTurnover && <Pill soft tone="accent" label={t("today.turnover")} />}
    </Row>
  );
  const freeRoom = (offer) => (
    <FreeRoomRow
      key={offer.room.id}
      {...{ offer, dates, words }}
      isKnown={plan.isComplete}
      onPress={() =>
        navigation.navigate("NewReservation", {
          roomId: offer.room.id,
          ...dates,
        })
      }
    />
  );
  const isFree = part === "free";
  const line = { toClean: job, free: freeRoom }[part] ?? guest;
  const count = isFree
    ? freeWords({ counts: countFree(items) }, t)
    : countOf(plan, part);

  const title = t(`today.part.${part}`);
  return (
    <Card
      label={title}
      title={title}
      right={
        items.length > 0 && (
          <Text variant="label" muted>
            {count}
          </Text>
        )
      }
    >
      {items.length > 0 ? (
        <View style={isFree && styles.offers}>{drawn(items).map(line)}</View>
      ) : (
        <Text muted>{t(`today.none.${part}`)}</Text>
      )}
    </Card>
  );
}
