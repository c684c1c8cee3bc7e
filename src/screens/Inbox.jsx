import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../components/Button";
import Chip from "../components/Chip";
import ChipTray from "../components/ChipTray";
import Empty from "../components/Empty";
import InboxItem from "../components/inbox/InboxItem";
import Page from "../components/Page";
import QueryState from "../components/QueryState";
import Screen from "../components/Screen";
import { useInbox } from "../lib/api/inbox";
import { UnsavedItems } from "../lib/channels/unsavedItems";
import { confirmDiscard } from "../lib/leaveGuard";

export default function Inbox({ navigation, route }) {
  const { t } = useTranslation();
  const { id, kind } = route.params ?? {};
  const [unsaved] = useState(() => new Set());
  const inbox = useInbox({ kind, id });
  const pages = inbox.data?.pages ?? [];
  const items = pages.flatMap((page) => page.items);
  const counts = Object.entries(pages[0]?.counts ?? {});
  const total = pages[0]?.total ?? 0;

  async function show(chosenKind) {
    if (unsaved.size > 0 && !(await confirmDiscard())) return;
    navigation.setParams({ id: undefined, kind: chosenKind });
  }

  const showAll = (
    <Button
      kind="secondary"
      label={t("inbox.showAll", { count: total })}
      onPress={() => show()}
    />
  );
  const paste = (
    <Button
      kind="onDark"
      icon="content-paste"
      label={t("inbox.pasteShort")}
      onPress={() => navigation.navigate("Paste")}
    />
  );
  const empty =
    total > 0 ? (
      <Empty icon="check-circle-outline" message={t("inbox.noneOfThese")}>
        {showAll}
      </Empty>
    ) : (
      <Empty
        icon="check-circle-outline"
        title={t("inbox.emptyTitle")}
        message={t("inbox.empty")}
      />
    );

  return (
    <Screen title={t("screens.Inbox")} actions={paste}>
      <Page onRefresh={inbox.refetch}>
        {!id && (counts.length > 1 || (Boolean(kind) && total > 0)) && (
          <ChipTray label={t("inbox.filter")}>
            <Chip
              label={`${t("common.all")} ${total}`}
              selected={!kind}
              onPress={() => show()}
            />
            {counts.map(([name, count]) => (
              <Chip
                key={name}
                label={`${t(`inbox.kinds.${name}`)} ${count}`}
                selected={kind === name}
                onPress={() => show(name)}
              />
            ))}
          </ChipTray>
        )}
        <UnsavedItems value={unsaved}>
          <QueryState query={inbox}>
            {() =>
              items.length === 0
                ? empty
                : items.map((item, index) => (
                    <InboxItem
                      key={item.id}
                      item={item}
                      isFirst={index === 0}
                    />
                  ))
            }
          </QueryState>
        </UnsavedItems>
        {id && items.length > 0 && total > 1 ? showAll : null}
        {inbox.hasNextPage && (
          <Button
            kind="secondary"
            label={t("inbox.showMore", {
              count: (kind ? pages[0].counts[kind] : total) - items.length,
            })}
            loading={inbox.isFetchingNextPage}
            needsServer
            onPress={() => inbox.fetchNextPage()}
          />
        )}
      </Page>
    </Screen>
  );
}
