import * as Clipboard from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { toast } from "../lib/feedback";
import styles from "../styles/CopyLink.styles";
import Button from "./Button";
import Text from "./Text";

export default function CopyLink({ label, value }) {
  const { t } = useTranslation();
  async function copy() {
    if (await Clipboard.setStringAsync(value)) toast(t("common.copied"));
    else toast(t("common.copyFailed"), { tone: "danger" });
  }
  return (
    <View role="group" aria-label={label} style={styles.link}>
      <Text variant="label">{label}</Text>
      <View style={styles.box}>
        <Text variant="caption" selectable style={styles.value}>
          {value}
        </Text>
        <Button
          kind="secondary"
          icon="content-copy"
          label={t("common.copy")}
          accessibilityLabel={t("common.copyNamed", { name: label })}
          onPress={copy}
        />
      </View>
    </View>
  );
}
