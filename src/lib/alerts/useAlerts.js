import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { openPath } from "../../navigation/linking";
import { startBackgroundCheck } from "../device/backgroundCheck";
import { onNotificationOpened } from "../device/notifications";
import { toast } from "../feedback";
import { i18n } from "../i18n";
import { raiseFreshAlerts } from "./fresh";

async function tellOfFresh(session) {
  const fresh = await raiseFreshAlerts(session);
  // An overbooking has a bar that stays, in place of a toast.
  const overbooking = fresh.findLast(({ kind }) => kind === "overbooked");
  if (overbooking)
    AccessibilityInfo.announceForAccessibility(overbooking.title);
  const alerts = fresh.filter(({ kind }) => kind !== "overbooked");
  if (alerts.length > 0) {
    const { kind, title, facts, tone, path } = alerts.at(-1);
    const target = alerts.length === 1 && path ? path : "alerts";
    // A close-by-hand notice names one range of perhaps several, so its dates are left out.
    toast(
      [title, kind !== "close_by_hand" && facts].filter(Boolean).join("\n"),
      {
        tone,
        canWait: true,
        action: {
          label: i18n.t("alerts.open"),
          onPress: () => openPath(target),
        },
      },
    );
  }
  return null;
}

/** Tells of each new notice while the app is open, and opens the one that is tapped. */
export function useAlerts(session) {
  useQuery({
    queryKey: ["notices", "fresh"],
    queryFn: () => tellOfFresh(session),
    refetchOnMount: "always",
  });
  useEffect(() => {
    // If the phone refuses, Settings shows it.
    startBackgroundCheck().catch(() => {});
    return onNotificationOpened(openPath);
  }, []);
}
