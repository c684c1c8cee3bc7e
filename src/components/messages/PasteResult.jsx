import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSession } from "../../lib/account/session";
import Button from "../Button";
import Card from "../Card";
import ChannelBadge from "../ChannelBadge";
import Pill from "../Pill";
import Row from "../Row";
import Text from "../Text";
import BookingFacts from "../inbox/BookingFacts";

const TONES = {
  created: "success",
  updated: "info",
  cancelled: "danger",
  inbox: "warning",
};

/** What one pasted message did, and the way to what it touched. */
export default function PasteResult({ message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOwner } = useSession();
  const { outcome, reason, report, reservationIds, inboxId } = message;
  const isRead = report.externalId || report.guestName || report.checkIn;
  const explanation = t(
    [
      `inbox.paste.reasons.${reason}`,
      `inbox.reasons.${reason}`,
      `inbox.paste.reasons.${outcome}`,
    ],
    { defaultValue: "" },
  );
  return (
    <Card
      role="article"
      aria-label={report.guestName || t(`inbox.paste.outcomes.${outcome}`)}
    >
      <Row spread>
        {message.channelCode ? (
          <ChannelBadge
            code={message.channelCode}
            soldVia={report.soldVia}
            name={message.channelName}
            showName
          />
        ) : (
          <Text variant="label" muted>
            {t("inbox.paste.noChannel")}
          </Text>
        )}
        <Pill
          label={t(`inbox.paste.outcomes.${outcome}`)}
          tone={TONES[outcome] ?? "neutral"}
        />
      </Row>
      {isRead ? (
        <View>
          {report.kind === "cancelled" && outcome !== "cancelled" && (
            <Text variant="label" tone="danger">
              {t("inbox.paste.isCancellation")}
            </Text>
          )}
          <BookingFacts booking={report} />
        </View>
      ) : null}
      {explanation ? <Text muted>{explanation}</Text> : null}
      {outcome === "inbox" && !isOwner && (
        <Text muted>{t("inbox.paste.ownerSettles")}</Text>
      )}
      {reservationIds.map((id, index) => (
        <Button
          key={id}
          kind="secondary"
          label={t(
            reservationIds.length > 1
              ? "inbox.paste.openRoom"
              : "inbox.paste.open",
            { number: index + 1 },
          )}
          onPress={() => navigation.navigate("ReservationDetail", { id })}
        />
      ))}
      {inboxId && isOwner ? (
        <Button
          label={t("inbox.paste.settle")}
          onPress={() => navigation.navigate("Inbox", { id: inboxId })}
        />
      ) : null}
    </Card>
  );
}
