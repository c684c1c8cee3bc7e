// The service worker shows them, as Chrome on Android requires, and hears the click.
export async function notificationPermission() {
  if (!window.Notification || !navigator.serviceWorker) return "unsupported";
  const { permission } = Notification;
  return permission === "default" ? "ask" : permission;
}

export const askForNotifications = () => Notification.requestPermission();

export async function showNotification({ id, title, body, path, stays }) {
  if ((await notificationPermission()) !== "granted") return false;
  const worker = await navigator.serviceWorker.getRegistration("/app/");
  if (!worker?.active) return false;
  // The tag makes one notification of those that several tabs raise.
  await worker.showNotification(title, {
    body,
    tag: id,
    requireInteraction: Boolean(stays),
    icon: "/app/icons/192.png",
    data: { path },
  });
  return true;
}

export function onNotificationOpened(listener) {
  const open = ({ data }) => listener(data.path);
  navigator.serviceWorker?.addEventListener("message", open);
  return () => navigator.serviceWorker?.removeEventListener("message", open);
}
