import { toMajorUnits } from "../../rules/money.js";

export function moneyText(amount, currency, language) {
  const isWon = currency === "KRW" && language === "ko";
  if (isWon) return `${amount.toLocaleString(language)}원`;
  const style = { style: "currency", currency };
  return toMajorUnits(amount, currency).toLocaleString(language, style);
}
