// The app's write queue over a Map for its storage, sending to the real server.
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import { withWrites } from "../../src/lib/offline/overlay.js";
import { createWriteQueue } from "../../src/lib/offline/writeQueue.js";
import {
  openWriteStore,
  writeRequest,
} from "../../src/lib/offline/writeStore.js";

export const LATER = { sendNow: false };
export const NOW = { sendNow: true };
export const IDLE = { waiting: [], refused: [], listedIds: {} };

export const storageOver = (map) => ({
  getAllKeys: async () => [...map.keys()],
  multiGet: async (keys) => keys.map((key) => [key, map.get(key) ?? null]),
  setItem: async (key, text) => void map.set(key, text),
  removeItem: async (key) => void map.delete(key),
});

/** One run of the app. `faults` lists what befalls its next calls: "lost", "replyLost" or a status. */
export function openApp(owner, disk = new Map(), account = "home") {
  const faults = [];
  const announced = [];
  async function send(write, version) {
    const fault = faults.shift();
    if (fault && fault !== "replyLost") throw { status: Number(fault) || 0 };
    const { method, path, body } = writeRequest(write, version);
    const reply = await owner.send(method, path, body);
    if (fault) throw { status: 0 };
    if (reply.status >= 400) {
      const { code, ...details } = reply.body;
      throw { status: reply.status, code, details };
    }
    const savedVersion = Number(reply.headers["saved-version"]);
    return { record: reply.body, savedVersion };
  }
  const store = openWriteStore(storageOver(disk), account);
  const queue = createWriteQueue({
    store,
    send,
    onRecord() {},
    onAlreadyListed: (record) => announced.push(record.id),
    newId: randomUUID,
  });
  const shown = (id, stays = []) =>
    withWrites(stays, queue.getState().waiting).find((stay) => stay.id === id);
  return { ...queue, faults, announced, shown };
}

/** The storage that a fixture describes, with the `ids` that it has placeholders for. */
export function diskOf(fixture, ids) {
  let text = fs.readFileSync(new URL(fixture, import.meta.url), "utf8");
  for (const [name, id] of Object.entries(ids))
    text = text.replaceAll(name, id);
  return new Map(
    Object.entries(JSON.parse(text)).map(([key, write]) => [
      key,
      JSON.stringify(write),
    ]),
  );
}
