import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useChannelWrites } from "../../lib/api/channels";
import { guideSteps } from "../../lib/channels/words";
import { useFormat } from "../../lib/format";
import { useMinute } from "../../lib/propertyTime";
import styles from "../../styles/channels/Section.styles";
import Banner from "../Banner";
import Card from "../Card";
import CopyLink from "../CopyLink";
import Row from "../Row";
import Fact from "./Fact";
import RenewButton from "./RenewButton";
import Steps from "./Steps";

const LOOKS = {
  read: { icon: "check-circle-outline", tone: "success" },
  read_long_ago: { icon: "alert-outline", tone: "warning" },
  unread: { icon: "timer-sand", tone: "warning" },
};

/** Our calendar link for each mapped room, which the channel reads to close sold nights. */
export default function ExportCard({ channel, name, mappings, rooms }) {
  const { t } = useTranslation();
  const format = useFormat();
  useMinute();
  const { renewExportLink } = useChannelWrites();
  const exported = mappings.filter((mapping) => mapping.exportUrl);
  if (exported.length === 0) return null;

  function rowOf(mapping) {
    const { id, roomId, externalRoomCode, exportUrl } = mapping;
    const { exportState, exportReadAt } = mapping;
    const roomName = rooms.find((it) => it.id === roomId)?.name;
    const room = [...new Set([roomName, externalRoomCode])].join(" · ");
    return (
      <View key={id} style={styles.section}>
        <CopyLink
          label={t("channels.export.linkOf", { room })}
          value={exportUrl}
        />
        <Row>
          <View style={styles.words}>
            <Fact {...LOOKS[exportState]}>
              {t(`channels.export.${exportState}`, {
                channel: name,
                age: exportReadAt && format.age(exportReadAt),
              })}
            </Fact>
          </View>
          <RenewButton
            name={room}
            means={t("channels.export.renewMeans", { channel: name })}
            onRenew={() => renewExportLink(id)}
          />
        </Row>
      </View>
    );
  }

  return (
    <Card
      title={t("channels.export.title", { channel: name })}
      subtitle={t("channels.export.delay", { channel: name })}
    >
      {exported[0].exportIsLocal && (
        <Banner
          tone="warning"
          title={t("channels.local.title")}
          message={t("channels.local.export", { channel: name })}
        />
      )}
      {exported.some((mapping) => mapping.exportState !== "read") && (
        <Steps steps={guideSteps(channel.code, "give", name)} />
      )}
      {exported.map(rowOf)}
    </Card>
  );
}
