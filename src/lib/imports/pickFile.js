import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

/** `{ name, size, content }`, or null if the owner backs out. */
export async function pickFile() {
  // No type filter: phones label a downloaded CSV or .xls in too many ways.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets) return null;
  const [{ name, size, uri }] = assets;
  return { name, size, content: new File(uri) };
}
