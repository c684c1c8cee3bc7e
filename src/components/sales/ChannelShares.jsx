import { useTranslation } from "react-i18next";
import { useFormat } from "../../lib/format";
import { percentText } from "../../lib/sales/axis";
import { useSellerName } from "../../lib/sales/sellerName";
import Card from "../Card";
import FigureTable from "./FigureTable";

export default function ChannelShares({ channels, shareBy }) {
  const { t } = useTranslation();
  const format = useFormat();
  const word = (key) => t(`sales.statistics.${key}`);
  const revenueOf = ({ revenue, bookings, unknownAmounts }) =>
    unknownAmounts === bookings ? t("common.unknown") : format.money(revenue);
  const columns = [
    { title: word("channel"), flex: 4.6, text: useSellerName() },
    {
      title: word("bookings"),
      flex: 2.8,
      text: (it) => format.number(it.bookings),
    },
    {
      title: word("nights"),
      flex: 2,
      text: (it) => format.number(it.nights),
    },
    { title: word("revenue"), flex: 4.5, text: revenueOf },
    { title: word("share"), flex: 2.3, text: (it) => percentText(it.share) },
  ];
  return (
    <Card title={word("byChannel")} subtitle={word(`shareBy.${shareBy}`)}>
      <FigureTable
        label={word("byChannel")}
        columns={columns}
        rows={channels}
      />
    </Card>
  );
}
