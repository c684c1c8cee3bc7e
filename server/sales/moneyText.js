import { toMajorUnits } from "../../rules/money.js";

export const moneyText = (amount, currency, language) =>
  toMajorUnits(amount, currency).toLocaleString(language, {
    style: "currency",
    currency,
  });
