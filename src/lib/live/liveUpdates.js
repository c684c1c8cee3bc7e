import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useMemo, useRef, useState } from "react";
import { createStore } from "zustand";
import { refreshSession } from "../api/account";
import { useIsAwake } from "../device/awake";
import { useOnline } from "../offline/online";
import { readEvents } from "./eventStream";
import { createRefetcher, EVERYTHING } from "./refetcher";

const RECONNECT_MS = 2000;
// Behind a proxy that blocks the stream, everything is fetched again this often.
const WITHOUT_STREAM_MS = 30_000;

const lastChange = createStore(() => null);

/** Calls `listener({ topics, reservationIds })` for each change; returns the way to stop. */
export const onLiveChange = lastChange.subscribe;

/** Keeps every query current while the server can be reached. */
export function useLiveUpdates({ server, token }) {
  const queryClient = useQueryClient();
  const refetch = useMemo(() => createRefetcher(queryClient), [queryClient]);
  const online = useOnline();
  const isAwake = useIsAwake();
  const [attempt, setAttempt] = useState(0);
  const isStreaming = useRef(false);

  useEffect(() => {
    if (!online || !isAwake) return;
    const timer = setInterval(
      () => isStreaming.current || refetch([EVERYTHING]),
      WITHOUT_STREAM_MS,
    );
    return () => clearInterval(timer);
  }, [online, isAwake, refetch]);

  useEffect(() => {
    if (!online || !isAwake) return;
    const controller = new AbortController();
    let isWanted = true;
    let reconnect;
    readEvents({ server, token }, controller, (name, data) => {
      isStreaming.current = true;
      // Changes made while no stream was open were never announced.
      if (name === "ready") refetch([EVERYTHING]);
      if (name !== "change") return;
      lastChange.setState(data, true);
      refetch(data.topics);
    })
      .catch(() => {})
      .then(() => {
        if (!isWanted) return;
        isStreaming.current = false;
        // The stream cannot tell a lost server from an ended session, but an ordinary call can.
        refreshSession().catch(() => {});
        reconnect = setTimeout(() => setAttempt(attempt + 1), RECONNECT_MS);
      });
    return () => {
      isWanted = isStreaming.current = false;
      clearTimeout(reconnect);
      controller.abort();
    };
  }, [server, token, online, isAwake, attempt, refetch]);
}
