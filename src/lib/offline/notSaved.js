// Refused writes, gathered by reservation so that they can be put right. What was typed is merged
// into `fields`, for the form. Status moves, releases, moves and undos stay `steps`, in order.
import { withWrites } from "./overlay.js";

function typedFields(writes) {
  let all = {};
  for (const { fields } of writes) {
    const { id, status, release, despiteDoubt, ...typed } = fields;
    const { unit, unitNames, ...earlier } = all;
    // A name belongs to its room, and a later choice replaces it.
    const dropsNames = typed.roomId || "unit" in typed || typed.unitNames;
    all = { ...(dropsNames ? earlier : all), ...typed };
  }
  return all;
}

/** A booking that was never saved is simply made in the room that it was moved to. */
const isTyped = ({ kind, fields }, isNew) =>
  kind === "move" ? isNew && !fields.from : kind !== "undo";

function stepsOf(writes, isNew) {
  let steps = [];
  for (const write of writes) {
    const { status, release, despiteDoubt, ...place } = write.fields;
    const { kind, preview } = write;
    const undone = steps.findLastIndex((step) => step.fields.status);
    if (kind === "undo" && undone >= 0) {
      // A slip that was taken back must not be made again, nor the release that came with it.
      steps = steps.filter((step, at) => at < undone || step.kind === "move");
    } else if (kind === "undo") {
      steps = steps.filter((step) => !step.fields.release);
      steps.push({ kind, fields: {}, preview, undoes: write.stay.status });
    } else if (!isTyped(write, isNew)) {
      steps.push({ kind, fields: place, preview });
    } else {
      if (status) steps.push({ kind: "edit", fields: { status } });
      if (release) steps.push({ kind: "edit", fields: { release }, preview });
    }
  }
  return steps;
}

/**
 * One entry for each reservation with refused writes, holding all that the operator entered.
 * A create that was saved, lost its reply and failed on the second try is among `saved`. It is
 * put right as an edit, since the server would answer another create with the first record.
 */
export function notSavedEntries(refused, saved = []) {
  const ids = new Set(refused.map((write) => write.reservationId));
  return [...ids].map((id) => {
    const writes = refused.filter((write) => write.reservationId === id);
    const isNew =
      writes[0].kind === "create" && !saved.some((stay) => stay.id === id);
    const typed = writes.filter((write) => isTyped(write, isNew));
    return {
      id,
      writes,
      isNew,
      refusal: writes[0].refusal,
      stay: withWrites([], writes)[0],
      fields: typedFields(typed),
      steps: stepsOf(writes, isNew),
    };
  });
}

/** The `steps` that `stay` still lacks; null if its status has gone another way since. */
export function stepsLeft(steps, stay) {
  const reached = steps.findLastIndex(
    (step) => (step.fields.status ?? step.preview?.status) === stay.status,
  );
  const left = steps.filter(
    ({ kind, fields }, at) =>
      kind === "move" || (fields.release ? !stay.releasedFrom : at > reached),
  );
  // An undo takes back whatever came last, which must be the move that it was meant for.
  const undo = left.find((step) => step.kind === "undo");
  return undo && undo.undoes !== stay.status ? null : left;
}
