import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Button from "../Button";
import CancellingAnswer from "./CancellingAnswer";
import DiscardAnswer from "./DiscardAnswer";
import Explained from "./Explained";
import ItemCard from "./ItemCard";
import RawText from "./RawText";
import ReportBox from "./ReportBox";
import StayBox from "./StayBox";

/** A held booking that comes with `stays` replaces them, so applying it cancels them. */
function answerTo({ report, stays, details }) {
  if (report?.kind === "cancelled") return "applyCancellation";
  if (stays.length > 0) return "applyReplacement";
  return details.reason === "channel_paused" ? "applyNow" : "apply";
}

export default function HeldItem({ item, channel }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reason } = item.details;
  const say = (key) => t(`inbox.held.${key}`, { channel });
  const apply = answerTo(item);
  const cancels = ["applyCancellation", "applyReplacement"].includes(apply);
  return (
    <ItemCard
      item={item}
      title={say(`${reason}.title`)}
      message={say(`${reason}.message`)}
    >
      {item.stays.map((stay) => (
        <StayBox key={stay.id} stay={stay} />
      ))}
      {item.stays.length === 0 && <ReportBox report={item.report} />}
      {apply === "applyReplacement" && (
        <ReportBox report={item.report} label={say("replacement")} />
      )}
      <RawText text={item.text} />
      {reason === "channel_not_connected" && (
        <Explained means={say("connectMeans")}>
          <Button
            icon="link-variant"
            label={
              item.channelCode
                ? t("channels.connectNamed", { channel })
                : t("channels.connect")
            }
            onPress={() =>
              navigation.navigate("ConnectChannel", {
                code: item.channelCode ?? undefined,
              })
            }
          />
        </Explained>
      )}
      <CancellingAnswer
        item={item}
        stays={apply === "applyCancellation" ? item.stays : []}
        action="apply"
        question={
          cancels && t("inbox.cancel.askReported", { returnObjects: true })
        }
        kind={cancels ? "danger" : "primary"}
        label={say(apply)}
        means={say(`${apply}Means`)}
      />
      {reason === "channel_paused" && (
        <Explained means={say("openChannelMeans")}>
          <Button
            kind="secondary"
            label={say("openChannel")}
            onPress={() =>
              navigation.navigate("Channel", { id: item.channelId })
            }
          />
        </Explained>
      )}
      <DiscardAnswer item={item} isExplained />
    </ItemCard>
  );
}
