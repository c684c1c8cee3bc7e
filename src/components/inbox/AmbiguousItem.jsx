import { useTranslation } from "react-i18next";
import Row from "../Row";
import Answer from "./Answer";
import DiscardAnswer from "./DiscardAnswer";
import ItemCard from "./ItemCard";
import ReportBox from "./ReportBox";
import StayBox from "./StayBox";

export default function AmbiguousItem({ item, channel }) {
  const { t } = useTranslation();
  const isCancellation = item.report?.kind === "cancelled";
  const words = isCancellation ? "inbox.ambiguousCancel" : "inbox.ambiguous";
  return (
    <ItemCard
      item={item}
      title={t(`${words}.title`)}
      message={t(`${words}.message`, { channel })}
    >
      <ReportBox report={item.report} />
      {item.stays.map((stay) => (
        <StayBox key={stay.id} stay={stay}>
          <Answer
            item={item}
            action="join"
            question={
              isCancellation &&
              t("inbox.cancel.askReported", { returnObjects: true })
            }
            fields={{ reservationId: stay.id }}
            label={t(`${words}.join`)}
          />
        </StayBox>
      ))}
      <Row wrap>
        <Answer
          item={item}
          action="new_stay"
          label={t("inbox.ambiguous.newStay")}
        />
        <DiscardAnswer item={item} />
      </Row>
    </ItemCard>
  );
}
