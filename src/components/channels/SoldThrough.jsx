import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useChannelName } from "../../lib/api/catalogue";
import Button from "../Button";
import Card from "../Card";
import ChannelBadge from "../ChannelBadge";
import Text from "../Text";

/** A brand has nothing of its own to connect: this leads to the channel that sells it. */
export default function SoldThrough({ entry, channels }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nameOf = useChannelName();
  const names = { brand: nameOf(entry.code), channel: nameOf(entry.via) };
  const seller = channels.find(({ code }) => code === entry.via);
  return (
    <Card
      title={t("channels.via.title", names)}
      right={<ChannelBadge code={entry.code} size={40} />}
    >
      <Text>{t("channels.via.means", names)}</Text>
      <Button
        label={t(seller ? "channels.via.open" : "channels.connectNamed", names)}
        onPress={() =>
          seller
            ? navigation.replace("Channel", { id: seller.id })
            : navigation.replace("ConnectChannel", { code: entry.via })
        }
      />
    </Card>
  );
}
