import { useState } from "react";
import { partyOf } from "../../../rules/party.js";
import { useAction } from "../../lib/action";
import { usualStart } from "../../lib/moves/moving";
import { amountWrite } from "../../lib/reservationForm/stayForm";
import { amountLabel, roomLabel, savedText } from "../../lib/stay/stayWords";
import { useDropPrice } from "../../lib/moves/useDropPrice";
import { toast } from "../../lib/feedback";
import { editWrite, moveWrite } from "../../lib/offline/overlay";
import { useWriter } from "../../lib/offline/useWrites";
import Button from "../Button";
import Dialog from "../Dialog";
import ChoiceField from "../fields/ChoiceField";
import Text from "../Text";
import Fact from "../stay/Fact";
import ReplacedMoves from "./ReplacedMoves";

/** Before the arrival one unit less is an edit, which takes its share off the amount. After it, it is a move from today on. */
export default function DropDialog({ stay, leg, isInHouse, words, onClose }) {
  const { t, format, today } = words;
  const { save } = useWriter();
  const [picked, setPicked] = useState();
  const units = leg.units - 1;
  const from = usualStart(stay, today);
  // A bed that is given up is a guest who does not come.
  const isABed = words.roomOf(leg.roomId)?.maxGuests === 1;
  const losesGuest = isABed && partyOf(stay) > units && stay.adults > 1;
  const party = losesGuest && { adults: stay.adults - 1 };
  const price = useDropPrice(stay, { units, ...party }, !isInHouse);
  // If a unit has no name yet, that is the one dropped.
  const names = leg.unitNames.length === leg.units ? leg.unitNames : [];
  const dropped = names.includes(picked) ? picked : names.at(-1);

  function writeOf() {
    const unitNames = names.filter((name) => name !== dropped);
    // Naming those that remain also pins them, so it is left out where the last one goes anyway.
    const fields = { units, ...(dropped !== names.at(-1) && { unitNames }) };
    if (isInHouse) {
      const kept = names.length > 0 && { unitNames };
      return moveWrite(stay, { ...fields, ...kept, roomId: leg.roomId, from });
    }
    const priced = amountWrite(undefined, price, stay);
    return editWrite(
      stay,
      { ...fields, ...party, ...priced.fields },
      priced.preview,
    );
  }

  const left = roomLabel({ ...leg, units }, words);
  const drop = useAction(async () => {
    const saved = await save(writeOf());
    onClose();
    toast(savedText(saved, t("desk.drop.done", { left }), words));
  });

  return (
    <Dialog
      title={t("desk.drop.title")}
      onClose={onClose}
      actions={
        <>
          <Button
            kind="secondary"
            label={t("desk.ask.keep")}
            onPress={onClose}
          />
          <Button
            label={t("desk.drop.action")}
            disabled={price?.isLoading}
            loading={drop.busy}
            onPress={drop.run}
          />
        </>
      }
    >
      <Text>
        {from
          ? t("desk.drop.meansFrom", { date: format.day(from) })
          : t("desk.drop.means")}
      </Text>
      {names.length > 0 && (
        <ChoiceField
          label={t("desk.drop.which")}
          options={names.map((name) => ({ value: name, label: name }))}
          value={dropped}
          onChange={setPicked}
        />
      )}
      <Fact
        label={t("desk.field.roomId")}
        value={`${roomLabel(leg, words)} → ${left}`}
      />
      <Fact
        label={t("desk.field.amount")}
        value={[stay, price]
          .filter(Boolean)
          .map((it) => amountLabel(it, words))
          .join(" → ")}
      />
      {!price && <Text variant="caption">{t("desk.drop.amountStays")}</Text>}
      {isInHouse && <ReplacedMoves stay={stay} from={from} words={words} />}
    </Dialog>
  );
}
