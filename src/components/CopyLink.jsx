import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { copyText } from "../lib/device/clipboard";
import styles from "../styles/CopyLink.styles";
import Button from "./Button";
import Text from "./Text";

export default function CopyLink({ label, value }) {
  const { t } = useTranslation();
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
          onPress={() => copyText(value)}
        />
      </View>
    </View>
  );
}
