// A desk with Naver connected and a real IMAP server beside it. A booking is known by its number's last digit.
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { openChannelDesk } from "../../standIns/channelDesk.js";
import { FORMS, messageMail } from "./channelMessages.js";
import { startDovecot, WITHOUT_DOVECOT } from "./dovecot.js";

export const naverMail = (n, mail) =>
  messageMail(FORMS.naver, { id: `123450000${n}` }, mail);

export async function openMailDesk(t, { flagged, ...options } = {}) {
  const desk = await openChannelDesk(t, { units: 9, ...options });
  const dovecot = await startDovecot(t, { flagged });
  await desk.connect("naver");
  /** Runs the mailbox's job until `isDone`. The test's time limit ends a wait in vain. */
  async function until(isDone, app = desk.app) {
    while (!(await isDone())) {
      await app.jobs.run("mailboxes");
      await sleep(20, undefined, { signal: t.signal });
    }
  }
  const numbers = async (client = desk) =>
    (await client.get("/reservations")).items
      .map(({ externalId }) => Number(externalId.at(-1)))
      .sort();
  return {
    ...desk,
    dovecot,
    until,
    numbers,
    untilListed: (n) => until(async () => (await numbers()).includes(n)),
    deliver: async (mail, more) =>
      dovecot.deliver(await mail, { arrivedAt: new Date(), ...more }),
    async connectMailbox(more) {
      await desk.put("/mailbox", { ...dovecot.account, ...more });
      await until(async () => !(await desk.get("/mailbox")).lookingBack);
    },
  };
}

export const imapTest = (name, work) =>
  test(name, { skip: WITHOUT_DOVECOT, timeout: 50_000 }, work);
