// A channel's rates are `{ from, commissionPct }`, oldest first. Each holds from its month until the next one's.
import { LIMITS } from "./limits.js";

export const FIRST_MONTH = LIMITS.firstDate.slice(0, 7);

/** The first rate covers all earlier months, as stays from before the channel was connected can be imported. */
export const firstRates = (commissionPct) => [
  { from: FIRST_MONTH, commissionPct },
];

export const rateIn = (rates, month) =>
  rates.findLast(({ from }) => from <= month)?.commissionPct;

/** `rates` once `rate` holds for its month and all later ones. */
export function withRate(rates, rate) {
  const earlier = rates.filter(({ from }) => from < rate.from);
  const goesOn = earlier.at(-1)?.commissionPct === rate.commissionPct;
  return goesOn ? earlier : [...earlier, rate];
}
