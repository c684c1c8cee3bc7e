import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import styles from "../styles/Loading.styles";
import { colors } from "../styles/theme";

export default function Loading() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t("common.loading")}
      size="large"
      color={colors.accent}
      style={styles.spinner}
    />
  );
}
