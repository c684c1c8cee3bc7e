// Each write has a storage key of its own, so that two browser tabs never rewrite each other's.
//
// Format 1, which every later release must still open:
//   { format, id, order, kind: "create" | "edit", reservationId, fields,
//     stay      the reservation as the operator saw it, to show the write without a cache
//     preview   shown until the server answers, never sent
//     version   the version that an edit builds on, or
//     after     the id of the earlier write whose resulting version it builds on
//     refusal   why the server would not take it }
// A saved write shrinks to a receipt, { format, id, order, savedVersion }, for those `after` it.
// If a create was answered with a record that the list already had, its receipt also has
// `enteredId` and `listedId`, and writes to the first go to the second.
//
// Format 2 adds the kinds "move" and "undo", which an app that knows only format 1 would send as edits.
const FORMAT = 2;
const KINDS = ["create", "edit", "move", "undo"];

export const isReceipt = (write) => "savedVersion" in write;

const isKnown = (write) =>
  write?.format <= FORMAT && (isReceipt(write) || KINDS.includes(write.kind));

const inOrder = (a, b) => a.order - b.order || (a.id < b.id ? -1 : 1);

/** `storage` is AsyncStorage. `makeRoom` frees space that matters less than a write. */
export function openWriteStore(storage, account, makeRoom) {
  const prefix = `writes:${account}:`;

  return {
    async all() {
      const keys = await storage.getAllKeys();
      const pairs = await storage.multiGet(
        keys.filter((key) => key.startsWith(prefix)),
      );
      return pairs
        .map(([, text]) => JSON.parse(text))
        .filter(isKnown)
        .sort(inOrder);
    },

    async put(write) {
      const text = JSON.stringify({ format: FORMAT, ...write });
      try {
        await storage.setItem(prefix + write.id, text);
      } catch {
        await makeRoom();
        await storage.setItem(prefix + write.id, text);
      }
    },

    remove: (id) => storage.removeItem(prefix + id),
  };
}

/** The HTTP call that saves a queued write. */
export function writeRequest({ id, kind, reservationId, fields }, version) {
  if (kind === "create") {
    return { method: "POST", path: "/reservations", body: fields };
  }
  const path = `/reservations/${reservationId}`;
  const body = { ...fields, version, changeId: id };
  return kind === "edit"
    ? { method: "PATCH", path, body }
    : { method: "POST", path: `${path}/${kind}`, body };
}
