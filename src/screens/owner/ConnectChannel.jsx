import { useTranslation } from "react-i18next";
import Button from "../../components/Button";
import CataloguePicker from "../../components/channels/CataloguePicker";
import ConnectForm from "../../components/channels/ConnectForm";
import SoldThrough from "../../components/channels/SoldThrough";
import Empty from "../../components/Empty";
import Page from "../../components/Page";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import { useCatalogue } from "../../lib/api/catalogue";
import { useChannels, useRemovedChannels } from "../../lib/api/channels";
import { useRooms } from "../../lib/api/rooms";

/** The catalogue, or with a `code` that channel's form. */
export default function ConnectChannel({ navigation, route }) {
  const { t } = useTranslation();
  const queries = [
    useCatalogue(),
    useChannels(),
    useRooms(),
    useRemovedChannels(),
  ];
  const [entries, channels, rooms, removed] = queries.map(
    (query) => query.data,
  );
  const awaited = queries.find((query) => query.data === undefined);
  const entry = entries?.find(({ code }) => code === route.params?.code);

  function content() {
    if (awaited) return <QueryState query={awaited} />;
    if (!entry)
      return <CataloguePicker entries={entries} channels={channels} />;
    if (entry.via) return <SoldThrough entry={entry} channels={channels} />;
    return (
      <Empty icon="bed-outline" message={t("channels.needsRoom")}>
        <Button
          label={t("screens.Rooms")}
          onPress={() => navigation.navigate("Rooms")}
        />
      </Empty>
    );
  }

  const canConnect = !awaited && entry && !entry.via && rooms.length > 0;
  return (
    <Screen title={t("screens.ConnectChannel")}>
      {canConnect ? (
        <ConnectForm key={entry.code} {...{ entry, rooms, removed }} />
      ) : (
        <Page>{content()}</Page>
      )}
    </Screen>
  );
}
