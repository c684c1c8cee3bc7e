import { useState } from "react";
import { legOn } from "../../lib/moves/moving";
import Button from "../Button";
import Row from "../Row";
import DropDialog from "./DropDialog";

/** Offers to give up one of a booking's several units. */
export default function DropOne({ stay, words }) {
  const { t, today } = words;
  const [isOpen, setOpen] = useState(false);
  const isInHouse = stay.status === "checked_in" && today < stay.checkOut;
  const leg = legOn(stay, isInHouse ? today : stay.checkIn);
  const isPriced = stay.status === "confirmed" && stay.source !== "channel";
  if (leg.units < 2 || !(isInHouse || isPriced)) return null;
  return (
    <Row>
      <Button
        kind="secondary"
        icon="minus"
        label={t("desk.drop.action")}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <DropDialog
          {...{ stay, leg, isInHouse, words }}
          onClose={() => setOpen(false)}
        />
      )}
    </Row>
  );
}
