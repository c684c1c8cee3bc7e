import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useChannelName } from "../../lib/api/catalogue";
import Button from "../Button";
import Card from "../Card";
import Row from "../Row";
import ChannelHealth from "./ChannelHealth";
import SyncButton from "./SyncButton";

export default function ChannelCard({ channel }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useChannelName()(channel.code, channel.displayName);
  return (
    <Card label={name} tone={channel.status === "error" ? "danger" : undefined}>
      <ChannelHealth channel={channel} />
      <Row wrap>
        <Button
          kind="secondary"
          icon="tune-variant"
          label={t("channels.manage")}
          onPress={() => navigation.navigate("Channel", { id: channel.id })}
        />
        <SyncButton channel={channel} kind="secondary" />
      </Row>
    </Card>
  );
}
