// A channel's server on loopback: calendar links and the open booking feed.
import { once } from "node:events";
import http from "node:http";
import { json } from "node:stream/consumers";
import { calendarText } from "./channelCalendars.js";

const send = (response, status, body, headers) =>
  response.writeHead(status, headers).end(body);

/** Ways to go wrong, each `(response, goodBody)`. */
const MISBEHAVIOURS = {
  empty: (response) => send(response, 200, ""),
  error: (response) => send(response, 500, "Internal Server Error"),
  gone: (response) => send(response, 404, "Not Found"),
  json: (response) => send(response, 200, '{"code":500}'),
  login: (response) =>
    send(response, 200, "<!doctype html><title>Sign in</title><form></form>"),
  cutShort: (response, body) =>
    send(response, 200, body.slice(0, body.length * 0.7)),
  busy: (response) => send(response, 429, "", { "retry-after": "3600" }),
  hang: () => {},
};

/** One address. `misbehave` takes a key of MISBEHAVIOURS or a function like them. */
function endpoint(url, bodyFor) {
  let misbehaviour = null;
  let gate = null;
  const requests = [];
  return {
    url,
    requests,
    misbehave: (how) => (misbehaviour = MISBEHAVIOURS[how] ?? how),
    behave: () => (misbehaviour = null),
    /** The next answer is made at once but sent only on `release`; `arrived` says when it is asked for. */
    hold() {
      const held = {};
      const released = new Promise((resolve) => (held.release = resolve));
      held.arrived = new Promise((arrive) => (gate = { arrive, released }));
      return held;
    },
    async answer(request, response) {
      const query = Object.fromEntries(new URL(request.url, url).searchParams);
      const posted = request.method === "POST" ? await json(request) : null;
      requests.push({ query, headers: request.headers, posted });
      const [how, held] = [misbehaviour, gate];
      const body = bodyFor({ query, posted, isTaken: !how });
      gate = null;
      held?.arrive();
      await held?.released;
      if (how) how(response, body);
      else send(response, 200, body);
    },
  };
}

/** `t` is anything with `after(cleanUp)`. */
export async function startStandInChannel(t) {
  const endpoints = new Map();
  const server = http.createServer((request, response) => {
    const found = endpoints.get(request.url.split("?")[0]);
    if (found) found.answer(request, response).catch(() => response.destroy());
    else send(response, 404, "Not Found");
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  t.after(() => {
    server.close();
    server.closeAllConnections();
  });
  const origin = `http://127.0.0.1:${server.address().port}`;

  function serve(path, bodyFor) {
    endpoints.set(path, endpoint(origin + path, bodyFor));
    return endpoints.get(path);
  }

  /** A calendar link. Assign `events` (see channelCalendars.js), or `text` to serve it as it is. */
  function addCalendar(dialect, events = []) {
    const link = serve(
      `/calendar/${endpoints.size}.ics`,
      () => link.text ?? calendarText(dialect, link.events),
    );
    return Object.assign(link, { events, text: null });
  }

  /**
   * An open booking feed. `publish` appends bookings; `bookings` and `inventory` are its two addresses;
   * `pushes` are the bodies that it took, and `night(roomCode, date)` is what it now shows.
   */
  function addFeed({ pageSize = 500 } = {}) {
    const path = `/feed/${endpoints.size}`;
    const log = [];
    const pushes = [];
    const bookings = serve(`${path}/bookings`, ({ query }) => {
      const start = Number(query.cursor ?? 0);
      const end = Math.min(start + pageSize, log.length);
      const page = log.slice(start, end);
      const more = end < log.length;
      return JSON.stringify({ bookings: page, cursor: String(end), more });
    });
    const inventory = serve(`${path}/inventory`, ({ posted, isTaken }) => {
      if (isTaken) pushes.push(posted);
      return "{}";
    });
    return {
      url: origin + path,
      bookings,
      inventory,
      pushes,
      publish: (...more) => log.push(...more),
      night: (roomCode, date) =>
        pushes
          .flatMap((push) => push.nights)
          .findLast((it) => it.roomCode === roomCode && it.date === date),
    };
  }

  return { origin, addCalendar, addFeed };
}
