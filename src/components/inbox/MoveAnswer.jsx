import { useState } from "react";
import { useResolve } from "../../lib/api/inbox";
import { doubtSentence } from "../../lib/desk/doubtWords";
import { useWords } from "../../lib/desk/useWords";
import { confirm } from "../../lib/feedback";
import { useIsWide } from "../../lib/layout";
import Button from "../Button";
import ActionButton from "../channels/ActionButton";
import Dialog from "../Dialog";
import Text from "../Text";
import ReportBox from "./ReportBox";

/** Offers the rooms that are free on all of a clashing stay's nights. */
export default function MoveAnswer({ item, stay, kind }) {
  const words = useWords();
  const { t } = words;
  const resolve = useResolve(item);
  const isWide = useIsWide();
  const [isChoosing, setChoosing] = useState(false);
  const rooms = item.details.freeRooms?.[stay.id] ?? [];

  async function moveTo({ id: roomId, name: room }) {
    const fields = { roomId, reservationId: stay.id };
    const done = t("inbox.overbooked.moved", { room });
    try {
      await resolve("move", fields, done);
    } catch (error) {
      if (error.code !== "room_in_doubt") throw error;
      const agreed = await confirm({
        title: t("desk.doubt.title"),
        message: error.details.doubts
          .map((doubt) => `${room} · ${doubtSentence(doubt, words)}`)
          .join("\n\n"),
        confirmLabel: t("inbox.overbooked.moveAnyway"),
        cancelLabel: t("common.back"),
      });
      if (agreed)
        await resolve("move", { ...fields, despiteDoubt: true }, done);
    }
  }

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
            <ActionButton
              key={room.id}
              kind="secondary"
              icon="bed-outline"
              label={room.name}
              act={() => moveTo(room)}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}
