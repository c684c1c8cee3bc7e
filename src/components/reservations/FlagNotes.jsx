import { useNavigation } from "@react-navigation/native";
import { flagsOf, sourceLabel } from "../../lib/desk/stayWords";
import { useSession } from "../../lib/session";
import Banner from "../Banner";

const SETTLED_IN_INBOX = ["overbooked", "missing"];

/** Says what each flag means, and where it is settled. */
export default function FlagNotes({ stay, words }) {
  const { t } = words;
  const navigation = useNavigation();
  const { isOwner } = useSession();
  const toInbox = {
    label: t("desk.detail.toInbox"),
    onPress: () => navigation.navigate("Inbox"),
  };

  return flagsOf(stay).map(({ name, tone, icon }) => {
    const isInInbox = SETTLED_IN_INBOX.includes(name);
    const meaning = t(`desk.flagMeans.${name}`, {
      channel: sourceLabel(stay, words),
    });
    return (
      <Banner
        key={name}
        tone={tone}
        icon={icon}
        title={t(`desk.flag.${name}`)}
        message={
          isInInbox && !isOwner
            ? `${meaning} ${t("desk.detail.tellOwner")}`
            : meaning
        }
        action={isInInbox && isOwner ? toInbox : undefined}
      />
    );
  });
}
