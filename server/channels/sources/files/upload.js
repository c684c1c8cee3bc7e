import {
  IMPORT_LIMITS,
  importOptionsSchema,
} from "../../../../rules/imports.js";
import { LIMITS } from "../../../../rules/limits.js";
import { invalidInput } from "../../../http/refusal.js";
import { checked } from "../../../http/schemas.js";
import { FileProblem } from "../../readers/files/problems.js";

export const UPLOAD_LIMITS = {
  fileSize: IMPORT_LIMITS.fileBytes,
  fieldSize: 64 * 1024,
  fields: 20,
  files: 1,
};

/** `{ bytes, options }` from a multipart request. A blank field counts as not given. */
export async function readUpload(request) {
  const length = Number(request.headers["content-length"]);
  if (length > IMPORT_LIMITS.fileBytes + LIMITS.bodyBytes) {
    throw new FileProblem("file_too_large");
  }
  const fields = new Map();
  let bytes;
  try {
    for await (const part of request.isMultipart() ? request.parts() : []) {
      if (part.file) bytes = await part.toBuffer();
      else if (part.value !== "") fields.set(part.fieldname, part.value);
    }
  } catch (error) {
    if (error.code === "FST_REQ_FILE_TOO_LARGE") {
      throw new FileProblem("file_too_large");
    }
    // The multipart parser gives a body that is cut short no status of its own.
    error.statusCode ??= 400;
    throw error;
  }
  if (!bytes) throw invalidInput({ field: "file", problem: "required" });
  const options = checked(importOptionsSchema, Object.fromEntries(fields));
  return { bytes, options };
}
