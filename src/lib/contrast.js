const LIGHT_WEIGHTS = [0.2126, 0.7152, 0.0722];

function luminance(hex) {
  return LIGHT_WEIGHTS.reduce((sum, weight, index) => {
    const level = parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear =
      level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

/** WCAG's contrast ratio of two "#rrggbb" colours. */
export function contrast(first, second) {
  const levels = [luminance(first) + 0.05, luminance(second) + 0.05];
  return Math.max(...levels) / Math.min(...levels);
}

/** White or black text: one of the two always reaches 4.5:1. */
export const inkOn = (background) =>
  contrast(background, "#ffffff") >= 4.5 ? "#ffffff" : "#000000";
