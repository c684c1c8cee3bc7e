import { sortBy } from "es-toolkit";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import ChannelCard from "../../components/channels/ChannelCard";
import MessagesWay from "../../components/channels/MessagesWay";
import WayCard from "../../components/channels/WayCard";
import Empty from "../../components/Empty";
import Page from "../../components/Page";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import { useChannels } from "../../lib/api/channels";

const WORST_FIRST = ["error", "attention", "paused", "working"];
const rankOf = ({ verdict }) => WORST_FIRST.indexOf(verdict);

export default function Channels({ navigation }) {
  const { t } = useTranslation();
  const query = useChannels();
  const connect = {
    icon: "plus",
    onPress: () => navigation.navigate("ConnectChannel"),
  };

  const list = (channels) =>
    channels.length === 0 ? (
      <Empty
        icon="link-variant"
        title={t("channels.emptyTitle")}
        message={t("channels.empty")}
      >
        <Button {...connect} label={t("channels.chooseFirst")} />
      </Empty>
    ) : (
      sortBy(channels, [rankOf]).map((channel) => (
        <ChannelCard key={channel.id} channel={channel} />
      ))
    );

  return (
    <Screen
      title={t("screens.Channels")}
      actions={
        <Button {...connect} kind="onDark" label={t("channels.connect")} />
      }
    >
      <Page onRefresh={query.refetch}>
        <QueryState query={query}>{list}</QueryState>
        <MessagesWay />
        <WayCard
          title={t("channels.ways.file")}
          subtitle={t("channels.ways.fileMeans")}
          onPress={() => navigation.navigate("Import")}
        />
      </Page>
    </Screen>
  );
}
