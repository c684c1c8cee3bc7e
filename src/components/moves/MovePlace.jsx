import { doubtSentence } from "../../lib/stay/doubtWords";
import { isIn } from "../../lib/moves/moving";
import { doubtLook } from "../../styles/theme";
import { DOUBT_ICON } from "../../styles/toneIcons";
import Banner from "../Banner";
import ChoiceField from "../fields/ChoiceField";
import MoveUnits from "./MoveUnits";

/** What is left to say and to choose about the room that `move` has picked. */
export default function MovePlace({ stay, move, words }) {
  const { t } = words;
  const { choice, from } = move;
  return (
    <>
      {Boolean(choice.doubtOn) && (
        <Banner
          tone="warning"
          icon={DOUBT_ICON}
          style={doubtLook}
          title={t("desk.doubt.title")}
          message={choice.doubts
            .map((it) => doubtSentence(it, words))
            .join("\n")}
        />
      )}
      {choice.counts.length > 1 && (
        <ChoiceField
          label={t("desk.moving.howMany")}
          options={choice.counts.map((value) => ({
            value,
            label: `×${value}`,
          }))}
          value={choice.units}
          onChange={move.pickCount}
        />
      )}
      {choice.unitNames.length > 0 && !choice.fullOn && (
        <MoveUnits
          choice={choice}
          isOwnRoom={isIn(stay, choice.roomId, from)}
          value={move.unitNames}
          onChange={move.pickNames}
          words={words}
        />
      )}
    </>
  );
}
