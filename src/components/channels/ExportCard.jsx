import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useChannelWrites } from "../../lib/api/channels";
import { guideSteps } from "../../lib/channels/words";
import { useFormat } from "../../lib/format";
import styles from "../../styles/channels/Section.styles";
import Banner from "../Banner";
import Card from "../Card";
import CopyLink from "../CopyLink";
import Row from "../Row";
import Fact from "./Fact";
import RenewButton from "./RenewButton";
import Steps from "./Steps";

/** Our calendar link for each mapped room, which the channel reads to close sold nights. */
export default function ExportCard({ channel, name, mappings, rooms }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { renewExportLink } = useChannelWrites();
  const exported = mappings.filter((mapping) => mapping.exportUrl);
  if (exported.length === 0) return null;

  function rowOf({ id, roomId, externalRoomCode, exportUrl, exportReadAt }) {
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
            {exportReadAt ? (
              <Fact icon="check-circle-outline" tone="success">
                {t("channels.export.read", {
                  channel: name,
                  age: format.age(exportReadAt),
                })}
              </Fact>
            ) : (
              <Fact icon="timer-sand" tone="warning">
                {t("channels.export.unread", { channel: name })}
              </Fact>
            )}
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
      {exported.some((mapping) => !mapping.exportReadAt) && (
        <Steps steps={guideSteps(channel.code, "give", name)} />
      )}
      {exported.map(rowOf)}
    </Card>
  );
}
