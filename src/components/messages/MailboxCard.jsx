import { useState } from "react";
import { useTranslation } from "react-i18next";
import { MESSAGE_LIMITS } from "../../../rules/mailbox.js";
import { useMailbox, useMessageWrites } from "../../lib/api/messages";
import { syncProblemText } from "../../lib/channels/words";
import { useFormat } from "../../lib/format";
import Banner from "../Banner";
import Button from "../Button";
import Card from "../Card";
import QueryState from "../QueryState";
import Row from "../Row";
import SendingSwitch from "./SendingSwitch";
import ActionButton from "../ActionButton";
import MailboxDialog from "./MailboxDialog";
import MailboxFacts from "./MailboxFacts";

const TONES = { connected: "success", connecting: "neutral", error: "danger" };

export default function MailboxCard() {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useMailbox();
  const { removeMailbox } = useMessageWrites();
  const [isEditing, setEditing] = useState(false);
  const days = MESSAGE_LIMITS.lookBackDays;

  function stateOf({
    status,
    errorCode,
    lastError,
    lookingBack,
    lastBookingAt,
  }) {
    if (status === "error") return syncProblemText(errorCode, lastError);
    if (lookingBack) return t("channels.mailbox.lookingBack", { days });
    return lastBookingAt
      ? t("channels.mailbox.lastBooking", { age: format.age(lastBookingAt) })
      : t("channels.mailbox.noBookingYet");
  }

  const account = (mailbox) =>
    mailbox.status === "none" ? (
      <Row>
        <Button
          icon="email-outline"
          label={t("channels.mailbox.connect")}
          onPress={() => setEditing(true)}
        />
      </Row>
    ) : (
      <>
        <Banner
          tone={TONES[mailbox.status]}
          title={`${t(`channels.mailbox.status.${mailbox.status}`)} · ${mailbox.username}`}
          message={stateOf(mailbox)}
        />
        <MailboxFacts
          folders={mailbox.folders}
          serverName={mailbox.serverName}
        />
        <SendingSwitch />
        <Row wrap>
          <Button
            kind="secondary"
            icon="pencil-outline"
            label={t("common.edit")}
            onPress={() => setEditing(true)}
          />
          <ActionButton
            kind="quiet"
            label={t("channels.settings.disconnect")}
            question={{
              title: t("channels.mailbox.askDisconnect"),
              message: t("channels.mailbox.disconnectMeans"),
            }}
            act={removeMailbox}
          />
        </Row>
      </>
    );

  return (
    <Card
      title={t("channels.mailbox.title")}
      subtitle={t("channels.mailbox.intro", { days })}
    >
      <QueryState query={query}>{account}</QueryState>
      {isEditing && (
        <MailboxDialog mailbox={query.data} onClose={() => setEditing(false)} />
      )}
    </Card>
  );
}
