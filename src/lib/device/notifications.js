// Local notifications only: the app never asks for a push token.
import { isRunningInExpoGo } from "expo";
import { Platform } from "react-native";
import { i18n } from "../i18n";

const CHANNEL = "alerts";

let loaded;

/** The module, or null in Expo Go on Android, where importing it throws. */
function notifications() {
  if (Platform.OS === "android" && isRunningInExpoGo()) return null;
  if (!loaded) {
    loaded = require("expo-notifications");
    loaded.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
  }
  return loaded;
}

// Android asks for permission only once the app has a channel.
async function ensureChannel() {
  if (Platform.OS !== "android") return;
  await notifications().setNotificationChannelAsync(CHANNEL, {
    name: i18n.t("screens.Alerts"),
    importance: notifications().AndroidImportance.HIGH,
  });
}

export async function notificationPermission() {
  if (!notifications()) return "unsupported";
  const { granted, status, canAskAgain } =
    await notifications().getPermissionsAsync();
  if (granted) return "granted";
  return status === "undetermined" || canAskAgain ? "ask" : "denied";
}

export async function askForNotifications() {
  await ensureChannel();
  await notifications().requestPermissionsAsync();
}

/** Resolves to false without permission. `path` is what a tap opens. */
export async function showNotification({ id, title, body, path }) {
  if ((await notificationPermission()) !== "granted") return false;
  await ensureChannel();
  await notifications().scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { path } },
    trigger: Platform.OS === "android" ? { channelId: CHANNEL } : null,
  });
  return true;
}

/** Also reports the tap that started the app. Returns the way to stop. */
export function onNotificationOpened(listener) {
  if (!notifications()) return undefined;
  const open = (response) => {
    if (!response) return;
    notifications().clearLastNotificationResponse();
    listener(response.notification.request.content.data.path);
  };
  open(notifications().getLastNotificationResponse());
  const taps = notifications().addNotificationResponseReceivedListener(open);
  return () => taps.remove();
}
