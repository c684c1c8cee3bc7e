import { useTranslation } from "react-i18next";
import Banner from "../Banner";
import CopyLink from "../CopyLink";

/** The server keeps only the link's hash, so this is the one time that it shows. */
export default function InviteLink({ invitation: { email, link, mailed } }) {
  const { t } = useTranslation();
  const help = [
    t("account.staff.linkHelp", { email }),
    mailed && t("account.staff.mailed"),
  ];
  return (
    <>
      <Banner
        tone="success"
        title={t("account.staff.linkTitle")}
        message={help.filter(Boolean).join(" ")}
      />
      <CopyLink label={t("account.staff.link")} value={link} />
    </>
  );
}
