// A part of the reservation form (see mergeEdit.js) in words. `words` is `useWords()`.
import { placeText, valueText } from "../stay/history";
import { PARTS } from "./mergeEdit";

export const partLabel = (part, { t }) =>
  t([`desk.elsewhere.part.${part}`, `desk.field.${part}`]);

export function partText(part, values, words) {
  if (part === "dates") {
    return words.format.stay(values.checkIn, values.checkOut);
  }
  if (part === "place") return placeText(values, words);
  return PARTS[part]
    .map((field) => {
      const text = valueText(field, values[field], words);
      return part === "party" ? `${partLabel(field, words)} ${text}` : text;
    })
    .join(" · ");
}
