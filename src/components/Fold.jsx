import { useState } from "react";
import styles from "../styles/Fold.styles";
import Icon from "./Icon";
import Text from "./Text";
import Touchable from "./Touchable";

/** A row that unfolds its children. They are not mounted before that. */
export default function Fold({
  title,
  variant = "label",
  startsOpen = false,
  children,
}) {
  const [chosen, setOpen] = useState();
  const isOpen = chosen ?? startsOpen;
  return (
    <>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
        style={styles.row}
      >
        <Text variant={variant} style={styles.title}>
          {title}
        </Text>
        <Icon name={isOpen ? "chevron-up" : "chevron-down"} />
      </Touchable>
      {isOpen && children}
    </>
  );
}
