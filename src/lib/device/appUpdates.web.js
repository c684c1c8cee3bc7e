import { toast } from "../feedback";
import { i18n } from "../i18n";
import { onOnlineChange } from "../offline/online";
import { reloadApp } from "./page";

// Browsers have service workers only on HTTPS and localhost.
const workers = __DEV__ ? undefined : navigator.serviceWorker;

/** Installs the worker that opens the app offline. It fetches every part of the build. */
export const storeApp = () =>
  void workers?.register("/app/worker.js").catch(() => {});

/** Offers each new build once it is stored. */
export async function keepAppCurrent() {
  if (!workers) return;

  let isInstalled = Boolean(workers.controller);
  workers.addEventListener("controllerchange", () => {
    if (isInstalled) {
      toast(i18n.t("common.newVersion"), {
        tone: "info",
        action: { label: i18n.t("common.reload"), onPress: reloadApp },
      });
    }
    isInstalled = true;
  });

  const registration = await workers.ready;
  // An upgrade restarts the server, so coming back online is when to look.
  onOnlineChange((online) => online && registration.update().catch(() => {}));
}
