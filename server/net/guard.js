// An address that an owner types must not let them reach the server's own network.
import dns from "node:dns/promises";
import ipaddr from "ipaddr.js";
import { SyncProblem } from "./problem.js";

const GLOBAL_IPV6 = ipaddr.parseCIDR("2000::/3");

export function isPublicAddress(address) {
  const parsed = ipaddr.process(address);
  if (parsed.kind() === "ipv6" && !parsed.match(GLOBAL_IPV6)) return false;
  return parsed.range() === "unicast";
}

const withoutBrackets = (hostname) => hostname.replace(/^\[|\]$/g, "");

/** Judged by its spelling alone: a name such as "frontdesk" or "nas.local", or a private address. */
export function isLocalHostname(hostname) {
  const host = withoutBrackets(hostname);
  if (ipaddr.isValid(host)) return !isPublicAddress(host);
  return /^[^.]+$|\.(localhost|local|lan|internal|home\.arpa)$/.test(host);
}

/**
 * The `[{ address, family }]` of a name or literal, or a SyncProblem if any is private.
 * Connect to these and not to the name, whose answer can change in between.
 */
export async function allowedAddresses({ allowPrivateHosts }, hostname) {
  const addresses = await dns
    .lookup(withoutBrackets(hostname), { all: true })
    .catch(({ code }) => {
      throw new SyncProblem(
        code === "ENOTFOUND" ? "unknown_host" : "unreachable",
      );
    });
  const isPublic = addresses.every(({ address }) => isPublicAddress(address));
  if (!isPublic && !allowPrivateHosts) throw new SyncProblem("private_address");
  return addresses;
}

/** One of those, for a client that tries no second. */
export async function addressToCall(settings, hostname) {
  const addresses = await allowedAddresses(settings, hostname);
  return (addresses.find(({ family }) => family === 4) ?? addresses[0]).address;
}
