import { useState } from "react";
import { keepsItsUnit } from "../../../rules/unitNames.js";
import { errorText } from "../../lib/i18n";
import { namesLine, unitKind } from "../../lib/rooms/words";
import Button from "../Button";
import ChoiceField from "../fields/ChoiceField";
import Field from "../fields/Field";

const ANY = "";
const MOST_UNFOLDED = 12;

/** What "Any" means for a stay that has its units already. */
function assignedHint({ values, offer, editing, words: { t, today } }) {
  const now = editing?.roomId === values.roomId && editing.unitNames;
  if (!now?.length) return null;
  const names = namesLine(now.slice(0, offer.units), t);
  if (now.length > offer.units) {
    const dropped = namesLine(now.slice(offer.units), t);
    return t("rooms.form.drops", { names, dropped });
  }
  const unpinned = { status: editing.status, from: editing.checkIn };
  const keeps = keepsItsUnit(unpinned, today);
  return t(keeps ? "rooms.form.livesIn" : "rooms.form.assigned", { names });
}

function hintOf(state) {
  const { values, offer, words } = state;
  const count = values.unitNames.length;
  if (count === 0) return assignedHint(state);
  return count < offer.units
    ? words.t("rooms.form.restAssigned", { count: offer.units - count })
    : null;
}

/** Which named rooms or beds the booking takes. Only a room with names asks. */
export default function UnitChoice(state) {
  const { form, values, offer, unitProblem, words } = state;
  const { t } = words;
  const [isUnfolded, setIsUnfolded] = useState(false);
  const chosen = values.unitNames;
  // A chosen name that the room has lost meanwhile is shown, so that it can be taken off.
  const names = [...new Set([...(offer.room?.unitNames ?? []), ...chosen])];
  if (!offer.takenUnits || names.length === 0) return null;

  const isFolded = !isUnfolded && names.length > MOST_UNFOLDED;
  const multiple = offer.units > 1 || chosen.length > 1;
  const selected = chosen.length > 0 ? chosen : [ANY];
  const options = (isFolded ? chosen : names).map((name) => ({
    value: name,
    label: name,
    disabled: offer.takenUnits.includes(name) && !chosen.includes(name),
  }));
  // The one that was tapped last comes last.
  const namesAfter = (picked) =>
    picked.at(-1) === ANY ? [] : picked.filter((name) => name !== ANY);

  return (
    <>
      <Field form={form} name="unitNames">
        {({ onChange, error }) => (
          <ChoiceField
            label={t(`rooms.${unitKind(offer.room)}.which`)}
            multiple={multiple}
            options={[{ value: ANY, label: t("rooms.form.any") }, ...options]}
            value={multiple ? selected : selected[0]}
            onChange={(picked) => onChange(namesAfter([picked].flat()))}
            error={error ?? (unitProblem && errorText(unitProblem))}
            hint={hintOf(state)}
          />
        )}
      </Field>
      {isFolded && (
        <Button
          kind="quiet"
          label={t("rooms.form.allUnits", { count: names.length })}
          onPress={() => setIsUnfolded(true)}
        />
      )}
    </>
  );
}
