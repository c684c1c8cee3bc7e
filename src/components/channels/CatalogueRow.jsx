import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useChannelName } from "../../lib/api/catalogue";
import styles from "../../styles/channels/ChannelHealth.styles";
import { colors } from "../../styles/theme";
import Card from "../Card";
import ChannelBadge from "../ChannelBadge";
import Icon from "../Icon";
import Pill from "../Pill";
import Row from "../Row";
import Text from "../Text";

function CatalogueRow({ entry, isConnected, onPick }) {
  const { t } = useTranslation();
  const nameOf = useChannelName();
  const { code, via, routes, support, closesByHand } = entry;
  const arrival = via
    ? t("channels.support.via", { channel: nameOf(via) })
    : routes.map((route) => t(`channels.routes.${route}`)).join(" · ");
  return (
    <Card onPress={() => onPick(entry)}>
      <Row gap="md">
        <View aria-hidden>
          <ChannelBadge code={code} size={40} />
        </View>
        <View style={styles.names}>
          <Text variant="heading">{nameOf(code)}</Text>
          <Text variant="caption">{arrival}</Text>
          {!via && code !== "other" && (
            <Text variant="caption">
              {t(`channels.support.${support}`)}
              {" · "}
              <Text
                variant="caption"
                tone={closesByHand ? "accent" : undefined}
              >
                {t(
                  closesByHand
                    ? "channels.closesByHand"
                    : "channels.closesByLink",
                )}
              </Text>
            </Text>
          )}
        </View>
        {isConnected ? (
          <Pill soft tone="success" label={t("channels.added")} />
        ) : (
          <Icon name="chevron-right" color={colors.muted} />
        )}
      </Row>
    </Card>
  );
}

export default memo(CatalogueRow);
