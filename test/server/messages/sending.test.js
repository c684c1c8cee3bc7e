import assert from "node:assert/strict";
import { test } from "node:test";
import MailComposer from "nodemailer/lib/mail-composer";
import { HOUR_MS } from "../../../rules/dates.js";
import { suggestedSending } from "../../../server/channels/sources/mailbox/sending.js";
import { smtpOptions } from "../../../server/mail/throughMailbox.js";
import { transmit } from "../../../server/mail/transmit.js";
import { on } from "../../../standIns/channelDesk.js";
import { FORMS, messageMail } from "../../support/channelMessages.js";
import { addOwner, clientOf, startServer } from "../../../standIns/desk.js";
import { imapTest, naverMail, openMailDesk } from "../../support/mailDesk.js";
import { startMailRelay } from "../../support/mailRelay.js";

const FROM = "inn@example.com";

/** A desk whose mailbox is connected, with that provider's SMTP server beside it. */
async function openSendingDesk(t, environment) {
  const desk = await openMailDesk(t, {
    environment: { PUBLIC_URL: "https://desk.example", ...environment },
  });
  const relay = await startMailRelay(t, { user: desk.dovecot.account });
  await desk.connectMailbox();
  async function sent() {
    await desk.app.jobs.run("passwordLinks");
    await desk.app.jobs.run("mail");
    return relay.received.splice(0);
  }
  return {
    ...desk,
    relay,
    sent,
    sentTo: async () => (await sent()).map(({ to }) => to.text),
    agree: (more, owner = desk) =>
      owner.send("PUT", "/mailbox/sending", {
        port: relay.port,
        from: FROM,
        ...more,
      }),
    forgot: ({ email }) =>
      clientOf(desk.app).post("/auth/forgot-password", { email }),
    async overbook(name, id) {
      const room = await desk.addRoom({ name });
      const { checkIn, checkOut } = on("07-10/07-12");
      await desk.book(room, checkIn, checkOut);
      const link = await desk.link("airbnb", room);
      await link.list([{ checkIn, checkOut, code: id }]);
    },
  };
}

const canMail = async (owner) => (await owner.get("/notices/mail")).available;

imapTest(
  "once the owner agrees, alerts, settlements and invitations go through the mailbox",
  async (t) => {
    const desk = await openSendingDesk(t);
    await desk.overbook("Before", "HMAAAAAAA1");
    assert.equal(await canMail(desk), false);
    assert.deepEqual([await desk.sent(), desk.relay.signIns], [[], 0]);

    assert.equal((await desk.agree()).body.status, "on");
    assert.equal(await canMail(desk), true);
    await desk.post("/settlement/email", {
      month: "2027-07",
      to: "books@example.com",
    });
    await desk.overbook("After", "HMAAAAAAA2");
    const [trial, settlement, alert, ...more] = await desk.sent();
    assert.match(trial.subject, /Test alert/);
    assert.equal(settlement.attachments.length, 1);
    assert.match(alert.subject, /Overbooked/);
    assert.deepEqual(
      [alert.to.text, alert.from.value, more],
      [desk.email, [{ name: desk.property.name, address: FROM }], []],
    );
    const invite = await desk.post("/staff/invite", {
      email: "sun@example.com",
    });
    assert.ok((await desk.sent())[0].text.includes(invite.link));

    await desk.connectMailbox({ folder: "INBOX" });
    assert.equal(await canMail(desk), true);
    await desk.delete("/mailbox/sending");
    assert.equal(
      (await desk.send("POST", "/notices/mail/test")).body.code,
      "mail_not_set_up",
    );
    await desk.agree();
    await desk.delete("/mailbox");
    await desk.connectMailbox();
    assert.equal((await desk.get("/mailbox/sending")).status, "off");
  },
);

imapTest(
  "agreeing says why sending fails, and then saves nothing",
  async (t) => {
    const desk = await openSendingDesk(t);
    const { relay, app, dovecot } = desk;
    const codeOf = async (more) => (await desk.agree(more)).body.code;

    assert.equal(await codeOf({ host: "localhost" }), "invalid_input");
    assert.equal(
      await codeOf({ host: "localhost", password: "a guess" }),
      "not_mailbox_password",
    );
    assert.equal(await codeOf({ secure: true }), "sending_encryption");
    app.settings.allowPrivateHosts = false;
    assert.equal(await codeOf(), "sending_private_host");
    app.settings.allowPrivateHosts = true;
    assert.equal(relay.signIns, 0);

    relay.refusing = true;
    const { body } = await desk.agree();
    assert.equal(body.code, "sending_refused");
    assert.match(body.reason, /Mailbox is full/);
    relay.user = { ...dovecot.account, password: "another" };
    assert.equal(await codeOf(), "sending_sign_in");
    await dovecot.stop();
    assert.equal(
      await codeOf({ port: dovecot.account.port }),
      "sending_unreachable",
    );
    assert.equal(await canMail(desk), false);
  },
);

test("a server on the internet gets no password without encryption", async (t) => {
  const user = { username: "inn", password: "an app password" };
  const relay = await startMailRelay(t, { user });
  const mailbox = {
    ...user,
    smtpHost: "smtp.example.com",
    smtpPort: relay.port,
  };
  // The options of a public address, tried on our own server, which offers no TLS.
  const options = {
    ...smtpOptions(mailbox, "93.184.215.14"),
    host: "127.0.0.1",
  };
  await assert.rejects(
    transmit(await startServer(t), options, { from: FROM, to: FROM, text: "" }),
    { code: "ETLS" },
  );
  assert.equal(relay.signIns, 0);
});

test("a known provider's outgoing server and address need no typing", () => {
  for (const [host, username, expected] of [
    ["imap.naver.com", "pine", "pine@naver.com smtp.naver.com:587 true"],
    [
      "imap.daum.net",
      "pine@hanmail.net",
      "pine@hanmail.net smtp.daum.net:465 true",
    ],
    ["imap.kakao.com", "pine", "pine@kakao.com smtp.kakao.com:465 true"],
    ["imap.nate.com", "pine", "pine@nate.com smtp.mail.nate.com:465 true"],
    [
      "imap.gmail.com",
      "desk@pine.example",
      "desk@pine.example smtp.gmail.com:465 true",
    ],
    [
      "imap.mail.me.com",
      "pine@icloud.com",
      "pine@icloud.com smtp.mail.me.com:587 true",
    ],
    [
      "outlook.office365.com",
      "a@pine.example",
      "a@pine.example smtp.office365.com:587 true",
    ],
    [
      "imap.pine.example",
      "desk",
      "desk@pine.example smtp.pine.example:465 false",
    ],
  ]) {
    const it = suggestedSending({ host, username });
    assert.equal(
      `${it.from} ${it.host}:${it.port} ${it.isKnownProvider}`,
      expected,
    );
  }
});

imapTest(
  "alerts outlast a refused password, which is tried once a round and shown",
  async (t) => {
    const desk = await openSendingDesk(t);
    const { relay } = desk;
    await desk.agree();
    await desk.sent();
    relay.user = { ...desk.dovecot.account, password: "another" };
    await desk.overbook("One", "HMAAAAAAA1");
    await desk.overbook("Two", "HMAAAAAAA2");
    relay.signIns = 0;
    assert.deepEqual([await desk.sent(), relay.signIns], [[], 1]);
    assert.equal(
      (await desk.get("/mailbox/sending")).errorCode,
      "sending_sign_in",
    );

    relay.user = desk.dovecot.account;
    desk.clock.advance(HOUR_MS);
    assert.deepEqual(await desk.sentTo(), [desk.email, desk.email]);
    assert.equal((await desk.get("/mailbox/sending")).errorCode, null);
  },
);

imapTest(
  "a mailbox sends nothing of another property's, and no other owner's password link",
  async (t) => {
    const desk = await openSendingDesk(t);
    const staff = await desk.addStaff();
    const partner = await desk.addStaff("partner@example.com");
    const { items } = await desk.get("/staff");
    const { id } = items.find(({ email }) => email === partner.email);
    await desk.patch(`/staff/${id}`, { role: "owner" });
    const neighbour = await addOwner(desk.app);
    assert.deepEqual(await desk.forgot(desk), { canMail: false });
    await desk.agree();
    await desk.sent();

    assert.equal(await canMail(neighbour), false);
    assert.equal((await desk.agree({}, neighbour)).status, 404);
    assert.equal(
      (await neighbour.send("POST", "/notices/mail/test")).body.code,
      "mail_not_set_up",
    );
    assert.equal(
      (await neighbour.post("/staff/invite", { email: "sun@example.com" }))
        .mailed,
      false,
    );
    for (const person of [
      neighbour,
      partner,
      staff,
      desk,
      { email: "nobody@example.com" },
    ]) {
      assert.deepEqual(await desk.forgot(person), { canMail: true });
    }
    assert.deepEqual((await desk.sentTo()).sort(), [desk.email, staff.email]);

    const theirs = await startMailRelay(t, { user: desk.dovecot.account });
    await neighbour.put("/mailbox", desk.dovecot.account);
    await desk.agree({ port: theirs.port }, neighbour);
    await desk.forgot(neighbour);
    await desk.forgot(staff);
    assert.deepEqual(await desk.sentTo(), [staff.email]);
    assert.deepEqual(
      theirs.received.map(({ to }) => to.text),
      [neighbour.email, neighbour.email],
    );
  },
);

imapTest(
  "sending ends when the owner who agreed is removed or demoted",
  async (t) => {
    const desk = await openSendingDesk(t);
    const partner = await desk.addStaff("partner@example.com");
    const [own, partners] = (await desk.get("/staff")).items.map(
      ({ id }) => `/staff/${id}`,
    );
    await desk.patch(partners, { role: "owner" });
    for (const leave of [
      () => partner.patch(own, { role: "staff" }),
      () => partner.delete(own),
    ]) {
      await partner.patch(own, { role: "owner" });
      await desk.agree();
      await leave();
      assert.equal((await partner.get("/mailbox/sending")).status, "off");
    }
  },
);

imapTest("with SMTP_URL, the mailbox is not used", async (t) => {
  const desk = await openSendingDesk(t);
  await desk.agree();
  await desk.sent();
  const relay = await startMailRelay(t);
  desk.app.settings.smtpUrl = relay.url;
  await desk.post("/notices/mail/test");
  assert.deepEqual([relay.received.length, await desk.sent()], [1, []]);
  assert.deepEqual(await desk.get("/mailbox/sending"), {
    status: "not_needed",
  });
});

const compose = (mail) =>
  new MailComposer({ from: FROM, to: FROM, ...mail }).compile().build();

imapTest(
  "our own mail is never read back: as sent, forwarded, answered or bounced",
  async (t) => {
    const desk = await openSendingDesk(t);
    await desk.agree();
    await desk.overbook("Pine", "HMAAAAAAA1");
    await desk.post("/settlement/email", { month: "2027-07", to: FROM });
    const ours = await desk.sent();
    const inbox = await desk.inbox();
    const stays = (await desk.stays()).length;
    const booking = FORMS.naver.write({ id: "1234500009", room: "Ocean A" });

    for (const { source, subject, text, messageId } of ours) {
      await desk.deliver(source);
      // Each also has a booking's words, so that only the mark can be why it is passed over.
      await desk.deliver(
        compose({
          subject: `Fwd: ${subject}`,
          text: `${booking}\n${text}`,
          textEncoding: "base64",
        }),
      );
      await desk.deliver(
        compose({
          subject: `Re: ${subject}`,
          inReplyTo: messageId,
          text: booking,
        }),
      );
      await desk.deliver(
        compose({
          subject: "Undelivered Mail",
          text: booking,
          attachments: [{ contentType: "message/rfc822", content: source }],
        }),
      );
    }
    await desk.deliver(
      compose({ headers: { "X-Guesthouse-Mail": "earlier" }, text: booking }),
    );
    // A guest's own words cannot hide their booking.
    const request = `${FORMS.naver.write({ id: "1234500002", room: "Ocean A" })}\nX-Guesthouse-Mail: yes`;
    await desk.deliver(messageMail(FORMS.naver, {}, { text: request }));
    await desk.deliver(naverMail(1));
    await desk.until(async () => (await desk.stays("q=1234500001")).length > 0);
    assert.equal((await desk.stays()).length, stays + 2);
    assert.deepEqual(await desk.inbox(), inbox);
  },
);
