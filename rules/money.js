// Money is an integer in its currency's smallest unit.

const digitsByCurrency = new Map();

/** Digits after the decimal point: 0 for KRW, 2 for USD. */
export function currencyDigits(currency) {
  if (!digitsByCurrency.has(currency)) {
    const format = new Intl.NumberFormat("en", { style: "currency", currency });
    digitsByCurrency.set(
      currency,
      format.resolvedOptions().maximumFractionDigits,
    );
  }
  return digitsByCurrency.get(currency);
}

/** "85.24" USD is 8524 and "150000.00" KRW is 150000; null if it is no plain decimal. */
export function toMinorUnits(decimal, currency) {
  const match = /^(\d{1,15})(?:\.(\d*))?$/.exec(String(decimal).trim());
  if (!match) return null;
  const digits = currencyDigits(currency);
  const fraction = (match[2] ?? "").padEnd(digits + 1, "0");
  const roundsUp = fraction[digits] >= "5";
  return Number(match[1] + fraction.slice(0, digits)) + Number(roundsUp);
}

export const toMajorUnits = (amount, currency) =>
  amount / 10 ** currencyDigits(currency);

/** `percent` (up to two decimals) of `amount`, half up. Floats get 9.7% of 10,500 wrong. */
export function percentOf(amount, percent) {
  const hundredths = BigInt(Math.round(percent * 100));
  return Number((BigInt(amount) * hundredths + 5000n) / 10000n);
}

/** `amount` in `count` parts that differ by at most one and add up to it. */
export function splitEvenly(amount, count) {
  const share = Math.floor(amount / count);
  const spare = amount - share * count;
  return Array.from({ length: count }, (_, i) => share + Number(i < spare));
}

/** `amount` in parts that add up to it, each as near to its weight's share as whole numbers allow. */
export function splitInProportion(amount, weights) {
  const whole = weights.reduce((sum, it) => sum + BigInt(it), 0n);
  if (whole === 0n) return splitEvenly(amount, weights.length);
  let [weighed, given] = [0n, 0];
  return weights.map((weight) => {
    weighed += BigInt(weight);
    const part = Number((BigInt(amount) * weighed) / whole) - given;
    given += part;
    return part;
  });
}
