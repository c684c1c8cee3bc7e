import { placeText } from "../../lib/stay/history";
import { movesReplaced } from "../../lib/moves/moving";
import Text from "../Text";

/** A move takes all nights from `from` on, those that an earlier move put elsewhere too. */
export default function ReplacedMoves({ stay, from, words }) {
  return movesReplaced(stay, from).map((leg) => (
    <Text key={leg.from} variant="caption" tone="warning">
      {words.t("desk.moving.replaces", {
        place: placeText(leg, words),
        date: words.format.day(leg.from),
      })}
    </Text>
  ));
}
