// The server sends a heartbeat every 15 seconds.
const SILENCE_LIMIT_MS = 35_000;

/** Reads server-sent events until the stream ends, fails, falls silent or is aborted. */
export async function readEvents({ server, token }, controller, onEvent) {
  let silence;
  const expectMore = () => {
    clearTimeout(silence);
    silence = setTimeout(() => controller.abort(), SILENCE_LIMIT_MS);
  };
  try {
    expectMore();
    const response = await fetch(`${server}/events`, {
      headers: { Authorization: `Bearer ${token}` },
      signal: controller.signal,
    });
    if (!response.ok) return;
    const reader = response.body.getReader();
    const decoder = new TextDecoder();
    let unfinished = "";
    for (;;) {
      const { done, value } = await reader.read();
      if (done) return;
      expectMore();
      const text = unfinished + decoder.decode(value, { stream: true });
      const blocks = text.split("\n\n");
      unfinished = blocks.pop();
      for (const block of blocks) {
        const [, name, data] = /^event: (.*)\ndata: (.*)$/.exec(block);
        onEvent(name, JSON.parse(data));
      }
    }
  } finally {
    clearTimeout(silence);
  }
}
