import { once } from "node:events";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

/** A real SMTP server on loopback. Set `refusing` to make it turn mail away. */
export async function startMailRelay(t) {
  const relay = { received: [], refusing: false };
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    async onData(stream, session, done) {
      const mail = await simpleParser(stream);
      if (relay.refusing) return done(new Error("Mailbox is full"));
      relay.received.push(mail);
      done();
    },
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  t.after(() => new Promise((closed) => server.close(closed)));
  relay.url = `smtp://127.0.0.1:${server.server.address().port}`;
  return relay;
}
