import styles from "../../styles/channels/Fact.styles";
import { colors, tones } from "../../styles/theme";
import Icon from "../Icon";
import Row from "../Row";
import Text from "../Text";

/** One line about a channel, behind an icon. */
export default function Fact({ icon, tone, children }) {
  return (
    <Row top>
      <Icon name={icon} size={18} color={tones[tone]?.solid ?? colors.muted} />
      <Text variant="caption" tone={tone} style={styles.words}>
        {children}
      </Text>
    </Row>
  );
}
