// A lived-in guesthouse to look around in. It listens on loopback only, and nothing of it is kept.
import { PASSWORD, startServer } from "../standIns/desk.js";
import { withScope } from "../standIns/scope.js";
import { buildDemoProperty } from "./demo/property.js";

const HOST = "127.0.0.1";

// Node calls the clock that the past is played with experimental.
process.removeAllListeners("warning");

// npm passes Ctrl-C on, so it comes twice: the second must not cut the clean-up short.
const stopped = new Promise((stop) => {
  for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"])
    process.on(signal, stop);
});

async function runDemo(scope) {
  const app = await startServer(scope, {
    environment: { PORT: process.env.PORT ?? "", ALLOW_SIGN_UP: "false" },
  });
  // Idle browser connections would hold up the close.
  scope.after(() => app.server.closeAllConnections());
  await app.listen({ port: app.settings.port, host: HOST });

  console.log("Playing a year of bookings…");
  const { owner, staff } = await buildDemoProperty(scope, app);
  app.jobs.start();
  console.log(`
The demo is running at http://${HOST}:${app.server.address().port}/app/
  Owner     ${owner.email}
  Staff     ${staff.email}
  Password  ${PASSWORD}
Its channels are stand-ins on this machine. Ctrl-C stops it and deletes everything.`);
  await stopped;
}

await withScope(runDemo).catch((error) => {
  if (error.code !== "EADDRINUSE") throw error;
  console.error(`Port ${error.port} is in use. Set PORT to another.`);
  process.exitCode = 1;
});
