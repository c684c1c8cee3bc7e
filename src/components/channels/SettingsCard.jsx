import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "../../lib/action";
import { useChannelWrites } from "../../lib/api/channels";
import { confirm, toast } from "../../lib/feedback";
import Button from "../Button";
import Card from "../Card";
import Row from "../Row";
import SettingsDialog from "./SettingsDialog";

export default function SettingsCard({ channel, name }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { saveChannel, removeChannel } = useChannelWrites();
  const [isEditing, setEditing] = useState(false);
  const isPaused = channel.status === "paused";

  const agreesTo = (step) =>
    confirm({
      title: t(`channels.settings.${step}Ask`, { channel: name }),
      message: t(`channels.settings.${step}Means`),
      confirmLabel: t(`channels.settings.${step}`),
      danger: step === "disconnect",
    });
  const togglePause = useAction(async () => {
    if (!isPaused && !(await agreesTo("pause"))) return;
    await saveChannel(channel.id, {
      status: isPaused ? "connected" : "paused",
    });
  });
  const disconnect = useAction(async () => {
    if (!(await agreesTo("disconnect"))) return;
    await removeChannel(channel.id);
    toast(t("channels.settings.disconnected", { channel: name }));
    navigation.popTo("Channels");
  });

  return (
    <Card title={t("channels.settings.title")}>
      <Row wrap>
        <Button
          kind="secondary"
          icon="pencil-outline"
          label={t("channels.settings.edit")}
          onPress={() => setEditing(true)}
        />
        <Button
          kind={isPaused ? "primary" : "secondary"}
          icon={isPaused ? "play" : "pause"}
          label={t(
            isPaused ? "channels.settings.resume" : "channels.settings.pause",
          )}
          needsServer
          loading={togglePause.busy}
          onPress={togglePause.run}
        />
        <Button
          kind="quiet"
          label={t("channels.settings.disconnect")}
          needsServer
          loading={disconnect.busy}
          onPress={disconnect.run}
        />
      </Row>
      {isEditing && (
        <SettingsDialog channel={channel} onClose={() => setEditing(false)} />
      )}
    </Card>
  );
}
