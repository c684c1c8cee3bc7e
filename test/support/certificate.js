import { execFileSync } from "node:child_process";
import path from "node:path";
import { temporaryFolder } from "./serverProcess.js";

/** A new self-signed certificate for "localhost". A process trusts it if NODE_EXTRA_CA_CERTS names `certFile`. */
export function makeCertificate(t) {
  const folder = temporaryFolder(t);
  const certFile = path.join(folder, "cert.pem");
  const keyFile = path.join(folder, "key.pem");
  execFileSync(
    "openssl",
    [
      ...["req", "-x509", "-newkey", "rsa:2048", "-nodes", "-days", "2"],
      ...["-subj", "/CN=localhost", "-addext", "subjectAltName=DNS:localhost"],
      ...["-out", certFile, "-keyout", keyFile],
    ],
    { stdio: "pipe" },
  );
  return { certFile, keyFile };
}
