import { useTranslation } from "react-i18next";
import { useChannelName } from "../api/catalogue";
import { useRooms } from "../api/rooms";
import { useFormat } from "../format";
import { useToday } from "../today";

/** All that it takes to put a stay into words. */
export function useWords() {
  const { t } = useTranslation();
  const { data: rooms } = useRooms();
  const roomOf = (id) => rooms?.find((room) => room.id === id);
  return {
    t,
    format: useFormat(),
    today: useToday(),
    channelName: useChannelName(),
    roomOf,
    roomName: (id) => roomOf(id)?.name,
  };
}
