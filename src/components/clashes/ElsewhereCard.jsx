import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useShownError } from "../../lib/fields/shownErrors";
import styles from "../../styles/clashes/ElsewhereCard.styles";
import Card from "../Card";
import Text from "../Text";

/** Tells a form's user that its record was changed elsewhere, and how many choices that leaves them. */
export default function ElsewhereCard({ form, clashCount, children }) {
  const { t } = useTranslation();
  const isNews = form.failure?.code === "changed_elsewhere";
  const heading = useShownError(form, isNews);
  return (
    <Card tone="warning" style={styles.card}>
      <View ref={heading} role="alert" style={styles.lines}>
        <Text variant="heading" tone="warning">
          {t("errors.changed_elsewhere")}
        </Text>
        <Text>
          {clashCount > 0
            ? t("desk.elsewhere.pick", { count: clashCount })
            : t("desk.elsewhere.bothKept")}
        </Text>
      </View>
      {children}
    </Card>
  );
}
