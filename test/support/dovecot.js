// A real IMAP server on loopback, with its own configuration in a temporary folder.
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import net from "node:net";
import os from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { ImapFlow } from "imapflow";

const HOST = "127.0.0.1";
const USERNAME = "innkeeper";
const PASSWORD = "an app password";

const PROGRAM = [...process.env.PATH.split(path.delimiter), "/usr/sbin"]
  .map((folder) => path.join(folder, "dovecot"))
  .find((file) => fs.existsSync(file));

/** A test's `skip` option. Under CI a missing Dovecot fails instead. */
export const WITHOUT_DOVECOT =
  !PROGRAM && !process.env.CI && "Dovecot is not installed (dovecot-imapd)";

const output = (...command) =>
  execFileSync(command[0], command.slice(1), { encoding: "utf8" }).trim();

export async function freePort() {
  const probe = net.createServer().listen(0, HOST);
  await once(probe, "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  return port;
}

function tlsSettings(certificate, isOld) {
  if (!certificate) return "ssl = no";
  const { certFile, keyFile } = certificate;
  return isOld
    ? `ssl = yes\nssl_cert = <${certFile}\nssl_key = <${keyFile}`
    : `ssl = yes\nssl_server_cert_file = ${certFile}\nssl_server_key_file = ${keyFile}`;
}

const flaggedFolder = ([name, flag]) => `  mailbox "${name}" {
    auto = create
    special_use = ${flag}
  }`;

function configuration(folder, port, { certificate, tlsPort, flagged = {} }) {
  // Dovecot refuses to read mail as root, and as anyone else cannot change user.
  const user = process.getuid() === 0 ? "nobody" : os.userInfo().username;
  const [uid, gid, group] = ["-u", "-g", "-gn"].map((flag) =>
    output("id", flag, user),
  );
  // 2.4, in Debian 13, renamed these settings.
  const isOld = output(PROGRAM, "--version").startsWith("2.3");
  const byVersion = isOld
    ? `disable_plaintext_auth = no
mail_location = maildir:${folder}/mail
passdb {
  driver = passwd-file
  args = ${folder}/users
}
userdb {
  driver = static
  args = uid=${uid} gid=${gid} home=${folder}/mail
}`
    : `dovecot_config_version = 2.4.0
dovecot_storage_version = 2.4.0
auth_allow_cleartext = yes
mail_driver = maildir
mail_path = ${folder}/mail
mail_uid = ${uid}
mail_gid = ${gid}
passdb passwd-file {
  passwd_file_path = ${folder}/users
}`;
  return `${byVersion}
base_dir = ${folder}/run
state_dir = ${folder}/state
log_path = ${folder}/log
listen = ${HOST}
protocols = imap
${tlsSettings(certificate, isOld)}
namespace inbox {
  inbox = yes
${Object.entries(flagged).map(flaggedFolder).join("\n")}
}
auth_failure_delay = 0
first_valid_uid = 1
default_internal_user = ${user}
default_internal_group = ${group}
default_login_user = ${user}
service anvil {
  chroot =
  unix_listener anvil-auth-penalty {
    mode = 0
  }
}
service imap-login {
  chroot =
  inet_listener imap {
    port = ${port}
  }
  inet_listener imaps {
    port = ${tlsPort}
  }
}
`;
}

const accepts = (port) =>
  new Promise((resolve) => {
    const socket = net.connect(port, HOST);
    socket.once("error", () => resolve(false));
    socket.once("connect", () => resolve(Boolean(socket.destroy())));
  });

/**
 * `t` is anything with `after(cleanUp)`. `account` is a body for PUT /mailbox, over TLS if there is
 * a `certificate`. `flagged` gives folders their special-use flags, as `{ Sent: "\\Sent" }`.
 */
export async function startDovecot(t, { certificate, flagged } = {}) {
  if (!PROGRAM) throw new Error("Install dovecot-imapd to run this test");
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), "dovecot-"));
  const file = (name) => path.join(folder, name);
  const port = await freePort();
  const tlsPort = certificate ? await freePort() : 0;
  fs.chmodSync(folder, 0o755);
  fs.mkdirSync(file("mail"));
  fs.chmodSync(file("mail"), 0o777);
  fs.writeFileSync(file("users"), `${USERNAME}:{PLAIN}${PASSWORD}\n`);
  fs.writeFileSync(
    file("conf"),
    configuration(folder, port, { certificate, tlsPort, flagged }),
  );

  let master;
  async function start() {
    master = spawn(PROGRAM, ["-F", "-c", file("conf")], {
      stdio: ["ignore", "ignore", "inherit"],
      detached: true,
    });
    while (!(await accepts(port))) {
      if (master.exitCode !== null) throw new Error("Dovecot did not start");
      await sleep(20);
    }
  }

  /** Ends its whole process group at once, as a crash would: open connections drop. */
  async function stop() {
    if (master.exitCode !== null || master.signalCode) return;
    process.kill(-master.pid, "SIGKILL");
    await once(master, "exit");
    while (await accepts(port)) await sleep(20);
    fs.rmSync(file("run"), { recursive: true, force: true, maxRetries: 5 });
  }

  async function withClient(work) {
    const client = new ImapFlow({
      host: HOST,
      port,
      secure: false,
      doSTARTTLS: false,
      auth: { user: USERNAME, pass: PASSWORD },
      logger: false,
    });
    await client.connect();
    try {
      return await work(client);
    } finally {
      await client.logout();
    }
  }

  t.after(async () => {
    await stop();
    fs.rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
  });
  await start();
  return {
    account: {
      host: certificate ? "localhost" : HOST,
      port: tlsPort || port,
      secure: Boolean(certificate),
      username: USERNAME,
      password: PASSWORD,
    },
    start,
    stop,
    withClient,
    addFolders: (...paths) =>
      withClient(async (client) => {
        for (const name of paths) await client.mailboxCreate(name);
      }),
    /** Moves all that is in one folder to another, as the owner's mail app would. */
    moveAll: (from, to) =>
      withClient(async (client) => {
        await client.mailboxOpen(from);
        await client.messageMove("1:*", to);
      }),
    deliver: (mail, { arrivedAt, into = "INBOX" } = {}) =>
      withClient((client) => client.append(into, mail, [], arrivedAt)),
  };
}
