// The server as its own process, as an operator runs it.
import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { promisify } from "node:util";

export const MAIN = path.join(import.meta.dirname, "../../server/main.js");

export function temporaryFolder(t) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), "guesthouse-"));
  t.after(() => fs.rmSync(folder, { recursive: true, force: true }));
  return folder;
}

const optionsFor = (dataDir, environment) => ({
  cwd: dataDir,
  env: {
    PATH: process.env.PATH,
    DATA_DIR: dataDir,
    HOST: "127.0.0.1",
    PORT: "0",
    ALLOW_PRIVATE_HOSTS: "true",
    ...environment,
  },
});

export const runCommand = (dataDir, ...words) =>
  promisify(execFile)(process.execPath, [MAIN, ...words], optionsFor(dataDir));

/** Resolves once it listens. `inject` has the shape of Fastify's, so `clientOf` takes the result. */
export async function startServerProcess(
  t,
  dataDir,
  { environment, command } = {},
) {
  const [program, ...words] = command ?? [process.execPath, MAIN];
  const child = spawn(program, words, optionsFor(dataDir, environment));
  const exited = once(child, "exit");
  t.after(() => child.kill("SIGKILL"));

  let output = "";
  const origin = await new Promise((resolve, reject) => {
    const collect = (text) => {
      output += text;
      const found = /running at (http:\S+)\/app\//.exec(output);
      if (found) resolve(found[1]);
    };
    child.stdout.on("data", collect);
    child.stderr.on("data", collect);
    child.on("close", () => reject(new Error(`The server ended: ${output}`)));
  });

  return {
    origin,
    pid: child.pid,
    output: () => output,
    /** Resolves with the exit code. */
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      return (await exited)[0];
    },
    async inject({ method, url, payload, headers }) {
      const isJson = payload !== undefined && !(payload instanceof FormData);
      const response = await fetch(origin + url, {
        method,
        body: isJson ? JSON.stringify(payload) : payload,
        headers: {
          ...(isJson && { "content-type": "application/json" }),
          ...headers,
        },
      });
      const rawPayload = Buffer.from(await response.arrayBuffer());
      return {
        statusCode: response.status,
        headers: Object.fromEntries(response.headers),
        rawPayload,
        body: rawPayload.toString(),
        json: () => JSON.parse(rawPayload),
      };
    },
  };
}
