// Every reservation write goes through here, online too: it is stored, then sent in order.
// The server knows a create by its id and any other write by its changeId, so sending twice is harmless.
import { isEqual, limitAsync, pickBy } from "es-toolkit";
import { createStore } from "zustand/vanilla";
import { DAY_MS } from "../../../rules/dates.js";
import { isReceipt } from "./writeStore.js";

// An open form may still build on a write that was saved a while ago.
const RECEIPT_LIFE_MS = 2 * DAY_MS;

// No answer, a signed-out session or a proxy's error says nothing about the write itself.
const TRY_AGAIN_STATUSES = [401, 408, 429, 502, 503, 504];
const isVerdict = ({ status }) =>
  status >= 400 && !TRY_AGAIN_STATUSES.includes(status);

// A storage failure loses nothing that is stored, and the next round tries again.
function ignoreStorageFailure(error) {
  if (error.code !== "storage") throw error;
}

const isWaiting = (write) => !isReceipt(write) && !write.refusal;

/** For each booking that the list already had: the id that it was entered under, to that record's id. */
const listedIdsOf = (writes) =>
  Object.fromEntries(
    writes.filter((it) => it.listedId).map((it) => [it.enteredId, it.listedId]),
  );

function redirected(write, listedIds) {
  const id = listedIds[write.reservationId];
  if (!id) return write;
  const stay = { ...write.stay, id };
  return { ...write, reservationId: id, stay, isRedirected: true };
}

// The booking was on the list already, so this cancel may mean "remove my duplicate", not "cancel the guest".
const cancelsUnseen = (write) =>
  write.isRedirected && write.fields.status === "cancelled";
const CANCEL_UNSURE = { status: 409, code: "cancel_of_listed" };

/**
 * `send(write, version)` resolves to `{ record, savedVersion }`, or throws `{ status, code, details }`.
 * `onRecord` is given each record that the server answers with, and `onAlreadyListed` one that
 * stands in for a create whose author no longer waits.
 */
export function createWriteQueue({
  store,
  send,
  onRecord,
  onAlreadyListed,
  newId,
}) {
  // The outcomes of writes whose author is still waiting at the screen.
  const attended = new Map();
  const state = createStore(() => ({
    waiting: [],
    refused: [],
    listedIds: {},
  }));
  // The ids of writes whose author was told of a failure. Storage may still hold them, or take them late.
  const withdrawn = new Set();
  let lastRead = [];
  let lastOrder = 0;

  function show(all) {
    lastRead = all;
    const stored = all.filter(({ id }) => !withdrawn.has(id));
    const listedIds = listedIdsOf(stored);
    const writes = stored.map((write) => redirected(write, listedIds));
    lastOrder = Math.max(lastOrder, writes.at(-1)?.order ?? 0);
    const next = {
      waiting: writes.filter(isWaiting),
      refused: writes.filter((write) => write.refusal),
      listedIds,
    };
    // A part that is the same keeps its identity, so screens that read only it are not drawn again.
    const shown = state.getState();
    const changed = pickBy(next, (part, name) => !isEqual(part, shown[name]));
    if (Object.keys(changed).length > 0) state.setState(changed);
    return writes;
  }

  const erase = (id) => store.remove(id).catch(ignoreStorageFailure);

  async function reload() {
    const all = await store.all();
    for (const { id } of all) if (withdrawn.has(id)) erase(id);
    return show(all);
  }

  function withdraw(id) {
    withdrawn.add(id);
    show(lastRead);
    return erase(id);
  }

  async function refuse(write, error) {
    const { status, code, details } = error;
    if (details?.current) onRecord(details.current);
    if (attended.has(write.id)) {
      attended.set(write.id, { error });
      return withdraw(write.id);
    }
    // Another tab may have settled it meanwhile.
    const stored = (await store.all()).find(({ id }) => id === write.id);
    if (!stored || !isWaiting(stored)) return;
    return store.put({ ...write, refusal: { status, code, details } });
  }

  /** False if the write has to wait. */
  async function deliver(write, earlier) {
    const refusal = earlier?.refusal ?? (cancelsUnseen(write) && CANCEL_UNSURE);
    if (refusal) {
      await refuse(write, refusal);
      return true;
    }
    let reply;
    try {
      reply = await send(write, earlier?.savedVersion ?? write.version);
    } catch (error) {
      if (!isVerdict(error)) return false;
      await refuse(write, error);
      return true;
    }
    const { record, savedVersion } = reply;
    onRecord(record);
    const wasListed = record.id !== write.reservationId;
    if (attended.has(write.id)) attended.set(write.id, { record });
    else if (wasListed) onAlreadyListed(record);
    await store.put({
      // A tab that still runs an older app may hold writes that build on this one.
      format: write.format,
      id: write.id,
      order: write.order,
      savedVersion,
      ...(wasListed && { enteredId: write.reservationId, listedId: record.id }),
    });
    return true;
  }

  async function dropOldReceipts(writes) {
    for (const write of writes.filter(isReceipt)) {
      const isOld = write.order < Date.now() - RECEIPT_LIFE_MS;
      const isNeeded = writes.some(({ after }) => after === write.id);
      if (isOld && !isNeeded) await store.remove(write.id);
    }
  }

  async function sendAll() {
    for (;;) {
      const writes = await reload();
      const write = writes.find(isWaiting);
      if (!write) return dropOldReceipts(writes);
      const earlier = writes.find(({ id }) => id === write.after);
      if (!(await deliver(write, earlier))) return;
    }
  }

  const flush = limitAsync(() => sendAll().catch(ignoreStorageFailure), 1);

  /**
   * Stores `draft`, and with `sendNow` waits for the server. Resolves to `{ writeId, record }`,
   * without `record` while the write waits. A refusal is thrown to the caller, and not kept.
   */
  async function submit(draft, { sendNow }) {
    await reload();
    // Clocks tie and jump back; the order of writes must not.
    lastOrder = Math.max(Date.now(), lastOrder + 1);
    const write = { ...draft, id: newId(), order: lastOrder };
    if (sendNow) attended.set(write.id, {});
    try {
      await store.put(write).catch((error) => {
        withdraw(write.id);
        throw error;
      });
      // The write is stored by now. Reporting a storage failure would make the operator enter the booking twice.
      await (sendNow ? flush() : reload().catch(ignoreStorageFailure));
      if (!lastRead.some(({ id }) => id === write.id)) {
        show([...lastRead, write]);
      }
      const { record, error } = attended.get(write.id) ?? {};
      if (error) throw error;
      return { writeId: write.id, record };
    } finally {
      attended.delete(write.id);
    }
  }

  /** Makes one reservation's refused `writes` wait again, the first with `more` fields. */
  async function requeue(writes, more) {
    for (const [index, { refusal, ...write }] of writes.entries()) {
      const fields = index === 0 ? { ...write.fields, ...more } : write.fields;
      await store.put({ ...write, fields });
    }
    await reload();
  }

  async function discard(writes) {
    for (const { id } of writes) await store.remove(id);
    await reload();
  }

  return {
    submit,
    flush,
    reload,
    requeue,
    discard,
    getState: state.getState,
    getInitialState: state.getInitialState,
    subscribe: state.subscribe,
  };
}
