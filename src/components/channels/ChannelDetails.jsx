import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useCatalogueEntry } from "../../lib/api/catalogue";
import { useMappings } from "../../lib/api/channels";
import { useRooms } from "../../lib/api/rooms";
import Button from "../Button";
import Card from "../Card";
import QueryState from "../QueryState";
import Row from "../Row";
import ChannelHealth from "./ChannelHealth";
import ExportCard from "./ExportCard";
import LayoutsCard from "../messages/LayoutsCard";
import MappingsCard from "./MappingsCard";
import MessagesWay from "./MessagesWay";
import RecentSyncs from "./RecentSyncs";
import SettingsCard from "./SettingsCard";
import SyncButton from "./SyncButton";
import WayCard from "./WayCard";

export default function ChannelDetails({ channel, name }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mappingsQuery = useMappings(channel.id);
  const roomsQuery = useRooms();
  const routes = useCatalogueEntry()(channel.code)?.routes ?? [];
  const takesLinks = routes.includes("calendar") || channel.linkCount > 0;
  const isFetched = channel.linkCount > 0 || Boolean(channel.bookingFeed);
  const channelId = channel.id;

  const roomCards = (parts) => (
    <>
      <MappingsCard {...parts} takesLinks={takesLinks} />
      {takesLinks && !channel.takesRates && <ExportCard {...parts} />}
    </>
  );

  return (
    <>
      <Card tone={channel.status === "error" ? "danger" : undefined}>
        <ChannelHealth channel={channel} />
        <Row wrap>
          <SyncButton channel={channel} />
          {!isFetched && channel.status !== "paused" && (
            <Button
              icon="content-paste"
              label={t("screens.Paste")}
              onPress={() => navigation.navigate("Paste", { channelId })}
            />
          )}
          <Button
            kind="secondary"
            label={t("channels.seeReservations")}
            onPress={() => navigation.popTo("Reservations")}
          />
        </Row>
      </Card>
      {!isFetched && <MessagesWay />}
      <QueryState query={roomsQuery}>
        {(rooms) => (
          <QueryState query={mappingsQuery}>
            {(mappings) => roomCards({ channel, name, rooms, mappings })}
          </QueryState>
        )}
      </QueryState>
      <LayoutsCard channelId={channelId} />
      <RecentSyncs syncs={channel.recentSyncs} />
      {channel.linkCount > 0 && routes.includes("message") && <MessagesWay />}
      <WayCard
        title={t("channels.ways.file")}
        subtitle={t("channels.ways.fileMeans")}
        onPress={() => navigation.navigate("Import", { channelId })}
      />
      <SettingsCard channel={channel} name={name} />
    </>
  );
}
