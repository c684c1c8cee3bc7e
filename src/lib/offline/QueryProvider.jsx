import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useEffect, useState } from "react";
import { currentAccount } from "./account";
import KeptCurrent from "./KeptCurrent";
import { QueueContext } from "./useWrites";

export default function QueryProvider({ children }) {
  const [{ queryClient, persistOptions, queue, closeIfSignedOut }] =
    useState(currentAccount);
  useEffect(() => closeIfSignedOut, [closeIfSignedOut]);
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
