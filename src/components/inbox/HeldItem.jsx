import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Button from "../Button";
import Row from "../Row";
import Answer from "./Answer";
import DiscardAnswer from "./DiscardAnswer";
import ItemCard from "./ItemCard";
import RawText from "./RawText";
import ReportBox from "./ReportBox";
import StayBox from "./StayBox";

export default function HeldItem({ item, channel }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reason } = item.details;
  const words = `inbox.held.${reason}`;
  const isCancellation = item.report?.kind === "cancelled";
  const apply = reason === "channel_paused" ? "applyNow" : "apply";
  return (
    <ItemCard
      item={item}
      title={t(`${words}.title`, { channel })}
      message={t(`${words}.message`, { channel })}
    >
      {item.stays.length === 0 && <ReportBox report={item.report} />}
      {item.stays.map((stay) => (
        <StayBox key={stay.id} stay={stay} />
      ))}
      <RawText text={item.text} />
      <Row wrap>
        {reason === "channel_not_connected" && (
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
        )}
        <Answer
          item={item}
          action="apply"
          question={
            isCancellation &&
            t("inbox.cancel.askReported", { returnObjects: true })
          }
          kind={isCancellation ? "danger" : "primary"}
          label={t(
            `inbox.held.${isCancellation ? "applyCancellation" : apply}`,
          )}
        />
        {reason === "channel_paused" && (
          <Button
            kind="secondary"
            label={t("inbox.held.openChannel")}
            onPress={() =>
              navigation.navigate("Channel", { id: item.channelId })
            }
          />
        )}
        <DiscardAnswer item={item} />
      </Row>
    </ItemCard>
  );
}
