import { useTranslation } from "react-i18next";
import { useChannelName } from "../../lib/api/catalogue";
import { announceOwnBlock } from "../../lib/stay/ownBlocks";
import Banner from "../Banner";
import Answer from "./Answer";
import ItemCard from "./ItemCard";
import StayBox from "./StayBox";

export default function ClosedNightsItem({ item, channel }) {
  const { t } = useTranslation();
  const nameOf = useChannelName();
  const { reason, roomId, roomName: room, from, to } = item.details;
  const [stay] = item.stays;
  const other = stay?.channelCode && nameOf(stay.channelCode, stay.channelName);
  // Use the reason's own text if it has one, else the general one.
  const say = (key) =>
    t([`inbox.closedNights.${reason}.${key}`, `inbox.closedNights.${key}`], {
      channel,
      room,
      other,
    });
  const isTheseNights = (block) =>
    block.channelId === item.channelId &&
    block.roomId === roomId &&
    from <= block.from &&
    block.to <= to;

  return (
    <ItemCard item={item} title={say("title")} message={say("message")}>
      {stay && <StayBox stay={stay} />}
      {reason === "other_channel" && (
        <Banner title={say("unlinkTitle")} message={say("unlink")} />
      )}
      <Answer
        item={item}
        action="book"
        label={say("book")}
        means={say("bookMeans")}
      />
      <Answer
        item={item}
        action="dismiss"
        label={say("dismiss")}
        means={say("dismissMeans")}
        done={() => announceOwnBlock(isTheseNights, t("inbox.settled"))}
      />
      {reason === "evening" && (
        <Answer
          item={item}
          action="dismiss"
          fields={{ everyEvening: true }}
          label={say("always")}
          means={say("alwaysMeans")}
        />
      )}
    </ItemCard>
  );
}
