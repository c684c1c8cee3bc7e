import { useQueryClient } from "@tanstack/react-query";
import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, useWindowDimensions, View } from "react-native";
import Button from "../components/Button";
import Fab from "../components/Fab";
import IconButton from "../components/IconButton";
import NotSavedCard from "../components/offline/NotSavedCard";
import DateStrip from "../components/reservations/DateStrip";
import DeskTiles from "../components/reservations/DeskTiles";
import DoubtCount from "../components/reservations/DoubtCount";
import FilterChips from "../components/reservations/FilterChips";
import OpenElsewhere from "../components/reservations/OpenElsewhere";
import SearchBox from "../components/reservations/SearchBox";
import StayDetail from "../components/reservations/StayDetail";
import StayList from "../components/reservations/StayList";
import Screen from "../components/Screen";
import { useSeenOnOpening } from "../lib/alerts/unseen";
import { filterFromParams } from "../lib/desk/stayFilter";
import { useFormat } from "../lib/format";
import { useNotSaved } from "../lib/offline/useWrites";
import { useToday } from "../lib/today";
import styles, { DETAIL_BESIDE_FROM } from "../styles/Reservations.styles";

const NO_DATES = { from: undefined, to: undefined, tile: undefined };
const NO_FILTER = { ...NO_DATES, channel: undefined, status: undefined };

export default function Reservations({ navigation, route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const queryClient = useQueryClient();
  const notSaved = useNotSaved();
  const hasPane = useWindowDimensions().width >= DETAIL_BESIDE_FROM;
  const [search, setSearch] = useState("");
  const [openId, setOpenId] = useState(null);
  useSeenOnOpening(openId);

  // Filters live in the address, so that other screens can link to them. A guest's name does not.
  const { from, to, channel, status, tile } = filterFromParams(route.params);
  const q = search.trim();
  const filter = useMemo(
    () => ({ from, to, channel, status, tile, q }),
    [from, to, channel, status, tile, q],
  );

  const open = useCallback(
    (id) =>
      hasPane
        ? setOpenId(id)
        : navigation.navigate("ReservationDetail", { id }),
    [hasPane, navigation],
  );
  const pickDate = useCallback(
    (date) => navigation.setParams({ ...NO_DATES, from: date, to: date }),
    [navigation],
  );
  function show(params) {
    setSearch("");
    navigation.setParams({ ...NO_FILTER, ...params });
  }

  const header = (
    <>
      {notSaved.map((entry) => (
        <NotSavedCard key={entry.id} entry={entry} />
      ))}
      <SearchBox value={search} onChange={setSearch} />
      <View style={q ? styles.hidden : styles.days}>
        <DeskTiles
          selected={tile}
          onSelect={(name) =>
            navigation.setParams({ ...NO_FILTER, tile: name })
          }
        />
        <OpenElsewhere />
        <DoubtCount />
        <DateStrip from={from} to={to} onPick={pickDate} />
      </View>
      <FilterChips
        channel={channel}
        status={status}
        onChange={(params) => navigation.setParams(params)}
      />
    </>
  );

  const actions = (
    <>
      {/* A browser cannot pull to refresh. */}
      {Platform.OS === "web" && (
        <IconButton
          onDark
          needsServer
          icon="refresh"
          label={t("desk.list.refresh")}
          onPress={() => queryClient.invalidateQueries()}
        />
      )}
      <Button
        kind="onDark"
        icon="content-paste"
        label={t("screens.Paste")}
        onPress={() => navigation.navigate("Paste")}
      />
    </>
  );
  const shownId = hasPane ? openId : null;

  return (
    <Screen
      title={t("screens.Reservations")}
      subtitle={format.day(today)}
      actions={actions}
    >
      <View style={styles.columns}>
        <View style={styles.list}>
          <StayList
            filter={filter}
            header={header}
            openId={shownId}
            onOpen={open}
            onShow={show}
          />
          <Fab
            label={t("screens.NewReservation")}
            onPress={() =>
              navigation.navigate(
                "NewReservation",
                from === to && from >= today ? { checkIn: from } : undefined,
              )
            }
          />
        </View>
        {shownId && (
          <View
            role="region"
            aria-label={t("screens.ReservationDetail")}
            style={styles.pane}
          >
            <StayDetail
              key={shownId}
              id={shownId}
              onClose={() => setOpenId(null)}
            />
          </View>
        )}
      </View>
    </Screen>
  );
}
