// What the owner gives for the three ways in of messages: paste, forwarding and the mailbox.
import { z } from "zod";
import { email, id, text } from "./fields.js";
import { LIMITS } from "./limits.js";

export const MESSAGE_LIMITS = Object.freeze({
  pasteChars: 200_000,
  messagesInPaste: 500,
  linesInPaste: 10_000,
  mailBytes: 5 * 1024 * 1024,
  readSeconds: 30,
  readMegabytes: 512,
  lookBackDays: 90,
});

const KAKAO_DOMAINS = ["daum.net", "hanmail.net", "kakao.com"];

const preset = (code, host, domains) => ({
  code,
  host,
  port: 993,
  secure: true,
  domains,
});

/** `domains` are those under which the provider's servers sign their checks of a sender. */
export const MAILBOX_PRESETS = [
  preset("naver", "imap.naver.com", ["naver.com"]),
  preset("daum", "imap.daum.net", KAKAO_DOMAINS),
  preset("kakao", "imap.kakao.com", KAKAO_DOMAINS),
  preset("gmail", "imap.gmail.com", ["google.com"]),
];

export const pasteSchema = z.object({
  text: text(MESSAGE_LIMITS.pasteChars).min(1),
  channelId: id.nullish(),
  receivedAt: z.iso.datetime({ offset: true }).nullish(),
});

const host = text(LIMITS.email)
  .toLowerCase()
  .min(1)
  .regex(/^[a-z0-9.:-]*$/, { error: "invalid" });
const port = z.int().min(1).max(65535);
const password = z.string().max(LIMITS.passwordMax);

export const mailboxSchema = z.object({
  host,
  port: port.default(993),
  secure: z.boolean().default(true),
  username: text(LIMITS.email).min(1),
  /** Left out or empty, the saved one is kept. */
  password: password.optional(),
  /** Given, it alone is watched. Otherwise all folders that mail is sorted into are. */
  folder: text(LIMITS.code)
    .nullish()
    .transform((folder) => folder || null),
});

/** The mailbox's outgoing server. What is left out is taken from its provider. */
export const sendingSchema = z
  .object({ host, port, secure: z.boolean(), from: email, password })
  .partial();
