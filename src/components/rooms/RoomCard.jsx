import { useQueryClient } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useAction } from "../../lib/action";
import { useChannelName } from "../../lib/api/catalogue";
import { previewRemoval, removeRoom } from "../../lib/api/rooms";
import { confirm, toast } from "../../lib/feedback";
import { useFormat } from "../../lib/format";
import { removalLines, unitKind } from "../../lib/rooms/words";
import Button from "../Button";
import Card from "../Card";
import IconButton from "../IconButton";
import Row from "../Row";
import Text from "../Text";
import ClosureRow from "./ClosureRow";
import RoomFacts from "./RoomFacts";

export default function RoomCard({
  room,
  rooms,
  closures,
  onEdit,
  onCloseNights,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const queryClient = useQueryClient();
  const channelName = useChannelName();
  const { name } = room;

  const remove = useAction(async () => {
    const removal = await previewRemoval(room.id);
    const question = {
      title: t("rooms.deleteTitle", { name }),
      message: t(
        removal.mappings.length > 0
          ? "rooms.deleteSoldMessage"
          : "rooms.deleteMessage",
      ),
      lines: removalLines(removal, t, channelName),
      confirmLabel: t("common.delete"),
      danger: true,
    };
    if (!(await confirm(question))) return;
    await removeRoom(room.id);
    toast(t("rooms.deleted"));
    await queryClient.invalidateQueries({ queryKey: ["rooms"] });
  });

  return (
    <Card
      label={name}
      title={name}
      subtitle={[
        room.includes?.length > 0
          ? t("rooms.house.label")
          : t(`rooms.${unitKind(room)}.count`, { count: room.units }),
        unitKind(room) !== "bed" &&
          t("rooms.guestCount", { count: room.maxGuests }),
      ].join(" · ")}
      right={
        <Text variant="heading">
          {format.money(room.basePrice)}
          <Text variant="caption">{t("rooms.perNight")}</Text>
        </Text>
      }
    >
      <RoomFacts room={room} rooms={rooms} />
      {closures.map((closure) => (
        <ClosureRow key={closure.id} room={room} closure={closure} />
      ))}
      <Row spread wrap>
        <Row wrap>
          <Button
            kind="secondary"
            needsServer
            label={t("common.edit")}
            onPress={onEdit}
          />
          <Button
            kind="secondary"
            needsServer
            label={t("rooms.close")}
            onPress={onCloseNights}
          />
        </Row>
        <IconButton
          needsServer
          icon="trash-can-outline"
          label={t("rooms.deleteNamed", { name })}
          onPress={remove.run}
        />
      </Row>
    </Card>
  );
}
