import { PassThrough } from "node:stream";
import { FOR_STAFF } from "../accounts/access.js";

// Short enough for proxies to keep the stream, and for an app to notice a dead one.
const HEARTBEAT_MS = 15_000;

export default async function liveRoutes(app) {
  const streams = new Set();
  app.addHook("preClose", async () => streams.forEach((open) => open.end()));

  // A compressor would hold events back until it had enough of them.
  const options = { config: FOR_STAFF, compress: false };
  app.get("/events", options, ({ caller }, reply) => {
    const stream = new PassThrough();
    const send = (event, data = {}) =>
      stream.writable &&
      stream.write(`event: ${event}\ndata: ${JSON.stringify(data)}\n\n`);
    const relay = ({ propertyId, ...news }) =>
      propertyId === caller.propertyId && send("change", news);
    const end = () => stream.end();
    const sessionEnded = `ended:${caller.tokenHash}`;
    const heartbeat = setInterval(() => send("heartbeat"), HEARTBEAT_MS);

    streams.add(stream);
    app.live.on("change", relay).on(sessionEnded, end);
    stream.on("close", () => {
      streams.delete(stream);
      app.live.off("change", relay).off(sessionEnded, end);
      clearInterval(heartbeat);
    });

    send("ready");
    return reply
      .type("text/event-stream")
      .header("Cache-Control", "no-store, no-transform")
      .header("X-Accel-Buffering", "no")
      .header("Connection", "close")
      .send(stream);
  });
}
