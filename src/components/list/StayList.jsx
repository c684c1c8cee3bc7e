import { useQueryClient } from "@tanstack/react-query";
import {
  createContext,
  memo,
  use,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from "react";
import {
  FlatList,
  RefreshControl,
  useWindowDimensions,
  View,
} from "react-native";
import { useAction } from "../../lib/action";
import { listRows } from "../../lib/list/listRows";
import { memoMatcher } from "../../lib/list/memoMatch";
import { useJustSaved } from "../../lib/list/useJustSaved";
import { useKnownStays, useStayList } from "../../lib/stay/useStays";
import { useWords } from "../../lib/stay/useWords";
import { useOnline } from "../../lib/offline/online";
import { useMinute } from "../../lib/propertyTime";
import styles from "../../styles/list/StayList.styles";
import Button from "../Button";
import Failure from "../Failure";
import Loading from "../Loading";
import Text from "../Text";
import GroupHeading from "./GroupHeading";
import ListEmpty from "./ListEmpty";
import StayRow from "./StayRow";

// The least that a row takes, and all that is around the rows, for counting a screenful.
const FRAME_HEIGHT = { stacked: 260, paired: 160, ledger: 160 };
const ROW_HEIGHT = { stacked: 65, paired: 39, ledger: 39 };
const MORE_ROWS = 30;

/** `rows` as far as their `count`th stay. Headings are low, so counting them would leave the screen part empty. */
function throughStay(rows, count) {
  const last = rows.filter(({ stay }) => stay)[count - 1];
  return last ? rows.slice(0, rows.indexOf(last) + 1) : rows;
}

// The header scrolls with the rows, but a change to it must not render the list again.
const HeaderContext = createContext(null);
const Header = () => use(HeaderContext);

const Rows = memo(function Rows({ filter, layout, openId, onOpen, onShow }) {
  const words = useWords();
  const { t, today } = words;
  const isOnline = useOnline();
  const queryClient = useQueryClient();
  const list = useStayList(filter);
  const known = useKnownStays();
  const refresh = useAction(() => isOnline && queryClient.invalidateQueries());

  const isNarrowed = Object.values(filter).some(Boolean);
  const savedId = useJustSaved(filter);
  const saved = savedId && known.find(({ id }) => id === savedId);
  // "Just added" ends by the clock, also on a desk where nothing changes.
  const now = useMinute();
  const rows = useMemo(
    () => listRows(list.stays, { filter, today, saved, now }),
    [list.stays, filter, today, saved, now],
  );
  const scroller = useRef(null);
  useEffect(() => {
    if (savedId)
      scroller.current.scrollToOffset({ offset: 0, animated: false });
  }, [savedId]);

  // A new filter draws one screenful at once, and the rest as the end comes near.
  const { height } = useWindowDimensions();
  const screenful = Math.max(
    1,
    Math.ceil((height - FRAME_HEIGHT[layout]) / ROW_HEIGHT[layout]),
  );
  const [drawn, setDrawn] = useState({ filter, count: screenful });
  if (drawn.filter !== filter) setDrawn({ filter, count: screenful });
  const data = useMemo(
    () => throughStay(rows, drawn.count),
    [rows, drawn.count],
  );
  const hasUndrawn = data.length < rows.length;
  function showMore() {
    if (hasUndrawn || list.hasMore)
      setDrawn({ filter, count: data.length + MORE_ROWS });
    if (data.length + MORE_ROWS > rows.length) list.loadMore();
  }

  const foundIn = useMemo(() => memoMatcher(filter.q), [filter.q]);
  const renderItem = useCallback(
    ({ item: { stay, heading, isLast }, index }) =>
      stay ? (
        <StayRow
          stay={stay}
          words={words}
          layout={layout}
          foundMemo={foundIn(stay.memo)}
          isLast={isLast}
          isOpen={stay.id === openId}
          onOpen={onOpen}
        />
      ) : (
        <GroupHeading
          heading={heading}
          namesColumns={layout === "ledger" && index === 0}
        />
      ),
    [words, layout, foundIn, openId, onOpen],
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
      ref={scroller}
      data={data}
      renderItem={renderItem}
      // Without this, each change to the list's footer renders every row again.
      strictMode
      ListHeaderComponent={Header}
      ListFooterComponent={<View style={styles.footer}>{footer()}</View>}
      contentContainerStyle={[
        styles.content,
        layout !== "stacked" && styles.roomy,
      ]}
      onEndReached={showMore}
      onEndReachedThreshold={2}
      initialNumToRender={screenful}
      maxToRenderPerBatch={6}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        <RefreshControl refreshing={refresh.busy} onRefresh={refresh.run} />
      }
    />
  );
});

export default function StayList({ header, ...rows }) {
  return (
    <HeaderContext value={header}>
      <Rows {...rows} />
    </HeaderContext>
  );
}
