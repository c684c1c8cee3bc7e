import { inflateRawSync } from "node:zlib";
import { IMPORT_LIMITS } from "../../../../rules/imports.js";
import { FileProblem } from "./problems.js";

const DIRECTORY_END = Buffer.from("PK\x05\x06", "latin1");
const DEFLATED = 8;
const FILLED_ROW_END = /<\/(?:v|is)><\/c><\/row>/g;

/** The packed data of each compressed entry, by the offsets of the ZIP format. */
function* packedEntries(zip) {
  const end = zip.lastIndexOf(DIRECTORY_END);
  let at = zip.readUInt32LE(end + 16);
  for (let left = zip.readUInt16LE(end + 8); left > 0; left--) {
    const local = zip.readUInt32LE(at + 42);
    const skipped = zip.readUInt16LE(local + 26) + zip.readUInt16LE(local + 28);
    if (zip.readUInt16LE(local + 8) === DEFLATED) {
      yield zip.subarray(local + 30 + skipped);
    }
    const lengths = [28, 30, 32].map((field) => zip.readUInt16LE(at + field));
    at += 46 + lengths[0] + lengths[1] + lengths[2];
  }
}

function unpack(packed, room) {
  try {
    return inflateRawSync(packed, { maxOutputLength: Math.max(1, room) });
  } catch (error) {
    if (error.code !== "ERR_BUFFER_TOO_LARGE") throw error;
    throw new FileProblem("file_unpacks_too_large");
  }
}

/**
 * Refuses an .xlsx that is too large before SheetJS, which has no limit, spends
 * seconds on it. The sizes that an archive declares can lie, so it is unpacked.
 */
export function checkArchive(zip, mostRows) {
  let room = IMPORT_LIMITS.unpackedBytes;
  for (const packed of packedEntries(zip)) {
    const entry = unpack(packed, room);
    room -= entry.length;
    if (entry.toString("latin1").match(FILLED_ROW_END)?.length > mostRows) {
      throw new FileProblem("file_too_many_rows");
    }
  }
}
