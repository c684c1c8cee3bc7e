import { mapValues } from "es-toolkit";

/**
 * For a query on a hot path, where building it costs more than running it: without this, a create takes half as long again.
 * `build(db, values)` runs once, on stand-ins for the values, so it may only pass them on. Every call gives the same names.
 * Returns `(db, values) => rows`.
 */
export function precompiled(build) {
  let compiled;
  return async (db, values) => {
    compiled ??= build(
      db,
      mapValues(values, (_value, name) => Symbol(name)),
    ).compile();
    const parameters = compiled.parameters.map((it) =>
      typeof it === "symbol" ? values[it.description] : it,
    );
    return (await db.executeQuery({ ...compiled, parameters })).rows;
  };
}
