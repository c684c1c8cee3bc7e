import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../components/Button";
import Card from "../components/Card";
import ChoiceField from "../components/fields/ChoiceField";
import Page from "../components/Page";
import Row from "../components/Row";
import Screen from "../components/Screen";
import AlertSettings from "../components/settings/AlertSettings";
import PasswordDialog from "../components/settings/PasswordDialog";
import PropertyDialog from "../components/settings/PropertyDialog";
import ServerCard from "../components/settings/ServerCard";
import { useAction } from "../lib/action";
import { signOut } from "../lib/api/account";
import { toastError } from "../lib/feedback";
import { chooseLanguage, LANGUAGES } from "../lib/i18n";
import { beforeSignOut } from "../lib/offline/beforeSignOut";
import { useSession } from "../lib/account/session";

export default function Settings() {
  const { t, i18n } = useTranslation();
  const { property, email, role, isOwner, server } = useSession();
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);
  const leave = useAction(async () => (await beforeSignOut()) && signOut());

  return (
    <Screen title={t("screens.Settings")}>
      <Page>
        <Card
          title={property.name}
          subtitle={`${t("account.property.times", { replace: property })}\n${property.currency} · ${property.timeZone}`}
          right={
            isOwner && (
              <Button
                kind="secondary"
                needsServer
                label={t("common.edit")}
                accessibilityLabel={t("account.property.edit")}
                onPress={() => setDialog("property")}
              />
            )
          }
        />
        <AlertSettings />
        <Card
          title={t("account.title")}
          subtitle={`${t(`account.roles.${role}`)} · ${email}`}
        >
          <ChoiceField
            label={t("account.language")}
            options={LANGUAGES}
            value={i18n.language}
            onChange={(language) => chooseLanguage(language).catch(toastError)}
          />
          <Row wrap>
            <Button
              kind="secondary"
              needsServer
              label={t("account.changePassword")}
              onPress={() => setDialog("password")}
            />
            <Button
              kind="secondary"
              icon="logout"
              label={t("account.signOut")}
              loading={leave.busy}
              onPress={leave.run}
            />
          </Row>
        </Card>
        <ServerCard server={server} />
      </Page>
      {dialog === "property" && <PropertyDialog onClose={close} />}
      {dialog === "password" && <PasswordDialog onClose={close} />}
    </Screen>
  );
}
