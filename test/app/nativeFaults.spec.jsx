// The ways in which a phone's fetch and storage fail, and a browser's do not.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, render, screen } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";
import { Text } from "react-native";
import { signIn } from "../../src/lib/api/account";
import { api, request } from "../../src/lib/api/client";
import { restoreServer } from "../../src/lib/device/server";
import { errorText, restoreLanguage } from "../../src/lib/i18n";
import { readEvents } from "../../src/lib/live/eventStream";
import { currentAccount } from "../../src/lib/offline/account";
import QueryProvider from "../../src/lib/offline/QueryProvider";
import { useWrites } from "../../src/lib/offline/useWrites";
import { isOnline, setOnline } from "../../src/lib/offline/online";
import {
  getSession,
  restoreSession,
  saveSession,
} from "../../src/lib/account/session";

const SERVER = "http://127.0.0.1";
const LONGER_THAN_ANY_LIMIT_MS = 200_000;

const never = () => new Promise(() => {});
const fail = () => Promise.reject(new Error("Native failure"));
const FAULTS = [
  ["hangs", never],
  ["fails", fail],
];

/** A response with only what the app reads. Like iOS's, it takes no notice of an abort. */
const answer = (status, headers, reading) => ({
  status,
  ok: status < 400,
  headers: new Map(Object.entries(headers)),
  ...reading,
});
const JSON_TYPE = { "Content-Type": "application/json" };
const json = (status, body, headers) =>
  answer(
    status,
    { ...JSON_TYPE, ...headers },
    { text: async () => JSON.stringify(body) },
  );
const created = async (url, { body }) =>
  json(201, JSON.parse(body), { "Saved-Version": "1" });

/** How `promise` has ended once every time limit has passed: `{ value }`, `{ error }` or "pending". */
async function outcomeOf(promise) {
  let outcome = "pending";
  promise.then(
    (value) => (outcome = { value }),
    (error) => (outcome = { error }),
  );
  await jest.advanceTimersByTimeAsync(LONGER_THAN_ANY_LIMIT_MS);
  return outcome;
}

const book = (id, sendNow = true) =>
  currentAccount().queue.submit(
    { kind: "create", reservationId: id, fields: { id } },
    { sendNow },
  );
const waitingIds = () =>
  currentAccount()
    .queue.getState()
    .waiting.map((it) => it.reservationId);
const sentIds = () =>
  fetch.mock.calls
    .filter(([, { method }]) => method === "POST")
    .map(([, { body }]) => JSON.parse(body).id);

const WORKING = { ...AsyncStorage };
let userId = 0;

beforeEach(async () => {
  jest.useFakeTimers();
  globalThis.fetch = jest.fn(created);
  setOnline(true);
  const property = { timeZone: "Asia/Seoul" };
  await saveSession({ server: SERVER, token: "t", userId: ++userId, property });
});
afterEach(() => {
  Object.assign(AsyncStorage, WORKING);
  jest.useRealTimers();
});

describe("fetch", () => {
  test.each([
    ["headers never come", never],
    ["body never ends", async () => answer(201, JSON_TYPE, { text: never })],
    [
      "body breaks off unannounced",
      async () =>
        answer(
          201,
          { ...JSON_TYPE, "Saved-Version": "1" },
          { text: async () => "" },
        ),
    ],
  ])(
    "a write whose reply's %s waits, and the queue goes on",
    async (name, fault) => {
      fetch.mockImplementationOnce(fault);
      expect(await outcomeOf(book("a"))).toEqual({
        value: { writeId: expect.any(String), record: undefined },
      });
      expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
      expect([isOnline(), waitingIds()]).toEqual([false, ["a"]]);

      expect(await outcomeOf(book("b"))).toMatchObject({
        value: { record: { id: "b" } },
      });
      expect([sentIds(), waitingIds()]).toEqual([["a", "a", "b"], []]);
    },
  );

  test.each([
    ["timeout", never],
    ["unreachable", async () => new ArrayBuffer(3)],
  ])("half a download is no file, but %s", async (code, arrayBuffer) => {
    fetch.mockResolvedValue(
      answer(200, { "Content-Length": "6" }, { arrayBuffer }),
    );
    expect(
      await outcomeOf(request("GET", "/file", { wantsBytes: true })),
    ).toMatchObject({ error: { code } });
  });

  test("a call that its caller gave up ends, and says nothing of the server", async () => {
    fetch.mockImplementation(never);
    const controller = new AbortController();
    const call = api.get("/rooms", null, { signal: controller.signal });
    controller.abort();
    expect(await outcomeOf(call)).toHaveProperty("error");
    expect(isOnline()).toBe(true);
  });
});

describe("the event stream", () => {
  const packet = (text) => async () => ({
    value: new TextEncoder().encode(text),
  });
  const streaming = (read) => async () =>
    answer(200, {}, { body: { getReader: () => ({ read }) } });
  const READY = "event: ready\ndata: {}\n\n";

  test.each([
    ["never opens", () => never, []],
    [
      "falls silent",
      () => streaming(jest.fn(never).mockImplementationOnce(packet(READY))),
      ["ready"],
    ],
  ])("ends if it %s, so that another is opened", async (name, fault, heard) => {
    fetch.mockImplementation(fault());
    const controller = new AbortController();
    const events = [];
    const reading = readEvents(getSession(), controller, (it) =>
      events.push(it),
    );
    expect(await outcomeOf(reading)).toHaveProperty("error");
    expect([events, controller.signal.aborted]).toEqual([heard, true]);
  });

  test("is not heard after an abort, although packets keep coming", async () => {
    fetch.mockImplementation(streaming(packet(READY)));
    const controller = new AbortController();
    const onEvent = jest.fn(() => controller.abort());
    await readEvents(getSession(), controller, onEvent);
    expect(onEvent).toHaveBeenCalledTimes(1);
  });
});

describe.each(FAULTS)("storage that %s", (name, fault) => {
  test("lets the app start", async () => {
    AsyncStorage.getItem = fault;
    SecureStore.getItemAsync.mockImplementationOnce(fault);
    await outcomeOf(restoreLanguage());
    expect(errorText({ code: "storage" })).toMatch(/^This device's storage/);
    for (const restore of [restoreServer, restoreSession]) {
      expect(await outcomeOf(restore())).toMatchObject({
        error: { code: "storage" },
      });
    }
  });

  test("does not keep anyone from signing in", async () => {
    AsyncStorage.setItem = fault;
    SecureStore.setItemAsync.mockImplementationOnce(fault);
    fetch.mockResolvedValue(json(200, { token: "new" }));
    expect(await outcomeOf(signIn({ server: SERVER }))).not.toBe("pending");
    expect(getSession().token).toBe("new");
  });

  test("does not hide that the session has expired", async () => {
    SecureStore.deleteItemAsync.mockImplementationOnce(fault);
    fetch.mockResolvedValue(json(401, { code: "sign_in_required" }));
    expect(await outcomeOf(api.get("/rooms"))).toMatchObject({
      error: { status: 401 },
    });
    expect(getSession()).toBeNull();
  });

  test("fails a save aloud, which is then never sent although storage took it after all", async () => {
    AsyncStorage.setItem = (...pair) => WORKING.setItem(...pair).then(fault);
    AsyncStorage.removeItem = fault;
    const { error } = await outcomeOf(book("a"));
    expect(errorText(error)).toMatch(/^This device's storage is full/);

    Object.assign(AsyncStorage, WORKING);
    await outcomeOf(book("b"));
    expect([sentIds(), waitingIds()]).toEqual([["b"], []]);
    const keys = await AsyncStorage.getAllKeys();
    const own = keys.filter((key) =>
      key.startsWith(`writes:${getSession().scope}:`),
    );
    expect(own).toHaveLength(1);
  });

  test.each([true, false])(
    "shows a stored write as waiting, not as failed (online: %s)",
    async (sendNow) => {
      AsyncStorage.setItem = async (...pair) => {
        await WORKING.setItem(...pair);
        AsyncStorage.getAllKeys = fault;
      };
      expect(await outcomeOf(book("a", sendNow))).toHaveProperty("value");
      expect(waitingIds()).toEqual(["a"]);

      Object.assign(AsyncStorage, WORKING);
      await outcomeOf(currentAccount().queue.flush());
      expect([sentIds(), waitingIds()]).toEqual([["a"], []]);
    },
  );

  test("does not turn the server's yes into a failure", async () => {
    fetch.mockImplementationOnce((...call) => {
      AsyncStorage.setItem = fault;
      return created(...call);
    });
    expect(await outcomeOf(book("a"))).toMatchObject({
      value: { record: { id: "a" } },
    });
  });

  test("does not send again what the operator saw refused", async () => {
    AsyncStorage.removeItem = fault;
    fetch.mockResolvedValueOnce(json(422, { code: "room_full" }));
    expect(await outcomeOf(book("a"))).toMatchObject({
      error: { code: "room_full" },
    });
    await outcomeOf(currentAccount().queue.flush());
    expect([sentIds(), waitingIds()]).toEqual([["a"], []]);
  });

  test("at start-up is asked again for the writes that wait", async () => {
    const key = `writes:${getSession().scope}:w`;
    const write = {
      format: 2,
      id: "w",
      order: 1,
      kind: "create",
      reservationId: "a",
    };
    await AsyncStorage.setItem(key, JSON.stringify(write));
    AsyncStorage.getAllKeys = fault;
    setOnline(false);
    const Count = () => <Text>{useWrites().waiting.length} waiting</Text>;
    render(
      <QueryProvider>
        <Count />
      </QueryProvider>,
    );
    await act(() => jest.advanceTimersByTimeAsync(LONGER_THAN_ANY_LIMIT_MS));
    screen.getByText("0 waiting");

    Object.assign(AsyncStorage, WORKING);
    await act(() => jest.advanceTimersByTimeAsync(LONGER_THAN_ANY_LIMIT_MS));
    screen.getByText("1 waiting");
  });
});
