import { File, Paths } from "expo-file-system";
import * as Sharing from "expo-sharing";

/** Offers the file in the share sheet, which can also save it. */
export async function saveFile({ name, mimeType, bytes }) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: name });
}
