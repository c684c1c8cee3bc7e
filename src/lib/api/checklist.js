import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useSession } from "../account/session";
import { api } from "./client";

const KEY = ["checklist"];

// Read from the session, so that a property past its first steps makes no request.
function useIsOpen() {
  const { isOwner, property } = useSession();
  return isOwner && property.checklistClosedAt === null;
}

/** `{ items, hasStays }`, or null where there is none to show. */
export function useChecklist() {
  const isOpen = useIsOpen();
  const { data } = useQuery({
    queryKey: KEY,
    queryFn: () => api.get("/checklist"),
    enabled: isOpen,
    meta: { topics: ["rooms", "channels", "mailbox", "reservations"] },
  });
  return isOpen && data?.items.length > 0 ? data : null;
}

export function useChecklistChanges() {
  const isOpen = useIsOpen();
  const queryClient = useQueryClient();
  const refresh = () => queryClient.invalidateQueries({ queryKey: KEY });
  const mark = (step, state) =>
    api.patch("/checklist", { step, state }).then(refresh);
  return {
    skip: (step) => mark(step, "skipped"),
    close: () => api.delete("/checklist").then(refresh),
    // The test has worked even if this cannot be saved, so the step just stays.
    noteTestAlert: () => isOpen && mark("alert", "done").catch(() => {}),
  };
}
