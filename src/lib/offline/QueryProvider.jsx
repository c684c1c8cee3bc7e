import { IsRestoringProvider, useIsRestoring } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useIsPainted } from "../layout";
import { getSession } from "../account/session";
import { currentAccount } from "./account";
import KeptCurrent from "./KeptCurrent";
import { QueueContext } from "./useWrites";

// The first paint has the stored stays, which come within a moment. The server is asked after it.
const OnceRestored = ({ children }) =>
  !useIsRestoring() && <PaintedFirst>{children}</PaintedFirst>;

const PaintedFirst = ({ children }) => (
  <IsRestoringProvider value={!useIsPainted()}>{children}</IsRestoringProvider>
);

export default function QueryProvider({ children }) {
  const [account] = useState(currentAccount);
  const { scope, queryClient, persistOptions, queue, forgetCache } = account;
  // The app may be closed right after a save, and next opened offline, where that room must not look free.
  useEffect(() => {
    const leaving = AppState.addEventListener("change", account.storeCacheNow);
    return () => leaving.remove();
  }, [account]);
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
      // A restored cache has missed live events, however recent it is.
      onSuccess={() => void queryClient.invalidateQueries()}
    >
      <QueueContext value={queue}>
        <OnceRestored>
          <KeptCurrent queue={queue} />
          {children}
        </OnceRestored>
      </QueueContext>
    </PersistQueryClientProvider>
  );
}
