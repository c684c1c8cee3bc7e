import { useState } from "react";
import { useResolve } from "../../lib/api/inbox";
import { doubtSentence } from "../../lib/stay/doubtWords";
import { splittingDate } from "../../lib/moves/moving";
import { legsLabel, roomLabel } from "../../lib/stay/stayWords";
import { useWords } from "../../lib/stay/useWords";
import { confirm } from "../../lib/feedback";
import { useIsWide } from "../../lib/layout";
import Button from "../Button";
import ActionButton from "../ActionButton";
import Dialog from "../Dialog";
import MoveButton from "../moves/MoveButton";
import Text from "../Text";
import ReportBox from "./ReportBox";

/** Offers the rooms that are free for the leg of a stay that clashes on `date`. */
export default function MoveAnswer({ item, stay, date, kind }) {
  const words = useWords();
  const { t, format } = words;
  const resolve = useResolve(item);
  const isWide = useIsWide();
  const [isChoosing, setChoosing] = useState(false);
  const rooms = item.details.freeRooms?.[stay.id] ?? [];
  const from = splittingDate(stay, rooms[0]?.from);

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
      <>
        <Text variant="caption" muted>
          {t("inbox.overbooked.noFreeRoom")}
        </Text>
        <MoveButton
          stay={stay}
          words={words}
          icon={null}
          {...(splittingDate(stay, date) && {
            label: t("desk.clash.movePart"),
            initial: { from: date },
          })}
        />
      </>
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
          <ReportBox report={{ ...stay, roomName: legsLabel(stay, words) }} />
          <Text muted>
            {from
              ? t("desk.clash.pickRoomFrom", { date: format.day(from) })
              : t("inbox.overbooked.pickRoom")}
          </Text>
          {rooms.map((room) => (
            <ActionButton
              key={room.id}
              kind="secondary"
              icon="bed-outline"
              label={roomLabel(
                { roomName: room.name, units: room.units },
                words,
              )}
              act={() => moveTo(room)}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}
