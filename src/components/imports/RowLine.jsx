import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormat } from "../../lib/format";
import { useProperty } from "../../lib/today";
import styles from "../../styles/imports/RowLine.styles";
import Row from "../Row";
import Text from "../Text";

const joined = (...parts) => parts.filter(Boolean).join(" · ");

export default function RowLine({ row }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { checkIn, checkOut, amount, outcome, reason = outcome } = row;
  const place = joined(row.sheet, t("imports.row", { number: row.row }));
  const dates =
    checkIn &&
    (checkOut ? format.range(checkIn, checkOut) : format.day(checkIn));
  const changed = (row.changed ?? []).map((field) =>
    t(`imports.changed.${field}`, field),
  );
  const { currency } = useProperty();
  const isForeign = amount > 0 && (row.currency ?? currency) !== currency;
  const isHeld = outcome === "inbox";
  const isTaken = !isHeld && outcome !== "ignored" && outcome !== "skipped";

  return (
    <View role="listitem" style={styles.line}>
      <Row top>
        <Text variant="heading" numberOfLines={2} style={styles.name}>
          {row.guestName ?? row.externalId ?? place}
        </Text>
        {amount !== undefined && (
          <Text variant="label">{format.money(amount, row.currency)}</Text>
        )}
      </Row>
      {Boolean(row.roomCode || dates) && (
        <Text>{joined(row.roomCode, dates)}</Text>
      )}
      {Boolean(row.guestName ?? row.externalId) && (
        <Text variant="caption">
          {joined(place, row.guestName && row.externalId)}
        </Text>
      )}
      {outcome === "updated" && changed.length > 0 && (
        <Text variant="label" tone="info">
          {t("imports.changes", { fields: [...new Set(changed)].join(", ") })}
        </Text>
      )}
      {isTaken && isForeign && (
        <Text variant="caption">{t("imports.foreign")}</Text>
      )}
      {!isTaken && (
        <Text variant="label" tone={isHeld ? "warning" : "neutral"}>
          {t([`imports.reasons.${reason}`, `imports.reasons.${outcome}`])}
        </Text>
      )}
    </View>
  );
}
