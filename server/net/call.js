// Every call to an address that an owner typed goes through here.
import { isIP } from "node:net";
import { delay } from "es-toolkit";
import { SYNC_LIMITS } from "../../rules/channels.js";
import { allowedAddresses } from "./guard.js";
import { perServer } from "./perServer.js";
import { SyncProblem } from "./problem.js";
import { queuesByKey } from "./queues.js";

const REDIRECTS = [301, 302, 303, 307, 308];
const KEEPS_METHOD = [307, 308];
const PROBLEM_BY_STATUS = {
  401: "access_denied",
  403: "access_denied",
  404: "link_gone",
  410: "link_gone",
  429: "rate_limited",
};

// undici would add a tenth to the server's start, so it is loaded by the first call.
async function guardedClient(settings) {
  const { Agent, buildConnector, fetch } = await import("undici");
  const connect = buildConnector({
    autoSelectFamily: true,
    lookup: (hostname, _options, done) =>
      allowedAddresses(settings, hostname).then((all) => done(null, all), done),
  });
  const dispatcher = new Agent({
    connect(target, done) {
      if (!isIP(target.hostname)) return connect(target, done);
      // An IP address skips the DNS lookup and its check, so it is checked here.
      allowedAddresses(settings, target.hostname).then(
        () => connect(target, done),
        done,
      );
    },
  });
  return { dispatcher, fetch };
}

const networkOf = perServer(() => ({
  client: null,
  isStopped: false,
  inHostQueue: queuesByKey(SYNC_LIMITS.callsPerHost),
}));

/** Ends the calls in hand, and fails all later ones. */
export async function stopCalls(app) {
  const network = networkOf(app);
  network.isStopped = true;
  await (await network.client)?.dispatcher.destroy();
}

/** Once calls are stopped, a failed call is not the channel's fault. */
export const callsAreStopped = (app) => networkOf(app).isStopped;

/** Retry-After is a number of seconds or a date. */
function waitAskedBy({ headers }) {
  const asked = headers.get("retry-after") ?? "";
  const ms = /^\d+$/.test(asked)
    ? Number(asked) * 1000
    : Date.parse(asked) - Date.now();
  return ms > 0 ? Math.min(ms, SYNC_LIMITS.longestQuietMs) : undefined;
}

async function readBody(response) {
  const chunks = [];
  let size = 0;
  for await (const chunk of response.body ?? []) {
    size += chunk.length;
    if (size > SYNC_LIMITS.answerBytes) throw new SyncProblem("too_large");
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

function redirectTarget(response, from, isPost) {
  const location = response.headers.get("location");
  const target = location && URL.parse(location, from);
  // A redirect that turns a POST into a GET drops the body, yet would look like success.
  const losesBody = isPost && !KEEPS_METHOD.includes(response.status);
  if (losesBody || !/^https?:$/.test(target?.protocol)) {
    throw new SyncProblem("bad_redirect");
  }
  return target;
}

async function follow(first, { accept, token, json }, { fetch, ...options }) {
  let url = first;
  for (let hops = 0; hops <= SYNC_LIMITS.redirects; hops++) {
    const sendsToken = token && url.origin === first.origin;
    const response = await fetch(url, {
      ...options,
      redirect: "manual",
      method: json ? "POST" : "GET",
      body: json && JSON.stringify(json),
      headers: {
        accept,
        "user-agent": "Guesthouse (channel sync)",
        ...(json && { "content-type": "application/json" }),
        ...(sendsToken && { authorization: `Bearer ${token}` }),
      },
    });
    if (response.ok) return readBody(response);
    await response.body?.cancel();
    const httpStatus = response.status;
    if (!REDIRECTS.includes(httpStatus)) {
      throw new SyncProblem(PROBLEM_BY_STATUS[httpStatus] ?? "site_error", {
        httpStatus,
        waitMs: waitAskedBy(response),
      });
    }
    url = redirectTarget(response, url, Boolean(json));
  }
  throw new SyncProblem("bad_redirect");
}

function problemFor(error) {
  const cause = error.cause ?? error;
  if (cause instanceof SyncProblem) return cause;
  const kind = `${cause.name} ${cause.code}`;
  if (/timeout/i.test(kind)) return new SyncProblem("timed_out");
  if (/CERT|_SIGNATURE/.test(kind)) return new SyncProblem("bad_certificate");
  const brokeInBody = error.message === "terminated";
  return new SyncProblem(brokeInBody ? "cut_short" : "unreachable");
}

/**
 * The body of a 2xx answer to `url`, or a SyncProblem. With `json` the call is a POST.
 * Of the calls that wait for one host, `isUrgent` ones go first, and then those of the lowest `rank`.
 */
export async function callOut(
  app,
  url,
  { isUrgent, rank = 0, timeoutMs, ...request },
) {
  const network = networkOf(app);
  const first = new URL(url);
  if (network.isStopped) throw new SyncProblem("unreachable");
  const client = await (network.client ??= guardedClient(app.settings));
  async function call() {
    try {
      const signal = AbortSignal.timeout(timeoutMs ?? SYNC_LIMITS.callMs);
      return await follow(first, request, { ...client, signal });
    } catch (error) {
      throw problemFor(error);
    }
  }
  // A slow call keeps running but frees its place in the queue, so that one that hangs holds up no others.
  let answer;
  await network.inHostQueue(
    first.host,
    () => {
      answer = call();
      return Promise.race([answer, delay(SYNC_LIMITS.hostPlaceMs)]);
    },
    { priority: (isUrgent ? 2 : 0) + 1 / (1 + rank) },
  );
  return answer;
}
