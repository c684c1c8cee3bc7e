import { useTranslation } from "react-i18next";
import { Linking, Platform } from "react-native";
import Banner from "../Banner";

/** Says why this device shows no notifications, and how to change that. */
export default function PermissionHint({ access: { permission, ask } }) {
  const { t } = useTranslation(undefined, { keyPrefix: "alerts.permission" });
  const device = Platform.OS === "web" ? "browser" : "phone";
  if (permission === "ask") {
    return (
      <Banner
        icon="bell-ring"
        message={t("ask")}
        action={{ label: t("allow"), onPress: ask }}
      />
    );
  }
  if (permission !== "denied" && permission !== "unsupported") return null;
  const canOpenSettings = permission === "denied" && device === "phone";
  return (
    <Banner
      tone="warning"
      icon="bell-off"
      message={t(`${permission}.${device}`)}
      action={
        canOpenSettings && {
          label: t("openSettings"),
          onPress: () => Linking.openSettings(),
        }
      }
    />
  );
}
