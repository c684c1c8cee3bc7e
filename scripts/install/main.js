// The install, which install.sh runs from the release that it has unpacked. It imports only what Node.js has.
import fs from "node:fs";
import path from "node:path";
import { domainToASCII } from "node:url";
import { build } from "./build.js";
import { allOrNothing, step } from "./machine.js";
import { setUpHttps } from "./proxy.js";
import { DATA_DIR, inspectService, switchTo } from "./service.js";

// Where `npm install --global` put a version that was installed by hand.
const GLOBAL_PACKAGE = "/usr/local/lib/node_modules/guesthouse";

const release = path.join(import.meta.dirname, "../..");
const releases = path.dirname(release);
const current = path.join(releases, "../current");
const domain = domainToASCII(process.argv[2]);

const remove = (it) => fs.promises.rm(it, { recursive: true, force: true });

// Ctrl-C or a dropped SSH session takes the changes back, like any failure.
const interruption = new AbortController();
for (const name of ["SIGINT", "SIGTERM", "SIGHUP"]) {
  process.on(name, () => interruption.abort());
}
for (const stream of [process.stdout, process.stderr]) {
  stream.on("error", () => {});
}

// The service is switched last: once it takes bookings, nothing may send it back.
async function install(changes) {
  const { signal } = interruption;
  changes.onFailure(() => remove(release));
  const { port } = await inspectService();
  step(`Setting up HTTPS for ${domain}`, "HTTPS 인증서를 받는 중");
  await setUpHttps(changes, { domain, port }, signal);
  step("Building, which can take 10 minutes", "준비하는 중(10분쯤 걸립니다)");
  await build({ release, current }, signal);
  signal.throwIfAborted();
  step("Starting", "시작하는 중");
  const node = process.execPath;
  return switchTo(changes, { node, release, current, domain });
}

function clearAway() {
  const earlier = fs
    .readdirSync(releases)
    .map((name) => path.join(releases, name))
    .filter((folder) => folder !== release);
  return Promise.allSettled([...earlier, GLOBAL_PACKAGE].map(remove));
}

try {
  const link = await allOrNothing(install);
  await clearAway();
  step("Done", "설치 완료");
  console.log(`매일 백업 / Daily backups: ${DATA_DIR}/backups\n`);
  console.log(
    link
      ? `이 링크를 열어 사장님 계정을 만드세요. / Open this one-time link to create the owner:\n${link}`
      : `예약과 설정은 그대로입니다. / Your data and settings are kept:\nhttps://${domain}/app/`,
  );
} catch (error) {
  const { aborted } = interruption.signal;
  console.error(`\n${aborted ? "중단했습니다. / Stopped." : error.message}\n`);
  console.error(
    error.notUndone.length === 0
      ? "설치 전 상태로 되돌렸습니다. / The service, its data and Caddy are as they were."
      : `되돌리지 못한 부분이 있습니다. / Not all could be put back:\n${error.notUndone.join("\n")}`,
  );
  process.exitCode = 1;
}
