import { useNavigation, useRoute } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSnapshot } from "../../lib/api/reservations";
import { useFormat } from "../../lib/format";
import { useNotSaved, useWrites } from "../../lib/offline/useWrites";
import { useOnline } from "../../lib/offline/online";
import { useMinute } from "../../lib/propertyTime";
import styles from "../../styles/offline/OfflineBanner.styles";
import { colors } from "../../styles/theme";
import Icon from "../Icon";
import Text from "../Text";
import Touchable from "../Touchable";

// No reminder here: the list shows unsaved writes itself, and the forms are where they are put right.
const SCREENS_WITHOUT_REMINDER = [
  "Reservations",
  "NewReservation",
  "EditReservation",
];

function OfflineBar() {
  const { t } = useTranslation();
  const format = useFormat();
  const { dataUpdatedAt } = useSnapshot();
  const waiting = useWrites().waiting.length;
  // The age goes by the clock.
  useMinute();
  const facts = [
    dataUpdatedAt > 0 &&
      t("desk.offline.age", { age: format.age(dataUpdatedAt) }),
    waiting > 0 && t("desk.offline.waiting", { count: waiting }),
  ];
  return (
    <View role="status" style={[styles.bar, styles.offline]}>
      <Icon name="cloud-off-outline" size={18} color={colors.white} />
      <Text variant="label" style={styles.text}>
        {t("common.offline")}
      </Text>
      <Text variant="caption" style={[styles.text, styles.facts]}>
        {facts.filter(Boolean).join(" · ")}
      </Text>
    </View>
  );
}

function NotSavedReminder() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const count = useNotSaved().length;
  if (count === 0 || SCREENS_WITHOUT_REMINDER.includes(route.name)) return null;
  return (
    <Touchable
      onPress={() => navigation.popTo("Reservations")}
      style={[styles.bar, styles.notSaved]}
    >
      <Icon name="alert" size={18} color={colors.white} />
      <Text variant="label" style={[styles.text, styles.facts]}>
        {t("desk.notSaved.reminder", { count })}
      </Text>
      <Icon name="chevron-right" size={18} color={colors.white} />
    </Touchable>
  );
}

function OfflineBanner() {
  const isOnline = useOnline();
  const hasRefused = useWrites(({ refused }) => refused.length > 0);
  return (
    <>
      {!isOnline && <OfflineBar />}
      {hasRefused && <NotSavedReminder />}
    </>
  );
}

export default memo(OfflineBanner);
