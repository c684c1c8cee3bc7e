import { useTranslation } from "react-i18next";
import { nightsBetween } from "../../../rules/dates.js";
import { useFormat } from "../../lib/format";
import Row from "../Row";
import Text from "../Text";
import Answer from "./Answer";
import ItemCard from "./ItemCard";

export default function ClosedNightsItem({ item, channel }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { roomName: room, from, to } = item.details;
  return (
    <ItemCard
      item={item}
      title={t("inbox.closedNights.title", { room })}
      message={t("inbox.closedNights.message", { channel })}
    >
      <Text variant="label">{`${format.range(from, to)} · ${format.nights(nightsBetween(from, to))}`}</Text>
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
