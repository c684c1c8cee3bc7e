import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { warnBeforeUnload } from "./device/page";
import { confirm } from "./feedback";
import { i18n } from "./i18n";

export const confirmDiscard = () =>
  confirm({
    title: i18n.t("form.discardTitle"),
    message: i18n.t("form.discardMessage"),
    confirmLabel: i18n.t("form.discard"),
    cancelLabel: i18n.t("form.keepEditing"),
    danger: true,
  });

/** Asks before the back button, the menu or a closed tab loses what was typed. */
export function useLeaveGuard(hasUnsaved) {
  const navigation = useNavigation();
  usePreventRemove(hasUnsaved, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
  useEffect(() => (hasUnsaved ? warnBeforeUnload() : undefined), [hasUnsaved]);
}
