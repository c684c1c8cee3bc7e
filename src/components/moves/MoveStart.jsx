import { heldUntil } from "../../../rules/availability.js";
import { addDays } from "../../../rules/dates.js";
import { splittingDate } from "../../lib/moves/moving";
import ChoiceField from "../fields/ChoiceField";
import DateField from "../fields/DateField";
import ReplacedMoves from "./ReplacedMoves";

/** Which nights move: all, or those from the date `from` on. */
export default function MoveStart({ stay, from, onChange, words }) {
  const { t, format, today } = words;
  const end = heldUntil(stay);
  const secondNight = splittingDate(stay, addDays(stay.checkIn, 1));
  if (!secondNight) return null;
  const likely = splittingDate(stay, today) ?? secondNight;
  return (
    <>
      <ChoiceField
        label={t("desk.moving.nights")}
        value={Boolean(from)}
        onChange={(isPart) => onChange(isPart ? (from ?? likely) : undefined)}
        options={[
          { value: false, label: t("desk.moving.whole") },
          { value: true, label: t("desk.moving.part") },
        ]}
      />
      {Boolean(from) && (
        <DateField
          label={t("desk.moving.firstNight")}
          hint={format.stay(from, end)}
          value={from}
          onChange={onChange}
          min={secondNight}
          max={addDays(end, -1)}
        />
      )}
      <ReplacedMoves stay={stay} from={from} words={words} />
    </>
  );
}
