import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useChannelWrites } from "../../lib/api/channels";
import Button from "../Button";
import Card from "../Card";
import Row from "../Row";
import ActionButton from "../ActionButton";
import SettingsDialog from "./SettingsDialog";

export default function SettingsCard({ channel, name }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { saveChannel, removeChannel } = useChannelWrites();
  const [isEditing, setEditing] = useState(false);
  const stepOf = (step) => ({
    label: t(`channels.settings.${step}`),
    question: {
      title: t(`channels.settings.${step}Ask`, { channel: name }),
      message: t(`channels.settings.${step}Means`),
      danger: step === "disconnect",
    },
  });

  async function disconnect() {
    await removeChannel(channel.id);
    navigation.popTo("Channels");
  }

  return (
    <Card title={t("channels.settings.title")}>
      <Row wrap>
        <Button
          kind="secondary"
          icon="pencil-outline"
          label={t("channels.settings.edit")}
          onPress={() => setEditing(true)}
        />
        {channel.status !== "paused" && (
          <ActionButton
            {...stepOf("pause")}
            kind="secondary"
            icon="pause"
            act={() => saveChannel(channel.id, { status: "paused" })}
          />
        )}
        <ActionButton
          {...stepOf("disconnect")}
          kind="quiet"
          act={disconnect}
          success={t("channels.settings.disconnected", { channel: name })}
        />
      </Row>
      {isEditing && (
        <SettingsDialog channel={channel} onClose={() => setEditing(false)} />
      )}
    </Card>
  );
}
