import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useIsWide } from "../../lib/layout";
import Button from "../Button";
import Dialog from "../Dialog";
import Text from "../Text";
import Answer from "./Answer";
import ReportBox from "./ReportBox";

/** Offers the rooms that are free on all of a clashing stay's nights. */
export default function MoveAnswer({ item, stay, kind }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [isChoosing, setChoosing] = useState(false);
  const rooms = item.details.freeRooms?.[stay.id] ?? [];
  if (rooms.length === 0) {
    return (
      <Text variant="caption" muted>
        {t("inbox.overbooked.noFreeRoom")}
      </Text>
    );
  }
  const label = t("inbox.overbooked.move");
  return (
    <>
      <Button
        kind={kind}
        label={isWide ? label : t("inbox.overbooked.moveShort")}
        accessibilityLabel={label}
        needsServer
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <Dialog title={label} onClose={() => setChoosing(false)}>
          <ReportBox report={stay} />
          <Text muted>{t("inbox.overbooked.pickRoom")}</Text>
          {rooms.map((room) => (
            <Answer
              key={room.id}
              item={item}
              action="move"
              fields={{ roomId: room.id, reservationId: stay.id }}
              icon="bed-outline"
              label={room.name}
              done={t("inbox.overbooked.moved", { room: room.name })}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}
