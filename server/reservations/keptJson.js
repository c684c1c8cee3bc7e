// Reading a stay's forty columns and writing them as JSON was three quarters of a list's time, and few stays change
// between two lists. So each one's JSON is kept, until it or a room's or channel's name changes.
import { LRUCache } from "lru-cache";
import { readWhereIn } from "../db/batches.js";
import { perServer } from "../net/perServer.js";
import { namesIn, recordsOf, shownRows } from "./stored.js";

const keptOf = perServer(() => new LRUCache({ max: 5000 }));

const textOf = ({ rooms, channels }) =>
  JSON.stringify([...rooms.values(), ...channels.values()]);

/** The JSON bytes of each of `stays`, which are `{ id, revision }` of the property. */
export async function jsonOfStays(app, propertyId, stays) {
  const kept = keptOf(app);
  const namesNow = textOf(await namesIn(app.db, propertyId));
  const found = stays.map(({ id, revision }) => {
    const it = kept.get(id);
    return it?.revision === revision && it.names === namesNow ? it.json : null;
  });
  const lacking = stays.filter((_stay, at) => !found[at]).map(({ id }) => id);
  if (lacking.length === 0) return found;

  const rows = await readWhereIn(
    shownRows(app.db).select("revision"),
    "id",
    lacking,
  );
  const names = await namesIn(app.db, propertyId);
  const text = textOf(names);
  recordsOf(rows, names).forEach((record, at) => {
    const json = Buffer.from(JSON.stringify(record));
    kept.set(record.id, { revision: rows[at].revision, names: text, json });
  });
  return found.map((json, at) => json ?? kept.get(stays[at].id).json);
}
