// A verdict is a server's word on who sent a mail. A sender can write one too, under any name,
// but only below the Received line with which the provider took the mail in.
import { isIP } from "node:net";
import { isPublicAddress } from "../../../net/guard.js";
import { isWithin } from "../../readers/messages/brands.js";

const RESULTS = "authentication-results";
const PASSED_DOMAIN = {
  dkim: /\sheader\.[di]=(?:[^\s@]*@)?([a-z\d.-]+)(?:\s|$)/,
  dmarc: /\sheader\.from=([a-z\d.-]+)(?:\s|$)/,
  spf: /\ssmtp\.mailfrom=(?:[^\s@]*@)?([a-z\d.-]+)(?:\s|$)/,
};
const SPF_COMMENT =
  /^pass \([a-z\d.-]+: domain of (?:[^\s@"()]*@)?([a-z\d.-]+) designates /;
const SPF_ENVELOPE =
  /^pass (?:\([^()"]*\) )?(?:[a-z-]+=[^\s;"]*; )*?envelope-from=("?)<?[^\s@";]*@([a-z\d.-]+)>?\1(?:;|$)/;

/** Quoted strings and comments can hold text of the sender's choosing. */
const withoutAsides = (value) =>
  value.replace(/"(?:\\.|[^"\\])*"|\((?:[^()]|\([^()]*\))*\)/g, "");

function readResults(value) {
  const [server, ...results] = withoutAsides(value).split(";");
  const passed = results.flatMap((result) => {
    const method = /^\s*(dkim|dmarc|spf)=pass\s/.exec(result)?.[1];
    return PASSED_DOMAIN[method]?.exec(result)?.[1] ?? [];
  });
  return { server: /^([a-z\d.-]+)(?: \d*)?$/.exec(server)?.[1], passed };
}

function readSpf(value) {
  const [, server] =
    /^\w+ \(([a-z\d.-]+): /.exec(value) ??
    /[ ;]receiver=([a-z\d.-]+)(?:;|$)/.exec(withoutAsides(value)) ??
    [];
  const domain = SPF_COMMENT.exec(value)?.[1] ?? SPF_ENVELOPE.exec(value)?.[2];
  return { server, passed: domain ? [domain] : [], isSpfOnly: true };
}

const readVerdict = ({ key, value }) =>
  key === RESULTS ? readResults(value) : readSpf(value);

/** The word's IP address, without "ipv6:" before it or a port after it. */
function addressIn(word) {
  const address = word.replace(/^ipv6:/, "").replace(/(\.\d+):\d+$/, "$1");
  return isIP(address) ? address : [];
}

/** One Received line. The sender chooses the name after "from", so a second "by" leaves it unread. */
function readHop(value) {
  const [origin, taker, ...more] = value.split(/(?:^| )by /);
  if (taker === undefined || more.length > 0) return {};
  const addresses = origin.split(/[^\w.:]+/).flatMap(addressIn);
  return {
    from: /^from (\S+)/.exec(origin)?.[1],
    by: /^[a-z\d.:-]*/.exec(taker)[0],
    protocol: /^\S* +with (\w+)/.exec(withoutAsides(taker))?.[1] ?? "",
    hasOrigin: /\bfrom\b/.test(value),
    isPrivate: addresses.length > 0 && !addresses.some(isPublicAddress),
  };
}

const isSignedIn = ({ protocol }) => /smtps?a$/.test(protocol);

/** Whether the provider only handed the mail on among its own machines. */
function isInnerHop(hop, next) {
  // Naver writes above its first line, and has only inner hops for mail between its own users.
  if (!hop.by || isWithin(hop.by, "naver.com") || isSignedIn(hop)) return false;
  if (!hop.hasOrigin || hop.protocol.startsWith("lmtp")) return true;
  // "hermes" is Daum's delivery program, whose line names no host.
  return hop.isPrivate && (hop.by === "hermes" || hop.from === next?.by);
}

/** Only Gmail writes its verdict below its own Received line. It always does, so the first one there is Gmail's. */
function gmailResults(entry, below) {
  if (entry.by !== "mx.google.com" || isSignedIn(entry)) return [];
  const first = below.find(({ key }) => key !== "received-spf");
  return first?.key === RESULTS ? [first] : [];
}

/**
 * What the provider wrote in a mail's `trace`: the `hosts` of its Received lines, and its
 * `verdicts` as `{ server, passed, isSpfOnly? }`, where `passed` are domains.
 */
export function providersPart(trace) {
  const hops = trace.flatMap(({ key, value }, at) =>
    key === "received" ? { ...readHop(value), at } : [],
  );
  if (hops.length === 0) return { hosts: [], verdicts: [] };
  const entry = hops.find((hop, i) => !isInnerHop(hop, hops[i + 1])) ?? hops[0];
  const headers = [
    ...trace.slice(0, entry.at).filter(({ key }) => key !== "received"),
    ...gmailResults(entry, trace.slice(entry.at + 1)),
  ];
  return {
    hosts: hops.flatMap(({ by, at }) => (at <= entry.at && by) || []),
    verdicts: headers.map(readVerdict).filter(({ server }) => server),
  };
}
