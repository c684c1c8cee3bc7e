import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { legsOf } from "../../../rules/availability.js";
import { legOn } from "../../lib/moves/moving";
import { announceOwnBlock } from "../../lib/stay/ownBlocks";
import { useWords } from "../../lib/stay/useWords";
import { useIsWide } from "../../lib/layout";
import styles from "../../styles/inbox/OverbookedItem.styles";
import Banner from "../Banner";
import Answer from "./Answer";
import CancelAnswer from "./CancelAnswer";
import ItemCard from "./ItemCard";
import MoveAnswer from "./MoveAnswer";
import StayBox from "./StayBox";

export default function OverbookedItem({ item }) {
  const { t, format, roomName } = useWords();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const [flagged] = item.stays;
  const { date = flagged.checkIn, closures = [] } = item.details;
  const over = legOn(flagged, date);
  const isElsewhere = ({ roomId }) => roomId !== over.roomId;
  // A whole house clashes with the rooms in it.
  const sharing = item.stays
    .filter((stay) => legsOf(stay).every(isElsewhere))
    .map((stay) => legOn(stay, date).roomName);
  const message = [
    sharing.length > 0 &&
      t("desk.clash.sharing", {
        room: over.roomName,
        others: [...new Set(sharing)].join(", "),
      }),
    t("inbox.overbooked.message"),
  ];
  return (
    <ItemCard
      item={item}
      title={t("inbox.overbooked.title", {
        room: over.roomName,
        date: format.day(date),
      })}
      message={message.filter(Boolean).join(" ")}
    >
      <View style={styles.sideBySide}>
        {item.stays.map((stay) => (
          <StayBox
            key={stay.id}
            stay={stay}
            note={stay === flagged && t("inbox.overbooked.cameLater")}
            isNarrow={!isWide}
            style={styles.side}
          >
            <MoveAnswer
              item={item}
              stay={stay}
              date={date}
              kind={stay === flagged ? "primary" : "secondary"}
            />
            <CancelAnswer
              item={item}
              stay={stay}
              isNarrow={!isWide}
              kind="quiet"
            />
          </StayBox>
        ))}
      </View>
      {closures.map((closure) => (
        <Banner
          key={closure.id}
          tone="neutral"
          icon="door-closed-lock"
          title={t(
            closure.isShared
              ? "desk.clash.closure"
              : "inbox.overbooked.closure",
            {
              room: roomName(closure.roomId),
              dates: format.range(closure.from, closure.to),
            },
          )}
          message={closure.note}
          action={{
            label: t("screens.Rooms"),
            onPress: () => navigation.navigate("Rooms"),
          }}
        />
      ))}
      <Answer
        item={item}
        action="own_block"
        question={t("inbox.overbooked.askOwnBlock", { returnObjects: true })}
        label={t("inbox.overbooked.ownBlock")}
        means={t("inbox.overbooked.ownBlockMeans")}
        done={() =>
          announceOwnBlock((block) => block.reservationId === flagged.id)
        }
      />
    </ItemCard>
  );
}
