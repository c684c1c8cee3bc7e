import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useRooms } from "../../lib/api/rooms";
import Button from "../Button";
import Row from "../Row";
import Answer from "./Answer";
import ItemCard from "./ItemCard";
import ReportBox from "./ReportBox";

export default function UnmappedItem({ item, channel }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: rooms = [] } = useRooms();
  const { roomCode: code, count } = item.details;
  return (
    <ItemCard
      item={item}
      title={t("inbox.unmapped.title", { code })}
      message={t("inbox.unmapped.message", { channel, count })}
    >
      <ReportBox report={item.report} />
      <Row wrap>
        {rooms.map((room) => (
          <Answer
            key={room.id}
            item={item}
            action="map"
            fields={{ roomId: room.id }}
            icon="bed-outline"
            label={room.name}
            done={t("inbox.unmapped.mapped", { code, room: room.name })}
          />
        ))}
        <Button
          kind="quiet"
          icon="plus"
          label={t("inbox.unmapped.addRoom")}
          onPress={() => navigation.navigate("Rooms")}
        />
      </Row>
      <Answer
        item={item}
        action="not_a_room"
        label={t("channels.notARoom")}
        means={t("inbox.unmapped.notARoomMeans")}
        question={{
          title: t("inbox.unmapped.askNotARoom", { code }),
          message: t("inbox.unmapped.notARoomMeans"),
        }}
      />
    </ItemCard>
  );
}
