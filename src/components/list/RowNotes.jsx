import { isOverdue } from "../../../rules/balance.js";
import { flagsOf } from "../../lib/stay/stayWords";
import styles from "../../styles/list/RowNotes.styles";
import Pill from "../Pill";
import Row from "../Row";
import Text from "../Text";
import FlagPills from "../stay/FlagPills";

/** The line that a row gains only when something needs saying. */
export default function RowNotes({ stay, memo, words: { t, format, today } }) {
  const isLate = isOverdue(stay, today);
  const { releasedFrom } = stay;
  if (!isLate && !releasedFrom && !memo && flagsOf(stay).length === 0)
    return null;
  return (
    <Row wrap gap="xs" style={styles.notes}>
      {isLate && (
        <Pill
          soft
          small
          tone="danger"
          icon="cash-clock"
          label={t("desk.row.overdue", { date: format.shortDay(stay.payBy) })}
        />
      )}
      <FlagPills small stay={stay} />
      {Boolean(releasedFrom) && (
        <Text variant="label" muted>
          {t("desk.release.from", { date: format.shortDay(releasedFrom) })}
        </Text>
      )}
      {Boolean(memo) && (
        <Text variant="caption" tone="info" numberOfLines={2}>
          {t("desk.row.memo", { text: memo })}
        </Text>
      )}
    </Row>
  );
}
