import { useState } from "react";
import { addDays, nightsBetween } from "../../../rules/dates.js";
import Dialog from "../Dialog";
import MonthPicker from "./MonthPicker";

/** Each tap leaves a whole range in the form, so closing half-way loses nothing. */
export default function RangeDialog({
  labels,
  range,
  startWith,
  inclusive,
  onChange,
  onClose,
  ...calendar
}) {
  const [picking, setPicking] = useState(startWith);
  const shortest = inclusive ? 0 : 1;

  function pick(date) {
    if (picking === "to" && nightsBetween(range.from, date) >= shortest) {
      onChange({ from: range.from, to: date });
      return onClose();
    }
    const length =
      range.from && range.to ? nightsBetween(range.from, range.to) : 0;
    onChange({ from: date, to: addDays(date, Math.max(shortest, length)) });
    setPicking("to");
  }

  // A stay can end on the first night that is taken, so that day is not marked while the end is picked.
  const { fullNights = [] } = calendar;
  const lastEnd =
    picking === "to" && fullNights.filter((it) => it > range.from).sort()[0];

  return (
    <Dialog dark title={labels[picking === "from" ? 0 : 1]} onClose={onClose}>
      <MonthPicker
        {...calendar}
        {...range}
        fullNights={fullNights.filter((it) => it !== lastEnd)}
        onPick={pick}
      />
    </Dialog>
  );
}
