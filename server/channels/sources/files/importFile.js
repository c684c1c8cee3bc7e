import { pick } from "es-toolkit";
import { todayIn } from "../../../../rules/dates.js";
import { listRooms } from "../../../rooms/rooms.js";
import { catalogueEntry } from "../../catalogue/index.js";
import { applyReports } from "../../intake/index.js";
import { addMapping } from "../../mappings.js";
import { applyClosedElsewhere } from "../../outbound/reminders.js";
import { liveChannels, mappingsOf } from "../../stored.js";
import { rememberChoices, rememberedChoices } from "./choices.js";
import { idsCutShort } from "./cutIds.js";
import { listRows } from "./listing.js";
import { readInWorker } from "./readInWorker.js";
import { roomQuestions, withRoomNames } from "./rooms.js";

const TOLD_OF_FILE = [
  ...["skippedSheets", "looksLike", "inferredYears"],
  ...["headers", "columns", "required"],
];

/** This import's answers over the earlier ones. A channel keeps its rooms as mappings. */
const choicesOf = (earlier, options, channel) => ({
  picked: earlier.picked,
  amountUnit: options.amountUnit ?? earlier.amountUnit,
  statuses: { ...earlier.statuses, ...options.statuses },
  rooms: channel ? {} : { ...earlier.rooms, ...options.rooms },
});

/** What the owner calls each connected channel, for the source column of their own list. */
async function ownChannelsOf(db, propertyId) {
  const channels = await liveChannels(db)
    .where("propertyId", "=", propertyId)
    .execute();
  return channels.map(({ id, code, displayName }) => ({
    name: displayName,
    soldOn: code === "other" ? `other:${id}` : code,
  }));
}

async function read(app, upload, choices, rooms) {
  const { property, channel, bytes, options } = upload;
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
    amountUnit: choices.amountUnit,
    knownRooms: [
      ...(await knownRoomCodes(app.db, channel, rooms)),
      ...Object.keys({ ...choices.rooms, ...options.rooms }),
    ],
    onlyRoom: rooms.length === 1 ? rooms[0].name : undefined,
    ownChannels: channel ? [] : await ownChannelsOf(app.db, property.id),
  };
  const file = await readInWorker(bytes, settings);
  const knownDamaged = channel ? await idsCutShort(app.db, channel, file) : [];
  return knownDamaged.length > 0
    ? readInWorker(bytes, { ...settings, knownDamaged })
    : file;
}

/** Saves a channel's chosen rooms as mappings; returns the choices that were not saved so. */
async function saveChosenRooms(app, { channel, options }, choices) {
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
  const rooms = await listRooms(app.db, property.id);
  const file = await read(app, upload, choices, rooms);
  if (options.columns) {
    const among = file.headers.map(({ name }) => name);
    choices.picked = { columns: options.columns, among };
  }

  const unsaved = await saveChosenRooms(app, upload, choices);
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

  const known = await knownRoomCodes(app.db, channel, rooms);
  return {
    ...counts,
    rows: listRows(file, results),
    questions: {
      ...file.questions,
      rooms: roomQuestions(reports, results, known),
    },
    ...pick(file, TOLD_OF_FILE),
  };
}
