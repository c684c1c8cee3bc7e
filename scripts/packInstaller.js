// Writes the one file that an owner copies to a server: install.sh, with the built program after it.
import { execFileSync } from "node:child_process";
import fs from "node:fs";
import path from "node:path";

const ROOT = path.join(import.meta.dirname, "..");
const read = (name) => fs.readFileSync(path.join(ROOT, name), "utf8");

const { name, version, files } = JSON.parse(read("package.json"));
const contents = [
  ...files,
  ...["package.json", "package-lock.json", "scripts/install"],
];
const program = execFileSync("tar", ["-czf", "-", ...contents], {
  cwd: ROOT,
  // Otherwise a Mac's tar adds a "._" twin of each file, which would be read as a migration.
  env: { ...process.env, COPYFILE_DISABLE: "1" },
  maxBuffer: Infinity,
});

const file = path.resolve(process.argv[2] ?? ROOT, `${name}-${version}.run`);
fs.writeFileSync(file, `${read("install.sh")}# PROGRAM\n`, { mode: 0o755 });
fs.appendFileSync(file, program);
console.log(file);
