import {
  legLabel,
  nightsLabel,
  roomLabel,
  shownLegs,
  unitsLabel,
} from "../../lib/stay/stayWords";
import Text from "../Text";
import DropOne from "../moves/DropOne";
import Fact from "./Fact";

/** Where the guest sleeps: the room and its units, or each leg of a stay that was moved. */
export default function PlaceFacts({ stay, words }) {
  const { t } = words;
  const legs = shownLegs(stay);
  const units = legs.length === 1 && unitsLabel(stay, legs[0], words);
  const legText = (leg) =>
    `${legLabel(stay, leg, words)}\n${nightsLabel(leg.from, leg.to, words)}`;
  const isUnassigned = legs.some(
    (leg) => unitsLabel(stay, leg, words) !== leg.unitNames.join(", "),
  );

  return (
    <>
      {legs.map((leg, index) => (
        <Fact
          key={leg.from}
          label={t(index === 0 ? "desk.field.roomId" : "desk.units.then")}
          value={legs.length > 1 ? legText(leg) : roomLabel(leg, words)}
        />
      ))}
      {Boolean(units) && (
        <Fact label={t("desk.field.unitNames")} value={units} />
      )}
      {isUnassigned && (
        <Text variant="caption" tone="warning">
          {t("desk.units.unassignedMeans")}
        </Text>
      )}
      <DropOne stay={stay} words={words} />
    </>
  );
}
