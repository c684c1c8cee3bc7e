import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useChannelName } from "../../lib/api/catalogue";
import AmbiguousItem from "./AmbiguousItem";
import ChangeItem from "./ChangeItem";
import CloseByHandItem from "./CloseByHandItem";
import ClosedNightsItem from "./ClosedNightsItem";
import HeldItem from "./HeldItem";
import MissingItem from "./MissingItem";
import OverbookedItem from "./OverbookedItem";
import StillListedItem from "./StillListedItem";
import UnmappedItem from "./UnmappedItem";
import UnreadableItem from "./UnreadableItem";

const CARDS = {
  overbooked: OverbookedItem,
  close_by_hand: CloseByHandItem,
  unmapped_room: UnmappedItem,
  unreadable: UnreadableItem,
  held: HeldItem,
  missing: MissingItem,
  ambiguous: AmbiguousItem,
  still_listed: StillListedItem,
  closed_nights: ClosedNightsItem,
};

const CHANGE_REASONS = ["shorten_checked_in", "change_unsure"];

function InboxItem({ item, isFirst }) {
  const { t } = useTranslation();
  const nameOf = useChannelName();
  const KindCard = CHANGE_REASONS.includes(item.details.reason)
    ? ChangeItem
    : CARDS[item.kind];
  const channel = item.channelCode
    ? nameOf(item.channelCode, item.channelName)
    : t("inbox.someChannel");
  return <KindCard item={item} channel={channel} isFirst={isFirst} />;
}

export default memo(InboxItem);
