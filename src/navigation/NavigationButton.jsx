import {
  DrawerActions,
  useNavigation,
  useNavigationState,
  useRoute,
} from "@react-navigation/native";
import { memo, use } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import IconButton from "../components/IconButton";
import { useInboxCount } from "../lib/api/inboxCount";
import { useIsWide } from "../lib/layout";
import styles from "../styles/navigation/NavigationButton.styles";
import { IsMenuScreen } from "./navigator";

function MenuButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useInboxCount();
  return (
    <View style={styles.button}>
      <IconButton
        onDark
        icon="menu"
        label={t(count > 0 ? "menu.openWaiting" : "menu.open", { count })}
        onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
      />
      {count > 0 && <View style={styles.dot} />}
    </View>
  );
}

/** The header's first button: the menu on a menu screen, else the way back. */
function NavigationButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const depth = useNavigationState(({ routes }) =>
    routes.findIndex((it) => it.key === key),
  );
  const isInMenu = use(IsMenuScreen);
  const isWide = useIsWide();

  if (depth <= (isInMenu ? 1 : 0)) return !isWide && <MenuButton />;
  return (
    <IconButton
      onDark
      icon="arrow-left"
      label={t("common.back")}
      onPress={() => navigation.goBack()}
      style={styles.button}
    />
  );
}

export default memo(NavigationButton);
