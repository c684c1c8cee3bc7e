// Each folder is a made-up property as a released format stored it, with what that release answered.
import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import {
  clientOf,
  freezeClock,
  PASSWORD,
  startServer,
} from "../support/desk.js";
import { temporaryFolder } from "../support/serverProcess.js";

const RELEASES = path.join(import.meta.dirname, "../fixtures/releases");

/** `actual` without the fields that later releases have added. */
function asKnownTo(expected, actual) {
  if (typeof expected !== "object" || !expected || !actual) return actual;
  if (Array.isArray(actual))
    return actual.map((it, i) => asKnownTo(expected[i], it));
  return Object.fromEntries(
    Object.entries(expected).map(([key, value]) => [
      key,
      asKnownTo(value, actual[key]),
    ]),
  );
}

for (const format of fs.readdirSync(RELEASES)) {
  test(`a database of ${format} opens whole, and takes a booking`, async (t) => {
    const dataDir = temporaryFolder(t);
    fs.cpSync(path.join(RELEASES, format), dataDir, { recursive: true });
    const { now, answers } = JSON.parse(
      fs.readFileSync(path.join(dataDir, "answers.json")),
    );
    freezeClock(t, now);
    const app = await startServer(t, {
      onDisk: true,
      environment: { DATA_DIR: dataDir },
    });
    const { token } = await clientOf(app).post("/auth/sign-in", {
      email: "owner@example.com",
      password: PASSWORD,
    });
    const owner = clientOf(app, token);
    for (const [url, expected] of Object.entries(answers)) {
      assert.deepEqual(
        asKnownTo(expected, await owner.get(url)),
        expected,
        url,
      );
    }

    const { amount } = await owner.post("/reservations", {
      id: crypto.randomUUID(),
      source: "onsite",
      roomId: answers["/rooms"].items[0].id,
      checkIn: "2027-09-01",
      checkOut: "2027-09-03",
      guestName: "Walk-in",
    });
    assert.equal(amount, 270000);
  });
}
