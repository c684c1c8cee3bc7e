// The server runs as its own process here, since Node.js reads NODE_EXTRA_CA_CERTS only at its start.
import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { addDays, todayIn } from "../../../rules/dates.js";
import { makeCertificate } from "../../support/certificate.js";
import { FORMS, messageMail, RECEIVED } from "../../support/channelMessages.js";
import { addOwner } from "../../../standIns/desk.js";
import { startDovecot } from "../../support/dovecot.js";
import { imapTest } from "../../support/mailDesk.js";
import { startMailRelay } from "../../support/mailRelay.js";
import {
  startServerProcess,
  temporaryFolder,
} from "../../support/serverProcess.js";

const ownerOfServer = async (t, environment) =>
  addOwner(
    await startServerProcess(t, temporaryFolder(t), {
      environment: { ALLOW_SIGN_UP: "true", ...environment },
    }),
  );

const day = (n) => addDays(todayIn("Asia/Seoul"), n);

function naverMail(n, trace, cancels) {
  const booking = { id: `123450000${n}`, room: "Ocean A", cancels };
  const text = FORMS.naver
    .write(booking)
    .replace(/이용일시.*/, `이용일시 ${day(10)}~${day(12)}`);
  return messageMail(FORMS.naver, booking, { text, trace });
}

imapTest(
  "over TLS, only the provider's verdict cancels, in whichever folder",
  async (t) => {
    const certificate = makeCertificate(t);
    const dovecot = await startDovecot(t, { certificate });
    const owner = await ownerOfServer(t, {
      NODE_EXTRA_CA_CERTS: certificate.certFile,
    });
    const until = async (isDone) => {
      while (!(await isDone()))
        await sleep(50, undefined, { signal: t.signal });
    };
    const results = (server, what = "dkim=pass header.d=navercorp.com") =>
      `Authentication-Results: ${server}; ${what}`;
    const own = results("mx.example.com");
    const believed = [
      [own, RECEIVED],
      [results("mx.example.com", "spf=none"), own, RECEIVED],
      [
        "Received-SPF: pass (mx.example.com: domain of a@navercorp.com designates 93.184.215.14 as permitted sender)",
        RECEIVED,
      ],
    ];
    const doubted = [
      [RECEIVED],
      [results("mx.example.org"), RECEIVED],
      [RECEIVED, own],
      [RECEIVED, own, RECEIVED],
      [results("mx.example.org"), RECEIVED.replace(".com", ".org")],
    ];
    const traces = [...believed, ...doubted];
    const folders = ["INBOX", "청구·결제", "프로모션"];
    await dovecot.addFolders(...folders.slice(1));
    await owner.addRoom({ units: 9 });
    await owner.post("/channels", { code: "naver" });
    for (const n of traces.keys()) {
      await dovecot.deliver(await naverMail(n), { into: folders[n % 3] });
    }
    await owner.put("/mailbox", dovecot.account);
    await until(async () => !(await owner.get("/mailbox")).lookingBack);
    assert.equal((await owner.stays()).length, traces.length);
    const mailbox = await owner.get("/mailbox");
    assert.deepEqual(
      [mailbox.secure, mailbox.folders, mailbox.serverName],
      [true, folders, "mx.example.com"],
    );

    for (const [n, trace] of traces.entries()) {
      const into = folders[(n + 1) % 3];
      await dovecot.deliver(await naverMail(n, trace, true), { into });
    }
    const cancelled = async () =>
      (await owner.stays("status=cancelled"))
        .map(({ externalId }) => Number(externalId.at(-1)))
        .sort();
    const reasons = async () =>
      (await owner.get("/inbox?kind=held")).items.map(
        (it) => it.details.reason,
      );
    await until(
      async () =>
        (await cancelled()).length + (await reasons()).length >= traces.length,
    );
    assert.deepEqual(await cancelled(), [...believed.keys()]);
    assert.deepEqual(
      await reasons(),
      doubted.map(() => "unverified_sender"),
    );

    const otherName = { ...dovecot.account, host: "127.0.0.1" };
    const { body } = await owner.send("POST", "/mailbox/test", otherName);
    assert.equal(body.code, "mailbox_certificate");
  },
);

imapTest("a mailbox whose certificate is not trusted is refused", async (t) => {
  const dovecot = await startDovecot(t, { certificate: makeCertificate(t) });
  const owner = await ownerOfServer(t);
  const { body } = await owner.send("PUT", "/mailbox", dovecot.account);
  assert.equal(body.code, "mailbox_certificate");
  assert.deepEqual(await owner.get("/mailbox"), { status: "none" });
});

for (const [way, startsPlain] of [
  ["TLS", false],
  ["STARTTLS", true],
]) {
  test(`mail is sent through ${way}, and only to a trusted certificate`, async (t) => {
    const certificate = makeCertificate(t);
    const relay = await startMailRelay(t, { certificate, startsPlain });
    const sendWith = async (environment) => {
      const owner = await ownerOfServer(t, {
        SMTP_URL: relay.url,
        ...environment,
      });
      return owner.send("POST", "/settlement/email", {
        month: "2027-07",
        to: "books@example.com",
      });
    };

    const refused = await sendWith({});
    assert.equal(refused.body.code, "mail_failed");
    assert.match(refused.body.message, /certificate/);
    assert.deepEqual(relay.received, []);

    await sendWith({ NODE_EXTRA_CA_CERTS: certificate.certFile });
    assert.deepEqual(
      relay.received.map(({ to, wasSecure }) => [to.text, wasSecure]),
      [["books@example.com", true]],
    );
  });
}

for (const secure of [true, false]) {
  imapTest(
    `the mailbox sends through ${secure ? "TLS" : "STARTTLS"}, and only to a certificate of that name`,
    async (t) => {
      const certificate = makeCertificate(t);
      const { account } = await startDovecot(t, { certificate });
      const relay = await startMailRelay(t, {
        certificate,
        startsPlain: !secure,
        user: account,
      });
      const owner = await ownerOfServer(t, {
        NODE_EXTRA_CA_CERTS: certificate.certFile,
      });
      await owner.put("/mailbox", account);
      const server = { port: relay.port, secure, from: "inn@example.com" };

      const otherName = {
        ...server,
        host: "127.0.0.1",
        password: account.password,
      };
      const refused = await owner.send("PUT", "/mailbox/sending", otherName);
      assert.deepEqual(
        [refused.body.code, relay.signIns],
        ["sending_certificate", 0],
      );

      await owner.put("/mailbox/sending", server);
      assert.deepEqual(
        relay.received.map(({ to, wasSecure }) => [to.text, wasSecure]),
        [[owner.email, true]],
      );
    },
  );
}
