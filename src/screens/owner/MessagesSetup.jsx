import { useTranslation } from "react-i18next";
import ForwardingCard from "../../components/messages/ForwardingCard";
import MailboxCard from "../../components/messages/MailboxCard";
import WayCard from "../../components/channels/WayCard";
import Page from "../../components/Page";
import Screen from "../../components/Screen";

export default function MessagesSetup({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen title={t("screens.MessagesSetup")}>
      <Page>
        <MailboxCard />
        <ForwardingCard />
        <WayCard
          title={t("screens.Paste")}
          subtitle={t("channels.ways.pasteMeans")}
          onPress={() => navigation.navigate("Paste")}
        />
      </Page>
    </Screen>
  );
}
