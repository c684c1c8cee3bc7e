import { useTranslation } from "react-i18next";
import { useFormat } from "../../lib/format";
import Row from "../Row";
import Answer from "./Answer";
import ItemCard from "./ItemCard";

export default function ClosedNightsItem({ item, channel }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { roomName: room, from, to } = item.details;
  return (
    <ItemCard
      item={item}
      title={t("inbox.closedNights.title", {
        room,
        dates: format.range(from, to),
      })}
      message={t("inbox.closedNights.message", { channel })}
    >
      <Row wrap>
        <Answer
          item={item}
          action="book"
          label={t("inbox.closedNights.book")}
        />
        <Answer
          item={item}
          action="dismiss"
          label={t("inbox.closedNights.dismiss")}
        />
      </Row>
    </ItemCard>
  );
}
