import { useTranslation } from "react-i18next";
import Answer from "./Answer";
import ItemCard from "./ItemCard";
import RawText from "./RawText";
import ReportBox from "./ReportBox";
import StayBox from "./StayBox";

/** New dates for a stay, held until the owner agrees. */
export default function ChangeItem({ item, channel }) {
  const { t } = useTranslation();
  const say = (key) =>
    t(`inbox.change.${item.details.reason}.${key}`, { channel });
  const [{ guestName }] = item.stays;
  return (
    <ItemCard item={item} title={say("title")} message={say("message")}>
      {item.stays.map((stay) => (
        <StayBox key={stay.id} stay={stay} />
      ))}
      <ReportBox
        report={{ guestName, ...item.report }}
        label={t("inbox.sent", { channel })}
      />
      <RawText text={item.text} />
      <Answer
        item={item}
        action="apply"
        label={say("apply")}
        means={say("applyMeans")}
        question={{ title: say("ask"), message: say("applyMeans") }}
      />
      <Answer
        item={item}
        action="dismiss"
        label={t("inbox.change.dismiss")}
        means={t("inbox.change.dismissMeans")}
      />
    </ItemCard>
  );
}
