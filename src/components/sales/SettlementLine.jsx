import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormat } from "../../lib/format";
import { useSellerName } from "../../lib/sales/sellerName";
import styles from "../../styles/sales/SettlementLine.styles";
import Card from "../Card";
import ChannelBadge from "../ChannelBadge";
import Icon from "../Icon";
import Pill from "../Pill";
import Row from "../Row";
import Text from "../Text";

export default function SettlementLine({ line, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const name = useSellerName()(line);
  const facts = [
    t("sales.bookingCount", { count: line.bookings }),
    t("sales.settlement.rate", { percent: line.commissionPct }),
  ];
  const incomplete =
    line.incomplete &&
    t("sales.settlement.incomplete", { count: line.unknownAmounts });
  const figures = ["gross", "commission", "net"].map((field) => ({
    field,
    label: t(`sales.settlement.${field}`),
    amount: format.money(line[field]),
  }));
  const spoken = figures.map(({ label, amount }) => `${label} ${amount}`);

  return (
    <Card
      onPress={onPress}
      label={[name, ...facts, ...spoken, incomplete].filter(Boolean).join(", ")}
    >
      <Row gap="md">
        <ChannelBadge code={line.channelCode} name={name} size={36} />
        <View style={styles.titles}>
          <Text variant="heading">{name}</Text>
          <Text variant="caption">{facts.join(" · ")}</Text>
        </View>
        <Icon name="chevron-right" />
      </Row>
      <Row equal>
        {figures.map(({ field, label, amount }) => (
          <View key={field}>
            <Text variant="caption" style={styles.figure}>
              {label}
            </Text>
            <Text style={[styles.figure, field === "net" && styles.net]}>
              {amount}
            </Text>
          </View>
        ))}
      </Row>
      {line.alreadyNet > 0 && (
        <Text variant="caption">
          {t("sales.settlement.alreadyNet", {
            amount: format.money(line.alreadyNet),
          })}
        </Text>
      )}
      {incomplete && (
        <Row>
          <Pill soft tone="warning" icon="alert-outline" label={incomplete} />
        </Row>
      )}
    </Card>
  );
}
