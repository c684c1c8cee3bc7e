import { IMPORT_LIMITS } from "../../../../rules/imports.js";
import { FileProblem } from "../../readers/files/problems.js";
import { boundedWorker } from "../boundedWorker.js";

const ask = boundedWorker(new URL("./worker.js", import.meta.url), {
  seconds: IMPORT_LIMITS.readSeconds,
  megabytes: IMPORT_LIMITS.readMegabytes,
  tooHeavy: () => new FileProblem("file_too_heavy"),
});

/** The file reader's `readFile`, within the time and memory limits. */
export async function readInWorker(bytes, options) {
  const { file, code, details } = await ask({ bytes, options });
  if (code) throw new FileProblem(code, details);
  return file;
}
