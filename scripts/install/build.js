// Makes an unpacked release runnable, beside the one that is running.
import fs from "node:fs";
import path from "node:path";
import { InstallError, readIfThere, run, succeeds } from "./machine.js";

const SQLITE = "node_modules/better-sqlite3";
const MB_TO_COMPILE = 1024;
const MB_TO_BUILD_APP = 3072;

function freeMegabytes() {
  const report = fs.readFileSync("/proc/meminfo", "utf8");
  const kilobytes = (name) => Number(report.match(`${name}: +(\\d+)`)[1]);
  return (kilobytes("MemAvailable") + kilobytes("SwapFree")) / 1024;
}

/** A small server would end the compiler, or the running desk, for want of memory. */
async function withMemory(megabytes, swapFile, work) {
  if (freeMegabytes() >= megabytes) return work();
  try {
    fs.writeFileSync(swapFile, "", { mode: 0o600 });
    // Some hosts allow no swap, and the build may fit without it.
    await run("fallocate", ["-l", `${megabytes}M`, swapFile])
      .then(() => run("mkswap", [swapFile]))
      .then(() => run("swapon", [swapFile]))
      .catch(() => fs.rmSync(swapFile));
    await work();
  } finally {
    await succeeds(run("swapoff", [swapFile]));
    await fs.promises.rm(swapFile, { force: true }).catch(() => {});
  }
}

/** Compiling takes minutes, and most upgrades keep the same SQLite. */
function reuseSqlite(release, current) {
  const [from, to] = [current, release].map((it) => path.join(it, SQLITE));
  const about = (folder) => readIfThere(path.join(folder, "package.json"));
  const binary = "build/Release/better_sqlite3.node";
  if (about(from) === about(to) && fs.existsSync(path.join(from, binary))) {
    fs.cpSync(path.join(from, binary), path.join(to, binary));
  }
}

export async function build({ release, current }, signal) {
  // If memory runs out all the same, the kernel ends the build and not the desk.
  const inRelease = (...command) =>
    run("choom", ["-n", "1000", "--", "nice", ...command], {
      cwd: release,
      signal,
    });
  const npm = (...words) =>
    inRelease("npm", ...words, "--no-audit", "--no-fund", "--loglevel=error");
  const openSqlite = () =>
    inRelease("node", "-e", "require('better-sqlite3')(':memory:')");
  const isBuilt = fs.existsSync(path.join(release, "dist"));

  const megabytes = isBuilt ? MB_TO_COMPILE : MB_TO_BUILD_APP;
  await withMemory(megabytes, `${release}.swap`, async () => {
    await npm(
      "ci",
      "--ignore-scripts",
      `--${isBuilt ? "omit" : "include"}=dev`,
    );
    if (!isBuilt) {
      await inRelease("node", "scripts/buildDesktop.js");
      await npm("ci", "--ignore-scripts", "--omit=dev");
    }
    reuseSqlite(release, current);
    if (await succeeds(openSqlite())) return;
    // package.json's allowScripts lets npm 12 run this one script.
    await npm("rebuild", "better-sqlite3");
    await openSqlite();
  }).catch((error) => {
    throw new InstallError(
      "The program could not be built. Check the network and the disk, then run this again.",
      "프로그램을 준비하지 못했습니다. 인터넷 연결과 디스크 용량을 확인하고 다시 실행해 주세요.",
      error.message,
    );
  });
}
