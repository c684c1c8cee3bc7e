import { useIsRestoring } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useState } from "react";
import { currentAccount } from "./account";
import KeptCurrent from "./KeptCurrent";
import { QueueContext } from "./useWrites";

// The first draw has the stored stays, which come within a moment.
const OnceRestored = ({ children }) => (useIsRestoring() ? null : children);

export default function QueryProvider({ children }) {
  const [{ queryClient, persistOptions, queue }] = useState(currentAccount);
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={persistOptions}
      // No live event has reached a restored cache, however young it is.
      onSuccess={() => void queryClient.invalidateQueries()}
    >
      <QueueContext value={queue}>
        <KeptCurrent queue={queue} />
        <OnceRestored>{children}</OnceRestored>
      </QueueContext>
    </PersistQueryClientProvider>
  );
}
