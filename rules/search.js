// Search ignores case, spaces, punctuation and how Hangul was composed.
const fold = (text) =>
  text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");

const domestic = (phone) => phone.replace(/^\s*\+82\D*0?/, "0");

/** What a reservation can be found by. "|" keeps a match inside one field. */
export function searchTextOf({ guestName, guestPhone, externalId }) {
  const fields = [
    guestName,
    guestPhone,
    domestic(guestPhone ?? ""),
    externalId,
  ];
  return [...new Set(fields.filter(Boolean).map(fold))].join("|");
}

/** Letters and digits only, so it is safe inside a LIKE pattern. Empty matches nothing. */
export const searchTermOf = (query) => fold(domestic(query));
