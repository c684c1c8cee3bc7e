import { memo } from "react";
import { balanceOf } from "../../../rules/balance.js";
import { useStay } from "../../lib/stay/useStays";
import { useWords } from "../../lib/stay/useWords";
import { useIsPainted } from "../../lib/layout";
import { useNotSaved } from "../../lib/offline/useWrites";
import { onFirstUse } from "../../lib/onFirstUse";
import Button from "../Button";
import Card from "../Card";
import PaymentCard from "../money/PaymentCard";
import Page from "../Page";
import QueryState from "../QueryState";
import Row from "../Row";
import Text from "../Text";
import FeedActions from "./FeedActions";
import FlagNotes from "./FlagNotes";
import OwnBlockCard from "./OwnBlockCard";
import StayActions from "./StayActions";
import StayFacts from "./StayFacts";
import StayHeading from "./StayHeading";
import StayHistory from "./StayHistory";
import StayInputs from "./StayInputs";

const NotSavedCard = onFirstUse(() => require("../offline/NotSavedCard"));

// Not drawn again as a fetch of the record starts and ends.
const GuestCards = memo(function GuestCards({ stay, words, isPainted }) {
  const { t, format } = words;
  return (
    <>
      <Card>
        <StayHeading stay={stay} words={words} isTitle />
        <StayActions stay={stay} words={words} />
        {/* Repeated here, since on a phone the payment card is out of view. */}
        {balanceOf(stay) > 0 && (
          <Text variant="heading" tone="accent">
            {t("desk.money.stillOwed", {
              amount: format.money(balanceOf(stay)),
            })}
          </Text>
        )}
      </Card>
      <FlagNotes stay={stay} words={words} />
      <StayFacts stay={stay} words={words} />
      {isPainted && (
        <>
          <PaymentCard stay={stay} words={words} />
          {stay.source === "channel" && !stay.byHand && (
            <FeedActions stay={stay} words={words} />
          )}
          <StayInputs stay={stay} words={words} />
        </>
      )}
    </>
  );
});

/** A screen's body, or with `onClose` the pane beside the list. */
export default function StayDetail({ id, onClose }) {
  const words = useWords();
  const { t } = words;
  // The first two cards nearly fill the screen, and the rest need not hold them up.
  const isPainted = useIsPainted();
  const query = useStay(id, isPainted);
  const notSaved = useNotSaved().find((entry) => entry.id === id);

  if (notSaved?.isNew) {
    return (
      <Page>
        <NotSavedCard entry={notSaved} />
      </Page>
    );
  }
  return (
    <Page onRefresh={query.refetch}>
      {onClose && (
        <Row spread>
          <Text variant="label" muted>
            {t("screens.ReservationDetail")}
          </Text>
          <Button
            kind="quiet"
            icon="close"
            label={t("common.close")}
            onPress={onClose}
          />
        </Row>
      )}
      <QueryState query={query}>
        {(stay) => (
          <>
            {stay.ownBlock ? (
              <OwnBlockCard stay={stay} words={words} />
            ) : (
              <GuestCards {...{ stay, words, isPainted }} />
            )}
            {isPainted && (
              <StayHistory events={stay.events} query={query} words={words} />
            )}
          </>
        )}
      </QueryState>
    </Page>
  );
}
