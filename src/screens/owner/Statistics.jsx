import { useTranslation } from "react-i18next";
import { date as dateSchema } from "../../../rules/fields.js";
import { PERIODS, SPAN_OF } from "../../../rules/statistics.js";
import Banner from "../../components/Banner";
import Chip from "../../components/Chip";
import Empty from "../../components/Empty";
import Page from "../../components/Page";
import QueryState from "../../components/QueryState";
import Row from "../../components/Row";
import ChannelShares from "../../components/sales/ChannelShares";
import FigureTiles from "../../components/sales/FigureTiles";
import PeriodStepper from "../../components/sales/PeriodStepper";
import SalesCharts from "../../components/sales/SalesCharts";
import Screen from "../../components/Screen";
import Text from "../../components/Text";
import { useStatistics } from "../../lib/api/sales";
import { useFormat } from "../../lib/format";
import { percentText } from "../../lib/sales/axis";
import { useToday } from "../../lib/propertyTime";
import styles from "../../styles/sales/Statistics.styles";

export default function Statistics({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const period = PERIODS.includes(params?.period) ? params.period : "day";
  const date = dateSchema.catch(useToday()).parse(params?.date);
  const query = useStatistics(period, date);
  const word = (key, values) => t(`sales.statistics.${key}`, values);

  function figures({ buckets, channels, shareBy, total }) {
    if (channels.length === 0) {
      return (
        <Empty
          icon="chart-bar"
          title={t("sales.noData")}
          message={word("emptyHint")}
        />
      );
    }
    const tiles = [
      {
        label: word("revenue"),
        value: format.money(total.revenue),
        tone: "accent",
      },
      { label: word("occupancy"), value: percentText(total.occupancy) },
      { label: word("bookings"), value: format.number(total.bookings) },
      { label: word("nights"), value: format.number(total.nights) },
    ];
    return (
      <>
        <FigureTiles tiles={tiles} />
        {total.unknownAmounts > 0 && (
          <Banner
            tone="warning"
            message={word("unknownAmounts", { count: total.unknownAmounts })}
          />
        )}
        <SalesCharts period={period} buckets={buckets} />
        <ChannelShares channels={channels} shareBy={shareBy} />
        <Text variant="caption">{word("basis")}</Text>
      </>
    );
  }

  return (
    <Screen title={t("screens.Statistics")}>
      <Page onRefresh={query.refetch}>
        <Row role="tablist" aria-label={word("period")} style={styles.tabs}>
          {PERIODS.map((tab) => (
            <Chip
              key={tab}
              role="tab"
              label={word(`tabs.${tab}`)}
              selected={tab === period}
              onPress={() => navigation.setParams({ period: tab })}
            />
          ))}
        </Row>
        {period in SPAN_OF ? (
          <PeriodStepper
            unit={SPAN_OF[period]}
            date={date}
            onChange={(next) => navigation.setParams({ date: next })}
          />
        ) : (
          <Text variant="title" style={styles.allYears}>
            {word("allYears")}
          </Text>
        )}
        <QueryState query={query}>{figures}</QueryState>
      </Page>
    </Screen>
  );
}
