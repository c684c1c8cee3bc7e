import { useQuery } from "@tanstack/react-query";
import { sumBy } from "es-toolkit";
import { MINUTE_MS } from "../../../rules/dates.js";
import { api } from "./client";

function summaryOf(channels) {
  const sumOf = (task) => sumBy(channels, (it) => it[task]);
  const toClose = sumOf("toClose");
  const unmapped = channels.filter((it) => it.unmapped);
  return {
    channels,
    toClose,
    toReopen: sumOf("toReopen"),
    unmapped,
    urgent: toClose + unmapped.length,
  };
}

/** What the channels may still sell, or still keep closed. Undefined until the server has said. */
export const useOpenElsewhere = () =>
  useQuery({
    queryKey: ["openElsewhere"],
    queryFn: async () => (await api.get("/open-elsewhere")).items,
    select: summaryOf,
    // Tasks also appear when an export goes unread for too long, which sends no live event.
    refetchInterval: MINUTE_MS,
    meta: {
      topics: ["inbox", "reservations", "rooms", "closures", "channels"],
    },
  }).data;
