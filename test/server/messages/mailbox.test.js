import assert from "node:assert/strict";
import { describe } from "node:test";
import { DAY_MS, HOUR_MS } from "../../../rules/dates.js";
import { buildApp } from "../../../server/app.js";
import {
  FORMS,
  mailOf,
  messageMail,
  messageText,
  passFor,
  RECEIVED,
} from "../../support/channelMessages.js";
import { clientOf } from "../../../standIns/desk.js";
import { imapTest, naverMail, openMailDesk } from "../../support/mailDesk.js";

describe("a mailbox on a real IMAP server", () => {
  imapTest(
    "a booking arrives by itself; personal mail leaves no trace; all stay unread",
    async (t) => {
      const desk = await openMailDesk(t);
      await desk.connectMailbox();
      await desk.deliver(
        mailOf({
          from: "clinic@example.com",
          subject: "진료 예약 확정",
          text: "예약번호: 99887766\n예약일자: 2027-08-20 10:00\nprivate-words",
        }),
      );
      await desk.deliver(naverMail(1));
      await desk.untilListed(1);

      const stored = desk.app.sqlite.serialize();
      for (const secret of [
        "private-words",
        "99887766",
        "clinic@",
        desk.dovecot.account.password,
      ]) {
        assert.ok(!stored.includes(secret), secret);
      }
      assert.equal((await desk.get("/mailbox")).password, undefined);
      const { unseen } = await desk.dovecot.withClient((imap) =>
        imap.status("INBOX", { unseen: true }),
      );
      assert.equal(unseen, 2);
    },
  );

  imapTest(
    "the first look goes back 90 days, and passes over stays that are over",
    async (t) => {
      const desk = await openMailDesk(t);
      // Dovecot counts days by its own clock, which is not stopped.
      const daysAgo = (days) => ({
        arrivedAt: new Date(performance.timeOrigin - days * DAY_MS),
      });
      const past = FORMS.naver
        .write({ id: "1234500003", room: "옛 객실" })
        .replaceAll("2027.08", "2027.05");
      await desk.deliver(naverMail(1), daysAgo(95));
      await desk.deliver(naverMail(2), daysAgo(85));
      await desk.deliver(naverMail(3, { text: past }), daysAgo(60));
      await desk.connectMailbox();
      assert.deepEqual(await desk.numbers(), [2]);
      assert.deepEqual(await desk.asked(), []);
    },
  );

  imapTest(
    "mail that the topmost check does not vouch for is asked about",
    async (t) => {
      const desk = await openMailDesk(t);
      const trace = [
        "Authentication-Results: mx.example.com; dkim=fail",
        RECEIVED,
        `Authentication-Results: ${passFor("navercorp.com")}`,
      ];
      await desk.deliver(naverMail(1, { trace }));
      await desk.connectMailbox();
      assert.deepEqual(await desk.numbers(), []);
      assert.equal((await desk.inbox())[0].details.reason, "unverified_sender");
      await desk.answer("apply");
      assert.deepEqual(await desk.numbers(), [1]);
    },
  );

  const PASS = "dkim=pass header.d=navercorp.com";
  const FORGED = {
    "under another server's name": [
      `Authentication-Results: mx.example.org; ${PASS}`,
      RECEIVED,
    ],
    "below the provider's Received line": [
      RECEIVED,
      `Authentication-Results: mx.example.com; ${PASS}`,
    ],
  };
  for (const [where, trace] of Object.entries(FORGED)) {
    imapTest(
      `a verdict ${where} cancels nothing and teaches no name, even as the only mail`,
      async (t) => {
        const desk = await openMailDesk(t);
        const booking = { id: "1234500001" };
        await desk.post("/intake/messages", {
          text: messageText(FORMS.naver, booking),
        });
        const cancelling = { ...booking, cancels: true };
        await desk.deliver(messageMail(FORMS.naver, cancelling, { trace }));
        await desk.connectMailbox();
        assert.equal((await desk.live()).length, 1);
        assert.deepEqual(await desk.why(), ["held unverified_sender"]);
        assert.equal((await desk.get("/mailbox")).serverName, null);

        await desk.deliver(messageMail(FORMS.naver, cancelling));
        await desk.until(async () => (await desk.live()).length === 0);
        assert.equal((await desk.get("/mailbox")).serverName, "mx.example.com");
      },
    );
  }

  imapTest("a restart neither skips nor repeats", async (t) => {
    const desk = await openMailDesk(t, { onDisk: true });
    await desk.deliver(naverMail(1));
    await desk.connectMailbox();
    const notices = (await desk.get("/notices")).items.length;
    await desk.app.close();
    await desk.deliver(naverMail(2));

    const app = await buildApp(desk.app.settings);
    try {
      const client = clientOf(app, desk.token);
      await desk.until(
        async () => (await desk.numbers(client)).includes(2),
        app,
      );
      assert.deepEqual(await desk.numbers(client), [1, 2]);
      assert.equal((await client.get("/notices")).items.length, notices + 1);
    } finally {
      await app.close();
    }
  });

  imapTest("an outage raises one notice, and loses nothing", async (t) => {
    const desk = await openMailDesk(t);
    await desk.deliver(naverMail(1));
    await desk.connectMailbox();

    await desk.dovecot.stop();
    await desk.until(async () => {
      desk.clock.advance(HOUR_MS / 10);
      const row = await desk.app.db
        .selectFrom("mailboxes")
        .selectAll()
        .executeTakeFirst();
      return row.failures > 3;
    });
    assert.equal((await desk.get("/mailbox")).errorCode, "mailbox_unreachable");
    const { items } = await desk.get("/notices");
    assert.equal(
      items.filter(({ kind }) => kind === "channel_error").length,
      1,
    );

    await desk.dovecot.start();
    await desk.deliver(naverMail(2));
    await desk.until(async () => {
      desk.clock.advance(HOUR_MS / 10);
      return (await desk.get("/mailbox")).status === "connected";
    });
    await desk.untilListed(2);
  });

  imapTest(
    "a folder that was numbered afresh is read from its start",
    async (t) => {
      const desk = await openMailDesk(t);
      const account = { ...desk.dovecot.account, folder: "예약" };
      const into = { into: account.folder };
      await desk.dovecot.withClient((imap) => imap.mailboxCreate("예약"));
      await desk.deliver(naverMail(1), into);
      await desk.put("/mailbox", account);
      await desk.untilListed(1);

      await desk.dovecot.withClient(async (imap) => {
        await imap.mailboxDelete("예약");
        await imap.mailboxCreate("예약");
      });
      await desk.deliver(naverMail(2), into);
      await desk.put("/mailbox", { ...account, password: undefined });
      await desk.untilListed(2);
      assert.deepEqual(await desk.numbers(), [1, 2]);
    },
  );

  imapTest("a wrong setting is named, and not saved", async (t) => {
    const desk = await openMailDesk(t);
    const refusalOf = async (wrong) =>
      (
        await desk.send("PUT", "/mailbox", {
          ...desk.dovecot.account,
          ...wrong,
        })
      ).body.code;
    assert.equal(await refusalOf({ password: "wrong" }), "mailbox_sign_in");
    assert.equal(await refusalOf({ password: "" }), "invalid_input");
    assert.equal(await refusalOf({ folder: "Nowhere" }), "mailbox_folder");
    assert.equal(await refusalOf({ secure: true }), "mailbox_encryption");
    desk.app.settings.allowPrivateHosts = false;
    assert.equal(await refusalOf({}), "mailbox_private_host");
    assert.deepEqual(await desk.get("/mailbox"), { status: "none" });
  });

  imapTest(
    "a mailbox that cannot be reached is its channels' error",
    async (t) => {
      const desk = await openMailDesk(t);
      await desk.deliver(naverMail(1));
      await desk.connectMailbox();
      await desk.dovecot.stop();
      await desk.until(async () => {
        desk.clock.advance(HOUR_MS / 10);
        return (await desk.get("/mailbox")).status === "error";
      });
      assert.equal((await desk.get("/channels")).items[0].status, "error");
    },
  );
});
