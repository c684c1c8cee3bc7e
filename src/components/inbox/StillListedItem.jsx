import { useTranslation } from "react-i18next";
import Row from "../Row";
import Answer from "./Answer";
import ItemCard from "./ItemCard";
import StayBox from "./StayBox";

export default function StillListedItem({ item, channel }) {
  const { t } = useTranslation();
  return (
    <ItemCard
      item={item}
      title={t("inbox.stillListed.title", { channel })}
      message={t("inbox.stillListed.message", { channel })}
    >
      {item.stays.map((stay) => (
        <StayBox key={stay.id} stay={stay} />
      ))}
      <Row wrap>
        <Answer
          item={item}
          action="restore"
          label={t("inbox.stillListed.restore")}
        />
        <Answer
          item={item}
          action="new_guest"
          label={t("inbox.stillListed.newGuest")}
        />
        <Answer
          item={item}
          action="dismiss"
          kind="quiet"
          label={t("inbox.stillListed.dismiss")}
        />
      </Row>
    </ItemCard>
  );
}
