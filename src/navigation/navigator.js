import {
  CommonActions,
  createNavigationContainerRef,
} from "@react-navigation/native";
import { createContext } from "react";

export const HOME = "Reservations";

export const IsMenuScreen = createContext(false);

/** For code outside any screen, such as a tapped notification. */
export const navigator = createNavigationContainerRef();

/** The stack's action that leaves only home beneath a menu screen. */
export const openFromMenu = (name) => (stack) =>
  CommonActions.reset({
    ...stack,
    index: name === HOME ? 0 : 1,
    routes:
      name === HOME
        ? [stack.routes[0]]
        : [
            stack.routes[0],
            stack.routes.find((it) => it.name === name) ?? { name },
          ],
  });
