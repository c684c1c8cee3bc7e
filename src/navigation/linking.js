import { findFocusedRoute, getStateFromPath } from "@react-navigation/native";
import { toast } from "../lib/feedback";
import { i18n } from "../lib/i18n";
import { linkedServer } from "../lib/account/serverAddress";
import { getSession } from "../lib/account/session";
import { HOME, navigator } from "./navigator";
import { PATHS } from "./paths";

const DESK = {
  path: "app",
  screens: {
    Desk: { initialRouteName: HOME, screens: PATHS },
  },
};

const CONFIGS = {
  signedOut: {
    path: "app",
    screens: {
      SignIn: "sign-in",
      SignUp: "sign-up",
      ForgotPassword: "forgot-password",
      NewPassword: "new-password",
    },
  },
  setup: { path: "app", screens: { Setup: "setup" } },
  desk: DESK,
};

// A link opened while signed out is followed after signing in.
let wantedPath = null;
// The address still has a link's token just after it has signed someone in.
const usedTokens = new Set();
// A notification that starts the app is tapped before there is a screen.
let openWhenReady = null;

export function openNext(path) {
  wantedPath = path;
}

/** "guesthouse://inbox" and "https://host/app/inbox" name the same screen. */
const underApp = (path) => `/app/${path.replace(/^\/?(app(\/|$))?/, "")}`;

export const wantedState = (stage) =>
  stage === "desk" && wantedPath
    ? getStateFromPath(underApp(wantedPath), DESK)
    : undefined;

/** An invitation, or a link to another server, does nothing while someone is signed in. */
function explainUnusedLink(params) {
  if (!params || usedTokens.has(params.token)) return;
  const linked = linkedServer(params);
  const { email, server } = getSession();
  const say = (key) =>
    toast(i18n.t(key, { email, server, linked }), { tone: "info" });
  if (params?.token) say("account.alreadySignedIn");
  else if (linked && linked !== server) say("account.linkForOtherServer");
}

export const linkingFor = (stage) => ({
  prefixes: ["guesthouse://"],
  config: CONFIGS[stage],
  getStateFromPath(link, config) {
    const path = underApp(link);
    if (stage !== "desk" && getStateFromPath(path, DESK)) openNext(path);
    const params = getStateFromPath(path, CONFIGS.signedOut)?.routes[0].params;
    if (stage === "signedOut" && params?.token) usedTokens.add(params.token);
    // Links are read during a render, where no toast may be opened.
    if (stage === "desk") setTimeout(() => explainUnusedLink(params));
    return getStateFromPath(path, config);
  },
});

/** Opens a path under /app/ on top of the screen that is showing. */
export function openPath(path) {
  const state = getStateFromPath(underApp(path), DESK);
  if (!state) return;
  const { name, params } = findFocusedRoute(state);
  if (navigator.isReady())
    navigator.navigate(name, params, { pop: name === HOME });
  else openWhenReady = () => openPath(path);
}

export function onDeskReady() {
  wantedPath = null;
  openWhenReady?.();
  openWhenReady = null;
}
