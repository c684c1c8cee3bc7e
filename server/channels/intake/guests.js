export const isMasked = (value) => /[*＊●]/.test(value);

const wordsOf = (name) =>
  name
    .normalize("NFKC")
    .toLowerCase()
    .match(/[\p{L}\p{N}*●]+/gu) ?? [];

function fitsMask(mask, name) {
  const [head, ...rest] = mask.split(/[*●]+/);
  return name.startsWith(head) && name.endsWith(rest.at(-1) ?? "");
}

/** True if both are known and could be one person: 홍*동 and 홍길동, "DOE/JANE" and "Jane". */
export function isSameGuest(a, b) {
  if (!a || !b) return false;
  const [fewer, more] = [wordsOf(a), wordsOf(b)].sort(
    (x, y) => x.length - y.length,
  );
  const [one, other] = [fewer.join(""), more.join("")];
  if (isMasked(one) && fitsMask(one, other)) return true;
  if (isMasked(other) && fitsMask(other, one)) return true;
  return one === other || fewer.every((word) => more.includes(word));
}

export const areDifferentGuests = (a, b) =>
  Boolean(a && b) && !isSameGuest(a, b);
