export const JSON_TYPE = "application/json; charset=utf-8";

/** As bytes, so that Korean text is not encoded once for its length and again to be sent. */
export const jsonOf = (value) => Buffer.from(JSON.stringify(value));

const COMMA = Buffer.from(",");

/** `jsonOf({ [name]: items, ...others })` for `items` that are JSON already. `others` may not be empty. */
export function jsonWithList(name, items, others) {
  const parts = [Buffer.from(`{"${name}":[`)];
  for (const item of items) {
    if (parts.length > 1) parts.push(COMMA);
    parts.push(item);
  }
  parts.push(Buffer.from(`],${JSON.stringify(others).slice(1)}`));
  return Buffer.concat(parts);
}
