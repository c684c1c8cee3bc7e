import { useNavigation, useRoute } from "@react-navigation/native";
import { memo, useEffect, useReducer } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { MINUTE_MS } from "../../../rules/dates.js";
import { useSnapshot } from "../../lib/api/reservations";
import { useFormat } from "../../lib/format";
import { useNotSaved, useWrites } from "../../lib/offline/useWrites";
import { useOnline } from "../../lib/offline/online";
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

function OfflineBanner() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const route = useRoute();
  const isOnline = useOnline();
  const { dataUpdatedAt } = useSnapshot();
  const waiting = useWrites().waiting.length;
  const notSaved = useNotSaved().length;
  const [, showNewAge] = useReducer((ticks) => ticks + 1, 0);

  useEffect(() => {
    if (isOnline) return;
    const timer = setInterval(showNewAge, MINUTE_MS);
    return () => clearInterval(timer);
  }, [isOnline]);

  const facts = [
    dataUpdatedAt > 0 &&
      t("desk.offline.age", { age: format.age(dataUpdatedAt) }),
    waiting > 0 && t("desk.offline.waiting", { count: waiting }),
  ];
  const reminds =
    notSaved > 0 && !SCREENS_WITHOUT_REMINDER.includes(route.name);

  return (
    <>
      {!isOnline && (
        <View role="status" style={[styles.bar, styles.offline]}>
          <Icon name="cloud-off-outline" size={18} color={colors.white} />
          <Text variant="label" style={styles.text}>
            {t("common.offline")}
          </Text>
          <Text variant="caption" style={[styles.text, styles.facts]}>
            {facts.filter(Boolean).join(" · ")}
          </Text>
        </View>
      )}
      {reminds && (
        <Touchable
          onPress={() => navigation.popTo("Reservations")}
          style={[styles.bar, styles.notSaved]}
        >
          <Icon name="alert" size={18} color={colors.white} />
          <Text variant="label" style={[styles.text, styles.facts]}>
            {t("desk.notSaved.reminder", { count: notSaved })}
          </Text>
          <Icon name="chevron-right" size={18} color={colors.white} />
        </Touchable>
      )}
    </>
  );
}

export default memo(OfflineBanner);
