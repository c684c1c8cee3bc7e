import { memo, useMemo } from "react";
import { Pressable } from "react-native";
import { balanceOf } from "../../../rules/balance.js";
import { nightsBetween } from "../../../rules/dates.js";
import {
  amountLabel,
  guestLabel,
  legsLabel,
  partyLabel,
  sourceLabel,
  STATUS_TONES,
  statusOf,
} from "../../lib/stay/stayWords";
import styles from "../../styles/list/StayRow.styles";
import ChannelBadge from "../ChannelBadge";
import Pill from "../Pill";
import Text from "../Text";
import CallButton from "../stay/CallButton";
import LedgerLine from "./LedgerLine";
import RowNotes from "./RowNotes";
import StackedLines from "./StackedLines";
import StatusButton from "../stay/StatusButton";

function moveFromRow({ status, checkIn, checkOut }, today) {
  if (status === "checked_in") return "checked_out";
  const isHere = checkIn <= today && today <= checkOut;
  return status === "confirmed" && isHere ? "checked_in" : null;
}

/** A stay's facts as text, and its marks and buttons as elements, for either layout to place. */
function partsOf(stay, words, isLow) {
  const { t, format, today } = words;
  const next = moveFromRow(stay, today);
  const isDue =
    next === "checked_in" ? stay.checkIn === today : stay.checkOut <= today;
  return {
    room: legsLabel(stay, words),
    dates: format.briefRange(stay.checkIn, stay.checkOut),
    nights: format
      .nights(nightsBetween(stay.checkIn, stay.checkOut))
      .replace(" ", "\u00a0"),
    party: partyLabel(stay, words),
    source: sourceLabel(stay, words),
    amount: amountLabel(stay, words),
    balance: balanceOf(stay),
    badge: (
      <ChannelBadge
        size={22}
        code={stay.channelCode ?? null}
        name={stay.channelName}
        source={stay.source}
        soldVia={stay.soldVia}
        words={words}
      />
    ),
    status: (
      <Pill
        small
        tone={STATUS_TONES[statusOf(stay)]}
        label={t(`status.${statusOf(stay)}`)}
      />
    ),
    call: (
      <CallButton
        stay={stay}
        words={words}
        style={isLow ? styles.lowCall : styles.call}
      />
    ),
    move: (
      <StatusButton
        stay={stay}
        status={next}
        words={words}
        kind={isDue ? "primary" : "secondary"}
        size={isLow ? "low" : "narrow"}
        namesGuest
      />
    ),
  };
}

/** `layout` is "stacked", "paired" or "ledger". `foundMemo` is the part of the memo that a search found. */
function StayRow({ stay, words, layout, foundMemo, isLast, isOpen, onOpen }) {
  const isLow = layout !== "stacked";
  const Lines = isLow ? LedgerLine : StackedLines;
  // A pane that opens changes every row's layout, but none of these.
  const parts = useMemo(
    () => partsOf(stay, words, isLow),
    [stay, words, isLow],
  );
  const open = () => onOpen(stay.id);

  return (
    // The whole row takes a tap, but only its guest and room are a button, since buttons cannot nest.
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={open}
      testID="stay"
      style={({ pressed, hovered }) => [
        styles.row,
        isLast && styles.last,
        hovered && styles.hovered,
        (isOpen || pressed) && styles.open,
      ]}
    >
      <Lines
        {...parts}
        guest={
          <Text
            variant="heading"
            muted={!stay.guestName}
            numberOfLines={layout === "ledger" ? 2 : 1}
            style={isLow && styles.lowName}
          >
            {guestLabel(stay, words)}
          </Text>
        }
        stay={stay}
        words={words}
        isPaired={layout === "paired"}
        onOpen={open}
      />
      {/* Below the button, which must not slide from under the finger that pressed it. */}
      <RowNotes stay={stay} memo={foundMemo} words={words} />
    </Pressable>
  );
}

export default memo(StayRow);
