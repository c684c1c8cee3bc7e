// Whether a mail really came from the channel that it speaks for.
import { catalogueEntry } from "../../catalogue/index.js";
import { isWithin } from "../../readers/messages/brands.js";

const PASSED_DOMAIN = {
  dkim: /\sheader\.[di]=(?:[^\s@]*@)?([a-z\d.-]+)(?:\s|$)/,
  dmarc: /\sheader\.from=([a-z\d.-]+)(?:\s|$)/,
  spf: /\ssmtp\.mailfrom=(?:[^\s@]*@)?([a-z\d.-]+)(?:\s|$)/,
};
// Channels relay what guests write from these, under their own signature.
const GUEST_RELAY = /^(?:guest|reply|mchat|m)\./;
const MOST_HEADER_CHARS = 4000;

/** The domains that passed a check in an Authentication-Results header. */
function passedDomains(header) {
  // Quoted strings and comments can hold text of the sender's choosing.
  const results = header
    .slice(0, MOST_HEADER_CHARS)
    .toLowerCase()
    .replace(/"(?:\\.|[^"\\])*"|\((?:[^()]|\([^()]*\))*\)/g, "")
    .split(";");
  return results.flatMap((result) => {
    const method = /^\s*(dkim|dmarc|spf)=pass\s/.exec(result)?.[1];
    return PASSED_DOMAIN[method]?.exec(result)?.[1] ?? [];
  });
}

const ownAddress = ({ username, host }) =>
  username.includes("@")
    ? username.toLowerCase()
    : `${username.toLowerCase()}@${host.replace(/^imap\./, "")}`;

export function isFromChannel({ sender = "", authentication }, code, mailbox) {
  const senderHost = sender.split("@").at(-1);
  // Imweb sends from the owner's own address.
  const isOwn = code === "imweb" && sender === ownAddress(mailbox);
  const domains = isOwn ? [senderHost] : (catalogueEntry(code)?.domains ?? []);
  const isTheirs = (host) =>
    !GUEST_RELAY.test(host) && domains.some((domain) => isWithin(host, domain));
  return isTheirs(senderHost) && passedDomains(authentication).some(isTheirs);
}
