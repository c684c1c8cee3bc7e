import { useQueryClient } from "@tanstack/react-query";
import { useCallback, useDeferredValue, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, useWindowDimensions, View } from "react-native";
import Button from "../components/Button";
import Fab from "../components/Fab";
import IconButton from "../components/IconButton";
import ListHead from "../components/list/ListHead";
import StayList from "../components/list/StayList";
import Screen from "../components/Screen";
import { useSeenOnOpening } from "../lib/alerts/unseen";
import { filterFromParams, NO_FILTER, pickedDay } from "../lib/list/stayFilter";
import { useFormat } from "../lib/format";
import { useToday } from "../lib/propertyTime";
import { onFirstUse } from "../lib/onFirstUse";
import styles, {
  DETAIL_BESIDE_FROM,
  rowLayout,
} from "../styles/Reservations.styles";

const StayDetail = onFirstUse(() => require("../components/stay/StayDetail"));

export default function Reservations({ navigation, route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const queryClient = useQueryClient();
  const { width } = useWindowDimensions();
  const isDesktop = width >= DETAIL_BESIDE_FROM;
  const [search, setSearch] = useState("");
  const [openId, setOpenId] = useState(null);
  useSeenOnOpening(openId);

  // Filters live in the address, so that other screens can link to them. A guest's name does not.
  const { from, to, channel, status, tile, unpaid } = filterFromParams(
    route.params,
  );
  const q = search.trim();
  const filter = useMemo(
    () => ({ from, to, channel, status, tile, unpaid, q }),
    [from, to, channel, status, tile, unpaid, q],
  );

  // A chip answers first, and the rows follow.
  const listedFilter = useDeferredValue(filter);

  const open = useCallback(
    (id) =>
      isDesktop
        ? setOpenId(id)
        : navigation.navigate("ReservationDetail", { id }),
    [isDesktop, navigation],
  );
  const change = useCallback(
    (params) => navigation.setParams(params),
    [navigation],
  );
  const show = useCallback(
    (params) => {
      setSearch("");
      change({ ...NO_FILTER, ...params });
    },
    [change],
  );
  const shownId = isDesktop ? openId : null;
  const layout = rowLayout(width, Boolean(shownId));

  const picked = pickedDay(filter);
  const comingDay = picked >= today ? picked : undefined;
  const night = comingDay ?? today;
  // The buttons are not drawn again for each filter.
  const add = useMemo(
    () => ({
      label: t("screens.NewReservation"),
      onPress: () =>
        navigation.navigate(
          "NewReservation",
          comingDay && { checkIn: comingDay },
        ),
    }),
    [t, navigation, comingDay],
  );
  const ways = useMemo(
    () => (
      <>
        <Button
          kind={isDesktop ? "onDark" : "secondary"}
          label={t("screens.Today")}
          onPress={() => navigation.navigate("Today")}
        />
        <Button
          kind={isDesktop ? "onDark" : "secondary"}
          label={
            night === today
              ? t("desk.list.freeTonight")
              : t("desk.list.freeOn", { date: format.briefDay(night) })
          }
          onPress={() => navigation.navigate("Calendar", { date: night })}
        />
      </>
    ),
    [t, format, navigation, isDesktop, night, today],
  );

  const actions = useMemo(
    () => (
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
        {isDesktop && ways}
        <Button
          kind="onDark"
          icon="content-paste"
          label={t("screens.Paste")}
          onPress={() => navigation.navigate("Paste")}
        />
        {isDesktop && <Button kind="accent" icon="plus" {...add} />}
      </>
    ),
    [t, navigation, queryClient, isDesktop, ways, add],
  );

  return (
    <Screen
      title={t("screens.Reservations")}
      subtitle={format.day(today)}
      actions={actions}
    >
      <View style={styles.columns}>
        <View style={styles.list}>
          <StayList
            filter={listedFilter}
            layout={layout}
            header={
              <ListHead
                filter={filter}
                onChange={change}
                search={search}
                onSearch={setSearch}
                isNarrow={layout === "stacked"}
              />
            }
            openId={shownId}
            onOpen={open}
            onShow={show}
          />
          {!isDesktop && <Fab {...add}>{ways}</Fab>}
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
