import { createNativeStackNavigator } from "@react-navigation/native-stack";
import Layer, { LAYER_OPTIONS } from "./Layer";
import { IsMenuScreen } from "./navigator";
import ScreenGate from "./ScreenGate";

const { Navigator, Screen } = createNativeStackNavigator();

export default function Stack({ screens }) {
  return (
    <Navigator
      screenOptions={{ headerShown: false, ...LAYER_OPTIONS }}
      screenLayout={({ route, children }) => (
        <IsMenuScreen value={Boolean(screens[route.name].icon)}>
          <Layer>
            <ScreenGate
              name={route.name}
              ownerOnly={screens[route.name].ownerOnly}
            >
              {children}
            </ScreenGate>
          </Layer>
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
