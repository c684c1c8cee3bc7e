import { useTranslation } from "react-i18next";
import { useAction } from "../../lib/action";
import { confirm } from "../../lib/feedback";
import Button from "../Button";

/** Replaces a secret address. `means` says what stops working. */
export default function RenewButton({ name, means, onRenew }) {
  const { t } = useTranslation();
  const renew = useAction(onRenew, { success: t("channels.renew.done") });
  const label = t("channels.renew.label");

  async function ask() {
    const question = {
      title: t("channels.renew.ask"),
      message: means,
      confirmLabel: label,
      danger: true,
    };
    if (await confirm(question)) renew.run();
  }

  return (
    <Button
      kind="quiet"
      label={label}
      accessibilityLabel={`${label}: ${name}`}
      needsServer
      loading={renew.busy}
      onPress={ask}
    />
  );
}
