import { useState } from "react";
import { useAction } from "../../lib/action";
import { markOwnBlock } from "../../lib/api/ownBlocks";
import { joinStays, useFeedActions } from "../../lib/api/reservations";
import { announceOwnBlock } from "../../lib/stay/ownBlocks";
import { sourceLabel } from "../../lib/stay/stayWords";
import { confirm, toast } from "../../lib/feedback";
import { useSession } from "../../lib/account/session";
import Button from "../Button";
import Card from "../Card";
import Row from "../Row";
import SplitDialog from "./SplitDialog";

/** Corrections to a stay that was read from a calendar's closed nights. */
export default function FeedActions({ stay, words }) {
  const { t, format } = words;
  const { isOwner } = useSession();
  const { data: allowed } = useFeedActions(stay.id, isOwner);
  const [isSplitting, setIsSplitting] = useState(false);

  const { run, busy } = useAction(async (name, other, send) => {
    const agreed = await confirm({
      title: t(`desk.feed.${name}.title`),
      message: t(`desk.feed.${name}.message`, {
        dates: format.range(other.checkIn, other.checkOut),
      }),
      confirmLabel: t(`desk.feed.${name}.confirm`),
    });
    if (agreed) await send(other);
  });

  async function join(other) {
    await joinStays(stay.id, other.id);
    toast(t("desk.feed.join.done"));
  }

  async function markAsBlock({ id }) {
    await markOwnBlock(id);
    await announceOwnBlock((block) => block.reservationId === id);
  }

  const { canSplit, canMarkOwnBlock, neighbours = [] } = allowed ?? {};
  if (!canSplit && !canMarkOwnBlock && neighbours.length === 0) return null;
  const look = { kind: "secondary", needsServer: true, disabled: busy };

  return (
    <Card
      title={t("desk.feed.title")}
      subtitle={t("desk.feed.why", { channel: sourceLabel(stay, words) })}
    >
      <Row wrap>
        {canSplit && (
          <Button
            {...look}
            label={t("desk.feed.split.action")}
            onPress={() => setIsSplitting(true)}
          />
        )}
        {neighbours.map((other) => (
          <Button
            key={other.id}
            {...look}
            label={t(
              `desk.feed.join.${other.checkIn < stay.checkIn ? "before" : "after"}`,
            )}
            onPress={() => run("join", other, join)}
          />
        ))}
        {canMarkOwnBlock && (
          <Button
            {...look}
            label={t("desk.feed.ownBlock.action")}
            onPress={() => run("ownBlock", stay, markAsBlock)}
          />
        )}
      </Row>
      {isSplitting && (
        <SplitDialog
          stay={stay}
          words={words}
          onClose={() => setIsSplitting(false)}
        />
      )}
    </Card>
  );
}
