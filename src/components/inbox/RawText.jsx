import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import styles from "../../styles/inbox/RawText.styles";
import Text from "../Text";

/** A message as it came, to read and copy from. */
export default function RawText({ text, tall, label, style }) {
  const { t } = useTranslation();
  if (!text) return null;
  return (
    <ScrollView
      role="group"
      aria-label={label ?? t("inbox.originalText")}
      tabIndex={0}
      nestedScrollEnabled
      style={[styles.frame, tall && styles.tall]}
      contentContainerStyle={styles.content}
    >
      <Text variant="caption" selectable style={style}>
        {text}
      </Text>
    </ScrollView>
  );
}
