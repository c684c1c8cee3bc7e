import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { dismissToast } from "../lib/feedback";
import { colors, tones } from "../styles/theme";
import styles, { liftOver } from "../styles/Toast.styles";
import { TONE_ICONS } from "../styles/toneIcons";
import Button from "./Button";
import Icon from "./Icon";
import IconButton from "./IconButton";
import TapShield from "./TapShield";
import Text from "./Text";

const BRIEF_MS = 3500;
const LONG_MS = 9000;
const ACTION_MS = 12_000;

// Android has a setting for people who need longer to reach a button.
const timeToAct = async (ms) =>
  (await AccessibilityInfo.getRecommendedTimeoutMillis?.(ms)) ?? ms;

/** A toast's `clearOf` is where a finger has just tapped. It stays off that spot, in case of a second tap. */
export default function Toast({ toast, atTop }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [held, setHeld] = useState(null);
  const isHeld = held === toast;
  const { text, tone, action, clearOf } = toast;
  const isLong = tone !== "success" || Boolean(action);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.text);
  }, [toast]);

  useEffect(() => {
    if (isHeld && isLong) return;
    let timer;
    let isOver = false;
    const shownMs = toast.action ? ACTION_MS : isLong ? LONG_MS : BRIEF_MS;
    timeToAct(shownMs).then((ms) => {
      if (!isOver) timer = setTimeout(dismissToast, ms);
    });
    return () => {
      isOver = true;
      clearTimeout(timer);
    };
  }, [toast, isLong, isHeld]);

  function act() {
    dismissToast();
    action.onPress();
  }

  return (
    <View
      style={[
        styles.dock,
        atTop ? styles.top : liftOver(height - bottom - clearOf),
        { marginTop: top, marginBottom: bottom },
      ]}
    >
      <View
        role={tone === "danger" ? "alert" : "status"}
        // It stays while the pointer or the keyboard's focus is on it.
        onPointerEnter={() => setHeld(toast)}
        onPointerLeave={() => setHeld(null)}
        onFocus={() => setHeld(toast)}
        onBlur={() => setHeld(null)}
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
        {/* The toast may appear where a question's button was just tapped. */}
        {Boolean(action) && <TapShield key={text} />}
      </View>
    </View>
  );
}
