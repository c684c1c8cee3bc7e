import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { announceOwnBlock } from "../../lib/desk/ownBlocks";
import { useFormat } from "../../lib/format";
import { useIsWide } from "../../lib/layout";
import styles from "../../styles/inbox/OverbookedItem.styles";
import Banner from "../Banner";
import Answer from "./Answer";
import CancelAnswer from "./CancelAnswer";
import ItemCard from "./ItemCard";
import MoveAnswer from "./MoveAnswer";
import StayBox from "./StayBox";

export default function OverbookedItem({ item }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const { date, closures = [] } = item.details;
  const [flagged] = item.stays;
  return (
    <ItemCard
      item={item}
      title={t("inbox.overbooked.title", {
        room: flagged.roomName,
        date: format.day(date ?? flagged.checkIn),
      })}
      message={t("inbox.overbooked.message")}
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
          title={t("inbox.overbooked.closure", {
            dates: format.range(closure.from, closure.to),
          })}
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
