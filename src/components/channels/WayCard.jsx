import { colors } from "../../styles/theme";
import Card from "../Card";
import Icon from "../Icon";

export default function WayCard(card) {
  return (
    <Card
      {...card}
      right={<Icon name="chevron-right" color={colors.muted} />}
    />
  );
}
