// What every step of the install needs: running a program, telling the owner, and changes that can be taken back.
import { spawn } from "node:child_process";
import fs from "node:fs";
import path from "node:path";

/** The owner may read either language, and a new server's locale does not say which. */
export class InstallError extends Error {
  constructor(english, korean, details = "") {
    super([details.trim(), `${korean}\n${english}`].join("\n\n").trim());
  }
}

export const step = (english, korean) =>
  console.log(`\n== ${korean} / ${english}`);

/** Resolves with what the program wrote to stdout. A failure's message holds its last words. */
export function run(program, words, options) {
  return new Promise((resolve, reject) => {
    const child = spawn(program, words, {
      stdio: ["ignore", "pipe", "pipe"],
      // Out of Ctrl-C's reach, so that a switch or an undo is not cut in half.
      detached: !options?.signal,
      ...options,
    });
    let [output, errors] = ["", ""];
    child.stdout.setEncoding("utf8").on("data", (text) => (output += text));
    child.stderr.setEncoding("utf8").on("data", (text) => (errors += text));
    child.on("error", reject).on("close", (code) => {
      if (code === 0) return resolve(output.trim());
      const last = (errors || output).trim().split("\n").slice(-15).join("\n");
      reject(new Error(`${[program, ...words].join(" ")}:\n${last}`));
    });
  });
}

export const succeeds = (running) =>
  running.then(
    () => true,
    () => false,
  );

export const readIfThere = (file) =>
  fs.existsSync(file) ? fs.readFileSync(file, "utf8") : "";

function contentOf(file) {
  const found = fs.lstatSync(file, { throwIfNoEntry: false });
  if (!found) return null;
  if (found.isSymbolicLink()) return { linkTo: fs.readlinkSync(file) };
  const { mode, uid, gid } = found;
  return { text: fs.readFileSync(file), mode, owner: [uid, gid] };
}

// By renaming, so that a power cut leaves the old file or the new, and a link is not written through.
function put(file, content) {
  if (!content) return fs.rmSync(file, { force: true });
  const draft = `${file}.new`;
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.rmSync(draft, { force: true });
  if (content.linkTo) fs.symlinkSync(content.linkTo, draft);
  else
    fs.writeFileSync(draft, content.text, { mode: content.mode, flush: true });
  if (content.owner) fs.chownSync(draft, ...content.owner);
  fs.renameSync(draft, file);
}

/** Runs `work(changes)`. If it fails, what it changed is taken back, the last change first. */
export async function allOrNothing(work) {
  const undoings = [];
  const changes = {
    onFailure: (undo) => undoings.unshift(undo),
    /** `content` is `{ text, mode }` or `{ linkTo }`. A file keeps its owner and mode unless given one. */
    put(file, content) {
      const before = contentOf(file);
      put(file, { mode: before?.mode, owner: before?.owner, ...content });
      changes.onFailure(() => put(file, before));
    },
  };
  try {
    return await work(changes);
  } catch (error) {
    error.notUndone = [];
    for (const undo of undoings) {
      try {
        await undo();
      } catch ({ message }) {
        error.notUndone.push(message);
      }
    }
    throw error;
  }
}
