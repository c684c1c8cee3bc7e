import { useTranslation } from "react-i18next";
import { CAN_CHOOSE_SERVER } from "../../lib/device/server";
import TextField from "../fields/TextField";

/** Only a phone asks: the desktop talks to the server that it was loaded from. */
export default function ServerField({ form }) {
  const { t } = useTranslation();
  if (!CAN_CHOOSE_SERVER) return null;
  return (
    <TextField
      form={form}
      name="server"
      kind="url"
      label={t("account.server")}
      hint={t("account.serverHint")}
      placeholder="https://"
    />
  );
}
