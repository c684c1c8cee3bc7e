// Money is an integer in its currency's smallest unit.

/** The ISO 4217 codes that a property can be paid in. Listed here, as Hermes may lack `Intl.supportedValuesOf`. */
export const CURRENCIES = `
  AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BGN BHD BIF BMD BND BOB BRL
  BSD BTN BWP BYN BZD CAD CDF CHF CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD
  EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GNF GTQ GYD HKD HNL HTG HUF IDR
  ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD KZT LAK LBP
  LKR LRD LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD
  NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR
  SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT TND TOP
  TRY TTD TWD TZS UAH UGX USD UYU UZS VES VND VUV WST XAF XCD XCG XOF XPF YER
  ZAR ZMW ZWG
`
  .trim()
  .split(/\s+/);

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

/** The same figure in another currency, not converted: 150000 KRW gives 150,000.00 USD. Decimals that `to` lacks round half up. */
export function sameFigureIn(to, from, amount) {
  const moreDigits = currencyDigits(to) - currencyDigits(from);
  return moreDigits >= 0
    ? amount * 10 ** moreDigits
    : Math.round(amount / 10 ** -moreDigits);
}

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
