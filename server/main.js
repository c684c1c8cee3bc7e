#!/usr/bin/env node
import fs from "node:fs";
import { parseArgs } from "node:util";
import {
  backupCommand,
  resetPasswordCommand,
  restoreCommand,
} from "./commands.js";
import { serve } from "./serve.js";
import { readSettings } from "./settings.js";

const USAGE = `Usage: guesthouse [command]

  start                 run the server (the default)
  reset-password EMAIL  give an account a new password and sign it out everywhere
  backup [FOLDER]       copy the database and its key; safe while the server runs
  restore FOLDER        put a backup in place; stop the server first`;

const COMMANDS = {
  start: serve,
  "reset-password": resetPasswordCommand,
  backup: backupCommand,
  restore: restoreCommand,
};

try {
  const { values, positionals } = parseArgs({
    options: { help: { type: "boolean", short: "h" } },
    allowPositionals: true,
  });
  const [command = "start", argument] = positionals;
  if (values.help) {
    console.log(USAGE);
  } else if (Object.hasOwn(COMMANDS, command)) {
    if (fs.existsSync(".env")) process.loadEnvFile();
    await COMMANDS[command](readSettings(process.env), argument);
  } else {
    throw new Error(`Unknown command "${command}".\n\n${USAGE}`);
  }
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
