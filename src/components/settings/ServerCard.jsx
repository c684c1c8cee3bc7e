import { lazy, Suspense, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CAN_CHOOSE_SERVER } from "../../lib/device/server";
import { signInLink } from "../../lib/account/serverAddress";
import styles from "../../styles/settings/ServerCard.styles";
import Banner from "../Banner";
import Card from "../Card";
import CopyLink from "../CopyLink";
import CrashBoundary from "../CrashBoundary";
import ChoiceField from "../fields/ChoiceField";
import Text from "../Text";
import { loadQrCode } from "./loadQrCode";

const QrCode = lazy(loadQrCode);

const LOOPBACK = /\/\/(localhost|127\.[\d.]+|\[::1\])(:|$)/;

export default function ServerCard({ server }) {
  const { t } = useTranslation(undefined, { keyPrefix: "account" });
  const [opens, setOpens] = useState("app");
  const links = { app: signInLink(server), browser: `${server}/app/` };
  return (
    <Card title={t("phone.title")}>
      {LOOPBACK.test(server) && (
        <Banner tone="warning" message={t("serverIsLocal")} />
      )}
      <View style={styles.columns}>
        <View style={styles.words}>
          <ChoiceField
            label={t("phone.opens")}
            hint={t(`phone.${opens}Help`)}
            options={Object.keys(links).map((value) => ({
              value,
              label: t(`phone.${value}`),
            }))}
            value={opens}
            onChange={setOpens}
          />
        </View>
        {/* Offline, the code may not load. The address below does the same job. */}
        <CrashBoundary fallback={null}>
          <View role="img" aria-label={t("phone.code")} style={styles.code}>
            <Suspense>
              <QrCode text={links[opens]} />
            </Suspense>
          </View>
        </CrashBoundary>
      </View>
      <CopyLink label={t("server")} value={server} />
      {CAN_CHOOSE_SERVER && <Text variant="caption">{t("serverChange")}</Text>}
    </Card>
  );
}
