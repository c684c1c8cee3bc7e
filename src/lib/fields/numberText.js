// Between what is typed and a form's value. Empty is null; text that is no number
// stays text, so that the schema names the problem and nothing is guessed.
import {
  currencyDigits,
  toMajorUnits,
  toMinorUnits,
} from "../../../rules/money.js";

const reader = (toValue) => (typed) => {
  const text = typed.normalize("NFKC").trim();
  if (text === "") return null;
  // A comma before one or two last digits may be a decimal comma.
  if (/,\d{1,2}$/.test(text)) return toValue(text, true) ?? typed;
  return toValue(text.replace(/[,\s]/g, ""), false) ?? typed;
};

export const plainNumberText = {
  show: String,
  read: reader((text) =>
    /^-?(\d+\.?\d*|\.\d+)$/.test(text) ? Number(text) : null,
  ),
};

export function moneyText(currency) {
  const digits = currencyDigits(currency);
  return {
    show: (amount) =>
      toMajorUnits(amount, currency).toLocaleString("en-US", {
        minimumFractionDigits: digits,
      }),
    read: reader((text, endsInShortGroup) => {
      // Won has no decimals, so "150,00" is "150,000" with a digit just deleted.
      const plain =
        endsInShortGroup && digits === 0 ? text.replaceAll(",", "") : text;
      // "150.000" is not rounded to 150.
      const decimals = plain.split(".")[1]?.length ?? 0;
      return decimals > digits ? null : toMinorUnits(plain, currency);
    }),
  };
}
