import { memo, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { NO_DATES, NO_FILTER, pickedDay } from "../../lib/list/stayFilter";
import { useNotSaved } from "../../lib/offline/useWrites";
import { onFirstUse } from "../../lib/onFirstUse";
import styles from "../../styles/list/ListHead.styles";
import Checklist from "../checklist/Checklist";
import ChecklistButton from "../checklist/ChecklistButton";
import IconButton from "../IconButton";
import Row from "../Row";
import DateStrip from "./DateStrip";
import DeskCounts from "./DeskCounts";
import DeskTiles from "./DeskTiles";
import FilterChips from "./FilterChips";
import SearchBox from "./SearchBox";

const NotSavedCard = onFirstUse(() => require("../offline/NotSavedCard"));

/** All that narrows the list. The parts share lines where there is room; a search hides the rest, since it ignores them. */
function ListHead({ filter, onChange, search, onSearch, isNarrow }) {
  const { t } = useTranslation();
  const notSaved = useNotSaved();
  const [wantsChips, setWantsChips] = useState(false);
  const pickDate = useCallback(
    (date) => onChange({ ...NO_DATES, from: date, to: date }),
    [onChange],
  );
  const pickTile = useCallback(
    (name) => onChange({ ...NO_FILTER, tile: name }),
    [onChange],
  );

  const { q, tile, ...byChips } = filter;
  const hasChosen = Object.values(byChips).some(Boolean);
  // No filter is at work out of sight.
  const showsChips = !isNarrow || wantsChips || hasChosen;
  function pressFilters() {
    setWantsChips(!showsChips);
    if (hasChosen) onChange(NO_FILTER);
  }
  const unlessSearching = q && styles.hidden;

  return (
    <View style={styles.head}>
      {notSaved.map((entry) => (
        <NotSavedCard key={entry.id} entry={entry} />
      ))}
      <Checklist />
      <View style={styles.line}>
        <Row gap={6} style={styles.search}>
          <SearchBox value={search} onChange={onSearch} style={styles.fill} />
          {!q && <ChecklistButton />}
          {isNarrow && !q && (
            <IconButton
              icon={hasChosen ? "filter-remove-outline" : "filter-outline"}
              label={t(hasChosen ? "desk.list.clearAll" : "desk.list.filters")}
              aria-expanded={showsChips}
              onPress={pressFilters}
              style={styles.filters}
            />
          )}
        </Row>
        <View style={[styles.tiles, unlessSearching]}>
          <DeskTiles selected={tile} onSelect={pickTile} />
        </View>
        <View
          style={[styles.strip, isNarrow && styles.edgeToEdge, unlessSearching]}
        >
          <DateStrip picked={pickedDay(filter)} onPick={pickDate} />
        </View>
      </View>
      <View style={[styles.line, unlessSearching]}>
        <DeskCounts style={styles.counts} />
        {showsChips && (
          <FilterChips
            filter={filter}
            onChange={onChange}
            style={styles.chips}
          />
        )}
      </View>
    </View>
  );
}

export default memo(ListHead);
