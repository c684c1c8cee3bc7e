import { execFileSync } from "node:child_process";
import path from "node:path";

export default function buildIfStale() {
  const script = path.join(
    import.meta.dirname,
    "../../scripts/buildDesktop.js",
  );
  execFileSync(process.execPath, [script], { stdio: "inherit" });
}
