import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { TILES } from "../../lib/desk/stayFilter";
import { useKnownStays, useStayList } from "../../lib/desk/useStays";
import { useToday } from "../../lib/today";
import Row from "../Row";
import Tile from "../Tile";

const NEEDING_ATTENTION = { tile: "attention" };
const TODAYS = ["arrivals", "departures", "inHouse"];

export default function DeskTiles({ selected, onSelect }) {
  const { t } = useTranslation();
  const today = useToday();
  const known = useKnownStays();
  // These may lie beyond the snapshot, so they are counted from their own list.
  const attention = useStayList(NEEDING_ATTENTION);
  const counts = useMemo(
    () =>
      TODAYS.map(
        (name) =>
          known.filter((stay) => TILES[name].counts(stay, today)).length,
      ),
    [known, today],
  );

  const tile = (name, value, tone) => (
    <Tile
      key={name}
      label={t(`desk.tile.${name}`)}
      value={value}
      tone={tone}
      selected={selected === name}
      onPress={() => onSelect(selected === name ? undefined : name)}
    />
  );
  const urgent = attention.stays.length;

  return (
    <Row equal>
      {TODAYS.map((name, index) => tile(name, counts[index]))}
      {tile(
        "attention",
        attention.hasMore ? `${urgent}+` : urgent,
        urgent ? "danger" : undefined,
      )}
    </Row>
  );
}
