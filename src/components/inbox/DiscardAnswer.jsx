import { useTranslation } from "react-i18next";
import Answer from "./Answer";

/** Throws away what may be a booking, so it asks first. */
export default function DiscardAnswer({ item }) {
  const { t } = useTranslation();
  return (
    <Answer
      item={item}
      action="dismiss"
      kind="quiet"
      label={t("inbox.discard.label")}
      question={{
        title: t("inbox.discard.ask"),
        message: t("inbox.discard.means"),
      }}
    />
  );
}
