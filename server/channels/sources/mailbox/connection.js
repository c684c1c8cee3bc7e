import { isIP } from "node:net";
import { MINUTE_MS } from "../../../../rules/dates.js";
import { addressToCall, isPublicAddress } from "../../../net/guard.js";
import { listSortedFolders } from "./folders.js";

const CONNECT_MS = 15_000;

export const MAILBOX_PROBLEMS = {
  mailbox_sign_in:
    "The mail server refused the name or password. Turn on IMAP, and use an app password",
  mailbox_not_found: "No mail server has this name",
  mailbox_unreachable:
    "The mail server did not answer. Check the host and port",
  mailbox_certificate: "The mail server's certificate cannot be trusted",
  mailbox_encryption:
    "No encrypted connection could be made, so the password was not sent. Use port 993 with SSL",
  mailbox_folder: "The mailbox has no folder of this name",
  mailbox_private_host: "The mail server's address is on a private network",
};

/** The key of MAILBOX_PROBLEMS that says why a connection failed. */
export function problemOf(error) {
  const { code = "", serverResponseCode } = error;
  if (code === "private_address") return "mailbox_private_host";
  if (code === "unknown_host") return "mailbox_not_found";
  if (error.authenticationFailed && serverResponseCode !== "UNAVAILABLE") {
    return "mailbox_sign_in";
  }
  if (error.isFolderMissing) return "mailbox_folder";
  if (/CERT|SELF_SIGNED|UNABLE_TO_VERIFY/.test(code)) {
    return "mailbox_certificate";
  }
  if (error.tlsFailed || /^ERR_SSL|^EPROTO$/.test(code)) {
    return "mailbox_encryption";
  }
  return "mailbox_unreachable";
}

/** Only on the owner's own network may a password travel unencrypted. */
export function clientOptions(account, address) {
  const { host, port, username, password } = account;
  const secure = Boolean(account.secure);
  return {
    host: address,
    servername: isIP(host) ? undefined : host,
    port,
    secure,
    doSTARTTLS: !secure && isPublicAddress(address) ? true : undefined,
    auth: { user: username, pass: password },
    logger: false,
    disableAutoIdle: true,
    connectionTimeout: CONNECT_MS,
    greetingTimeout: CONNECT_MS,
    socketTimeout: 2 * MINUTE_MS,
  };
}

// On a connection that has dropped, the client answers with nothing instead of failing.
export function requireConnected(client, answer = true) {
  if (!client.usable || !answer) throw new Error("The connection was lost");
}

/** The folder that stays open. */
export const homeOf = ({ onlyFolder }) => onlyFolder ?? "INBOX";

/** Read-only, so that no mail is marked as read. */
export const openFolder = (client, path) =>
  client.mailboxOpen(path, { readOnly: true }).catch((error) => {
    const isFolderMissing = error.responseStatus === "NO";
    throw Object.assign(error, { isFolderMissing });
  });

/** A client with the home folder open. `signal` closes it. */
export async function openMailbox(app, account, signal) {
  const address = await addressToCall(app.settings, account.host);
  // It loads slowly, and many servers have no mailbox.
  const { ImapFlow } = await import("imapflow");
  signal.throwIfAborted();
  const client = new ImapFlow(clientOptions(account, address));
  const close = () => client.close();
  // The running command fails too, and the error is handled there.
  client.on("error", close);
  signal.addEventListener("abort", close);
  try {
    await client.connect();
    await openFolder(client, homeOf(account));
    return client;
  } catch (error) {
    close();
    throw error;
  }
}

/** `{ folders, messages }`: the paths to watch and the home folder's count of mails. Or `{ problem }`. */
export async function tryMailbox(app, account) {
  let client;
  try {
    const signal = AbortSignal.timeout(2 * CONNECT_MS);
    client = await openMailbox(app, account, signal);
    const sorted = account.onlyFolder ? [] : await listSortedFolders(client);
    return {
      folders: [homeOf(account), ...sorted],
      messages: client.mailbox.exists,
    };
  } catch (error) {
    return { problem: problemOf(error) };
  } finally {
    client?.close();
  }
}
