import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  hash,
  randomBytes,
} from "node:crypto";
import fs from "node:fs";

const CIPHER = "aes-256-gcm";

export const newToken = () => randomBytes(32).toString("base64url");

export const hashToken = (token) => hash("sha256", token, "base64url");

/** Encrypts links and passwords with a key that is kept outside the database. */
export function openVault(keyFile) {
  if (!fs.existsSync(keyFile)) {
    fs.writeFileSync(keyFile, newToken(), { mode: 0o600, flush: true });
  }
  const key = Buffer.from(fs.readFileSync(keyFile, "utf8").trim(), "base64url");
  return {
    /** A code for `text` that only this install can work out. */
    sign: (text) => createHmac("sha256", key).update(text).digest("hex"),
    seal(text) {
      const iv = randomBytes(12);
      const cipher = createCipheriv(CIPHER, key, iv);
      const body = Buffer.concat([cipher.update(text), cipher.final()]);
      return Buffer.concat([iv, cipher.getAuthTag(), body]).toString("base64");
    },
    open(sealed) {
      const bytes = Buffer.from(sealed, "base64");
      const decipher = createDecipheriv(CIPHER, key, bytes.subarray(0, 12));
      decipher.setAuthTag(bytes.subarray(12, 28));
      const body = decipher.update(bytes.subarray(28));
      return Buffer.concat([body, decipher.final()]).toString();
    },
  };
}
