import {
  currencyLabel,
  searchCurrencies,
} from "../../src/lib/fields/currencies";

test("currencies are listed and found without the parts of Intl that Hermes lacks", () => {
  const { DisplayNames, supportedValuesOf } = Intl;
  Object.assign(Intl, {
    DisplayNames: undefined,
    supportedValuesOf: undefined,
  });
  try {
    expect(searchCurrencies("")).toHaveLength(155);
    expect(searchCurrencies(" Won")).toEqual(["KRW"]);
    expect(searchCurrencies("달러")).toEqual(["USD", "TWD"]);
    expect(currencyLabel("KRW", "ko")).toBe("KRW · 대한민국 원");
    expect(currencyLabel("CHF", "en")).toBe("CHF");
  } finally {
    Object.assign(Intl, { DisplayNames, supportedValuesOf });
  }
});
