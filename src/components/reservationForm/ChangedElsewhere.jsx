import { View } from "react-native";
import { holdsNights } from "../../../rules/availability.js";
import { changeSentences } from "../../lib/desk/history";
import { partLabel, partText } from "../../lib/desk/partWords";
import { useShownError } from "../../lib/shownErrors";
import styles from "../../styles/reservationForm/ChangedElsewhere.styles";
import Banner from "../Banner";
import Bullets from "../Bullets";
import Card from "../Card";
import Text from "../Text";
import ClashChoice from "./ClashChoice";

/** What `mergeEdit` found: each change made elsewhere, and a choice wherever it meets the operator's own. */
export default function ChangedElsewhere({
  form,
  elsewhere: { changes, clashes, locked },
  editing,
  takeValues,
  words,
}) {
  const { t } = words;
  const isNews = form.failure?.code === "changed_elsewhere";
  const heading = useShownError(form, isNews);
  const sentences = changeSentences(changes, words);

  return (
    <Card tone="warning" style={styles.card}>
      <View ref={heading} role="alert" style={styles.lines}>
        <Text variant="heading" tone="warning">
          {t("errors.changed_elsewhere")}
        </Text>
        <Text>
          {clashes.length > 0
            ? t("desk.elsewhere.pick", { count: clashes.length })
            : t("desk.elsewhere.bothKept")}
        </Text>
      </View>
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
      {clashes.map((clash) => (
        <ClashChoice
          key={clash.part}
          {...{ form, clash, editing, words }}
          onPick={takeValues}
        />
      ))}
    </Card>
  );
}
