import { useTranslation } from "react-i18next";
import { useFormat } from "../../lib/format";
import Banner from "../Banner";
import Row from "../Row";
import Tile from "../Tile";
import RowGroup from "./RowGroup";

const TILES = ["created", "updated", "cancelled", "unchanged"];

// What can cost a booking comes first.
const GROUPS = [
  { name: "cancelled", tone: "danger" },
  { name: "inbox", tone: "warning" },
  { name: "updated", tone: "info" },
  { name: "created", tone: "success" },
  { name: "ignored", tone: "neutral" },
];

const groupOf = ({ outcome }) => (outcome === "skipped" ? "ignored" : outcome);
const toneOf = (name) => GROUPS.find((group) => group.name === name)?.tone;

/** The counts and rows of a preview or a result, as `step` says. `children` stand between them. */
export default function Outcome({ outcome, step, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Row equal>
        {TILES.map((name) => (
          <Tile
            key={name}
            label={t(`imports.tiles.${name}`)}
            value={format.number(outcome[name])}
            tone={outcome[name] > 0 ? toneOf(name) : undefined}
          />
        ))}
      </Row>
      {children}
      {outcome.skippedSheets.length > 0 && (
        <Banner
          message={t("imports.skippedSheets", {
            names: outcome.skippedSheets.join(", "),
          })}
        />
      )}
      {GROUPS.map(({ name, tone }) => {
        const rows = outcome.rows.filter((row) => groupOf(row) === name);
        return (
          rows.length > 0 && (
            <RowGroup
              key={name}
              title={t(`imports.${step}.${name}`)}
              hint={name === "inbox" ? t("imports.inboxHint") : undefined}
              count={Math.max(outcome[name], rows.length)}
              {...{ tone, rows }}
            />
          )
        );
      })}
    </>
  );
}
