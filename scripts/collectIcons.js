// Gives the desktop app the paths of the icons that it names, in src/styles/icons.json.
// Metro would bundle all 7,000 of @mdi/js.
import fs from "node:fs";
import path from "node:path";
import * as mdi from "@mdi/js";
import { pascalCase } from "es-toolkit";

const SOURCES = path.join(import.meta.dirname, "../src");
const ICONS_FILE = path.join(SOURCES, "styles/icons.json");

export const pathOf = (name) => mdi[`mdi${pascalCase(name)}`];

/** The first group of each match of `pattern` in the app's code. */
export const foundInApp = (pattern) =>
  fs
    .readdirSync(SOURCES, { recursive: true })
    .filter((file) => /\.jsx?$/.test(file) && !file.startsWith("locales"))
    .map((file) => fs.readFileSync(path.join(SOURCES, file), "utf8"))
    .flatMap((code) => [...code.matchAll(pattern)].map((match) => match[1]));

/** A name may reach `Icon` by any way, so every string that is an icon's name counts. */
const namedIcons = () =>
  Object.fromEntries(
    foundInApp(/"([a-z][a-z\d-]*)"/g)
      .filter(pathOf)
      .sort()
      .map((name) => [name, pathOf(name)]),
  );

export const writeIcons = () =>
  fs.writeFileSync(ICONS_FILE, JSON.stringify(namedIcons()));
