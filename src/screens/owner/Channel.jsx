import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import ChannelDetails from "../../components/channels/ChannelDetails";
import Empty from "../../components/Empty";
import Page from "../../components/Page";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import { useChannelName } from "../../lib/api/catalogue";
import { useChannels } from "../../lib/api/channels";

export default function Channel({ navigation, route }) {
  const { t } = useTranslation();
  const query = useChannels();
  const nameOf = useChannelName();
  const channel = query.data?.find(({ id }) => id === route.params.id);
  const name = channel && nameOf(channel.code, channel.displayName);
  return (
    <Screen title={name ?? t("screens.Channel")}>
      <Page onRefresh={query.refetch}>
        <QueryState query={query}>
          {() =>
            channel ? (
              <ChannelDetails channel={channel} name={name} />
            ) : (
              <Empty icon="link-variant-off" message={t("channels.gone")}>
                <Button
                  label={t("screens.Channels")}
                  onPress={() => navigation.popTo("Channels")}
                />
              </Empty>
            )
          }
        </QueryState>
      </Page>
    </Screen>
  );
}
