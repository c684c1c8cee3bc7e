// Adds `desk`: a property with stand-in channels (standIns/channelDesk.js), served to the browser.
import { mock } from "node:test";
import { HOUR_MS } from "../../rules/dates.js";
import { openChannelDesk } from "../../standIns/channelDesk.js";
import { test as base, openAs } from "./test.js";

export const test = base.extend({
  /** The instant at which the desk's clock stands, if not two hours back. */
  deskTime: [undefined, { option: true }],

  // Its clock stands two hours back until a screen opens, for what is asked only after a wait.
  async desk({ page, server, deskTime }, use) {
    const now = deskTime ?? Date.now() - 2 * HOUR_MS;
    const desk = await openChannelDesk({ after: server.after, mock }, { now });
    const url = await desk.app.listen({ port: 0, host: "127.0.0.1" });
    await use({
      ...desk,
      open(path, { as = desk, keepsClock } = {}) {
        if (!keepsClock) mock.timers.reset();
        return openAs(page, { url }, as, path);
      },
    });
    mock.timers.reset();
    await page.close();
    desk.app.server.closeAllConnections();
  },
});
