import { useFeedActions } from "../../lib/api/reservations";
import { undoOwnBlock } from "../../lib/stay/ownBlocks";
import { sourceLabel } from "../../lib/stay/stayWords";
import { useSession } from "../../lib/account/session";
import Card from "../Card";
import ActionButton from "../ActionButton";
import Row from "../Row";
import Text from "../Text";
import StayHeading from "./StayHeading";

/** The record of closed nights that the owner said were no guest's. */
export default function OwnBlockCard({ stay, words }) {
  const { t } = words;
  const { isOwner } = useSession();
  const { data: allowed } = useFeedActions(stay.id, isOwner);
  const channel = sourceLabel(stay, words);
  const blockId = allowed?.ownBlockId;
  return (
    <Card>
      <StayHeading stay={stay} words={words} isTitle />
      <Text>{t("desk.ownBlock.means")}</Text>
      {blockId === null && (
        <Text muted>{t("desk.ownBlock.ended", { channel })}</Text>
      )}
      {blockId && (
        <>
          <Text muted>{t("desk.ownBlock.undoMeans", { channel })}</Text>
          <Row>
            <ActionButton
              kind="secondary"
              icon="undo"
              label={t("desk.ownBlock.undo")}
              act={() => undoOwnBlock(blockId)}
            />
          </Row>
        </>
      )}
    </Card>
  );
}
