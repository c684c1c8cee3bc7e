import { backUp } from "../../server/backups/backups.js";
import { restore } from "../../server/backups/restore.js";
import { clientOf, PASSWORD, startServer } from "../../standIns/desk.js";

export const backUpDesk = ({ app }) =>
  backUp(app.sqlite, app.settings, "manual");

/**
 * Stops a desk that is on disk, runs `meanwhile`, restores each of `backups` and starts it again. The desk's shortcuts
 * then reach the new server, as the owner signed in anew. Gives that server.
 */
export async function restoreDesk(
  t,
  desk,
  backups,
  { meanwhile, password = PASSWORD } = {},
) {
  const { settings } = desk.app;
  await (desk.restarted ?? desk.app).close();
  meanwhile?.(settings);
  for (const backup of [backups].flat()) {
    desk.clock.advance(1);
    await restore(settings, backup);
  }
  const app = await startServer(t, {
    onDisk: true,
    environment: { DATA_DIR: settings.dataDir },
  });
  desk.restarted = app;
  const { token } = await clientOf(app).post("/auth/sign-in", {
    email: desk.email,
    password,
  });
  const authorization = `Bearer ${token}`;
  Object.assign(desk.app, {
    jobs: app.jobs,
    sqlite: app.sqlite,
    inject: (request) =>
      app.inject({
        ...request,
        headers: { ...request.headers, authorization },
      }),
  });
  return app;
}
