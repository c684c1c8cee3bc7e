/** Each area's words lie under its name, but `errors` and `problems` are one list each. */
export function combine(shared, areas) {
  const gathered = (list) =>
    Object.assign(
      {},
      ...Object.values(areas).map((it) => it[list]),
      shared[list],
    );
  return {
    ...shared,
    ...areas,
    errors: gathered("errors"),
    problems: gathered("problems"),
  };
}
