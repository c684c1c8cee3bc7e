import { doubtSentence } from "../../lib/desk/doubtWords";
import { doubtLook } from "../../styles/theme";
import { DOUBT_ICON } from "../../styles/toneIcons";
import Banner from "../Banner";

/** Has a button of its own: a doubt that arrives just as Move is pressed must not be moved over. */
export default function MoveDoubt({ choice, onMoveAnyway, words }) {
  const { t } = words;
  return (
    <Banner
      tone="warning"
      icon={DOUBT_ICON}
      style={doubtLook}
      title={t("desk.doubt.title")}
      message={choice.doubts.map((it) => doubtSentence(it, words)).join("\n")}
      action={{ label: t("desk.moving.anyway"), onPress: onMoveAnyway }}
    />
  );
}
