import { useTranslation } from "react-i18next";
import { useFormat } from "../../lib/format";
import Row from "../Row";
import Text from "../Text";
import Answer from "./Answer";
import CancelAnswer from "./CancelAnswer";
import ItemCard from "./ItemCard";
import ShortList from "./ShortList";
import StayBox from "./StayBox";

export default function MissingItem({ item, channel }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { reason, cancelsAt } = item.details;
  const count = item.stays.length;

  const answersFor = (stay, keepKind) => (
    <Row wrap>
      <Answer
        item={item}
        action="keep"
        fields={{ reservationId: stay?.id }}
        kind={keepKind}
        label={t(
          stay || count === 1 ? "inbox.missing.keep" : "inbox.missing.keepAll",
        )}
      />
      <CancelAnswer item={item} stay={stay} kind="quiet" />
    </Row>
  );

  return (
    <ItemCard
      item={item}
      title={t("inbox.missing.title", { channel, count })}
      message={t(`inbox.missing.${reason}`, { channel })}
    >
      {cancelsAt ? (
        <Text variant="label" tone="warning">
          {t("inbox.missing.cancelsAt", { when: format.instant(cancelsAt) })}
        </Text>
      ) : null}
      <ShortList items={item.stays} first={3}>
        {(stay) => (
          <StayBox key={stay.id} stay={stay}>
            {count > 1 && answersFor(stay, "secondary")}
          </StayBox>
        )}
      </ShortList>
      {answersFor(undefined, "primary")}
    </ItemCard>
  );
}
