import { View } from "react-native";
import styles from "../../styles/sales/FigureTable.styles";
import Row from "../Row";
import Text from "../Text";

/** A column is `{ title, flex, text(row) }`. The first names the row, and the rest are figures. */
export default function FigureTable({ label, columns, rows }) {
  const cells = (textOf, props) =>
    columns.map((column, at) => (
      <Text
        key={column.title}
        {...props(at)}
        style={[{ flex: column.flex }, at > 0 && styles.figure]}
      >
        {textOf(column)}
      </Text>
    ));
  return (
    <View role="table" aria-label={label}>
      <Row role="row" gap="xs" style={styles.head}>
        {cells(
          (column) => column.title,
          () => ({ role: "columnheader", variant: "caption" }),
        )}
      </Row>
      {rows.map((row, index) => (
        <Row key={index} role="row" gap="xs" style={styles.row}>
          {cells(
            (column) => column.text(row),
            (at) =>
              at ? { role: "cell" } : { role: "rowheader", variant: "label" },
          )}
        </Row>
      ))}
    </View>
  );
}
