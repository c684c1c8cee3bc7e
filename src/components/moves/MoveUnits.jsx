import ChoiceField from "../fields/ChoiceField";

/** The names that a stay is to have in the room of `choice`. With none picked, the server gives some. */
export default function MoveUnits({
  choice,
  isOwnRoom,
  value,
  onChange,
  words: { t },
}) {
  const { units, unitNames, freeUnits, takenUnits } = choice;
  const displaced = value.filter((name) => !freeUnits.includes(name));
  const options = unitNames.map((name) => {
    const isTaken = takenUnits.includes(name);
    const isFree = freeUnits.includes(name);
    return {
      value: name,
      label: name,
      icon: isTaken ? "lock-outline" : isFree ? undefined : "swap-horizontal",
      disabled: isTaken,
    };
  });
  const hints = [
    units > 1 &&
      t(isOwnRoom ? "desk.moving.swapUnits" : "desk.moving.pickUnits", {
        units,
      }),
    displaced.length > 0 &&
      t("desk.moving.givesWay", { names: displaced.join(", ") }),
  ];
  const field = {
    label: t("desk.field.unitNames"),
    hint: hints.filter(Boolean).join(" "),
  };

  if (units > 1) {
    return (
      <ChoiceField
        {...field}
        multiple
        options={options}
        value={value}
        onChange={(names) => onChange(names.slice(-units))}
      />
    );
  }
  const any = isOwnRoom
    ? []
    : [{ value: null, label: t("desk.moving.anyUnit") }];
  return (
    <ChoiceField
      {...field}
      options={[...any, ...options]}
      value={value[0] ?? null}
      onChange={(name) => onChange(name ? [name] : [])}
    />
  );
}
