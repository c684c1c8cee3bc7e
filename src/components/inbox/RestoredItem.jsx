import { useNavigation } from "@react-navigation/native";
import { useWords } from "../../lib/stay/useWords";
import Bullets from "../Bullets";
import Button from "../Button";
import Row from "../Row";
import Text from "../Text";
import Answer from "./Answer";
import ItemCard from "./ItemCard";

const SCREENS_TO_CHECK = ["Staff", "Channels"];

/** The server's data was put back to a backup. */
export default function RestoredItem({ item }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const { backupAt, isCarried, lostStays } = item.details;
  const say = (key) =>
    t(`inbox.restored.${key}`, { time: format.instant(backupAt) });
  const lineOf = ({ guestName, guestPhone, roomName, checkIn, checkOut }) =>
    [
      guestName || t("inbox.noName"),
      roomName,
      format.briefRange(checkIn, checkOut),
      guestPhone,
    ]
      .filter(Boolean)
      .join(" · ");
  const checks = isCarried
    ? ["bookings", "members", "links"]
    : ["bookings", "oldMembers", "oldLinks"];

  return (
    <ItemCard item={item} title={say("title")} message={say("message")}>
      <Bullets lines={checks.map(say)} />
      {lostStays.length > 0 && (
        <>
          <Text variant="label">{say("lost")}</Text>
          <Bullets label={say("lost")} lines={lostStays.map(lineOf)} />
        </>
      )}
      <Row wrap>
        {SCREENS_TO_CHECK.map((screen) => (
          <Button
            key={screen}
            kind="secondary"
            label={say(`open${screen}`)}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </Row>
      <Answer
        item={item}
        action="dismiss"
        kind="primary"
        label={say("checked")}
        means={say("checkedMeans")}
      />
    </ItemCard>
  );
}
