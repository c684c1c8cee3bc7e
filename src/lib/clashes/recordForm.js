import { useRef, useState } from "react";
import { refusal } from "../reservationForm/stayRefusals";
import { useForm } from "../form";
import { changedFields, isAlike, mergeRecord } from "./mergeRecord";
import { newId } from "../device/newId";

/**
 * `useForm` for a room or a discount, which a retry must not double and two people may edit at once.
 * `record` is a saved one if it has an id. `kind` has:
 * - `schemaOf(seen)`, `valuesOf(record)` and `inputOf(values, seen)`, where `seen` is the saved record that the form builds on
 * - `partsOf(states)`, as `mergeRecord` takes them
 * - `create(details)` and `update(id, details)`, which give the record
 */
export function useRecordForm(kind, record, options) {
  // One id for every try, so that a try whose reply was lost makes no second record.
  const [id] = useState(() => record?.id ?? newId());
  // The edit builds on what the person has seen, never on a live update behind the form.
  const [seen, setSeen] = useState(record?.id ? record : undefined);
  const [clashes, setClashes] = useState([]);
  const unanswered = useRef([]);
  const inputOf = (values) => kind.inputOf(values, seen);
  const form = useForm({
    ...options,
    schema: kind.schemaOf(seen),
    defaultValues: kind.valuesOf(record),
    toInput: inputOf,
    onSubmit: save,
  });

  function show(details) {
    const values = changedFields(form.getValues(), kind.valuesOf(details));
    for (const [field, value] of Object.entries(values)) {
      form.setValue(field, value, { shouldDirty: true });
    }
    form.clearErrors(Object.keys(values));
  }

  async function send(mine, calling) {
    try {
      return await calling;
    } catch (error) {
      if (error.unreachable || error.status >= 500)
        unanswered.current.push(mine);
      throw error;
    }
  }

  async function update(base, mine) {
    const edit = { ...changedFields(base, mine), version: base.version };
    try {
      return await send(mine, kind.update(id, edit));
    } catch (error) {
      if (error.code !== "changed_elsewhere") throw error;
      return rebase(base, mine, error.details.current);
    }
  }

  /** Saves `mine` on top of `current`, unless a person has to choose. */
  function rebase(base, mine, current) {
    const states = { seen: base, mine, current, tries: unanswered.current };
    const result = mergeRecord(kind.partsOf(states), states);
    unanswered.current = [];
    show(result.merged);
    setSeen(current);
    setClashes(result.clashes);
    form.setValue("picks", {});
    if (result.clashes.length > 0) throw refusal("changed_elsewhere");
    return update(current, result.merged);
  }

  const hasSide = (values, { part, sides }, side) =>
    isAlike(part.of(inputOf(values)), sides[side]);

  async function save(mine) {
    const values = form.getValues();
    // A clash ends with a pick, or once its fields are changed by hand.
    const open = clashes.find(
      (it) => !values.picks[it.part.name] && hasSide(values, it, "mine"),
    );
    if (open) {
      throw refusal("clash_undecided", { field: `picks.${open.part.name}` });
    }
    if (seen) return update(seen, mine);
    const saved = await send(mine, kind.create({ ...mine, id }));
    const [firstTry] = unanswered.current;
    // An earlier try may have made it, and the form may have been altered since.
    return firstTry ? rebase(firstTry, mine, saved) : saved;
  }

  const takeSide = ({ part, sides }, side) =>
    show(part.put(inputOf(form.getValues()), sides[side]));

  return { form, seen, elsewhere: { clashes, hasSide, takeSide } };
}
