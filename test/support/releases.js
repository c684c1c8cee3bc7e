// Each folder of the fixtures is a made-up property as a released format stored it.
import fs from "node:fs";
import path from "node:path";
import { clientOf, PASSWORD, startServer } from "../../standIns/desk.js";
import { temporaryFolder } from "./serverProcess.js";

export const RELEASES = path.join(import.meta.dirname, "../fixtures/releases");

/** Gives a data folder with a copy of `format`. */
export function copyRelease(t, format) {
  const dataDir = temporaryFolder(t);
  fs.cpSync(path.join(RELEASES, format), dataDir, { recursive: true });
  return dataDir;
}

/** Starts today's server on such a copy, and signs its owner in. */
export async function openCopy(t, dataDir) {
  const app = await startServer(t, {
    onDisk: true,
    environment: { DATA_DIR: dataDir },
  });
  const { token } = await clientOf(app).post("/auth/sign-in", {
    email: "owner@example.com",
    password: PASSWORD,
  });
  return { app, owner: clientOf(app, token) };
}
