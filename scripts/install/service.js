// The systemd service and the `guesthouse` command, and the switch from one release to the next.
import fs from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { parseEnv } from "node:util";
import { InstallError, readIfThere, run, succeeds } from "./machine.js";

export const DATA_DIR = "/var/lib/guesthouse";
const NAME = "guesthouse";
const UNIT_FILE = `/etc/systemd/system/${NAME}.service`;
const COMMAND = `/usr/local/bin/${NAME}`;
const UNIT_HEADING =
  "# Written by Guesthouse's installer, which replaces it on each run. Change it with `systemctl edit guesthouse`.";
const START_PATIENCE_MS = 600_000;

export const unit = ({ node, current, domain }) => `${UNIT_HEADING}
[Unit]
Description=Guesthouse reservations
After=network-online.target
Wants=network-online.target
StartLimitIntervalSec=0

[Service]
User=${NAME}
ExecStart=${node} ${current}/server/main.js
StateDirectory=${NAME}
StateDirectoryMode=0700
WorkingDirectory=${DATA_DIR}
Environment=HOST=127.0.0.1 DATA_DIR=${DATA_DIR} PUBLIC_URL=https://${domain}
Restart=always
RestartSec=2
NoNewPrivileges=true
ProtectSystem=strict
PrivateTmp=true

[Install]
WantedBy=multi-user.target
`;

// As root, a restore would leave files that the service cannot open.
const command = ({ node, current }) => `#!/bin/sh
# Written by Guesthouse's installer. Runs a command on the service's data, as the service's user.
[ $# -gt 0 ] || set -- --help
set -- ${node} ${current}/server/main.js "$@"
export DATA_DIR="\${DATA_DIR:-${DATA_DIR}}"
[ "$(id -u)" = 0 ] && exec /usr/sbin/runuser -u ${NAME} -- "$@"
exec "$@"
`;

/** The lines of a hand-written unit that its owner added, which go on in a drop-in. */
export function ownersLines(earlierUnit) {
  if (earlierUnit.startsWith(UNIT_HEADING)) return [];
  const ours = /(?<=[=\s])"?(HOST|DATA_DIR|PUBLIC_URL)=\S*\s*/g;
  return earlierUnit
    .replaceAll("\\\n", " ")
    .split("\n")
    .filter((line) => /^\s*(Environment(File)?|ReadWritePaths)=/.test(line))
    .map((line) => line.replace(ours, "").trim())
    .filter((line) => !line.endsWith("="));
}

const systemctl = (...words) => run("systemctl", words);
const serviceFact = (name) => systemctl("show", "--value", "-p", name, NAME);

/** The settings that the service starts with. The unit's outrank those in .env. */
async function currentSettings() {
  const read = (file) => parseEnv(readIfThere(file));
  const files = (await serviceFact("EnvironmentFiles")).match(/^\S+/gm) ?? [];
  const pairs = (await serviceFact("Environment")).matchAll(/(\w+)=([^\s"]*)/g);
  return Object.assign(
    read(path.join(DATA_DIR, ".env")),
    { DATA_DIR },
    Object.fromEntries([...pairs].map(([, name, value]) => [name, value])),
    ...files.map(read),
  );
}

/** The port that the server will listen on. It refuses an install whose data it would not find. */
export async function inspectService() {
  const settings = await currentSettings();
  if (path.resolve(DATA_DIR, settings.DATA_DIR) !== DATA_DIR) {
    throw new InstallError(
      `This service keeps its data in ${settings.DATA_DIR}. Move it to ${DATA_DIR} and set the unit's DATA_DIR to that, then run this again.`,
      `지금 데이터가 ${settings.DATA_DIR}에 있습니다. ${DATA_DIR}로 옮기고 서비스의 DATA_DIR도 바꾼 뒤 다시 실행해 주세요.`,
    );
  }
  return { port: Number(settings.PORT) || 3000 };
}

/** Resolves with what the server printed as it began to listen. */
async function start() {
  const { cursor } = /-- cursor: (?<cursor>\S+)/.exec(
    await run("journalctl", ["-n", "1", "--show-cursor"]),
  ).groups;
  const printed = () =>
    run("journalctl", ["-u", NAME, "-o", "cat", "--after-cursor", cursor]);
  const isAlive = async () =>
    (await serviceFact("SubState")) === "running" &&
    (await serviceFact("NRestarts")) === "0";

  await succeeds(systemctl("reset-failed", NAME));
  await systemctl("start", NAME);
  const deadline = performance.now() + START_PATIENCE_MS;
  do {
    await sleep(500);
    if ((await printed()).includes("Guesthouse is running")) return printed();
  } while ((await isAlive()) && performance.now() < deadline);
  throw new InstallError(
    "The new version did not start. Its last words are above.",
    "새 버전이 시작되지 않았습니다. 위에 나온 내용을 확인해 주세요.",
    (await printed()).split("\n").slice(-15).join("\n"),
  );
}

const databaseFilesIn = (folder) =>
  ["", "-wal", "-shm"]
    .map((ending) => path.join(folder, `guesthouse.db${ending}`))
    .filter(fs.existsSync);

/**
 * The earlier version cannot open what a failed start has migrated. That start took no booking, so the
 * stopped server's files go back as they are: `guesthouse restore` would migrate them and sign everyone out.
 */
export async function guardData(changes, dataDir, spare) {
  const files = databaseFilesIn(dataDir);
  if (files.length === 0) return;
  fs.mkdirSync(spare, { mode: 0o700 });
  await run("cp", ["-p", ...files, spare]);
  changes.onFailure(async () => {
    for (const file of databaseFilesIn(dataDir)) fs.rmSync(file);
    await run("mv", [...databaseFilesIn(spare), dataDir]);
    fs.rmdirSync(spare);
  });
}

/** Puts `release` in the running one's place. Resolves with the owner's link, if there is no account yet. */
export async function switchTo(changes, install) {
  if (!(await succeeds(run("id", [NAME])))) {
    await run("useradd", [
      ...["--system", "--user-group", "--home-dir", DATA_DIR],
      ...["--shell", "/usr/sbin/nologin", NAME],
    ]);
  }
  const earlierUnit = readIfThere(UNIT_FILE);
  const wasRunning = await succeeds(systemctl("is-active", NAME));
  changes.onFailure(async () => {
    await systemctl("daemon-reload");
    if (wasRunning) await start();
  });
  if (earlierUnit) await systemctl("stop", NAME);

  const kept = ownersLines(earlierUnit);
  if (kept.length > 0) {
    const text = ["[Service]", ...kept, ""].join("\n");
    changes.put(`${UNIT_FILE}.d/earlier.conf`, { text, mode: 0o600 });
  }
  changes.put(install.current, { linkTo: install.release });
  changes.put(COMMAND, { text: command(install), mode: 0o755 });
  changes.put(UNIT_FILE, { text: unit(install) });
  await systemctl("daemon-reload");
  await systemctl("enable", NAME);
  if (!earlierUnit) changes.onFailure(() => systemctl("disable", NAME));

  await guardData(changes, DATA_DIR, `${install.release}.data`);
  changes.onFailure(() => systemctl("stop", NAME));
  return /\S+\/sign-up\?token=\S+/.exec(await start())?.[0];
}
