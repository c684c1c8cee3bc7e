import { useNavigation } from "@react-navigation/native";
import { doubtSentence } from "../../lib/stay/doubtWords";
import { useSession } from "../../lib/account/session";
import { doubtLook } from "../../styles/theme";
import { DOUBT_ICON } from "../../styles/toneIcons";
import Banner from "../Banner";
import Text from "../Text";

/** Says what each doubt on the picked nights is, and takes the owner to its question. */
export default function DoubtNotes({ doubts, words }) {
  const { t } = words;
  const navigation = useNavigation();
  const { isOwner } = useSession();
  return doubts.map((doubt, index) => (
    <Banner
      key={index}
      tone="warning"
      icon={DOUBT_ICON}
      style={doubtLook}
      title={t("desk.doubt.title")}
      message={doubtSentence(doubt, words)}
      action={
        isOwner && {
          label: t("desk.doubt.open"),
          needsServer: true,
          onPress: () => navigation.navigate("Inbox", { id: doubt.questionId }),
        }
      }
    >
      {!isOwner && <Text muted>{t("desk.doubt.askOwner")}</Text>}
    </Banner>
  ));
}
