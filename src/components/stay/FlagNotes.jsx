import { useNavigation } from "@react-navigation/native";
import { legOn } from "../../lib/moves/moving";
import { flagsOf, sourceLabel } from "../../lib/stay/stayWords";
import { useSession } from "../../lib/account/session";
import Banner from "../Banner";
import Row from "../Row";
import MoveButton from "../moves/MoveButton";

const SETTLED_IN_INBOX = ["overbooked", "missing"];

/** Says what each flag means, and where it is settled. */
export default function FlagNotes({ stay, words }) {
  const { t, today } = words;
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
      >
        {name === "unitClash" && (
          <Row>
            <MoveButton
              stay={stay}
              words={words}
              label={t("desk.units.pickOther")}
              initial={{ roomId: legOn(stay, today).roomId }}
            />
          </Row>
        )}
      </Banner>
    );
  });
}
