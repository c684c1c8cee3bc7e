import { useEffect } from "react";
import { AppState } from "react-native";
import { api } from "../api/client";
import { onNetworkChange } from "../device/network";
import { setOnline, useOnline } from "./online";

const RETRY_MS = 3000;
const PROBE_TIMEOUT_MS = 5000;

// The client records whether a call got through, so the result is not needed.
const probe = () =>
  api.get("/health", null, { timeoutMs: PROBE_TIMEOUT_MS }).catch(() => {});

/** Notices at once when the server is lost, and keeps asking until it is back. */
export function useConnectionWatch(server) {
  const online = useOnline();

  useEffect(() => {
    const stopListening = onNetworkChange(`${server}/health`, probe);
    const waking = AppState.addEventListener(
      "change",
      (state) => state === "active" && probe(),
    );
    return () => {
      stopListening();
      waking.remove();
      setOnline(true);
    };
  }, [server]);

  useEffect(() => {
    if (online) return;
    const timer = setInterval(probe, RETRY_MS);
    return () => clearInterval(timer);
  }, [online]);
}
