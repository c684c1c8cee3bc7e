import Button from "../Button";
import ChoiceField from "../fields/ChoiceField";

/** The amounts of `usePriceChoice`. Where there is only one, it is offered once another is typed. */
export default function PriceChoice({ options, chosen, onChoose, words }) {
  const { t, format } = words;
  if (options.length > 1) {
    return (
      <ChoiceField
        label={t("prices.choice.label")}
        options={options.map(({ kind, amount }) => ({
          value: kind,
          label: t(`prices.choice.${kind}`, { amount: format.money(amount) }),
        }))}
        value={chosen}
        onChange={onChoose}
      />
    );
  }
  return (
    !chosen && (
      <Button
        kind="quiet"
        icon="restore"
        label={t("desk.form.usePrice", {
          amount: format.money(options[0].amount),
        })}
        onPress={() => onChoose("computed")}
      />
    )
  );
}
