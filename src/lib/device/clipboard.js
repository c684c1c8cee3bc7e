import * as Clipboard from "expo-clipboard";
import { toast } from "../feedback";
import { i18n } from "../i18n";

export async function copyText(text) {
  if (await Clipboard.setStringAsync(text)) toast(i18n.t("common.copied"));
  else toast(i18n.t("common.copyFailed"), { tone: "danger" });
}
