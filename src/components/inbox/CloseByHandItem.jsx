import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useTickOff } from "../../lib/inbox/useTickOff";
import Button from "../Button";
import ActionButton from "../ActionButton";
import Chip from "../Chip";
import ChipTray from "../ChipTray";
import Text from "../Text";
import Answer from "./Answer";
import ChannelSiteButton from "./ChannelSiteButton";
import ItemCard from "./ItemCard";
import RangeToSet from "./RangeToSet";

const FIRST_SHOWN = 10;
const MORE_SHOWN = 30;

function messageOf(t, { reason, cause }, channel) {
  const sentences = [
    reason === "paused" && "paused",
    ...(cause ? [`causes.${cause}`, "goesByItself"] : ["message"]),
  ];
  return sentences
    .filter(Boolean)
    .map((key) => t(`inbox.byHand.${key}`, { channel }))
    .join(" ");
}

function titleKeyOf({ cause, toClose, toReopen, ranges }) {
  if (["not_read_lately", "not_read_yet"].includes(cause)) return "refresh";
  if (ranges.every(({ units, available }) => units > 1 && available > 0))
    return "counts";
  if (toClose > 0 && toReopen > 0) return "mixed";
  return toReopen > 0 ? "reopen" : "close";
}

export default function CloseByHandItem({ item, channel }) {
  const { t } = useTranslation();
  const { details } = item;
  const { ranges, isTicked, tickOff } = useTickOff(item);
  const [chosenRoomId, chooseRoom] = useState();
  const [shownCount, setShownCount] = useState(FIRST_SHOWN);

  // A channel's site shows one room's calendar at a time.
  const rooms = new Map(ranges.map((it) => [it.roomId, it.roomName]));
  const roomId = rooms.has(chosenRoomId) ? chosenRoomId : undefined;
  const listed = ranges.filter((it) => (roomId ?? it.roomId) === it.roomId);
  const shown = listed.slice(0, shownCount);
  const open = shown.filter((range) => !isTicked(range));
  const total = ranges.length + details.laterRanges;
  const byHand = details.cause ? "ByHand" : "";

  return (
    <ItemCard
      item={item}
      label={details.cause ? t("inbox.byHand.behind") : undefined}
      title={t(`inbox.byHand.${titleKeyOf(details)}`, { channel })}
      message={messageOf(t, details, channel)}
    >
      <ChannelSiteButton code={item.channelCode} channel={channel} />
      {rooms.size > 1 && (total > FIRST_SHOWN || Boolean(roomId)) && (
        <ChipTray label={t("inbox.byHand.rooms")}>
          <Chip
            label={t("common.all")}
            selected={!roomId}
            onPress={() => chooseRoom()}
          />
          {[...rooms]
            .sort(([, a], [, b]) => a.localeCompare(b))
            .map(([id, name]) => (
              <Chip
                key={id}
                label={name}
                selected={id === roomId}
                onPress={() => chooseRoom(id)}
              />
            ))}
        </ChipTray>
      )}
      <View role="list">
        {shown.map((range) => (
          <RangeToSet
            key={range.id}
            range={range}
            doneLabel={t(`inbox.byHand.done${byHand}`)}
            isTicked={isTicked(range)}
            onDone={() => tickOff([range])}
          />
        ))}
      </View>
      {shown.length > 1 && (
        <ActionButton
          kind={details.cause ? "secondary" : "primary"}
          icon="check-all"
          label={t(`inbox.byHand.shownDone${byHand}`, { count: shown.length })}
          disabled={open.length === 0}
          act={() => tickOff(open)}
        />
      )}
      {listed.length > shown.length ? (
        <Button
          kind="quiet"
          icon="chevron-down"
          label={t("inbox.showMore", { count: listed.length - shown.length })}
          onPress={() => setShownCount(shownCount + MORE_SHOWN)}
        />
      ) : null}
      {details.laterRanges > 0 && (
        <>
          <Text variant="caption" muted>
            {t("inbox.byHand.later", { count: details.laterRanges })}
          </Text>
          <Answer
            item={item}
            action="done"
            question={{
              title: t("inbox.byHand.askAll", { channel, count: total }),
              message: t("inbox.byHand.allMeans"),
              danger: false,
            }}
            kind="quiet"
            label={t("inbox.byHand.allDone", { count: total })}
          />
        </>
      )}
    </ItemCard>
  );
}
