import { useTranslation } from "react-i18next";
import { CAN_CHOOSE_SERVER } from "../../lib/device/server";
import Card from "../Card";
import CopyLink from "../CopyLink";
import Text from "../Text";

const LOOPBACK = /\/\/(localhost|127\.[\d.]+|\[::1\])(:|$)/;

export default function ServerCard({ server }) {
  const { t } = useTranslation(undefined, { keyPrefix: "account" });
  const desktopHelp = LOOPBACK.test(server) ? "serverIsLocal" : "serverHelp";
  return (
    <Card>
      <CopyLink label={t("server")} value={server} />
      <Text variant="caption">
        {t(CAN_CHOOSE_SERVER ? "serverChange" : desktopHelp)}
      </Text>
    </Card>
  );
}
