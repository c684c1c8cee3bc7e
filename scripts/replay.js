// npm run replay -- FILE...   The file format is in docs/sync-rules.md.
import fs from "node:fs";
import path from "node:path";
import { withScope } from "../standIns/scope.js";
import { FAULTS } from "./replay/faults.js";
import { replayHistory } from "./replay/history.js";

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error("Usage: npm run replay -- HISTORY.jsonl...");
  process.exit(2);
}

const table = {};
for (const file of files) {
  const lines = fs.readFileSync(file, "utf8").trim().split("\n");
  const [header, ...polls] = lines.map((line) => JSON.parse(line));
  const { faults, questions, months, stays } = await withScope((t) =>
    replayHistory(t, header, polls),
  );
  table[path.basename(file)] = {
    polls: polls.length,
    stays,
    ...Object.fromEntries(FAULTS.map((fault) => [fault, faults[fault].size])),
    questions,
    "a month": Number((questions / Math.max(months, 1)).toFixed(1)),
  };
  for (const fault of FAULTS) {
    for (const [what, at] of faults[fault]) {
      console.error(`${file}: ${fault}: ${what}, after the poll at ${at}`);
      process.exitCode = 1;
    }
  }
}
console.table(table);
