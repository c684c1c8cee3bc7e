/** Returns `(app) => state`: one `create(app)` for each running server, whichever plugin asks. */
export function perServer(create) {
  const states = new WeakMap();
  return (app) => {
    if (!states.has(app.server)) states.set(app.server, create(app));
    return states.get(app.server);
  };
}
