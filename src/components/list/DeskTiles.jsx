import { memo, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useOpenElsewhere } from "../../lib/api/openElsewhere";
import { useSnapshot } from "../../lib/api/reservations";
import { useShowOpen } from "../../lib/channels/useShowOpen";
import { TILES } from "../../lib/list/stayFilter";
import { useKnownStays, useStayList } from "../../lib/stay/useStays";
import { useToday } from "../../lib/propertyTime";
import styles from "../../styles/list/DeskTiles.styles";
import Row from "../Row";
import Tile from "../Tile";

const NEEDING_ATTENTION = { tile: "attention" };
const TODAYS = ["arrivals", "departures", "inHouse"];

function DeskTiles({ selected, onSelect }) {
  const { t } = useTranslation();
  const today = useToday();
  const isLoaded = Boolean(useSnapshot().data);
  const known = useKnownStays();
  // These may lie beyond the snapshot, so they are counted from their own list.
  const attention = useStayList(NEEDING_ATTENTION);
  const open = useOpenElsewhere();
  const { showTasks, showUnmapped } = useShowOpen();
  const counts = useMemo(
    () =>
      TODAYS.map(
        (name) =>
          known.filter((stay) => TILES[name].counts(stay, today)).length,
      ),
    [known, today],
  );

  const tile = (name, value, more) => (
    <Tile
      key={name}
      label={t(`desk.tile.${name}`)}
      value={value}
      style={styles.tile}
      selected={selected === name}
      onPress={() => onSelect(selected === name ? undefined : name)}
      {...more}
    />
  );

  const urgent = attention.stays.length + (open?.urgent ?? 0);
  // Show a dash, not 0, until the server has said that nothing is open elsewhere.
  const shown = urgent > 0 || open ? urgent : "–";
  // If the count has no stays to list, a tap opens what it counts instead.
  const leadsAway =
    attention.stays.length === 0 && urgent > 0 && selected !== "attention";

  return (
    <Row equal gap={6}>
      {TODAYS.map((name, index) => tile(name, isLoaded ? counts[index] : "–"))}
      {tile("attention", attention.hasMore ? `${urgent}+` : shown, {
        tone: urgent ? "danger" : undefined,
        ...(leadsAway && {
          onPress: () =>
            open.toClose ? showTasks() : showUnmapped(open.unmapped),
        }),
      })}
    </Row>
  );
}

export default memo(DeskTiles);
