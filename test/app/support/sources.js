import fs from "node:fs";
import path from "node:path";

const filesIn = (place) =>
  fs.statSync(place).isFile()
    ? [place]
    : fs
        .readdirSync(place, { recursive: true })
        .filter((file) => /\.jsx?$/.test(file))
        .map((file) => path.join(place, file));

/** The first group of each match of `pattern` in the code of a file or folder. */
export const foundIn = (place, pattern) =>
  filesIn(place)
    .map((file) => fs.readFileSync(file, "utf8"))
    .flatMap((code) => [...code.matchAll(pattern)].map((match) => match[1]));

/** The keys of the object, or the strings of the list, that `file` declares as `name`. */
export function namesIn(file, name) {
  const declaration = new RegExp(`const ${name} = ([[{][^]*?\\n[\\]}]);`, "g");
  const [body] = foundIn(file, declaration);
  return [...body.matchAll(/^ {2}"?(\w+)[":]/gm)].map((match) => match[1]);
}
