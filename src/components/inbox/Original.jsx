import { useTranslation } from "react-i18next";
import Fold from "../Fold";
import RawText from "./RawText";
import ReportBox from "./ReportBox";

const CALENDAR_TEXT = /^(BEGIN:V|UID[:;]|DTSTART[:;])/m;

/** What an unread item arrived as. */
export default function Original({ item, tall }) {
  const { t } = useTranslation();
  if (!item.text) return <ReportBox report={item.report} />;
  const raw = <RawText text={item.text} tall={tall} />;
  // A calendar's own text means little to a person.
  return CALENDAR_TEXT.test(item.text) ? (
    <Fold title={t("inbox.unreadable.calendarText")}>{raw}</Fold>
  ) : (
    raw
  );
}
