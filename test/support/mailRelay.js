import { once } from "node:events";
import fs from "node:fs";
import { buffer } from "node:stream/consumers";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

const USER = { username: "desk", password: "relay-password" };

const withTls = ({ certFile, keyFile }, startsPlain) => ({
  secure: !startsPlain,
  cert: fs.readFileSync(certFile),
  key: fs.readFileSync(keyFile),
});

/**
 * A real SMTP server on loopback. Set `refusing` to make it turn mail away.
 * With a `certificate` it speaks TLS: from the start, or after STARTTLS if `startsPlain`.
 * Then, or with a `user`, it takes mail only from `relay.user`, and counts `signIns`.
 */
export async function startMailRelay(
  t,
  { certificate, startsPlain, user } = {},
) {
  const relay = {
    received: [],
    refusing: false,
    signIns: 0,
    user: user ?? USER,
  };
  const server = new SMTPServer({
    ...(certificate
      ? withTls(certificate, startsPlain)
      : { authOptional: !user, disabledCommands: ["STARTTLS"] }),
    onAuth({ username, password }, session, done) {
      relay.signIns++;
      if (username === relay.user.username && password === relay.user.password)
        done(null, { user: username });
      else done(new Error("Wrong password"));
    },
    disableReverseLookup: true,
    async onData(stream, session, done) {
      const source = await buffer(stream);
      const mail = await simpleParser(source);
      if (relay.refusing) return done(new Error("Mailbox is full"));
      relay.received.push(
        Object.assign(mail, { source, wasSecure: session.secure }),
      );
      done();
    },
  });
  // A client that distrusts the certificate hangs up, which the server reports as an error.
  if (certificate) server.on("error", () => {});
  await once(server.listen(0, "127.0.0.1"), "listening");
  t.after(() => new Promise((closed) => server.close(closed)));
  const { port } = server.server.address();
  relay.port = port;
  relay.url = certificate
    ? `${startsPlain ? "smtp" : "smtps"}://${USER.username}:${USER.password}@localhost:${port}`
    : `smtp://127.0.0.1:${port}`;
  return relay;
}
