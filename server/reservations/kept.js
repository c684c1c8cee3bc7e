// Few stays change between two looks at a list or calendar, so what is made of each is kept until it does.
import { LRUCache } from "lru-cache";
import { perServer } from "../net/perServer.js";

/**
 * Gives `(app, stays, make, basis) => values`, one for each of `stays`, which are `{ id, revision }` as committed.
 * `make(ids)` gives a Map of those that are not kept. `basis` is text that stands for whatever else they are made of.
 */
export function keptByRevision(max) {
  const keptOf = perServer(() => new LRUCache({ max }));
  return async (app, stays, make, basis) => {
    const kept = keptOf(app);
    const found = stays.map(({ id, revision }) => {
      const it = kept.get(id);
      return it?.revision === revision && it.basis === basis ? it.value : null;
    });
    const lacking = stays.filter((_stay, at) => !found[at]);
    if (lacking.length === 0) return found;

    const made = await make(lacking.map(({ id }) => id));
    for (const { id, revision } of lacking)
      kept.set(id, { revision, basis, value: made.get(id) });
    return found.map((value, at) => value ?? made.get(stays[at].id));
  };
}
