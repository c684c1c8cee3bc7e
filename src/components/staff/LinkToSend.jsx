import { useTranslation } from "react-i18next";
import Banner from "../Banner";
import CopyLink from "../CopyLink";

/** The server keeps only the link's hash, so this is the one time that it shows. */
export default function LinkToSend({ label, help, link, mailed }) {
  const { t } = useTranslation();
  return (
    <>
      <Banner
        tone="success"
        title={t("account.staff.linkTitle")}
        message={mailed ? `${help} ${t("account.staff.mailed")}` : help}
      />
      <CopyLink label={label} value={link} />
    </>
  );
}
