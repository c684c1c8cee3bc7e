import { useQuery, useQueryClient } from "@tanstack/react-query";
import { PATIENTLY } from "./channels";
import { api } from "./client";

const FORWARDING = ["mailbox", "forwarding"];
const MAILBOX = ["mailbox", "account"];

export const useForwarding = () =>
  useQuery({ queryKey: FORWARDING, queryFn: () => api.get("/forwarding") });

export const useMailbox = () =>
  useQuery({ queryKey: MAILBOX, queryFn: () => api.get("/mailbox") });

export const testMailbox = (account) =>
  api.post("/mailbox/test", account, PATIENTLY);

export function useMessageWrites() {
  const client = useQueryClient();
  const refresh = () => client.invalidateQueries({ queryKey: ["mailbox"] });
  return {
    renewForwarding: () => api.post("/forwarding/renew").then(refresh),
    saveMailbox: (account) =>
      api.put("/mailbox", account, PATIENTLY).then(refresh),
    removeMailbox: () => api.delete("/mailbox").then(refresh),
  };
}
