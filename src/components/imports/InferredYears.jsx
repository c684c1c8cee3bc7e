import { useTranslation } from "react-i18next";
import Card from "../Card";
import ChoiceField from "../fields/ChoiceField";

/** The years that dates without one were given. A guess from the order of the rows can be changed. */
export default function InferredYears({
  inferred,
  canChange,
  disabled,
  onAnswer,
}) {
  const { t } = useTranslation();
  if (!inferred) return null;
  const { years, guess } = inferred;
  const named = (year) => t("imports.ask.inYear", { year });
  return (
    <Card
      title={t("imports.years.title", { years: years.map(named).join(", ") })}
      subtitle={t(`imports.years.${guess ? "guessed" : "found"}`)}
    >
      {guess && canChange && (
        <ChoiceField
          label={t("imports.ask.year", { example: guess.example })}
          options={[-1, 0, 1].map((off) => ({
            value: guess.year + off,
            label: named(guess.year + off),
          }))}
          value={guess.year}
          onChange={(year) => onAnswer({ year: String(year) })}
          disabled={disabled}
        />
      )}
    </Card>
  );
}
