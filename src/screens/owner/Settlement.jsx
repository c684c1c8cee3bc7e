import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { month as monthSchema } from "../../../rules/settlement.js";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import Empty from "../../components/Empty";
import Page from "../../components/Page";
import QueryState from "../../components/QueryState";
import Row from "../../components/Row";
import FigureTiles from "../../components/sales/FigureTiles";
import MailDialog from "../../components/sales/MailDialog";
import PeriodStepper from "../../components/sales/PeriodStepper";
import SettledStays from "../../components/sales/SettledStays";
import SettlementLine from "../../components/sales/SettlementLine";
import Screen from "../../components/Screen";
import Text from "../../components/Text";
import { useAction } from "../../lib/action";
import { exportSettlement, useSettlement } from "../../lib/api/sales";
import { useFormat } from "../../lib/format";
import { useToday } from "../../lib/propertyTime";
import styles from "../../styles/sales/Settlement.styles";

export default function Settlement({ navigation, route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const thisMonth = useToday().slice(0, 7);
  const month = monthSchema.catch(thisMonth).parse(route.params?.month);
  const query = useSettlement(month);
  const exporting = useAction(() => exportSettlement(month));
  const [openLine, setOpenLine] = useState(null);
  const [isMailing, setMailing] = useState(false);
  const isFocused = useIsFocused();
  const word = (key, values) => t(`sales.settlement.${key}`, values);

  const footer = (
    <Row wrap>
      <Button
        label={word("export")}
        icon="tray-arrow-down"
        loading={exporting.busy}
        needsServer
        onPress={exporting.run}
        style={styles.action}
      />
      <Button
        kind="secondary"
        label={word("mail")}
        icon="email-outline"
        needsServer
        onPress={() => setMailing(true)}
        style={styles.action}
      />
    </Row>
  );

  function figures({ lines, total }) {
    if (lines.length === 0) {
      return (
        <Empty
          icon="cash-multiple"
          title={t("sales.noData")}
          message={word("basis")}
        />
      );
    }
    const tile = (field, tone) => ({
      label: word(`total.${field}`),
      value: format.money(total[field]),
      tone,
    });
    return (
      <>
        <FigureTiles
          tiles={[tile("gross"), tile("commission"), tile("net", "accent")]}
        />
        {total.incomplete && (
          <Banner
            tone="warning"
            message={word("totalIncomplete", { count: total.unknownAmounts })}
          />
        )}
        {lines.map((line) => (
          <SettlementLine
            key={line.channelId ?? "direct"}
            line={line}
            onPress={() => setOpenLine(line)}
          />
        ))}
        <Text variant="caption">{word("basis")}</Text>
      </>
    );
  }

  return (
    <Screen title={t("screens.Settlement")}>
      <Page footer={footer} onRefresh={query.refetch}>
        <PeriodStepper
          unit="month"
          date={`${month}-01`}
          onChange={(date) => navigation.setParams({ month: date.slice(0, 7) })}
        />
        <QueryState query={query}>{figures}</QueryState>
      </Page>
      {/* This dialog comes back after a stay opened from it is closed, for filling in the next amount. */}
      {openLine && isFocused && (
        <SettledStays
          month={month}
          line={openLine}
          onOpen={({ id }) => navigation.navigate("ReservationDetail", { id })}
          onClose={() => setOpenLine(null)}
        />
      )}
      {isMailing && (
        <MailDialog month={month} onClose={() => setMailing(false)} />
      )}
    </Screen>
  );
}
