/** The HTTP call that saves a queued write. */
export const writeRequest = ({ id, kind, reservationId, fields }, version) =>
  kind === "create"
    ? { method: "POST", path: "/reservations", body: fields }
    : {
        method: "PATCH",
        path: `/reservations/${reservationId}`,
        body: { ...fields, version, changeId: id },
      };
