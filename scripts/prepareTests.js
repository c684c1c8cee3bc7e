// Gets what the tests need and a new machine lacks: a browser, a Korean font and an IMAP server.
import { spawnSync } from "node:child_process";

const PATH = `${process.env.PATH}:/usr/sbin`;
const env = { ...process.env, PATH, DEBIAN_FRONTEND: "noninteractive" };

const succeeds = (command, stdio = "ignore") =>
  spawnSync(command, { shell: true, stdio, env }).status === 0;
const isOnPath = (program) => succeeds(`command -v ${program}`);
const hasBrowser = () =>
  Boolean(process.env.CHROMIUM_PATH) || isOnPath("chromium");

const lacking = [
  !hasBrowser() && "chromium",
  !succeeds("fc-list :lang=ko | grep -q .") && "fonts-nanum",
  !isOnPath("dovecot") && "dovecot-imapd",
].filter(Boolean);

const asRoot = process.getuid?.() === 0 ? "" : "sudo -n -E ";
if (lacking.length > 0 && succeeds(`${asRoot}apt-get --version`)) {
  console.log(`Installing ${lacking.join(", ")}`);
  succeeds(`${asRoot}apt-get update -qq`, "inherit");
  for (const name of lacking) {
    succeeds(
      `${asRoot}apt-get install -y -qq --no-install-recommends ${name}`,
      "inherit",
    );
  }
}
if (!hasBrowser() && !succeeds("npx playwright install chromium", "inherit")) {
  console.error(
    "No browser could be had. Install Chromium, or set CHROMIUM_PATH.",
  );
  process.exit(1);
}
