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

/** A name that the owner typed may be spelt otherwise, so only a name from the channel can show that it is another guest. */
export const mayBeGuestOf = (stay, guestName) =>
  !stay.lockedFields.includes("guestName") ||
  !areDifferentGuests(stay.guestName, guestName);

export const lastDigits = (phone) =>
  /\d{4}$/.exec(phone?.replace(/[ -]/g, ""))?.[0];

/** Another name or phone may be a spelling or a relay number of the same guest, so the owner is asked. */
export function mayBeSomebodyElse(stay, { guestName, guestPhone }) {
  const [ours, theirs] = [stay.guestPhone, guestPhone].map(lastDigits);
  return (
    areDifferentGuests(stay.guestName, guestName) ||
    Boolean(stay.booking?.heardAt && ours && theirs && ours !== theirs)
  );
}

export const GUEST_FIELDS = ["guestName", "guestPhone", "adults", "children"];

function isBetter(given, known, replaces) {
  if (known === null) return true;
  if (isMasked(given)) return false;
  return replaces || isMasked(known);
}

function isBetterAmount({ amountIsNet = false }, stay, replaces) {
  if (stay.amount === null) return true;
  // Gross beats net, whichever is newer.
  return amountIsNet === stay.amountIsNet ? replaces : stay.amountIsNet;
}

/**
 * Gives `stay` the guest and price that a channel sent, and locks them. Unless it `replaces`, it
 * only fills gaps. A masked value is not locked, so that the owner can type the real one.
 */
export function takeDetails(stay, sent, { replaces }) {
  const taken = GUEST_FIELDS.filter(
    (field) =>
      sent[field] != null && isBetter(sent[field], stay[field], replaces),
  );
  if (sent.amount != null && isBetterAmount(sent, stay, replaces)) {
    // A payment that the owner recorded stands.
    const isOwners =
      stay.refundedAmount > 0 || ![0, stay.amount].includes(stay.paidAmount);
    if (sent.paid && !isOwners) stay.paidAmount = sent.amount;
    stay.amountIsNet = Boolean(sent.amountIsNet);
    taken.push("amount");
  }
  for (const field of taken) {
    stay[field] = sent[field];
    if (isMasked(sent[field]) || stay.lockedFields.includes(field)) continue;
    stay.lockedFields = [...stay.lockedFields, field].sort();
  }
  if (sent.requests && (replaces || !stay.requests)) {
    stay.requests = sent.requests;
  }
  stay.soldVia ??= sent.soldVia ?? null;
}
