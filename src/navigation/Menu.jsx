import { useDrawerStatus } from "@react-navigation/drawer";
import { memo, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Text from "../components/Text";
import { useInboxCount } from "../lib/api/inboxCount";
import { useIsPainted, useIsWide } from "../lib/layout";
import { useSession } from "../lib/account/session";
import styles from "../styles/navigation/Menu.styles";
import MenuRow from "./MenuRow";
import { HOME, navigator, openFromMenu } from "./navigator";
import { PATHS } from "./paths";
import { SCREENS } from "./screens";

const section = (name) => PATHS[name].split("/")[0];

const Rows = memo(function Rows({ navigation, current }) {
  const { t } = useTranslation();
  const session = useSession();
  const inboxCount = useInboxCount();
  const { top, bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  const isOpen = useDrawerStatus() === "open";
  const isPainted = useIsPainted();
  const open = useCallback(
    (name) => {
      navigation.closeDrawer();
      navigator.dispatch(openFromMenu(name));
    },
    [navigation],
  );
  if (!session || !(isWide || isPainted)) return null;

  const entries = Object.entries(SCREENS).filter(
    ([, { icon, ownerOnly }]) => icon && (session.isOwner || !ownerOnly),
  );

  return (
    <View
      role="navigation"
      // A closed drawer is only moved aside, where the Tab key would still reach it.
      inert={!isWide && !isOpen}
      aria-hidden={!isWide && !isOpen}
      style={[styles.menu, { paddingTop: top, paddingBottom: bottom }]}
    >
      <View style={styles.header}>
        <Text variant="title" numberOfLines={2} style={styles.property}>
          {session.property.name}
        </Text>
        <Text variant="caption" numberOfLines={1} style={styles.account}>
          <Text variant="label" style={styles.role}>
            {t(`account.roles.${session.role}`)}
          </Text>
          {` · ${session.email}`}
        </Text>
      </View>
      <ScrollView contentContainerStyle={styles.rows}>
        {entries.map(([name, { icon, startsGroup }]) => (
          <MenuRow
            key={name}
            {...{ name, icon, startsGroup }}
            count={name === "Inbox" ? inboxCount : 0}
            isCurrent={section(name) === current}
            onOpen={open}
          />
        ))}
      </ScrollView>
    </View>
  );
});

/** The drawer asks for this at each step of the stack, and most stay within one section. */
export default function Menu({ state, navigation }) {
  const screen = state.routes[0].state?.routes.at(-1).name ?? HOME;
  return <Rows navigation={navigation} current={section(screen)} />;
}
