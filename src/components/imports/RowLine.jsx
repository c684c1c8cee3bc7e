import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCatalogueEntry } from "../../lib/api/catalogue";
import { useChannels } from "../../lib/api/channels";
import { useFormat } from "../../lib/format";
import { useProperty } from "../../lib/propertyTime";
import styles from "../../styles/imports/RowLine.styles";
import ChannelBadge from "../ChannelBadge";
import Row from "../Row";
import Text from "../Text";

const joined = (...parts) => parts.filter(Boolean).join(" · ");

/** The channel that a row of the owner's own list names. */
function SoldOn({ soldOn }) {
  const { t } = useTranslation();
  const [code, id] = soldOn.split(":");
  const seller = useCatalogueEntry()(code)?.via;
  const channels = useChannels().data ?? [];
  const channel = channels.find((it) => (id ? it.id === id : it.code === code));
  const isConnected = channel || channels.some((it) => it.code === seller);
  return (
    <>
      <ChannelBadge
        code={code}
        name={channel?.displayName}
        size={20}
        showName
      />
      {!isConnected && (
        <Text variant="caption">{t("imports.notConnected")}</Text>
      )}
    </>
  );
}

/** "Ocean ×2, Forest" */
function roomsText({ roomCode, otherRoomCodes = [] }) {
  const codes = [roomCode, ...otherRoomCodes];
  const counted = (code) => {
    const { length } = codes.filter((it) => it === code);
    return length > 1 ? `${code} ×${length}` : code;
  };
  return [...new Set(codes)].map(counted).join(", ");
}

export default function RowLine({ row }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { checkIn, checkOut, amount, outcome, reason = outcome } = row;
  const place = joined(row.sheet, t("imports.row", { number: row.row }));
  const dates =
    checkIn &&
    (checkOut ? format.stay(checkIn, checkOut) : format.day(checkIn));
  const rooms = row.roomCode
    ? roomsText(row)
    : row.units && t("imports.units", { count: row.units });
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
      {Boolean(rooms || dates) && <Text>{joined(rooms, dates)}</Text>}
      {row.soldOn && <SoldOn soldOn={row.soldOn} />}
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
      {Boolean(row.isStruck || row.cancelNote) && (
        <Text variant="label" tone="danger">
          {row.isStruck
            ? t("imports.struck")
            : t("imports.cancelNote", { note: row.cancelNote })}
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
