import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useForwarding, useMailbox } from "../../lib/api/messages";
import { syncProblemText } from "../../lib/channels/words";
import { useFormat } from "../../lib/format";
import Fact from "./Fact";
import WayCard from "./WayCard";

/** The way to the forwarding and mailbox set-up, with how each stands. */
export default function MessagesWay() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { data: mailbox } = useMailbox();
  const lastText = useForwarding().data?.lastReceivedAt;
  return (
    <WayCard
      title={t("channels.ways.messages")}
      subtitle={t("channels.ways.messagesMean")}
      tone={mailbox?.status === "error" ? "danger" : undefined}
      onPress={() => navigation.navigate("MessagesSetup")}
    >
      {lastText ? (
        <Fact icon="message-text-outline">
          {t("channels.forwarding.last", { age: format.age(lastText) })}
        </Fact>
      ) : null}
      {mailbox?.status === "connected" && (
        <Fact icon="email-check-outline">{mailbox.username}</Fact>
      )}
      {mailbox?.status === "error" && (
        <Fact icon="email-alert-outline" tone="danger">
          {syncProblemText(mailbox.errorCode, mailbox.lastError)}
        </Fact>
      )}
    </WayCard>
  );
}
