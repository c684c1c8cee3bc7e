import { useState } from "react";
import { useTranslation } from "react-i18next";
import { isBareChange } from "../../lib/inbox/completion";
import Button from "../Button";
import Completion from "./Completion";
import DiscardAnswer from "./DiscardAnswer";
import Explained from "./Explained";
import ItemCard from "./ItemCard";
import Original from "./Original";
import StayBox from "./StayBox";

export default function UnreadableItem({ item, channel, isFirst }) {
  const { t } = useTranslation();
  const { reason } = item.details;
  const about = isBareChange(item) ? "bare_change" : reason;
  const say = (key, ...otherwise) =>
    t(
      [
        `inbox.unreadable.${about}.${key}`,
        `inbox.unreadable.${key}`,
        ...otherwise,
      ],
      { channel },
    );
  const mayNeedNoForm = ["day_use", "bare_change"].includes(about);
  const [isOpen, setOpen] = useState(false);
  // It stays open if a more urgent item arrives above it, so that nothing typed is lost.
  if (isFirst && !mayNeedNoForm && !isOpen) setOpen(true);
  return (
    <ItemCard
      item={item}
      title={say("title")}
      message={say(
        "message",
        `inbox.reasons.${reason}`,
        "inbox.reasons.no_layout",
      )}
    >
      {item.stays.map((stay) => (
        <StayBox key={stay.id} stay={stay} />
      ))}
      {isOpen ? (
        <Completion item={item} />
      ) : (
        <>
          <Original item={item} />
          <Explained means={say("fillInMeans")}>
            <Button
              icon="pencil-outline"
              label={say("fillIn")}
              onPress={() => setOpen(true)}
            />
          </Explained>
          <DiscardAnswer item={item} isExplained />
        </>
      )}
    </ItemCard>
  );
}
