import { holdsNights } from "../../../rules/availability.js";
import { changeSentences } from "../../lib/stay/history";
import { hasPart } from "../../lib/clashes/mergeEdit";
import { partLabel, partText } from "../../lib/clashes/partWords";
import { legsLabel } from "../../lib/stay/stayWords";
import Banner from "../Banner";
import Bullets from "../Bullets";
import ClashChoice from "./ClashChoice";
import ElsewhereCard from "./ElsewhereCard";

/** What `mergeEdit` found: each change made elsewhere, and a choice wherever it meets the operator's own. */
export default function ChangedElsewhere({
  form,
  elsewhere: { changes, clashes, locked },
  editing,
  takeValues,
  words,
}) {
  const { t } = words;
  const sentences = changeSentences(changes, words);

  return (
    <ElsewhereCard form={form} clashCount={clashes.length}>
      {sentences.length > 0 && (
        <Bullets
          muted
          label={t("errors.changed_elsewhere")}
          lines={sentences}
        />
      )}
      {changes.status && !holdsNights(editing) && (
        <Banner tone="danger" message={t("desk.elsewhere.cancelled")} />
      )}
      {locked.map(({ part, mine }) => (
        <Banner
          key={part}
          tone="danger"
          message={t("desk.elsewhere.locked", {
            part: partLabel(part, words),
            value: partText(part, mine, words),
          })}
        />
      ))}
      {clashes.map(({ part, sides }) => (
        <ClashChoice
          key={part}
          form={form}
          part={part}
          label={partLabel(part, words)}
          sides={Object.keys(sides)}
          textOf={(side) =>
            part === "place" && side === "theirs"
              ? legsLabel(editing, words)
              : partText(part, sides[side], words)
          }
          hasSide={(values, side) => hasPart(values, part, sides[side])}
          onPick={(side) => takeValues(sides[side])}
        />
      ))}
    </ElsewhereCard>
  );
}
