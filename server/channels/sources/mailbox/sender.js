// Whether a mail really came from the channel that it speaks for.
import { groupBy, maxBy, sumBy } from "es-toolkit";
import { MAILBOX_PRESETS } from "../../../../rules/mailbox.js";
import { catalogueEntry } from "../../catalogue/index.js";
import { isWithin } from "../../readers/messages/brands.js";
import { providersPart } from "./verdicts.js";

// Channels relay what guests write from these, under their own signature.
const GUEST_RELAY = /^(?:guest|reply|mchat|m)\./;
const FEWEST_SENDERS_TO_LEARN = 3;

const domainOf = (address = "") => address.split("@").at(-1);
// A provider's name in Received-SPF may be less exact, so it counts for less.
const weightOf = ({ isSpfOnly }) => (isSpfOnly ? 1 : 2);
const parentOf = (host) => host.replace(/^[^.]+\.(?=.+\.)/, "");

/** Whether a Received line's host confirms the server's name, as "in7.naver.com" does "mx.naver.com". */
const matchesAHost = (server, hosts) =>
  hosts.some((host) => isWithin(host, server.replace(/^mx\.(?=.+\.)/, "")));

/** The name under which the mailbox's provider writes its verdicts, if `mails` show it. */
export function serverNameIn(mails, { host }) {
  const sightings = mails.flatMap(({ trace, sender }) => {
    const { hosts, verdicts } = providersPart(trace);
    return verdicts.map((verdict) => ({ ...verdict, hosts, sender }));
  });
  const byServer = Object.entries(groupBy(sightings, ({ server }) => server));
  const commonest = (fits) =>
    maxBy(byServer.filter(fits), ([, seen]) => sumBy(seen, weightOf))?.[0];

  const known = MAILBOX_PRESETS.find((preset) => preset.host === host);
  if (known) {
    return commonest(([server]) =>
      known.domains.some((domain) => isWithin(server, domain)),
    );
  }
  return (
    commonest(([server, seen]) =>
      seen.some(({ hosts }) => matchesAHost(server, hosts)),
    ) ??
    commonest(
      ([, seen]) =>
        seen.length > mails.length / 2 &&
        new Set(seen.map(({ sender }) => domainOf(sender))).size >=
          FEWEST_SENDERS_TO_LEARN,
    )
  );
}

/** The domains that the provider vouches for. Its Received-SPF counts where it wrote nothing else. */
function passedDomains(trace, serverName) {
  if (!serverName) return [];
  const { hosts, verdicts } = providersPart(trace);
  // Some providers have several servers, which each write under their own name.
  const own = verdicts.filter(
    ({ server }) =>
      server === serverName ||
      (hosts.includes(server) && parentOf(server) === parentOf(serverName)),
  );
  const full = own.filter(({ isSpfOnly }) => !isSpfOnly);
  return (full.length > 0 ? full : own).flatMap(({ passed }) => passed);
}

export const ownAddress = ({ username, host }) =>
  username.includes("@")
    ? username.toLowerCase()
    : `${username.toLowerCase()}@${host.replace(/^imap\./, "")}`;

/** The mail's address, if the provider vouches for its domain. */
export function vouchedSender({ sender, trace }, { serverName }) {
  const host = domainOf(sender);
  const isPassed = passedDomains(trace, serverName).some(
    (domain) => isWithin(host, domain) || isWithin(domain, host),
  );
  return isPassed && !GUEST_RELAY.test(host) ? sender : undefined;
}

export function isFromChannel({ sender, trace }, code, mailbox) {
  const senderHost = domainOf(sender);
  // Imweb sends from the owner's own address.
  const isOwn = code === "imweb" && sender === ownAddress(mailbox);
  const domains = isOwn ? [senderHost] : (catalogueEntry(code)?.domains ?? []);
  const isTheirs = (host) =>
    !GUEST_RELAY.test(host) && domains.some((domain) => isWithin(host, domain));
  return (
    isTheirs(senderHost) &&
    passedDomains(trace, mailbox.serverName).some(isTheirs)
  );
}
