import { valueText } from "../../lib/stay/history";
import { sourceLabel } from "../../lib/stay/stayWords";
import { useProperty } from "../../lib/propertyTime";
import Card from "../Card";
import Text from "../Text";
import CallButton from "./CallButton";
import Fact from "./Fact";
import PlaceFacts from "./PlaceFacts";

export default function StayFacts({ stay, words }) {
  const { t, format } = words;
  const { checkInTime, checkOutTime } = useProperty();
  const isFromChannel = stay.source === "channel";

  const fact = (field, value, children) => (
    <Fact
      label={t(`desk.field.${field}`)}
      value={
        value ??
        (isFromChannel && stay[field] == null
          ? t("common.unknown")
          : valueText(field, stay[field], words))
      }
      muted={stay[field] == null}
    >
      {children}
    </Fact>
  );

  return (
    <Card title={t("desk.detail.stay")}>
      <PlaceFacts stay={stay} words={words} />
      {fact("checkIn", `${format.day(stay.checkIn)} · ${checkInTime}`)}
      {fact("checkOut", `${format.day(stay.checkOut)} · ${checkOutTime}`)}
      {stay.releasedFrom &&
        fact(
          "releasedFrom",
          t("desk.release.nights", { date: format.day(stay.releasedFrom) }),
        )}
      {fact("guestPhone", null, <CallButton stay={stay} words={words} />)}
      {fact("adults")}
      {fact("children")}
      {fact("source", sourceLabel(stay, words))}
      {stay.soldVia && fact("soldVia")}
      {stay.externalId && fact("externalId")}
      {stay.requests && fact("requests")}
      {stay.memo !== "" && fact("memo")}
      {isFromChannel && (
        <Text variant="caption" muted>
          {t(stay.byHand ? "desk.detail.byHand" : "desk.detail.locked", {
            channel: sourceLabel(stay, words),
          })}
        </Text>
      )}
    </Card>
  );
}
