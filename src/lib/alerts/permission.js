import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { canCheckInBackground } from "../device/backgroundCheck";
import {
  askForNotifications,
  notificationPermission,
} from "../device/notifications";

const readAccess = async () => ({
  permission: await notificationPermission(),
  checksInBackground: await canCheckInBackground(),
});

/** `permission` is "granted", "denied", "ask" or "unsupported", and undefined until it is read. */
export function useAlertAccess() {
  const [access, setAccess] = useState({});
  useEffect(() => {
    // It is changed in the system's settings, so it is read again on coming back.
    const read = () => readAccess().then(setAccess);
    read();
    const waking = AppState.addEventListener("change", read);
    return () => waking.remove();
  }, []);

  async function ask() {
    await askForNotifications();
    setAccess(await readAccess());
  }
  return { ...access, ask };
}
