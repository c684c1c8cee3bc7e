#!/usr/bin/env node
import fs from "node:fs";
import { parseArgs } from "node:util";
import { resetPassword } from "./accounts/passwords.js";
import { buildApp } from "./app.js";
import { serve } from "./serve.js";
import { readSettings } from "./settings.js";

const USAGE = `Usage: guesthouse [command]

  (none)                start the server
  reset-password EMAIL  give an account a new password and sign it out everywhere`;

async function withApp(settings, work) {
  const app = await buildApp(settings);
  try {
    await work(app);
  } finally {
    await app.close();
  }
}

const COMMANDS = {
  start: serve,
  "reset-password": (settings, email = "") =>
    withApp(settings, async (app) => {
      console.log(`New password: ${await resetPassword(app, email)}`);
      console.log("Sign in with it, then change it in Settings.");
    }),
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
