import { sumBy } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormat } from "../../lib/format";
import Button from "../Button";
import Card from "../Card";
import Pill from "../Pill";
import Text from "../Text";
import RowLine from "./RowLine";

const FIRST_ROWS = 5;
const MORE_ROWS = 100;

/** `count` is above the rows listed where an order has several rooms, or the server listed only the first. */
export default function RowGroup({ title, hint, tone, rows, count }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [shown, setShown] = useState(FIRST_ROWS);
  const hasMore = rows.length > shown;
  const listedStays = sumBy(
    rows,
    ({ units, otherRoomCodes = [] }) => units || 1 + otherRoomCodes.length,
  );
  return (
    <Card
      title={title}
      label={title}
      subtitle={hint}
      right={<Pill soft tone={tone} label={format.number(count)} />}
    >
      <View role="list">
        {rows.slice(0, shown).map((row) => (
          <RowLine key={`${row.sheet}|${row.row}`} row={row} />
        ))}
      </View>
      {hasMore && (
        <Button
          kind="quiet"
          label={t("common.showMore")}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
      {!hasMore && count > listedStays && (
        <Text variant="caption">
          {t("imports.listedOf", {
            rows: format.number(rows.length),
            total: format.number(count),
          })}
        </Text>
      )}
    </Card>
  );
}
