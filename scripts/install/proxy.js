// Our site in Caddy, beside whatever else the machine serves.
import fs from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { InstallError, readIfThere, run, succeeds } from "./machine.js";

const CADDYFILE = "/etc/caddy/Caddyfile";
const SITE_FILE = "guesthouse.caddy";
const CERTIFICATE_PATIENCE_MS = 120_000;

// No access log: secret links are in the paths.
const site = (
  domains,
  port,
) => `# Written by Guesthouse's installer, which replaces it on each run.
${domains.join(", ")} {
	@notLive not path /events
	encode @notLive zstd gzip
	reverse_proxy 127.0.0.1:${port}
}
`;

const domainsIn = (text) => /^(\S.*) \{$/m.exec(text)?.[1].split(", ") ?? [];

/** Caddy's own reading of the file, with all that it imports. */
async function routesIn(caddyfile) {
  const config = await run("caddy", [
    ...["adapt", "--config", caddyfile, "--adapter", "caddyfile"],
  ]).catch((error) => {
    throw new InstallError(
      `Caddy cannot read ${caddyfile}. Mend it, then run this again.`,
      `${caddyfile} 파일에 잘못된 곳이 있습니다. 고친 뒤 다시 실행해 주세요.`,
      error.message,
    );
  });
  const servers = Object.values(JSON.parse(config).apps?.http?.servers ?? {});
  return servers.flatMap(({ routes = [] }) => routes);
}

/** Makes the Caddyfile send `domain` to the server on `port`. */
export async function writeSite(changes, { domain, port }, caddyfile) {
  const siteFile = path.join(path.dirname(caddyfile), SITE_FILE);
  const ours = domainsIn(readIfThere(siteFile));
  const theirs = (await routesIn(caddyfile)).filter(
    ({ match }) =>
      !ours.includes(domain) &&
      match?.some(({ host }) => host?.includes(domain)),
  );
  const toServer = new RegExp(`"dial":"(127.0.0.1|localhost)?:${port}"`);
  // A site written by hand that already leads here stays as its owner wrote it.
  if (toServer.test(JSON.stringify(theirs))) return;
  if (theirs.length > 0) {
    throw new InstallError(
      `${domain} is already another site in ${caddyfile}. Use another name, such as desk.${domain}.`,
      `${domain} 주소는 이 서버의 다른 사이트가 쓰고 있습니다. desk.${domain}처럼 다른 이름을 써 주세요.`,
    );
  }

  // Earlier names stay, since channels and phones still call them.
  const domains = [...new Set([...ours, domain])];
  changes.put(siteFile, { text: site(domains, port) });
  const text = fs.readFileSync(caddyfile, "utf8");
  const line = `import ${SITE_FILE}`;
  if (!text.split("\n").some((it) => it.trim() === line)) {
    changes.put(fs.realpathSync(caddyfile), { text: `${text}\n${line}\n` });
  }
  await routesIn(caddyfile);
}

// Some hosts' Debian images come with ufw on, and only SSH open.
async function openFirewall() {
  const status = await run("ufw", ["status"]).catch(() => "");
  if (status.startsWith("Status: active")) {
    await run("ufw", ["allow", "80,443/tcp"]);
  }
}

/** A public certificate is the proof that the name leads to this machine and that its ports are open. */
async function awaitCertificate(domain, signal) {
  const deadline = performance.now() + CERTIFICATE_PATIENCE_MS;
  const ask = [
    ...["--silent", "--head", "--max-time", "10", "--noproxy", "*"],
    ...["--resolve", `${domain}:443:127.0.0.1`, `https://${domain}/health`],
  ];
  while (!(await succeeds(run("curl", ask)))) {
    if (performance.now() > deadline) {
      throw new InstallError(
        `No HTTPS certificate came for ${domain}. Its A record must be this server's address, and ports 80 and 443 must be open in your host's firewall. "journalctl -u caddy" has the details.`,
        `${domain}의 HTTPS 인증서를 받지 못했습니다. A 레코드가 이 서버의 IP인지, 서버 업체의 방화벽에서 80번과 443번 포트가 열려 있는지 확인해 주세요.`,
      );
    }
    await sleep(2000, null, { signal });
  }
}

const reloadCaddy = () => run("systemctl", ["reload-or-restart", "caddy"]);

export async function setUpHttps(changes, address, signal) {
  let isLoaded = false;
  changes.onFailure(() => isLoaded && reloadCaddy());
  await writeSite(changes, address, CADDYFILE);
  await openFirewall();
  await reloadCaddy().catch(async () => {
    throw new InstallError(
      "Caddy did not take the new site. Another web server may be using port 80 or 443.",
      "Caddy를 시작하지 못했습니다. 다른 웹 서버가 80번이나 443번 포트를 쓰고 있는지 확인해 주세요.",
      await run("journalctl", ["-u", "caddy", "-n", "5", "-o", "cat"]),
    );
  });
  isLoaded = true;
  await run("systemctl", ["enable", "caddy"]);
  await awaitCertificate(address.domain, signal);
}
