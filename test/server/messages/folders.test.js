import assert from "node:assert/strict";
import path from "node:path";
import { describe, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import Database from "better-sqlite3";
import { DAY_MS } from "../../../rules/dates.js";
import {
  isOutgoing,
  sortedFolders,
} from "../../../server/channels/sources/mailbox/folders.js";
import { openVault } from "../../../server/secrets.js";
import { FORMS } from "../../support/channelMessages.js";
import { freezeClock } from "../../../standIns/desk.js";
import { startDovecot } from "../../support/dovecot.js";
import { imapTest, naverMail, openMailDesk } from "../../support/mailDesk.js";
import { copyRelease, openCopy } from "../../support/releases.js";

const mailOfPastStay = (n, more) => {
  const text = FORMS.naver
    .write({ id: `123450000${n}`, room: "Ocean A" })
    .replaceAll("2027.08", "2027.05");
  return naverMail(n, {
    text,
    date: new Date(Date.now() - 60 * DAY_MS),
    ...more,
  });
};

describe("the folders of a mailbox", () => {
  imapTest(
    "sorted mail is read, but never sent mail, drafts, spam or trash",
    async (t) => {
      const flagged = {
        Posted: "\\Sent",
        Unfinished: "\\Drafts",
        Unwanted: "\\Junk",
        Gone: "\\Trash",
        Everything: "\\All",
      };
      const desk = await openMailDesk(t, { flagged });
      const named = [
        ...["Sent Messages", "Drafts", "Junk", "Spam", "Deleted Messages"],
        ...[
          "보낸메일함",
          "보낸 편지함",
          "임시보관함",
          "스팸메일함",
          "스팸편지함",
        ],
        ...["휴지통", "휴지통.예약", "Gone.Old", "예약편지함"],
      ];
      const sorted = ["INBOX.Naver", "예약", "예약.2027", "청구·결제"];
      await desk.dovecot.addFolders(...named, ...sorted);
      for (const into of [...Object.keys(flagged), ...named]) {
        await desk.deliver(naverMail(9), { into });
      }
      for (const [n, into] of sorted.entries()) {
        await desk.deliver(naverMail(n), { into });
      }
      await desk.connectMailbox();

      assert.deepEqual(await desk.numbers(), [0, 1, 2, 3]);
      const { folder, folders } = await desk.get("/mailbox");
      assert.deepEqual([folder, folders], [null, ["INBOX", ...sorted]]);
      await desk.deliver(naverMail(4), { into: "청구·결제" });
      await desk.untilListed(4);
    },
  );

  imapTest(
    "a folder that is named is read alone, until it is left out",
    async (t) => {
      const desk = await openMailDesk(t);
      await desk.dovecot.addFolders("예약");
      await desk.deliver(naverMail(1));
      await desk.deliver(naverMail(2), { into: "예약" });
      await desk.connectMailbox({ folder: "INBOX" });
      assert.deepEqual(await desk.numbers(), [1]);
      assert.deepEqual((await desk.get("/mailbox")).folders, ["INBOX"]);
      await desk.connectMailbox();
      assert.deepEqual(await desk.numbers(), [1, 2]);
    },
  );

  imapTest(
    "a folder made later is picked up, and a deleted one is no error",
    async (t) => {
      const desk = await openMailDesk(t);
      await desk.connectMailbox();
      await desk.dovecot.addFolders("프로모션");
      await desk.deliver(naverMail(1), { into: "프로모션" });
      await desk.untilListed(1);

      await desk.dovecot.withClient((imap) => imap.mailboxDelete("프로모션"));
      await desk.until(
        async () => (await desk.get("/mailbox")).folders.length === 1,
      );
      await desk.deliver(naverMail(2));
      await desk.untilListed(2);
      assert.equal((await desk.get("/mailbox")).status, "connected");
    },
  );

  imapTest("a folder of many mails is read to its end", async (t) => {
    const desk = await openMailDesk(t);
    await desk.dovecot.addFolders("예약");
    await desk.dovecot.withClient(async (imap) => {
      for (let n = 0; n < 110; n++) {
        const mail = n % 50 ? `Subject: ${n}\r\n\r\nHello` : naverMail(n / 50);
        await imap.append("예약", await mail, [], new Date());
      }
    });
    await desk.connectMailbox();
    assert.deepEqual(await desk.numbers(), [0, 1, 2]);
  });

  imapTest(
    "moved mail is not doubled, asked about again or raised from history",
    async (t) => {
      const desk = await openMailDesk(t);
      await desk.dovecot.addFolders("예약");
      await desk.deliver(naverMail(1));
      await desk.deliver(mailOfPastStay(2));
      const text = FORMS.naver
        .write({ id: "1234500003", room: "Ocean A" })
        .replace(/이용일시.*/, "이용일시 2027-08-22~2027-08-20");
      await desk.deliver(naverMail(3, { text }));
      await desk.connectMailbox();
      await desk.answer("dismiss");

      await desk.dovecot.moveAll("INBOX", "예약");
      await desk.deliver(naverMail(4), { into: "예약" });
      await desk.untilListed(4);
      assert.deepEqual(await desk.numbers(), [1, 4]);
      assert.deepEqual(await desk.asked(), []);
    },
  );

  imapTest("mail that the owner takes out of spam is read", async (t) => {
    const desk = await openMailDesk(t);
    await desk.dovecot.addFolders("스팸메일함");
    await desk.deliver(naverMail(1), { into: "스팸메일함" });
    await desk.connectMailbox();
    assert.deepEqual(await desk.numbers(), []);
    await desk.dovecot.moveAll("스팸메일함", "INBOX");
    await desk.untilListed(1);
  });
});

test("Gmail's labels are read through All Mail, without what the owner wrote", () => {
  const folder = (name, ...flags) => ({
    path: name,
    name: name.split("/").at(-1),
    delimiter: "/",
    flags: new Set(flags),
  });
  const listed = [
    folder("INBOX"),
    folder("예약"),
    folder("[Gmail]", "\\Noselect"),
    folder("[Gmail]/별표편지함", "\\Flagged"),
    folder("[Gmail]/Gesendet", "\\Sent"),
  ];
  const allMail = folder("[Gmail]/전체보관함", "\\All");
  const watched = (list) => sortedFolders(list, { isGmail: true });
  assert.deepEqual(watched([...listed, allMail]), [allMail.path]);
  assert.deepEqual(watched(listed), ["예약"]);

  const labelled = [
    ["\\Sent"],
    ["\\Draft"],
    ["\\Sent", "\\Inbox"],
    ["예약"],
    [],
  ];
  assert.deepEqual(
    labelled.map((labels) => isOutgoing({ labels: new Set(labels) })),
    [true, true, false, false, false],
  );
});

/** The format-2 database with a mailbox that had read `folder` up to its first mail, opened by today's server. */
async function upgradeWithMailbox(t, dovecot, folder) {
  const dataDir = copyRelease(t, "format-2");
  const { uidValidity } = await dovecot.withClient((imap) =>
    imap.status(folder, { uidValidity: true }),
  );
  const { host, port, username, password } = dovecot.account;
  const sealed = openVault(path.join(dataDir, "secret.key")).seal(password);
  const sqlite = new Database(path.join(dataDir, "guesthouse.db"));
  sqlite
    .prepare(
      `insert into mailboxes (id, propertyId, host, port, secure, username, sealedPassword, folder, uidValidity, lastUid, lastCheckedAt)
       select 'old', id, ?, ?, 0, ?, ?, ?, ?, 1, ? from properties`,
    )
    .run(
      host,
      port,
      username,
      sealed,
      folder,
      String(uidValidity),
      new Date().toISOString(),
    );
  sqlite.close();

  const { app, owner } = await openCopy(t, dataDir);
  const numbers = async () =>
    (await owner.get("/reservations?q=12345000")).items
      .map(({ externalId }) => Number(externalId.at(-1)))
      .sort();
  async function until(isDone) {
    await app.jobs.run("mailboxes");
    while (!(await isDone())) await sleep(20, undefined, { signal: t.signal });
  }
  return { owner, numbers, until };
}

describe("a mailbox from before the upgrade", () => {
  async function startWithMail(t) {
    freezeClock(t, "2027-07-01T12:00:00+09:00");
    const dovecot = await startDovecot(t);
    await dovecot.addFolders("예약");
    const deliver = async (mail, into) =>
      dovecot.deliver(await mail, { into, arrivedAt: new Date() });
    await deliver(naverMail(1), "INBOX");
    await deliver(naverMail(2), "INBOX");
    await deliver(mailOfPastStay(3), "예약");
    return { dovecot, deliver };
  }

  imapTest(
    "goes on in INBOX, and looks back in the other folders",
    async (t) => {
      const { dovecot, deliver } = await startWithMail(t);
      await deliver(naverMail(4), "예약");
      const { owner, numbers, until } = await upgradeWithMailbox(
        t,
        dovecot,
        "INBOX",
      );
      await until(async () => (await numbers()).includes(4));
      assert.deepEqual(await numbers(), [2, 4]);
      const { folder, folders } = await owner.get("/mailbox");
      assert.deepEqual([folder, folders], [null, ["INBOX", "예약"]]);
    },
  );

  imapTest(
    "keeps to its own folder, and learns the server's name from mail already read",
    async (t) => {
      const { dovecot } = await startWithMail(t);
      const { owner, numbers, until } = await upgradeWithMailbox(
        t,
        dovecot,
        "예약",
      );
      await until(async () => (await owner.get("/mailbox")).serverName);
      const { folder, folders, serverName } = await owner.get("/mailbox");
      assert.deepEqual(
        [folder, folders, serverName],
        ["예약", ["예약"], "mx.example.com"],
      );
      assert.deepEqual(await numbers(), []);
    },
  );
});
