import { getDocumentAsync } from "expo-document-picker";
import { IMPORT_LIMITS } from "../../../rules/imports.js";

const TYPES = [".xlsx", ".xls", ".csv", ".tsv", ".txt"];

/** `{ name, size, content }`, or null if the owner backs out. */
export async function pickFile() {
  const { assets } = await getDocumentAsync({ type: TYPES, base64: false });
  if (!assets) return null;
  const [{ name, size, file }] = assets;
  // A copy, so that what is imported is what was previewed, even if it is saved again.
  const bytes = await file.slice(0, IMPORT_LIMITS.fileBytes).arrayBuffer();
  return { name, size, content: new Blob([bytes]) };
}
