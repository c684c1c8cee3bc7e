import { todayIn } from "../../../../rules/dates.js";
import { listRooms } from "../../../rooms/rooms.js";
import { catalogueEntry } from "../../catalogue/index.js";
import { applyReports } from "../../intake/index.js";
import { addMapping } from "../../mappings.js";
import { applyClosedElsewhere } from "../../outbound/reminders.js";
import { mappingsOf } from "../../stored.js";
import { rememberChoices, rememberedChoices } from "./choices.js";
import { idsCutShort } from "./cutIds.js";
import { listRows } from "./listing.js";
import { readInWorker } from "./readInWorker.js";
import { roomQuestions, withRoomNames } from "./rooms.js";

/** This import's answers over the earlier ones. A channel keeps its rooms as mappings. */
const choicesOf = (earlier, options, channel) => ({
  picked: earlier.picked,
  statuses: { ...earlier.statuses, ...options.statuses },
  rooms: channel ? {} : { ...earlier.rooms, ...options.rooms },
});

async function read(app, { property, channel, bytes, options }, choices) {
  const entry = channel && catalogueEntry(channel.code);
  const settings = {
    ...options,
    // Korean Excel saves a CSV in the Windows encoding, with no mark to say so.
    encoding: options.encoding ?? (entry?.korean ? "windows-949" : "utf-8"),
    reader: entry?.readers.file,
    isList: !channel,
    currency: property.currency,
    today: todayIn(property.timeZone),
    remembered: choices.picked,
    statuses: choices.statuses,
  };
  const file = await readInWorker(bytes, settings);
  const knownDamaged = channel ? await idsCutShort(app.db, channel, file) : [];
  return knownDamaged.length > 0
    ? readInWorker(bytes, { ...settings, knownDamaged })
    : file;
}

/** Saves a channel's chosen rooms as mappings; returns the choices that were not saved so. */
async function settleRooms(app, { channel, options }, choices) {
  if (!channel) return choices.rooms;
  if (options.preview) return options.rooms ?? {};
  for (const [externalRoomCode, roomId] of Object.entries(
    options.rooms ?? {},
  )) {
    await addMapping(app, channel, { externalRoomCode, roomId });
  }
  return {};
}

async function knownRoomCodes(db, channel, rooms) {
  const mappings = channel ? await mappingsOf(db, channel.id).execute() : [];
  return [
    ...rooms.map(({ name }) => name),
    ...mappings.map(({ externalRoomCode }) => externalRoomCode),
  ];
}

/** Imports a file into `channel`, or as the owner's own list if that is null. */
export async function importFile(app, upload) {
  const { property, channel, options, onProgress } = upload;
  const earlier = await rememberedChoices(app.db, property.id, channel);
  const choices = choicesOf(earlier, options, channel);
  const file = await read(app, upload, choices);
  if (options.columns) {
    const among = file.headers.map(({ name }) => name);
    choices.picked = { columns: options.columns, among };
  }

  const rooms = await listRooms(app.db, property.id);
  const unsaved = await settleRooms(app, upload, choices);
  const reports = withRoomNames(file.reports, unsaved, rooms);
  const apply = () =>
    applyReports(app, {
      propertyId: property.id,
      channel,
      route: channel ? "file" : "list",
      reports,
      preview: options.preview,
      onProgress: (done) => onProgress({ done, total: reports.length }),
      alsoSave: (change) => rememberChoices(change, channel, choices),
    });
  const { results, ...counts } = await (options.closedElsewhere &&
  !options.preview
    ? applyClosedElsewhere(app, property.id, apply)
    : apply());

  const { headers, columns, skippedSheets, looksLike, questions } = file;
  const known = await knownRoomCodes(app.db, channel, rooms);
  return {
    ...counts,
    rows: listRows(file, results),
    questions: { ...questions, rooms: roomQuestions(reports, results, known) },
    skippedSheets,
    looksLike,
    headers,
    columns,
  };
}
