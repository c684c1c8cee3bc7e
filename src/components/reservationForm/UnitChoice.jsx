import { useState } from "react";
import { keepsItsUnit } from "../../../rules/unitNames.js";
import { errorText } from "../../lib/i18n";
import { namesLine, unitKind } from "../../lib/rooms/words";
import Banner from "../Banner";
import Button from "../Button";
import ChoiceField from "../fields/ChoiceField";
import Field from "../fields/Field";

const ANY = "";
const MOST_UNFOLDED = 12;

const assignedNames = ({ values, editing }) =>
  (editing?.roomId === values.roomId && editing.unitNames) || [];

const isMovedIn = ({ editing: { status, checkIn }, words }) =>
  keepsItsUnit({ status, from: checkIn }, words.today);

/** What "Any" means for a stay that has its units already. */
function assignedHint(state) {
  const {
    offer,
    words: { t },
  } = state;
  const now = assignedNames(state);
  if (now.length === 0) return null;
  const names = namesLine(now.slice(0, offer.units), t);
  if (now.length > offer.units) {
    const dropped = namesLine(now.slice(offer.units), t);
    return t("rooms.form.drops", { names, dropped });
  }
  return t(isMovedIn(state) ? "rooms.form.livesIn" : "rooms.form.assigned", {
    names,
  });
}

/** The names that the stay keeps although another guest has them too. */
function clashingNames(state) {
  const { values, offer, editing, unitProblem } = state;
  if (!editing || unitProblem) return [];
  const own = isMovedIn(state)
    ? assignedNames(state).slice(0, offer.units)
    : [];
  const kept = values.unitNames.length > 0 ? values.unitNames : own;
  return kept.filter((name) => offer.takenUnits.includes(name));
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

  const clashing = clashingNames(state);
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
      {clashing.length > 0 && (
        <Banner
          tone="warning"
          message={t("rooms.form.clashes", { names: namesLine(clashing, t) })}
        />
      )}
    </>
  );
}
