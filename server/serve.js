import { issueSetupToken } from "./accounts/signUp.js";
import { buildApp } from "./app.js";

const ALL_INTERFACES = "0.0.0.0";
const PATIENCE_MS = 30_000;

async function stop(app) {
  const { server } = app;
  // A connection is kept alive after its last answer, and would hold the process for a minute.
  setInterval(() => server.closeIdleConnections(), 50).unref();
  setTimeout(() => server.closeAllConnections(), PATIENCE_MS).unref();
  await app.close();
}

/** Runs the server until it is told to stop, then finishes what is in hand. */
export async function serve(settings) {
  const app = await buildApp(settings);
  const host = settings.host ?? ALL_INTERFACES;
  await app.listen({ port: settings.port, host }).catch((error) => {
    if (error.code !== "EADDRINUSE") throw error;
    throw new Error(`Port ${settings.port} is in use. Set PORT to another.`);
  });
  app.jobs.start();
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.once(signal, () => stop(app));
  }

  const localName = host === ALL_INTERFACES ? "localhost" : host;
  const hostInUrl = localName.includes(":") ? `[${localName}]` : localName;
  const local = `http://${hostInUrl}:${app.server.address().port}`;
  const base = settings.publicUrl ?? local;
  const setupToken = await issueSetupToken(app);
  const invitation = setupToken
    ? `\nCreate the owner's account with this one-time link:\n${base}/app/sign-up?token=${setupToken}`
    : "";
  console.log(`Guesthouse is running at ${local}/app/${invitation}`);
}
