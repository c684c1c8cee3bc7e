// Apart from the schemas in reservations.js, so that the list opens without running them.
export const partyOf = ({ adults, children }) =>
  (adults ?? 0) + (children ?? 0);

export function stayWarnings(room, stay) {
  const maxGuests = room.maxGuests * (stay.units ?? 1);
  return partyOf(stay) > maxGuests
    ? [{ code: "too_many_guests", maxGuests }]
    : [];
}
