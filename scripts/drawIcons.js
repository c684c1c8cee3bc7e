// Draws the app's icons from src/styles/logo.js. Run it after changing the logo.
import path from "node:path";
import { chromium } from "@playwright/test";
import { findChromium } from "../e2e/support/chromium.js";
import { LOGO } from "../src/styles/logo.js";

const GROUND = "#0f172a";

// `scale` keeps the logo inside what each platform's mask leaves of the square.
const ICONS = {
  "assets/icon.png": { size: 1024, scale: 0.72, corner: 0 },
  "assets/adaptive-icon.png": { size: 1024, scale: 0.54 },
  "assets/notification-icon.png": { size: 96, scale: 1, isSilhouette: true },
  "public/icons/192.png": { size: 192, scale: 0.78, corner: 22 },
  "public/icons/512.png": { size: 512, scale: 0.78, corner: 22 },
  "public/icons/maskable.png": { size: 512, scale: 0.66, corner: 0 },
};

function svgOf({ scale, corner, isSilhouette }) {
  const ground =
    corner === undefined
      ? ""
      : `<rect width="100" height="100" rx="${corner}" fill="${GROUND}"/>`;
  const shapes = LOGO.map(
    ({ d, fill }) => `<path d="${d}" fill="${isSilhouette ? "#fff" : fill}"/>`,
  );
  const margin = 50 * (1 - scale);
  return `<svg viewBox="0 0 100 100" style="position:fixed;inset:0">${ground}
    <g transform="translate(${margin} ${margin}) scale(${scale})">${shapes.join("")}</g></svg>`;
}

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();
for (const [file, icon] of Object.entries(ICONS)) {
  await page.setViewportSize({ width: icon.size, height: icon.size });
  await page.setContent(svgOf(icon));
  await page.screenshot({
    path: path.join(import.meta.dirname, "..", file),
    omitBackground: icon.corner !== 0,
  });
}
await browser.close();
