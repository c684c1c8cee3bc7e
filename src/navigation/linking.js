import { getStateFromPath } from "@react-navigation/native";
import { HOME } from "./navigator";
import { SCREENS } from "./screens";

const paths = Object.entries(SCREENS).map(([name, { path }]) => [name, path]);

const DESK = {
  path: "app",
  screens: {
    Desk: { initialRouteName: HOME, screens: Object.fromEntries(paths) },
  },
};

const CONFIGS = {
  signedOut: { path: "app", screens: { SignIn: "sign-in", SignUp: "sign-up" } },
  setup: { path: "app", screens: { Setup: "setup" } },
  desk: DESK,
};

// A link opened while signed out is followed after signing in.
let wantedPath = null;

export function openNext(path) {
  wantedPath = path;
}

/** "guesthouse://inbox" and "https://host/app/inbox" name the same screen. */
const underApp = (path) => `/app/${path.replace(/^\/?(app(\/|$))?/, "")}`;

export const wantedState = (stage) =>
  stage === "desk" && wantedPath
    ? getStateFromPath(underApp(wantedPath), DESK)
    : undefined;

export const linkingFor = (stage) => ({
  prefixes: ["guesthouse://"],
  config: CONFIGS[stage],
  getStateFromPath(link, config) {
    const path = underApp(link);
    if (stage !== "desk" && getStateFromPath(path, DESK)) openNext(path);
    return getStateFromPath(path, config);
  },
});
