import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { IsMenuScreen } from "./navigator";
import ScreenGate from "./ScreenGate";

const { Navigator, Screen } = createNativeStackNavigator();

export default function Stack({ screens }) {
  return (
    <Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <IsMenuScreen value={Boolean(screens[route.name].icon)}>
          <ScreenGate
            name={route.name}
            ownerOnly={screens[route.name].ownerOnly}
          >
            {children}
          </ScreenGate>
        </IsMenuScreen>
      )}
    >
      {Object.entries(screens).map(
        ([name, { component, getComponent, icon }]) => (
          <Screen
            key={name}
            name={name}
            {...{ component, getComponent }}
            options={icon && { animation: "none" }}
          />
        ),
      )}
    </Navigator>
  );
}
