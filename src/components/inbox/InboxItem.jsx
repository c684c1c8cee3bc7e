import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useChannelName } from "../../lib/api/catalogue";
import AmbiguousItem from "./AmbiguousItem";
import ChangeItem from "./ChangeItem";
import CloseByHandItem from "./CloseByHandItem";
import ClosedNightsItem from "./ClosedNightsItem";
import ConfirmLayoutItem from "./ConfirmLayoutItem";
import HeldItem from "./HeldItem";
import MissingItem from "./MissingItem";
import OverbookedItem from "./OverbookedItem";
import RestoredItem from "./RestoredItem";
import StillListedItem from "./StillListedItem";
import UnmappedItem from "./UnmappedItem";
import UnpaidItem from "./UnpaidItem";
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
  unpaid: UnpaidItem,
  restored: RestoredItem,
};

const CARDS_BY_REASON = {
  shorten_checked_in: ChangeItem,
  change_unsure: ChangeItem,
  confirm_layout: ConfirmLayoutItem,
};

function InboxItem({ item, isFirst }) {
  const { t } = useTranslation();
  const nameOf = useChannelName();
  const KindCard = CARDS_BY_REASON[item.details.reason] ?? CARDS[item.kind];
  const channel = item.channelCode
    ? nameOf(item.channelCode, item.channelName)
    : t("inbox.someChannel");
  return <KindCard item={item} channel={channel} isFirst={isFirst} />;
}

export default memo(InboxItem);
