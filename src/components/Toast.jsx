import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { dismissToast } from "../lib/feedback";
import { colors, tones } from "../styles/theme";
import styles from "../styles/Toast.styles";
import { TONE_ICONS } from "../styles/toneIcons";
import Button from "./Button";
import Icon from "./Icon";
import IconButton from "./IconButton";
import Text from "./Text";

const BRIEF_MS = 3500;
const LONG_MS = 9000;

export default function Toast({ toast, atTop }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { text, tone, action } = toast;
  const isLong = tone !== "success" || Boolean(action);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(dismissToast, isLong ? LONG_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [toast, isLong]);

  function act() {
    dismissToast();
    action.onPress();
  }

  return (
    <View
      style={[
        styles.dock,
        atTop ? styles.top : styles.bottom,
        { marginTop: top, marginBottom: bottom },
      ]}
    >
      <View
        role={tone === "danger" ? "alert" : "status"}
        style={[
          styles.toast,
          tone === "danger" && { backgroundColor: tones.danger.solid },
          !isLong && styles.passing,
        ]}
      >
        <Icon name={TONE_ICONS[tone]} color={colors.white} />
        <Text style={styles.text}>{text}</Text>
        {Boolean(action) && (
          <Button kind="onDark" label={action.label} onPress={act} />
        )}
        {isLong && (
          <IconButton
            onDark
            icon="close"
            label={t("common.close")}
            onPress={dismissToast}
          />
        )}
      </View>
    </View>
  );
}
