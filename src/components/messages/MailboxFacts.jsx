import { useTranslation } from "react-i18next";
import Fact from "../channels/Fact";

/** Which folders are watched, and whose word on a sender is taken. */
export default function MailboxFacts({ folders = [], serverName }) {
  const { t } = useTranslation();
  if (folders.length === 0) return null;
  const names = folders
    .map((path) => (path === "INBOX" ? t("channels.mailbox.inbox") : path))
    .join(", ");
  return (
    <>
      <Fact icon="folder-outline">
        {t("channels.mailbox.watching", { names })}
      </Fact>
      {serverName ? (
        <Fact icon="shield-check-outline">
          {t("channels.mailbox.checkedBy", { serverName })}
        </Fact>
      ) : (
        <Fact icon="shield-outline">{t("channels.mailbox.notChecked")}</Fact>
      )}
    </>
  );
}
