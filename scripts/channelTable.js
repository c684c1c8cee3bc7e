// Writes docs/channel-list.md from the catalogue: node scripts/channelTable.js
import fs from "node:fs";
import { fileURLToPath } from "node:url";
import { format } from "prettier";
import {
  CATALOGUE,
  catalogueEntry,
  closesByHand,
} from "../server/channels/catalogue/index.js";

export const PAGE = new URL("../docs/channel-list.md", import.meta.url);

const SECTIONS = {
  dedicated: [
    "Own layouts",
    "A reader knows the channel's own calendar, messages or files.",
  ],
  via: [
    "Sold through another channel",
    "Connect the selling channel. Its messages name the brand, which shows on the badge; the stay is settled under the channel that pays.",
  ],
  calendar: [
    "Standard calendar link",
    "The channel offers a calendar link, which carries dates but no price. Most are regional, and may not list a property in Korea.",
  ],
  general: [
    "Layouts not seen",
    "The general message reader and the column picker serve these. What they cannot read for certain goes to the Inbox.",
  ],
};

const ROUTE_NAMES = {
  calendar: "calendar link",
  message: "message",
  file: "file",
};

const rowOf = (entry) =>
  [
    `\`${entry.code}\``,
    entry.name,
    entry.nameKo,
    entry.via
      ? `through ${catalogueEntry(entry.via).name}`
      : entry.routes.map((route) => ROUTE_NAMES[route]).join(", "),
    closesByHand(entry) ? "by hand" : "by our link",
    entry.commissionPct === null ? "asked" : `${entry.commissionPct}%`,
  ].join(" | ");

function sectionOf([support, [title, meaning]]) {
  const entries = CATALOGUE.filter((entry) => entry.support === support);
  return `## ${title} (${entries.length})

${meaning}

Code | Name | Korean name | Bookings arrive by | Sold nights close | Starting commission
-|-|-|-|-|-
${entries.map(rowOf).join("\n")}
`;
}

export const channelPage = () =>
  format(
    `# Channel list

The catalogue holds ${CATALOGUE.length} channels. Each also takes pasted messages, files and the open booking feed, and \`other\`
stands for any channel that is not listed. The layouts come from public material; none has been tried against a live
channel. The owner can edit every commission.

\`node scripts/channelTable.js\` writes this page from \`server/channels/catalogue/\`.

${Object.entries(SECTIONS).map(sectionOf).join("\n")}`,
    { parser: "markdown" },
  );

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  fs.writeFileSync(PAGE, await channelPage());
}
