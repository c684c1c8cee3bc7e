import { createDrawerNavigator } from "@react-navigation/drawer";
import { useAlerts } from "../lib/alerts/useAlerts";
import { useSessionRefresh } from "../lib/api/account";
import { useConnectionWatch } from "../lib/offline/connection";
import { useIsWide } from "../lib/layout";
import { useLiveUpdates } from "../lib/live/liveUpdates";
import styles from "../styles/navigation/Menu.styles";
import { colors } from "../styles/theme";
import Menu from "./Menu";
import { SCREENS } from "./screens";
import Stack from "./Stack";

const Drawer = createDrawerNavigator();

const DeskStack = () => <Stack screens={SCREENS} />;

/** The signed-in app: one stack of screens inside the drawer. */
export default function Desk({ session }) {
  const isWide = useIsWide();
  useConnectionWatch(session.server);
  useLiveUpdates(session);
  useSessionRefresh();
  useAlerts(session);

  return (
    <Drawer.Navigator
      drawerContent={(props) => <Menu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: isWide ? "permanent" : "front",
        drawerStyle: styles.drawer,
        overlayColor: colors.backdrop,
        // The screen's edge belongs to the back gesture.
        swipeEnabled: false,
      }}
    >
      <Drawer.Screen name="Desk" component={DeskStack} />
    </Drawer.Navigator>
  );
}
