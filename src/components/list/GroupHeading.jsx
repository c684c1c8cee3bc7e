import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { isDate } from "../../../rules/dates.js";
import { useFormat } from "../../lib/format";
import { useToday } from "../../lib/propertyTime";
import styles from "../../styles/list/GroupHeading.styles";
import columns from "../../styles/list/LedgerLine.styles";
import Row from "../Row";
import Text from "../Text";

const NAMED_COLUMNS = ["dates", "size", "channel", "amount", "balance"];

/** The top of a group's card. With `namesColumns` it is the ledger's header too. */
function GroupHeading({ heading, namesColumns }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const title = isDate(heading)
    ? t(`desk.group.${heading === today ? "today" : "day"}`, {
        date: format.day(heading),
      })
    : t(`desk.group.${heading}`);
  const column = (name) => (
    <Text
      key={name}
      aria-hidden
      variant="caption"
      style={[styles.column, columns[name]]}
    >
      {t(`desk.column.${name}`)}
    </Text>
  );

  return (
    <Row style={styles.heading}>
      <View style={columns.who}>
        <Text variant="label" role="heading" style={styles.title}>
          {title}
        </Text>
        {namesColumns && column("room")}
      </View>
      {namesColumns && (
        <>
          {NAMED_COLUMNS.map(column)}
          <View style={columns.status} />
          <View style={columns.actions} />
        </>
      )}
    </Row>
  );
}

export default memo(GroupHeading);
