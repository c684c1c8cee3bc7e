import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useEffect, useState } from "react";
import { getSession } from "../session";
import { currentAccount } from "./account";
import KeptCurrent from "./KeptCurrent";
import { QueueContext } from "./useWrites";

export default function QueryProvider({ children }) {
  const [{ scope, queryClient, persistOptions, queue, forgetCache }] =
    useState(currentAccount);
  // However the session ends, the cache goes with it. Unsent writes stay.
  useEffect(
    () => () => {
      if (getSession()?.scope !== scope) forgetCache();
    },
    [scope, forgetCache],
  );
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      // No live event has reached a restored cache, however young it is.
      onSuccess={() => void queryClient.invalidateQueries()}
    >
      <QueueContext value={queue}>
        <KeptCurrent queue={queue} />
        {children}
      </QueueContext>
    </PersistQueryClientProvider>
  );
}
