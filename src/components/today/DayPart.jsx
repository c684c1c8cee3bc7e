import { useNavigation } from "@react-navigation/native";
import { sumBy } from "es-toolkit";
import { View } from "react-native";
import { placeText } from "../../lib/desk/cleanersText";
import Card from "../Card";
import Pill from "../Pill";
import Text from "../Text";
import GuestLine from "./GuestLine";
import RoomLine from "./RoomLine";

const DUE = { arriving: "checked_in", leaving: "checked_out" };

export function countOf(plan, part) {
  if (part === "free") return plan.freeCount;
  const items = plan[part];
  return part === "toClean" ? sumBy(items, (it) => it.units) : items.length;
}

export default function DayPart({ part, plan, day, words }) {
  const { t, format, today } = words;
  const navigation = useNavigation();

  const guest = (leg) => (
    <GuestLine
      key={leg.stay.id}
      leg={leg}
      due={day === today && DUE[part]}
      words={words}
    />
  );
  const job = (it) => (
    <RoomLine key={`${it.roomId} ${it.isTurnover}`} name={placeText(it, words)}>
      {it.isTurnover && <Pill tone="accent" label={t("today.turnover")} />}
    </RoomLine>
  );
  const freeRoom = ({ room, left, price }) => (
    <RoomLine
      key={room.id}
      name={room.name}
      onPress={() =>
        navigation.navigate("NewReservation", { roomId: room.id, checkIn: day })
      }
    >
      <Text variant="label">{format.money(price.amount)}</Text>
    </RoomLine>
  );
  const line = { toClean: job, free: freeRoom }[part] ?? guest;

  const title = t(`today.part.${part}`);
  return (
    <Card label={title} title={`${title} · ${countOf(plan, part)}`}>
      {plan[part].length > 0 ? (
        <View>{plan[part].map(line)}</View>
      ) : (
        <Text muted>{t(`today.none.${part}`)}</Text>
      )}
    </Card>
  );
}
