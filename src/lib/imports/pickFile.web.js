import { getDocumentAsync } from "expo-document-picker";
import { IMPORT_LIMITS } from "../../../rules/imports.js";

const TYPES = [".xlsx", ".xls", ".csv", ".tsv", ".txt"];

/** `{ name, size, content }`, or null if the owner backs out. */
export async function pickFile() {
  const { assets } = await getDocumentAsync({ type: TYPES, base64: false });
  if (!assets) return null;
  const [{ name, size, file }] = assets;
  // A copy, so that the import matches the preview even if the file changes on disk.
  const bytes = await file.slice(0, IMPORT_LIMITS.fileBytes).arrayBuffer();
  return { name, size, content: new Blob([bytes]) };
}
