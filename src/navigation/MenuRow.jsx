import { useTranslation } from "react-i18next";
import Icon from "../components/Icon";
import Pill from "../components/Pill";
import Text from "../components/Text";
import Touchable from "../components/Touchable";
import styles from "../styles/navigation/MenuRow.styles";
import { colors } from "../styles/theme";

export default function MenuRow({ icon, title, count, isCurrent, onPress }) {
  const { t } = useTranslation();
  const color = isCurrent ? colors.navy : colors.onDark;
  return (
    <Touchable
      label={count > 0 ? t("menu.waiting", { name: title, count }) : title}
      selected={isCurrent}
      onPress={onPress}
      style={[styles.row, isCurrent && styles.current]}
    >
      <Icon name={icon} color={color} />
      <Text style={[styles.title, { color }]}>{title}</Text>
      {count > 0 && <Pill tone="danger" label={String(count)} />}
    </Touchable>
  );
}
