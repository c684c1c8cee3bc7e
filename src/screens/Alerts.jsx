import { useTranslation } from "react-i18next";
import NoticeCard from "../components/alerts/NoticeCard";
import PermissionHint from "../components/alerts/PermissionHint";
import Button from "../components/Button";
import Empty from "../components/Empty";
import IconButton from "../components/IconButton";
import Page from "../components/Page";
import QueryState from "../components/QueryState";
import Screen from "../components/Screen";
import { useAlertAccess } from "../lib/alerts/permission";
import { useNotices } from "../lib/api/notices";
import { openPath } from "../navigation/linking";

export default function Alerts({ navigation }) {
  const { t } = useTranslation();
  const notices = useNotices();
  const access = useAlertAccess();

  function list({ pages }) {
    const all = pages.flatMap((page) => page.items);
    if (all.length === 0) {
      return (
        <Empty
          icon="bell-outline"
          title={t("alerts.emptyTitle")}
          message={t("alerts.empty")}
        />
      );
    }
    return all.map((notice) => (
      <NoticeCard key={notice.id} notice={notice} onOpen={openPath} />
    ));
  }

  return (
    <Screen
      title={t("screens.Alerts")}
      actions={
        <IconButton
          onDark
          icon="tune-variant"
          label={t("alerts.choose")}
          onPress={() => navigation.navigate("Settings")}
        />
      }
    >
      <Page onRefresh={notices.refetch}>
        {access.permission === "ask" && <PermissionHint access={access} />}
        <QueryState query={notices}>{list}</QueryState>
        {notices.hasNextPage && (
          <Button
            kind="secondary"
            needsServer
            label={t("common.showMore")}
            loading={notices.isFetchingNextPage}
            onPress={notices.fetchNextPage}
          />
        )}
      </Page>
    </Screen>
  );
}
