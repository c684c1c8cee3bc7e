import { useState } from "react";
import { useTranslation } from "react-i18next";
import { toMajorUnits } from "../../../rules/money.js";
import { useFormat } from "../../lib/format";
import { percentText, shortNumber } from "../../lib/sales/axis";
import { useProperty } from "../../lib/propertyTime";
import Button from "../Button";
import Card from "../Card";
import BarCard from "./BarCard";
import FigureTable from "./FigureTable";

const numberOf = ({ key }) => key.split("-").at(-1).replace(/^0/, "");

/** Revenue and occupancy as bars, and as a table for the exact figures and for screen readers. */
export default function SalesCharts({ period, buckets }) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const { currency } = useProperty();
  const [showsTable, setShowsTable] = useState(false);
  const word = (key) => t(`sales.statistics.${key}`);
  const barsOf = (valueOf) =>
    buckets.map((it) => ({ label: numberOf(it), value: valueOf(it) }));
  const nameOf = {
    day: ({ key }) => format.day(key),
    month: ({ key }) => format.month(key),
    year: ({ key }) => t("sales.year", { year: key }),
  };
  const columns = [
    { title: word("period"), flex: 4, text: nameOf[period] },
    { title: word("nights"), flex: 2, text: (it) => format.number(it.nights) },
    {
      title: word("revenue"),
      flex: 4.5,
      text: (it) => format.money(it.revenue),
    },
    {
      title: word("occupancy"),
      flex: 3.3,
      text: (it) => percentText(it.occupancy),
    },
  ];

  return (
    <>
      {buckets.some((it) => it.revenue > 0) && (
        <BarCard
          title={word(`revenueBy.${period}`)}
          bars={barsOf((it) => toMajorUnits(it.revenue, currency))}
          least={4}
          axisText={(value) => shortNumber(value, i18n.language)}
        />
      )}
      <BarCard
        title={word(`occupancyBy.${period}`)}
        bars={barsOf((it) => it.occupancy)}
        least={100}
        axisText={(value) => `${value}%`}
      />
      <Button
        kind="quiet"
        icon={showsTable ? "chevron-up" : "table"}
        label={word(showsTable ? "hideTable" : "showTable")}
        onPress={() => setShowsTable(!showsTable)}
      />
      {showsTable && (
        <Card>
          <FigureTable label={word("table")} columns={columns} rows={buckets} />
        </Card>
      )}
    </>
  );
}
