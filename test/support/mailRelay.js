import { once } from "node:events";
import fs from "node:fs";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

const USER = { username: "desk", password: "relay-password" };

/** It takes mail only from USER, whose password it takes only over TLS. */
const withTls = ({ certFile, keyFile }, startsPlain) => ({
  secure: !startsPlain,
  cert: fs.readFileSync(certFile),
  key: fs.readFileSync(keyFile),
  onAuth: ({ username, password }, session, done) =>
    username === USER.username && password === USER.password
      ? done(null, { user: username })
      : done(new Error("Wrong password")),
});

/**
 * A real SMTP server on loopback. Set `refusing` to make it turn mail away.
 * With a `certificate` it speaks TLS: from the start, or after STARTTLS if `startsPlain`.
 */
export async function startMailRelay(t, { certificate, startsPlain } = {}) {
  const relay = { received: [], refusing: false };
  const server = new SMTPServer({
    ...(certificate
      ? withTls(certificate, startsPlain)
      : { authOptional: true, disabledCommands: ["STARTTLS"] }),
    disableReverseLookup: true,
    async onData(stream, session, done) {
      const mail = await simpleParser(stream);
      if (relay.refusing) return done(new Error("Mailbox is full"));
      relay.received.push(Object.assign(mail, { wasSecure: session.secure }));
      done();
    },
  });
  // A client that distrusts the certificate hangs up, which the server reports as an error.
  if (certificate) server.on("error", () => {});
  await once(server.listen(0, "127.0.0.1"), "listening");
  t.after(() => new Promise((closed) => server.close(closed)));
  const { port } = server.server.address();
  relay.url = certificate
    ? `${startsPlain ? "smtp" : "smtps"}://${USER.username}:${USER.password}@localhost:${port}`
    : `smtp://127.0.0.1:${port}`;
  return relay;
}
