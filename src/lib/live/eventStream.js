import { withTimeout } from "es-toolkit";
import { createParser } from "eventsource-parser";

// The server sends a heartbeat every 15 seconds.
const SILENCE_LIMIT_MS = 35_000;

// On iOS an abort may never end a wait, so each one has a timer of its own.
const unlessSilent = (wait) => withTimeout(wait, SILENCE_LIMIT_MS);

/** Reads server-sent events until the stream ends, fails, falls silent or is aborted. */
export async function readEvents({ server, token }, controller, onEvent) {
  const { signal } = controller;
  const headers = { Authorization: `Bearer ${token}` };
  const decoder = new TextDecoder();
  const parser = createParser({
    onEvent: ({ event, data }) => onEvent(event, JSON.parse(data)),
  });
  try {
    const response = await unlessSilent(() =>
      fetch(`${server}/events`, { headers, signal }),
    );
    if (!response.ok) return;
    const reader = response.body.getReader();
    for (;;) {
      const { done, value } = await unlessSilent(() => reader.read());
      if (done || signal.aborted) return;
      parser.feed(decoder.decode(value, { stream: true }));
    }
  } finally {
    controller.abort();
  }
}
