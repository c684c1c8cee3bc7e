/** `fields` without those that are undefined, so that spreading it overwrites nothing with a blank. */
export function withoutBlanks(fields) {
  const filled = {};
  for (const name in fields) {
    if (fields[name] !== undefined) filled[name] = fields[name];
  }
  return filled;
}
