import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useChannels } from "../../lib/api/channels";
import Banner from "../Banner";

/** Leads a new owner on from the rooms, until a channel is connected. */
export default function NextStep() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: channels } = useChannels();
  return (
    channels?.length === 0 && (
      <Banner
        message={t("rooms.nextStep")}
        action={{
          label: t("rooms.connect"),
          onPress: () => navigation.navigate("ConnectChannel"),
        }}
      />
    )
  );
}
