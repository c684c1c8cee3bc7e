// The site that the installer writes, served by the real Caddy in front of the real server.
import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { IMPORT_LIMITS } from "../../rules/imports.js";
import { allOrNothing } from "../../scripts/install/machine.js";
import { writeSite } from "../../scripts/install/proxy.js";
import { newCaddy, WITHOUT_CADDY } from "../support/caddy.js";
import { clientOf, openDesk, PASSWORD } from "../../standIns/desk.js";
import { upload } from "../support/files.js";

const DESK = "desk.localhost";
const BLOG = 'blog.localhost {\n\trespond "our blog"\n}\n';

const caddyTest = (name, work) =>
  test(name, { skip: WITHOUT_CADDY, timeout: 120_000 }, work);

const addSite = ({ caddyfile }, domain, port) =>
  allOrNothing((changes) => writeSite(changes, { domain, port }, caddyfile));

const filesOf = ({ folder }) =>
  fs
    .readdirSync(folder)
    .map((name) => [name, fs.readFileSync(path.join(folder, name), "utf8")]);

async function listeningDesk(t) {
  const desk = await openDesk(t);
  await desk.app.listen({ port: 0, host: "127.0.0.1" });
  return { desk, port: desk.app.server.address().port };
}

async function deskBehindCaddy(t) {
  const caddy = await newCaddy(t);
  const { desk, port } = await listeningDesk(t);
  await addSite(caddy, DESK, port);
  await caddy.start(DESK);
  return { desk, call: (...request) => caddy.call(DESK, ...request) };
}

caddyTest(
  "live events come through at once, while answers are compressed",
  async (t) => {
    const { desk, call } = await deskBehindCaddy(t);
    const room = await desk.addRoom();
    const headers = {
      authorization: `Bearer ${desk.token}`,
      "accept-encoding": "gzip",
    };
    const catalogue = await call("/catalogue", { headers });
    assert.equal(catalogue.headers["content-encoding"], "gzip");
    await catalogue.body.dump();

    const { body } = await call("/events", { headers });
    const events = body[Symbol.asyncIterator]();
    const next = async () => String((await events.next()).value);
    assert.match(await next(), /^event: ready/);
    const stay = await desk.book(room, "2037-07-10", "2037-07-12");
    while (!(await next()).includes(stay.id));
    await events.return();
  },
);

caddyTest(
  "a file of 10 MB is imported, and a larger one is refused in our words",
  async (t) => {
    const { desk, call } = await deskBehindCaddy(t);
    await desk.addRoom();
    async function inject({ url, payload, ...options }) {
      const answer = await call(url, { ...options, body: payload });
      const text = await answer.body.text();
      return { ...answer, json: () => JSON.parse(text) };
    }
    const send = (bytes) =>
      upload(clientOf({ inject }, desk.token), "/reservations/import", bytes);
    // The booking comes last, so that it shows the whole file to have arrived.
    const fileOf = (size) => {
      const head = "Guest,Room,Check-in,Check-out\n";
      const row = "Last Guest,Ocean A,2037-07-10,2037-07-12\n";
      const blanks = Buffer.alloc(
        size - head.length - row.length - 1,
        `${" ".repeat(999)}\n`,
      );
      return Buffer.from(`${head}${blanks}\n${row}`);
    };

    const taken = await send(fileOf(IMPORT_LIMITS.fileBytes));
    assert.deepEqual([taken.status, taken.body.created], [200, 1]);
    assert.equal((await desk.stays())[0].guestName, "Last Guest");
    const refused = await send(fileOf(IMPORT_LIMITS.fileBytes + 1));
    assert.equal(refused.body.code, "file_too_large");
  },
);

caddyTest(
  "wrong passwords lock out the client's own address, whatever it claims",
  async (t) => {
    const { desk, call } = await deskBehindCaddy(t);
    async function signIn(from, password, claimed = "127.0.0.3") {
      const { statusCode, body } = await call("/auth/sign-in", {
        from,
        method: "POST",
        headers: {
          "content-type": "application/json",
          "x-forwarded-for": claimed,
        },
        body: JSON.stringify({ email: desk.email, password }),
      });
      await body.dump();
      return statusCode;
    }
    for (let n = 0; n < 10; n++) {
      assert.equal(await signIn("127.0.0.2", "not the password"), 401);
    }
    assert.equal(await signIn("127.0.0.2", PASSWORD, "127.0.0.4"), 429);
    assert.equal(await signIn("127.0.0.3", PASSWORD), 200);
  },
);

caddyTest(
  "running again keeps other sites, and a new name keeps the earlier one",
  async (t) => {
    const caddy = await newCaddy(t, BLOG);
    const { port } = await listeningDesk(t);
    await addSite(caddy, DESK, port);
    const first = filesOf(caddy);
    await addSite(caddy, DESK, port);
    assert.deepEqual(filesOf(caddy), first);

    await addSite(caddy, "new.localhost", port);
    await caddy.start(DESK, "new.localhost", "blog.localhost");
    const health = async (domain) =>
      (await caddy.call(domain, "/health")).body.text();
    assert.match(await health(DESK), /"status":"ok"/);
    assert.match(await health("new.localhost"), /"status":"ok"/);
    assert.equal(await health("blog.localhost"), "our blog");
  },
);

caddyTest(
  "a hand-written site that leads to the server is left as it is",
  async (t) => {
    const caddy = await newCaddy(
      t,
      `${DESK} {\n\treverse_proxy 127.0.0.1:3000\n}\n`,
    );
    const before = filesOf(caddy);
    await addSite(caddy, DESK, 3000);
    assert.deepEqual(filesOf(caddy), before);
  },
);

caddyTest(
  "another site's name, a broken Caddyfile or a later failure changes nothing",
  async (t) => {
    const caddy = await newCaddy(t, BLOG);
    const before = filesOf(caddy);
    await assert.rejects(
      addSite(caddy, "blog.localhost", 3000),
      /already another site/,
    );
    const failing = allOrNothing(async (changes) => {
      await writeSite(changes, { domain: DESK, port: 3000 }, caddy.caddyfile);
      throw new Error("The next step failed");
    });
    await assert.rejects(failing, {
      message: "The next step failed",
      notUndone: [],
    });
    assert.deepEqual(filesOf(caddy), before);

    const broken = await newCaddy(t, "blog.localhost {\n\trespnd ok\n}\n");
    await assert.rejects(
      addSite(broken, DESK, 3000),
      /respnd[^]*Caddy cannot read/,
    );
    assert.equal(filesOf(broken).length, 1);
  },
);
