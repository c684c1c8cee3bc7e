/** The HTTP call that saves a queued write. */
export function writeRequest({ id, kind, reservationId, fields }, version) {
  if (kind === "create") {
    return { method: "POST", path: "/reservations", body: fields };
  }
  const path = `/reservations/${reservationId}`;
  const body = { ...fields, version, changeId: id };
  return kind === "edit"
    ? { method: "PATCH", path, body }
    : { method: "POST", path: `${path}/${kind}`, body };
}
