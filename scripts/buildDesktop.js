// Builds the desktop app into dist/, if that is missing or was built from other sources.
import { spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { promisify } from "node:util";
import zlib from "node:zlib";
import { DESKTOP_FOLDER } from "../server/http/desktop.js";

const ROOT = path.join(import.meta.dirname, "..");
const EXPO = path.join(ROOT, "node_modules/expo/bin/cli");
const WORK_FOLDER = path.join(ROOT, ".expo/desktop");
const STAMP = "build.txt";
const SOURCES = [
  "App.js",
  "index.js",
  "app.json",
  "babel.config.cjs",
  "metro.config.cjs",
  "package.json",
  "package-lock.json",
  "assets",
  "public",
  "rules",
  "src",
  "scripts/buildDesktop.js",
];

function filesIn(entry) {
  const found = fs.statSync(entry, { throwIfNoEntry: false });
  if (!found?.isDirectory()) return found ? [entry] : [];
  return fs
    .readdirSync(entry)
    .sort()
    .flatMap((name) => filesIn(path.join(entry, name)));
}

function hashSources() {
  const hash = createHash("sha256");
  for (const file of SOURCES.flatMap((it) => filesIn(path.join(ROOT, it)))) {
    hash.update(path.relative(ROOT, file)).update(fs.readFileSync(file));
  }
  return hash.digest("hex");
}

function exportWithExpo() {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [EXPO, "export", "--platform", "web", "--output-dir", WORK_FOLDER],
    {
      cwd: ROOT,
      encoding: "utf8",
      env: {
        ...process.env,
        NODE_ENV: "production",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_NO_DOTENV: "1",
        // Leaves out the exports that nothing imports: a twelfth of the first visit.
        EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: "1",
        EXPO_UNSTABLE_TREE_SHAKING: "1",
        // Lets a default import wait for its first use too: a tenth of the cached list's time.
        // An importer then never sees an export change, so ESLint forbids such exports.
        EXPO_UNSTABLE_LIVE_BINDINGS: "0",
      },
    },
  );
  if (status !== 0) {
    throw new Error(`The desktop app failed to build.\n${stdout}${stderr}`);
  }
}

async function precompress(file) {
  const bytes = fs.readFileSync(file);
  // Brotli's highest level takes three times as long for one or two per cent.
  const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: 10 };
  const [gzip, brotli] = await Promise.all([
    promisify(zlib.gzip)(bytes),
    promisify(zlib.brotliCompress)(bytes, { params }),
  ]);
  fs.writeFileSync(`${file}.gz`, gzip);
  fs.writeFileSync(`${file}.br`, brotli);
}

/** The list is also what makes each build's worker differ, so that browsers fetch it. */
function tellServiceWorker(version) {
  const worker = path.join(WORK_FOLDER, "worker.js");
  const files = filesIn(WORK_FOLDER)
    .filter((file) => file !== worker)
    .map((file) => path.relative(WORK_FOLDER, file).replaceAll(path.sep, "/"));
  const build = `self.BUILD = ${JSON.stringify({ version, files })};\n`;
  fs.writeFileSync(worker, build + fs.readFileSync(worker, "utf8"));
}

async function build(hash) {
  console.log("Building the desktop app. The first time takes a minute.");
  exportWithExpo();
  tellServiceWorker(hash);
  const files = filesIn(WORK_FOLDER);
  await Promise.all(
    files.filter((file) => file.endsWith(".js")).map(precompress),
  );
  fs.writeFileSync(path.join(WORK_FOLDER, STAMP), hash);
  // Swapped in whole, so that a failed build leaves the last one serving.
  fs.rmSync(DESKTOP_FOLDER, { recursive: true, force: true });
  fs.renameSync(WORK_FOLDER, DESKTOP_FOLDER);
}

// An installed package has the build, but neither its sources nor Expo.
if (fs.existsSync(EXPO) && fs.existsSync(path.join(ROOT, "src"))) {
  (await import("./collectIcons.js")).writeIcons();
  const hash = hashSources();
  const stamp = path.join(DESKTOP_FOLDER, STAMP);
  if (!fs.existsSync(stamp) || fs.readFileSync(stamp, "utf8") !== hash) {
    await build(hash).catch((error) => {
      console.error(error.message);
      process.exitCode = 1;
    });
  }
}
