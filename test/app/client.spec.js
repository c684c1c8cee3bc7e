import http from "node:http";
import {
  onlineManager,
  QueryClient,
  QueryObserver,
} from "@tanstack/react-query";
import { api } from "../../src/lib/api/client";
import { readEvents } from "../../src/lib/live/eventStream";
import { createRefetcher } from "../../src/lib/live/refetcher";
import { isOnline, setOnline } from "../../src/lib/offline/online";
import { getSession, saveSession } from "../../src/lib/account/session";

// What may stand between the app and its server.
const ANSWERS = {
  "/gateway": (reply) => reply.writeHead(502).end("<h1>Bad Gateway</h1>"),
  "/wifi": (reply) => reply.writeHead(200).end("<h1>Sign in to Wi-Fi</h1>"),
  "/proxy-password": (reply) => reply.writeHead(401).end("Unauthorized"),
  "/silent": () => {},
  "/full": (reply) =>
    reply
      .writeHead(422)
      .end('{"code":"room_full","message":"Full","date":"2027-07-10"}'),
  "/expired": (reply) =>
    reply.writeHead(401).end('{"code":"sign_in_required"}'),
  "/events": (reply) =>
    reply.write('event: ready\ndata: {}\n\nevent: change\ndata: {"top', () =>
      reply.end('ics":["rooms"]}\n\n'),
    ),
};

const server = http.createServer(({ url }, reply) => ANSWERS[url](reply));

beforeAll(
  () => new Promise((resolve) => server.listen(0, "127.0.0.1", resolve)),
);
beforeEach(() => {
  setOnline(true);
  return saveSession({
    server: `http://127.0.0.1:${server.address().port}`,
    token: "t",
  });
});
afterAll(() => server.close().closeAllConnections());

test.each([
  ["/gateway", "unreachable"],
  ["/wifi", "unreachable"],
  ["/proxy-password", "unreachable"],
  ["/silent", "timeout", { timeoutMs: 1 }],
])(
  "%s is no answer from the server: the app goes offline and stays signed in",
  async (...[path, code, options]) => {
    await expect(api.get(path, null, options)).rejects.toMatchObject({
      unreachable: true,
      code,
    });
    expect(isOnline()).toBe(false);
    expect(getSession()).not.toBeNull();
  },
);

test("a refusal keeps its details, and shows that the server is back", async () => {
  setOnline(false);
  await expect(api.post("/full", {})).rejects.toMatchObject({
    unreachable: false,
    status: 422,
    code: "room_full",
    details: { date: "2027-07-10" },
  });
  expect(isOnline()).toBe(true);
});

test("queries resume when the server came back between two sessions", () => {
  const client = new QueryClient();
  client.mount();
  setOnline(false);
  client.unmount();
  setOnline(true);
  expect(onlineManager.isOnline()).toBe(true);
});

test("a 401 ends its own session, but not one begun since", async () => {
  const late = api.get("/expired");
  await saveSession({ ...getSession(), token: "newer" });
  await expect(late).rejects.toMatchObject({ status: 401 });
  expect(getSession().token).toBe("newer");
  await expect(api.get("/expired")).rejects.toMatchObject({ status: 401 });
  expect(getSession()).toBeNull();
});

test("an event split across packets arrives whole", async () => {
  const events = [];
  await readEvents(getSession(), new AbortController(), (...event) =>
    events.push(event),
  );
  expect(events).toEqual([
    ["ready", {}],
    ["change", { topics: ["rooms"] }],
  ]);
});

describe("live news", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  /** A query on screen whose data is the number of its fetch. */
  function watch(client, queryKey, meta) {
    let fetches = 0;
    const queryFn = async () => ++fetches;
    const observer = new QueryObserver(client, { queryKey, meta, queryFn });
    observer.subscribe(() => {});
    return () => observer.getCurrentResult().data;
  }

  test("a burst makes two rounds, of the queries that it concerns", async () => {
    const client = new QueryClient();
    const queries = [
      watch(client, ["rooms"]),
      watch(client, ["calendar"], { topics: ["rooms"] }),
      watch(client, ["staff"]),
    ];
    await jest.advanceTimersByTimeAsync(0);
    const refetch = createRefetcher(client);
    for (let news = 0; news < 50; news++) refetch(["rooms"]);
    await jest.advanceTimersByTimeAsync(1000);
    expect(queries.map((fetches) => fetches())).toEqual([3, 3, 1]);
  });

  test("news during a first fetch is not lost", async () => {
    const client = new QueryClient();
    const fetches = watch(client, ["rooms"]);
    createRefetcher(client)(["rooms"]);
    await jest.advanceTimersByTimeAsync(1000);
    expect(fetches()).toBe(2);
  });
});
