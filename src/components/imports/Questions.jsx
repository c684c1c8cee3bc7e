import { useTranslation } from "react-i18next";
import {
  AMOUNT_UNITS,
  PARTLY_STRUCK,
  STATUS_MEANINGS,
} from "../../../rules/imports.js";
import { useRooms } from "../../lib/api/rooms";
import { useFormat } from "../../lib/format";
import { useToday } from "../../lib/propertyTime";
import Card from "../Card";
import ChoiceField from "../fields/ChoiceField";

const STATUS_QUESTIONS = new Map([
  ["", "noStatus"],
  [PARTLY_STRUCK, "partlyStruck"],
]);

/** What the file could not settle. Each answer previews the file again. */
export default function Questions({ asked, answers, disabled, onAnswer }) {
  const { t } = useTranslation();
  const format = useFormat();
  const ownRooms = useRooms().data ?? [];
  const thisYear = Number(useToday().slice(0, 4));
  const { statuses, rooms, dateOrder, year, amountUnit } = asked;
  const isOfWholeFile = dateOrder || year || amountUnit;
  if (!statuses.length && !rooms.length && !isOfWholeFile) return null;

  const years = [thisYear - 1, thisYear, thisYear + 1].map(String);
  return (
    <Card
      tone="warning"
      title={t("imports.ask.title")}
      subtitle={t("imports.ask.hint")}
    >
      {year && (
        <ChoiceField
          label={t("imports.ask.year", { example: year.example })}
          options={[
            { value: "upcoming", label: t("imports.ask.upcoming") },
            ...years.map((value) => ({
              value,
              label: t("imports.ask.inYear", { year: value }),
            })),
          ]}
          value={answers.year}
          onChange={(value) => onAnswer({ year: value })}
          disabled={disabled}
        />
      )}
      {dateOrder && (
        <ChoiceField
          label={t("imports.ask.dateOrder", { example: dateOrder.example })}
          options={dateOrder.choices.map(({ order, checkIn, checkOut }) => ({
            value: order,
            label: format.range(checkIn, checkOut),
          }))}
          value={answers.dateOrder}
          onChange={(value) => onAnswer({ dateOrder: value })}
          disabled={disabled}
        />
      )}
      {amountUnit && (
        <ChoiceField
          label={t("imports.ask.amountUnit", { example: amountUnit.example })}
          options={AMOUNT_UNITS.map((unit) => ({
            value: unit,
            label: format.money(Math.round(amountUnit.example * unit), "KRW"),
          }))}
          value={answers.amountUnit}
          onChange={(value) => onAnswer({ amountUnit: value })}
          disabled={disabled}
        />
      )}
      {statuses.map(({ word, count }) => (
        <ChoiceField
          key={word}
          label={t(`imports.ask.${STATUS_QUESTIONS.get(word) ?? "status"}`, {
            word,
            count,
          })}
          options={STATUS_MEANINGS.map((value) => ({
            value,
            label: t(`imports.meanings.${value}`),
          }))}
          value={answers.statuses?.[word]}
          onChange={(value) =>
            onAnswer({ statuses: { ...answers.statuses, [word]: value } })
          }
          disabled={disabled}
        />
      ))}
      {rooms.map(({ roomCode, count }) => (
        <ChoiceField
          key={roomCode}
          label={t("imports.ask.room", { roomCode, count })}
          options={ownRooms.map(({ id, name }) => ({ value: id, label: name }))}
          value={answers.rooms?.[roomCode]}
          onChange={(id) =>
            onAnswer({ rooms: { ...answers.rooms, [roomCode]: id } })
          }
          disabled={disabled}
        />
      ))}
    </Card>
  );
}
