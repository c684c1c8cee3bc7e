import { useQueryClient } from "@tanstack/react-query";
import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, RefreshControl, View } from "react-native";
import { isDate } from "../../../rules/dates.js";
import { useAction } from "../../lib/action";
import { justAdded, listRows } from "../../lib/desk/listRows";
import { useKnownStays, useStayList } from "../../lib/desk/useStays";
import { useFormat } from "../../lib/format";
import { useListStyle } from "../../lib/layout";
import { useOnline } from "../../lib/online";
import { useToday } from "../../lib/today";
import styles from "../../styles/reservations/StayList.styles";
import Button from "../Button";
import Failure from "../Failure";
import Loading from "../Loading";
import Text from "../Text";
import ListEmpty from "./ListEmpty";
import StayRow from "./StayRow";

const FIRST_ROWS = 8;
const MORE_ROWS = 30;

function headingText(heading, today, t, format) {
  if (!isDate(heading)) return t(`desk.group.${heading}`);
  const kind = heading === today ? "today" : "day";
  return t(`desk.group.${kind}`, { date: format.day(heading) });
}

export default function StayList({ filter, header, openId, onOpen, onShow }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const isOnline = useOnline();
  const queryClient = useQueryClient();
  const contentStyle = useListStyle({ hasFab: true });
  const list = useStayList(filter);
  const known = useKnownStays();
  const refresh = useAction(() => isOnline && queryClient.invalidateQueries());

  const isNarrowed = Object.values(filter).some(Boolean);
  const rows = useMemo(() => {
    const { from, to, q, tile } = filter;
    const spansDates = q || tile || from !== to;
    return listRows(list.stays, {
      day: spansDates ? undefined : (from ?? today),
      pinned: isNarrowed ? [] : justAdded(known),
    });
  }, [list.stays, known, filter, isNarrowed, today]);

  // A new filter draws one screenful at once, and the rest as the end comes near.
  const [drawn, setDrawn] = useState({ filter, count: FIRST_ROWS });
  if (drawn.filter !== filter) setDrawn({ filter, count: FIRST_ROWS });
  const data = useMemo(() => rows.slice(0, drawn.count), [rows, drawn.count]);
  const hasUndrawn = data.length < rows.length;
  function showMore() {
    if (hasUndrawn || list.hasMore)
      setDrawn({ filter, count: data.length + MORE_ROWS });
    if (data.length + MORE_ROWS > rows.length) list.loadMore();
  }

  const renderItem = useCallback(
    ({ item: { stay, heading } }) =>
      stay ? (
        <StayRow stay={stay} isOpen={stay.id === openId} onOpen={onOpen} />
      ) : (
        <Text variant="label" role="heading" muted style={styles.heading}>
          {headingText(heading, today, t, format)}
        </Text>
      ),
    [openId, onOpen, t, format, today],
  );

  function footer() {
    if (list.error) return <Failure error={list.error} onRetry={list.retry} />;
    if (list.isLoading) return <Loading />;
    if (rows.length === 0) {
      return (
        <ListEmpty
          filter={filter}
          isNarrowed={isNarrowed}
          isPartial={list.isPartial}
          onShow={onShow}
        />
      );
    }
    if (!isOnline && list.isPartial && !hasUndrawn) {
      return (
        <Text variant="caption" muted style={styles.note}>
          {t("desk.list.partial")}
        </Text>
      );
    }
    return (
      (hasUndrawn || list.hasMore) && (
        <Button
          kind="secondary"
          label={t("common.showMore")}
          onPress={showMore}
        />
      )
    );
  }

  return (
    <FlatList
      data={data}
      renderItem={renderItem}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListFooterComponent={<View>{footer()}</View>}
      contentContainerStyle={[contentStyle, styles.content]}
      onEndReached={showMore}
      onEndReachedThreshold={2}
      initialNumToRender={FIRST_ROWS}
      maxToRenderPerBatch={6}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        <RefreshControl refreshing={refresh.busy} onRefresh={refresh.run} />
      }
    />
  );
}
