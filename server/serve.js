import { issueSetupToken } from "./accounts/signUp.js";
import { buildApp } from "./app.js";

const ALL_INTERFACES = "0.0.0.0";

/** Runs the server until it is told to stop, then finishes what is in hand. */
export async function serve(settings) {
  const app = await buildApp(settings);
  const host = settings.host ?? ALL_INTERFACES;
  await app.listen({ port: settings.port, host });
  app.jobs.start();
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.once(signal, () => app.close());
  }

  const localName = host === ALL_INTERFACES ? "localhost" : host;
  const hostInUrl = localName.includes(":") ? `[${localName}]` : localName;
  const local = `http://${hostInUrl}:${app.server.address().port}`;
  const base = settings.publicUrl ?? local;
  const setupToken = await issueSetupToken(app);
  console.log(`Guesthouse is running at ${local}/app/`);
  if (setupToken) {
    console.log(
      `Create the owner's account with this one-time link:\n${base}/app/sign-up?token=${setupToken}`,
    );
  }
}
