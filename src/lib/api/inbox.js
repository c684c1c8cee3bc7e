import { useNavigation } from "@react-navigation/native";
import {
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { toast } from "../feedback";
import { PATIENTLY } from "./channels";
import { api } from "./client";

const PAGE_SIZE = 20;

/** Open items, most urgent first; `filter` may name a `kind` or the `id` of an item or of one of its questions. */
export const useInbox = (filter) =>
  useInfiniteQuery({
    queryKey: ["inbox", "list", filter],
    queryFn: ({ pageParam }) =>
      api.get("/inbox", { ...filter, limit: PAGE_SIZE, cursor: pageParam }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.next ?? undefined,
    placeholderData: keepPreviousData,
    // Clashes and nights to close follow from these, with no write to the Inbox itself.
    meta: { topics: ["reservations", "rooms", "closures", "channels"] },
  });

/** Gives `(action, fields, done) => promise`, which says how the answer went. `done` is the text for that, or a function that says it. */
export function useResolve(item) {
  const client = useQueryClient();
  const navigation = useNavigation();
  const { t } = useTranslation();
  return async (action, fields, done = t("inbox.settled")) => {
    try {
      const path = `/inbox/${encodeURIComponent(item.id)}/resolve`;
      const {
        outcome,
        reservationIds: [id],
        layout,
        reread,
      } = await api.post(path, { action, ...fields });
      const learnt = [
        layout && t(`inbox.layout.${layout}`),
        reread > 0 && t("inbox.layout.reread", { count: reread }),
      ].filter(Boolean);
      // The toast says what was learnt, so the alert for the new booking must not replace it.
      const isSaidOnce = learnt.length > 0;
      const say = (text, look) =>
        toast([text, ...learnt].join("\n"), { ...look, isSaidOnce });
      if (outcome === "inbox")
        return say(t("inbox.oneMoreQuestion"), { tone: "warning" });
      if (typeof done === "function") return done();
      const open = () => navigation.navigate("ReservationDetail", { id });
      say(done, {
        // A plain success is gone too soon to read several lines.
        tone: isSaidOnce ? "info" : "success",
        action: id && { label: t("desk.form.view"), onPress: open },
      });
    } finally {
      // After a refusal too, which mostly means that the item is out of date.
      client.invalidateQueries({ queryKey: ["inbox"] });
    }
  };
}

export const pasteMessages = (paste) =>
  api.post("/intake/messages", paste, PATIENTLY);
