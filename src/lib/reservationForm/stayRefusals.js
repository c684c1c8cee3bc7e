// The refusals that the reservation form gives itself, or words better than the server can.
import { ApiError } from "../api/client";
import { isUndecided } from "../clashes/mergeEdit";

/** Refusals of one room on its nights, which end once another place is picked. */
export const PLACE_REFUSALS = ["room_full", "room_in_doubt", "room_removed"];

export const refusal = (code, details) =>
  new ApiError(422, { code, ...details });

/** What this device can tell is in the way of saving `values`. `fullOn` and `doubtOn` are given while the server cannot judge. */
export function obstacleTo(
  values,
  { clashes = [], fullOn, doubtOn, unitProblem },
) {
  const clash = clashes.find((it) => isUndecided(it, values));
  if (clash)
    return refusal("clash_undecided", { field: `picks.${clash.part}` });
  if (fullOn) return refusal("room_full", { date: fullOn });
  if (doubtOn) return refusal("room_in_doubt", { date: doubtOn });
  return (
    unitProblem &&
    refusal(unitProblem.code, { ...unitProblem.details, field: "unitNames" })
  );
}

/** The server's `error`, saying what to change: "not found" may be about the room or the channel. */
export function explained(error, { hasRoom, hasChannel }) {
  if (error.code === "not_found" && !hasChannel) {
    return refusal("channel_removed", { field: "channelId" });
  }
  if (error.code === "not_found" && !hasRoom) return refusal("room_removed");
  if (error.details?.field === "unit") error.details.field = "unitNames";
  return error;
}
