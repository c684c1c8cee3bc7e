// Each test gets the real server on loopback, with a database of its own.
import { test as base, expect } from "@playwright/test";
import { addOwner, startServer } from "../../standIns/desk.js";

export { expect };

/** Opens `path` under /app/ as the account behind `client`, without the sign-in screen. */
export async function openAs(page, server, client, path = "") {
  const account = await client.get("/auth/me");
  const session = { server: server.url, token: client.token, ...account };
  await page.goto(`${server.url}/health`);
  await page.evaluate(
    (text) => localStorage.setItem("guesthouse.session", text),
    JSON.stringify(session),
  );
  await page.goto(`${server.url}/app/${path}`);
}

/** Opens a screen by its name in the menu, which a narrow window keeps behind a button. */
export async function goTo(page, name) {
  if (page.viewportSize().width < 768) {
    await page.getByRole("button", { name: /^(Open menu|메뉴 열기)/ }).click();
  }
  await page
    .getByRole("navigation")
    .getByRole("button", { name: new RegExp(`^${name}`) })
    .click();
}

export const test = base.extend({
  /** The server's settings, by their names in the environment. */
  environment: [{}, { option: true }],

  async server({ environment }, use) {
    const cleanUps = [];
    const after = (cleanUp) => cleanUps.unshift(cleanUp);
    const app = await startServer({ after }, { environment });
    const url = await app.listen({ port: 0, host: "127.0.0.1" });
    app.jobs.start();
    await use({ app, url, after });
    // The browser outlives the server, and its spare connections would hold the close up.
    app.server.on("connection", (socket) => socket.destroy());
    app.server.closeAllConnections();
    for (const cleanUp of cleanUps) await cleanUp();
  },

  owner: async ({ server }, use) =>
    use(await addOwner(server.app, { email: "owner@example.com" })),

  open: ({ page, server, owner }, use) =>
    use((path, { as = owner } = {}) => openAs(page, server, as, path)),

  // Every journey also shows that nothing throws and that no other host is called.
  async context({ context, server }, use) {
    const faults = [];
    context.on("weberror", (thrown) => faults.push(thrown.error().stack));
    context.on("request", (request) => {
      const { protocol, hostname } = new URL(request.url());
      if (
        protocol.startsWith("http") &&
        hostname !== new URL(server.url).hostname
      ) {
        faults.push(`Called ${hostname}`);
      }
    });
    await use(context);
    expect(faults).toEqual([]);
  },
});
