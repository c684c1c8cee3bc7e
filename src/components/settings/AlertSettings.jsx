import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useAction } from "../../lib/action";
import { useAlertAccess } from "../../lib/alerts/permission";
import { useChecklistChanges } from "../../lib/api/checklist";
import {
  sendTestMail,
  useCanMail,
  useNoticePreferences,
  useSending,
} from "../../lib/api/notices";
import { showNotification } from "../../lib/device/notifications";
import { toast } from "../../lib/feedback";
import { useSession } from "../../lib/account/session";
import PermissionHint from "../alerts/PermissionHint";
import Banner from "../Banner";
import Button from "../Button";
import Card from "../Card";
import QueryState from "../QueryState";
import Row from "../Row";
import Text from "../Text";
import AlertToggles from "./AlertToggles";
import SendingSwitch from "../messages/SendingSwitch";

export default function AlertSettings() {
  const { t } = useTranslation(undefined, { keyPrefix: "alerts" });
  const { isOwner, email } = useSession();
  const access = useAlertAccess();
  const preferences = useNoticePreferences();
  const canMail = useCanMail(isOwner) && isOwner;
  const lacksMailbox =
    useSending(isOwner).data?.status === "no_mailbox" && isOwner;
  const navigation = useNavigation();
  const isGranted = access.permission === "granted";
  const isMailed = canMail && preferences.data?.mail;
  const isKnown =
    access.permission &&
    preferences.data &&
    (!isOwner || canMail !== undefined);
  const isCutOff =
    isKnown && !isMailed && !(isGranted && access.checksInBackground);

  const { noteTestAlert } = useChecklistChanges();
  const testHere = useAction(async () => {
    const alert = {
      id: `test-${Date.now()}`,
      title: t("test.title"),
      body: t("test.body"),
      path: "settings",
    };
    if (!(await showNotification(alert)))
      return toast(t("test.notShown"), { tone: "danger" });
    toast(t("test.shown"));
    noteTestAlert();
  });
  const testMail = useAction(() => sendTestMail().then(noteTestAlert), {
    success: t("test.mailed", { email }),
  });

  return (
    <Card title={t("title")}>
      <PermissionHint access={access} />
      {isCutOff && (
        <Banner
          tone="warning"
          message={t(lacksMailbox ? "cutOffNoMail" : "cutOff")}
          action={
            lacksMailbox && {
              label: t("connectMailbox"),
              onPress: () => navigation.navigate("MessagesSetup"),
            }
          }
        />
      )}
      {isOwner && <SendingSwitch />}
      {isGranted && access.checksInBackground && (
        <Text variant="caption">{t("background")}</Text>
      )}
      <QueryState query={preferences}>
        {(chosen) => (
          <AlertToggles chosen={chosen} isOwner={isOwner} canMail={canMail} />
        )}
      </QueryState>
      <Row wrap>
        <Button
          kind="secondary"
          label={t("test.here")}
          onPress={testHere.run}
        />
        {canMail && (
          <Button
            kind="secondary"
            needsServer
            label={t("test.mail")}
            loading={testMail.busy}
            onPress={testMail.run}
          />
        )}
      </Row>
    </Card>
  );
}
