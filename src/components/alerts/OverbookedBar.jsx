import { useIsFocused } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { describeNotice } from "../../lib/alerts/describe";
import { useMarkSeen, useUnseen } from "../../lib/alerts/unseen";
import { useChannelName } from "../../lib/api/catalogue";
import { useFormat } from "../../lib/format";
import { useSession } from "../../lib/account/session";
import { openPath } from "../../navigation/linking";
import styles from "../../styles/alerts/OverbookedBar.styles";
import { colors } from "../../styles/theme";
import Icon from "../Icon";
import IconButton from "../IconButton";
import Text from "../Text";
import Touchable from "../Touchable";

function Bar({ reservationIds, notice }) {
  const { t } = useTranslation();
  const format = useFormat();
  const nameOf = useChannelName();
  const { isOwner } = useSession();
  const markSeen = useMarkSeen();
  const isFocused = useIsFocused();
  if (!isFocused) return null;

  const { title, facts, icon, path } = describeNotice(notice, {
    format,
    isOwner,
    nameOf,
  });
  const dismiss = () => markSeen(reservationIds);
  function open() {
    dismiss();
    openPath(path);
  }

  return (
    <View role="alert" style={styles.bar}>
      <Touchable role="link" onPress={open} style={styles.link}>
        <Icon name={icon} color={colors.white} />
        <View style={styles.words}>
          <Text variant="label" style={styles.text}>
            {title}
          </Text>
          <Text variant="caption" numberOfLines={2} style={styles.text}>
            {facts.replaceAll("\n", " · ")}
          </Text>
        </View>
        <Text variant="label" style={[styles.text, styles.open]}>
          {t("alerts.open")}
        </Text>
      </Touchable>
      <IconButton
        onDark
        icon="close"
        label={t("alerts.dismiss")}
        onPress={dismiss}
      />
    </View>
  );
}

/** Stands under each screen's header until the person opens or dismisses it, or the clash is gone. */
function OverbookedBar() {
  const unseen = useUnseen();
  return unseen.notice && <Bar {...unseen} />;
}

export default memo(OverbookedBar);
