import { useTranslation } from "react-i18next";
import { useChannelName } from "../api/catalogue";
import { useRooms } from "../api/rooms";
import { useFormat } from "../format";
import { useToday } from "../today";

/** All that it takes to put a stay into words. */
export function useWords() {
  const { t } = useTranslation();
  const { data: rooms } = useRooms();
  return {
    t,
    format: useFormat(),
    today: useToday(),
    channelName: useChannelName(),
    roomName: (id) => rooms?.find((room) => room.id === id)?.name,
  };
}
