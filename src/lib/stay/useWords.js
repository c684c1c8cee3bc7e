import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { channelNamer, entryFinder, useCatalogue } from "../api/catalogue";
import { useRooms } from "../api/rooms";
import { useFormat } from "../format";
import { useToday } from "../propertyTime";

/** All that it takes to put a stay into words. A list asks once, and hands it to its rows. */
export function useWords() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const { data: rooms } = useRooms();
  const { data: catalogue } = useCatalogue();
  const format = useFormat();
  const today = useToday();
  return useMemo(() => {
    const roomOf = (id) => rooms?.find((room) => room.id === id);
    return {
      t,
      format,
      today,
      channelName: channelNamer(catalogue, language),
      channelOf: entryFinder(catalogue),
      roomOf,
      roomName: (id) => roomOf(id)?.name,
    };
  }, [t, language, rooms, catalogue, format, today]);
}
