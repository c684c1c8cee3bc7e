import { useTranslation } from "react-i18next";
import ActionButton from "../ActionButton";

/** Replaces a secret address. `means` says what stops working. */
export default function RenewButton({ name, means, onRenew }) {
  const { t } = useTranslation();
  const label = t("channels.renew.label");
  return (
    <ActionButton
      kind="quiet"
      label={label}
      accessibilityLabel={`${label}: ${name}`}
      question={{ title: t("channels.renew.ask"), message: means }}
      act={onRenew}
      success={t("channels.renew.done")}
    />
  );
}
