import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Icon from "../components/Icon";
import Pill from "../components/Pill";
import Text from "../components/Text";
import Touchable from "../components/Touchable";
import styles from "../styles/navigation/MenuRow.styles";
import { colors } from "../styles/theme";

function MenuRow({ name, icon, startsGroup, count, isCurrent, onOpen }) {
  const { t } = useTranslation();
  const title = t(`screens.${name}`);
  const color = isCurrent ? colors.navy : colors.onDark;
  return (
    <View style={startsGroup && styles.group}>
      <Touchable
        label={count > 0 ? t("menu.waiting", { name: title, count }) : title}
        selected={isCurrent}
        onPress={() => onOpen(name)}
        style={[styles.row, isCurrent && styles.current]}
      >
        <Icon name={icon} color={color} />
        <Text style={[styles.title, { color }]}>{title}</Text>
        {count > 0 && <Pill tone="danger" label={String(count)} />}
      </Touchable>
    </View>
  );
}

export default memo(MenuRow);
