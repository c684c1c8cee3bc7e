import { useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { NOTICE_KINDS } from "../../../rules/notices.js";
import { PREFERENCES_KEY, saveNoticePreferences } from "../../lib/api/notices";
import { toastError } from "../../lib/feedback";
import { useOnline } from "../../lib/offline/online";
import SwitchField from "../fields/SwitchField";

export default function AlertToggles({ chosen, isOwner, canMail }) {
  const { t } = useTranslation(undefined, { keyPrefix: "alerts" });
  const queryClient = useQueryClient();
  const online = useOnline();
  // A switch moves at once, and moves back if the save fails.
  const [saving, setSaving] = useState({});

  async function save(toggle, isOn) {
    if (toggle in saving) return;
    setSaving((others) => ({ ...others, [toggle]: isOn }));
    try {
      await saveNoticePreferences({ [toggle]: isOn });
      queryClient.setQueryData(PREFERENCES_KEY, (before) => ({
        ...before,
        [toggle]: isOn,
      }));
      queryClient.invalidateQueries({ queryKey: ["notices", "list"] });
    } catch (error) {
      toastError(error);
    }
    setSaving(({ [toggle]: done, ...others }) => others);
  }

  const row = (toggle, props) => (
    <SwitchField
      key={toggle}
      label={t(`toggles.${toggle}`)}
      value={saving[toggle] ?? chosen[toggle]}
      disabled={!online}
      onChange={(isOn) => save(toggle, isOn)}
      {...props}
    />
  );
  return (
    <View>
      {NOTICE_KINDS.map((kind) => row(kind))}
      {isOwner && row("mail", !canMail && { value: false, disabled: true })}
    </View>
  );
}
