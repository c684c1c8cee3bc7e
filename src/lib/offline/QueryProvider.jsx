import { IsRestoringProvider, useIsRestoring } from "@tanstack/react-query";
import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useEffect, useState } from "react";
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
