import path from "node:path";
import { z } from "zod";

const link = z.url({ protocol: /^https?$/ });
const withoutLastSlash = (url) => url.replace(/\/+$/, "");

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().optional(),
  DATA_DIR: z.string().default("./data"),
  PUBLIC_URL: link.transform(withoutLastSlash).optional(),
  TRUST_PROXY: z.string().default("loopback"),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info"]).default("warn"),
  ALLOW_SIGN_UP: z.stringbool().default(false),
  ALLOW_PRIVATE_HOSTS: z.stringbool().default(false),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  ASSISTANT_URL: link.transform(withoutLastSlash).optional(),
  ASSISTANT_MODEL: z.string().optional(),
  ASSISTANT_KEY: z.string().optional(),
});

export function readSettings(environment) {
  const given = Object.entries(environment).filter(([, value]) => value !== "");
  const { data, error } = environmentSchema.safeParse(
    Object.fromEntries(given),
  );
  if (error) {
    const [{ path: name, message }] = error.issues;
    throw new Error(`The setting ${name} is not valid: ${message}`);
  }
  const dataDir = path.resolve(data.DATA_DIR);
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir,
    databaseFile: path.join(dataDir, "guesthouse.db"),
    keyFile: path.join(dataDir, "secret.key"),
    publicUrl: data.PUBLIC_URL,
    trustProxy: data.TRUST_PROXY,
    logLevel: data.LOG_LEVEL,
    allowSignUp: data.ALLOW_SIGN_UP,
    allowPrivateHosts: data.ALLOW_PRIVATE_HOSTS,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    assistantUrl: data.ASSISTANT_URL,
    assistantModel: data.ASSISTANT_MODEL,
    assistantKey: data.ASSISTANT_KEY,
  };
}
