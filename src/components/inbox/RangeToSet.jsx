import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { nightsBetween } from "../../../rules/dates.js";
import { useFormat } from "../../lib/format";
import styles from "../../styles/inbox/RangeToSet.styles";
import ActionButton from "../ActionButton";
import Row from "../Row";
import Text from "../Text";

const TONES = { close: "danger", reopen: "success", count: "info" };

function noteKeyOf({ isRecheck, isClosedByHand }) {
  if (isRecheck) return "recheck";
  return isClosedByHand ? "closedByHand" : null;
}

export default function RangeToSet({ range, doneLabel, isTicked, onDone }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { from, to, roomName, listing, units, available, change } = range;
  const count = nightsBetween(from, to);
  const dates = format.firstToLast(from, to);
  const kind = units > 1 && available > 0 ? "count" : change;
  const room = listing ? `${roomName} · ${listing}` : roomName;
  const task = t(`inbox.byHand.tasks.${kind}`, { room, available });
  const noteKey = noteKeyOf(range);
  return (
    <Row role="listitem" style={styles.range}>
      <View style={styles.words}>
        <Text
          variant="heading"
          muted={isTicked}
          style={isTicked && styles.done}
        >
          {dates}
        </Text>
        <Text variant="caption">
          <Text variant="label" tone={isTicked ? "neutral" : TONES[kind]}>
            {task}
          </Text>
          {`\u00a0· ${format.nights(count).replace(" ", "\u00a0")}`}
        </Text>
        {noteKey && (
          <Text variant="caption">{t(`inbox.byHand.${noteKey}`)}</Text>
        )}
      </View>
      <ActionButton
        kind="secondary"
        label={doneLabel}
        accessibilityLabel={`${doneLabel}: ${task}, ${dates}`}
        disabled={isTicked}
        act={onDone}
      />
    </Row>
  );
}
