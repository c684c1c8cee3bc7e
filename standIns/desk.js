// The real server on an in-memory database, with an owner signed in.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { buildApp } from "../server/app.js";
import { readSettings } from "../server/settings.js";

export const PASSWORD = "correct horse battery";

/** `t` is anything with `after(cleanUp)`. `environment` takes the server's own setting names. */
export async function startServer(t, { environment, onDisk, logStream } = {}) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), "guesthouse-"));
  const settings = readSettings({
    DATA_DIR: folder,
    ALLOW_SIGN_UP: "true",
    ALLOW_PRIVATE_HOSTS: "true",
    LOG_LEVEL: "error",
    ...environment,
  });
  if (!onDisk) settings.databaseFile = ":memory:";
  const app = await buildApp(settings, { logStream });
  t.after(async () => {
    await app.close();
    fs.rmSync(folder, { recursive: true, force: true });
  });
  return app;
}

/** `send` gives `{ status, body, headers, bytes }`; `get`, `post`... insist on success and give the body. */
export function clientOf(app, token) {
  async function send(method, url, payload, headers = {}) {
    const response = await app.inject({
      method,
      url,
      payload,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const isJson = response.headers["content-type"]?.includes("json");
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.body,
      bytes: response.rawPayload,
    };
  }
  const succeeding = (method) => async (url, payload, headers) => {
    const { status, body } = await send(method, url, payload, headers);
    assert.ok(
      status < 300,
      `${method} ${url}: ${status} ${JSON.stringify(body)}`,
    );
    return body;
  };
  return {
    token,
    send,
    get: succeeding("GET"),
    post: succeeding("POST"),
    put: succeeding("PUT"),
    patch: succeeding("PATCH"),
    delete: succeeding("DELETE"),
  };
}

async function signUp(app, email, token) {
  const session = await clientOf(app).post("/auth/sign-up", {
    email,
    password: PASSWORD,
    token,
  });
  return { ...clientOf(app, session.token), email, session };
}

/** A new owner with a property, and shortcuts for what most tests need. */
export async function addOwner(app, { email, token, property: details } = {}) {
  const owner = await signUp(
    app,
    email ?? `${randomUUID()}@example.com`,
    token,
  );
  const property = await owner.post("/properties", {
    name: "Sea Pine",
    checkInTime: "15:00",
    checkOutTime: "11:00",
    ...details,
  });
  const bookingFor = (room, checkIn, checkOut, more) => ({
    id: randomUUID(),
    source: "phone",
    roomId: room.id,
    checkIn,
    checkOut,
    guestName: "홍길동",
    ...more,
  });
  return {
    ...owner,
    app,
    property,
    bookingFor,
    book: (...booking) => owner.post("/reservations", bookingFor(...booking)),
    edit: ({ id, version }, edits) =>
      owner.patch(`/reservations/${id}`, { version, ...edits }),
    addRoom: (more) =>
      owner.post("/rooms", { name: "Ocean A", basePrice: 150000, ...more }),
    stays: async (query = "") =>
      (await owner.get(`/reservations?${query}`)).items,
    async addStaff(staffEmail = "staff@example.com") {
      const invite = await owner.post("/staff/invite", { email: staffEmail });
      return signUp(app, staffEmail, invite.token);
    },
  };
}

export const openDesk = async (t, { property, ...options } = {}) =>
  addOwner(await startServer(t, options), {
    email: "owner@example.com",
    property,
  });

/** Stops the clock at `instant`; timers stay real. Returns a way to move it. */
export function freezeClock(t, instant) {
  t.mock.timers.enable({ apis: ["Date"], now: new Date(instant) });
  return {
    set: (later) => t.mock.timers.setTime(new Date(later).getTime()),
    advance: (ms) => t.mock.timers.setTime(Date.now() + ms),
  };
}
