// Debian's Caddy on loopback, with a certificate authority of its own that nothing else trusts.
import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { Agent, request } from "undici";
import { freePort } from "./dovecot.js";
import { temporaryFolder } from "./serverProcess.js";

const HOST = "127.0.0.1";

/** Where scripts/prepareTests.js unpacks it. */
export const CADDY_FOLDER = path.join(
  import.meta.dirname,
  "../../node_modules/.cache/caddy",
);
process.env.PATH += path.delimiter + path.join(CADDY_FOLDER, "usr/bin");

export const HAS_CADDY = !spawnSync("caddy", ["version"]).error;

/** A test's `skip` option. Under CI a missing Caddy fails instead. */
export const WITHOUT_CADDY =
  !HAS_CADDY && !process.env.CI && "Caddy is not installed";

/** A Caddyfile that holds `sites`, and the way to serve it. */
export async function newCaddy(t, sites = "") {
  const folder = temporaryFolder(t);
  const caddyfile = path.join(folder, "Caddyfile");
  const port = await freePort();
  fs.writeFileSync(
    caddyfile,
    `{
	admin off
	local_certs
	skip_install_trust
	auto_https disable_redirects
	default_bind ${HOST}
	https_port ${port}
}
${sites}`,
  );

  /** As undici's `request`, over HTTPS to `domain`, from the loopback address `from`. */
  function call(domain, url, { from = HOST, ...options } = {}) {
    const authority = "caddy/pki/authorities/local/root.crt";
    const ca = fs.readFileSync(path.join(folder, authority));
    const dispatcher = new Agent({ localAddress: from, connect: { ca } });
    t.after(() => dispatcher.destroy());
    return request(`https://${HOST}:${port}${url}`, {
      ...options,
      headers: { host: domain, ...options.headers },
      dispatcher,
    });
  }

  /** Resolves once each of `domains` has its certificate. */
  async function start(...domains) {
    const { PATH } = process.env;
    const caddy = spawn("caddy", ["run", "--config", caddyfile], {
      env: { PATH, XDG_DATA_HOME: folder, XDG_CONFIG_HOME: folder },
      stdio: ["ignore", "ignore", "pipe"],
    });
    t.after(() => caddy.kill("SIGKILL"));
    let log = "";
    caddy.stderr.on("data", (text) => (log += text));
    await once(caddy, "spawn");
    const answers = async (domain) => (await call(domain, "/")).body.dump();
    for (const domain of domains) {
      while (await answers(domain).then(() => false, Boolean)) {
        if (caddy.exitCode !== null) throw new Error(`Caddy ended: ${log}`);
        await sleep(50);
      }
    }
  }

  return { folder, caddyfile, start, call };
}
