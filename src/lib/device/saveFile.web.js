import { MINUTE_MS } from "../../../rules/dates.js";

export async function saveFile({ name, mimeType, bytes }) {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE_MS);
}
