import { useNavigation } from "@react-navigation/native";
import { toast } from "../feedback";
import { i18n } from "../i18n";
import { useSession } from "../account/session";

/** The ways to what is open elsewhere: the list of tasks, or the channels that have no room mapped. */
export function useShowOpen() {
  const navigation = useNavigation();
  const { isOwner } = useSession();
  return {
    showTasks: () => navigation.navigate("Inbox", { kind: "close_by_hand" }),
    showUnmapped(channels) {
      if (!isOwner)
        toast(i18n.t("channels.elsewhere.tellOwner"), { tone: "warning" });
      else if (channels.length > 1) navigation.navigate("Channels");
      else navigation.navigate("Channel", { id: channels[0].channelId });
    },
  };
}
