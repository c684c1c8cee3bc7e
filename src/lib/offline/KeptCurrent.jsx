import { useQuery, useQueryClient } from "@tanstack/react-query";
import { retry } from "es-toolkit";
import { useEffect } from "react";
import { useCatalogue } from "../api/catalogue";
import {
  useChannelNames,
  useDoubts,
  useEstimateDiscounts,
} from "../api/reservations";
import { useClosures, useRooms } from "../api/rooms";
import { storeApp } from "../device/appUpdates";
import { onLiveChange } from "../live/liveUpdates";
import { useOnline } from "./online";
import { onOtherTabWrite } from "./otherTabs";
import { followStays, snapshotOptions } from "./snapshotCache";
import { useWrites } from "./useWrites";

const RETRY_MS = 10_000;

/** Holds what the desk needs offline, whichever screen is open, and sends what waits. */
export default function KeptCurrent({ queue }) {
  const queryClient = useQueryClient();
  const isOnline = useOnline();
  const hasWaiting = useWrites(({ waiting }) => waiting.length > 0);

  const hasList = !useQuery(snapshotOptions).isPending;
  useRooms();
  useClosures();
  useDoubts();
  useCatalogue();
  useChannelNames();
  useEstimateDiscounts();

  // Store the app for offline use only after the list has loaded, as the line may be slow.
  useEffect(() => {
    if (hasList) storeApp();
  }, [hasList]);

  useEffect(
    () =>
      onLiveChange(({ topics, reservationIds }) => {
        if (topics.includes("reservations"))
          followStays(queryClient, reservationIds);
      }),
    [queryClient],
  );

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    // Until storage answers, nothing is known to wait, and nothing would be sent.
    retry(queue.reload, { delay: RETRY_MS, signal }).catch(() => {});
    return () => controller.abort();
  }, [queue]);

  useEffect(() => onOtherTabWrite(queue.reload), [queue]);

  useEffect(() => {
    if (!isOnline || !hasWaiting) return;
    queue.flush();
    const timer = setInterval(queue.flush, RETRY_MS);
    return () => clearInterval(timer);
  }, [queue, isOnline, hasWaiting]);

  return null;
}
