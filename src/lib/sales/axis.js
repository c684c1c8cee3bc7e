const MOST_SECTIONS = 5;

// A phone's JavaScript engine has no compact number format.
const UNITS = {
  en: [
    [1e9, "B"],
    [1e6, "M"],
    [1e3, "K"],
  ],
  ko: [
    [1e8, "억"],
    [1e4, "만"],
  ],
};

/** Round steps from 0 that reach `highest`. */
export function axisFor(highest) {
  const magnitude = 10 ** Math.floor(Math.log10(highest / MOST_SECTIONS));
  const step = [1, 2, 5, 10]
    .map((factor) => factor * magnitude)
    .find((size) => size * MOST_SECTIONS >= highest);
  return Array.from(
    { length: Math.ceil(highest / step) + 1 },
    (_, at) => at * step,
  );
}

export function shortNumber(value, language) {
  const [size, unit] = UNITS[language].find(([it]) => value >= it) ?? [1, ""];
  return `${value / size}${unit}`;
}

export const percentText = (percent) => `${percent.toFixed(1)}%`;
