import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import Checklist from "../../components/checklist/Checklist";
import Empty from "../../components/Empty";
import Page from "../../components/Page";
import QueryState from "../../components/QueryState";
import ClosureDialog from "../../components/rooms/ClosureDialog";
import RoomCard from "../../components/rooms/RoomCard";
import RoomDialog from "../../components/rooms/RoomDialog";
import Screen from "../../components/Screen";
import { useClosures, useRooms } from "../../lib/api/rooms";
import { useScreenfulFirst } from "../../lib/layout";

const SCREENFUL = 8;

export default function Rooms() {
  const { t } = useTranslation();
  const rooms = useRooms();
  const closures = useClosures();
  const [dialog, setDialog] = useState(null);
  const drawn = useScreenfulFirst(SCREENFUL);
  const addButton = (kind) => (
    <Button
      kind={kind}
      needsServer
      icon="plus"
      label={t("rooms.add")}
      onPress={() => setDialog({ Form: RoomDialog })}
    />
  );

  const list = (allRooms, allClosures) => (
    <>
      {drawn(allRooms).map((room) => (
        <RoomCard
          key={room.id}
          room={room}
          rooms={allRooms}
          closures={allClosures.filter(({ roomId }) => roomId === room.id)}
          onEdit={() => setDialog({ Form: RoomDialog, room })}
          onCloseNights={() => setDialog({ Form: ClosureDialog, room })}
        />
      ))}
      <Checklist />
    </>
  );

  return (
    <Screen
      title={t("screens.Rooms")}
      actions={rooms.data?.length > 0 && addButton("onDark")}
    >
      <Page
        onRefresh={() => Promise.all([rooms.refetch(), closures.refetch()])}
      >
        <QueryState query={rooms}>
          {(allRooms) =>
            allRooms.length === 0 ? (
              <Empty
                icon="bed"
                title={t("rooms.emptyTitle")}
                message={t("rooms.empty")}
              >
                {addButton("primary")}
              </Empty>
            ) : (
              list(allRooms, closures.data ?? [])
            )
          }
        </QueryState>
        {closures.isError && !rooms.isError && (
          <QueryState query={closures}>{() => null}</QueryState>
        )}
      </Page>
      {dialog && (
        <dialog.Form
          room={dialog.room}
          rooms={rooms.data}
          onClose={() => setDialog(null)}
        />
      )}
    </Screen>
  );
}
