import { api } from "./client";

// A slow upload, the read and 50,000 rows all fit; the usual limit would not.
const IMPORT_TIMEOUT_MS = 5 * 60_000;

/** Sends `file` to a channel, or as the owner's own list if `channelId` is null. */
export function sendFile(channelId, file, options) {
  const body = new FormData();
  for (const [name, value] of Object.entries(options)) {
    if (value === undefined) continue;
    const isObject = typeof value === "object";
    body.append(name, isObject ? JSON.stringify(value) : String(value));
  }
  body.append("file", file.content, file.name);
  const path = channelId
    ? `/channels/${channelId}/import`
    : "/reservations/import";
  return api.post(path, body, { timeoutMs: IMPORT_TIMEOUT_MS });
}

export const fetchProgress = () => api.get("/imports/progress");
