import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { colors } from "../styles/theme";
import { linkingFor, onDeskReady, wantedState } from "./linking";
import { navigator } from "./navigator";

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page },
};

/** Signed out, setting up and at the desk each have their own links and history. */
export default function Stage({ name, children }) {
  const { t } = useTranslation();
  const [linking] = useState(() => linkingFor(name));
  const [initialState] = useState(() => wantedState(name));
  const formatter = (options, route) =>
    [route && t(`screens.${route.name}`, ""), t("common.appName")]
      .filter(Boolean)
      .join(" · ");
  return (
    <NavigationContainer
      ref={navigator}
      {...{ theme, linking, initialState }}
      documentTitle={{ formatter }}
      onReady={() => name === "desk" && onDeskReady()}
    >
      {children}
    </NavigationContainer>
  );
}
