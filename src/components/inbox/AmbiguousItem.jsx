import { useTranslation } from "react-i18next";
import Answer from "./Answer";
import CancellingAnswer from "./CancellingAnswer";
import DiscardAnswer from "./DiscardAnswer";
import ItemCard from "./ItemCard";
import ReportBox from "./ReportBox";
import StayBox from "./StayBox";

export default function AmbiguousItem({ item, channel }) {
  const { t } = useTranslation();
  const isCancellation = item.report?.kind === "cancelled";
  const isWhichGuest = item.details.reason === "which_guest";
  const about = isCancellation ? "cancellation" : item.details.reason;
  const origin = item.details.isOwnList ? "inbox.ownRow" : "inbox.sent";
  const say = (key) =>
    t([`inbox.ambiguous.${about}.${key}`, `inbox.ambiguous.${key}`], {
      channel,
    });
  return (
    <ItemCard item={item} title={say("title")} message={say("message")}>
      {!isWhichGuest && (
        <ReportBox report={item.report} label={t(origin, { channel })} />
      )}
      {item.stays.map((stay) => (
        <StayBox key={stay.id} stay={stay}>
          <CancellingAnswer
            item={item}
            stays={isCancellation ? [stay] : []}
            action="join"
            question={
              isCancellation &&
              t("inbox.cancel.askReported", { returnObjects: true })
            }
            fields={{ reservationId: stay.id }}
            label={say("join")}
          />
        </StayBox>
      ))}
      <Answer
        item={item}
        action="new_stay"
        label={say("newStay")}
        means={say("newStayMeans")}
      />
      <DiscardAnswer item={item} isExplained />
    </ItemCard>
  );
}
