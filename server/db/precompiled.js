const PLACEHOLDERS = new Proxy({}, { get: (target, name) => Symbol(name) });

/**
 * For a query on a hot path, where building it costs more than running it.
 * `build(db, values)` runs once, so it may only pass the values on, never compute with them.
 * Returns `(db, values) => rows`.
 */
export function precompiled(build) {
  let compiled;
  return async (db, values) => {
    compiled ??= build(db, PLACEHOLDERS).compile();
    const parameters = compiled.parameters.map((it) =>
      typeof it === "symbol" ? values[it.description] : it,
    );
    return (await db.executeQuery({ ...compiled, parameters })).rows;
  };
}
