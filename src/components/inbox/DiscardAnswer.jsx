import { useTranslation } from "react-i18next";
import Answer from "./Answer";

/** Throws away what may be a booking or its cancellation, so it asks first. */
export default function DiscardAnswer({ item, isExplained }) {
  const { t } = useTranslation();
  const words =
    item.report?.kind === "cancelled"
      ? "inbox.ignoreCancellation"
      : "inbox.discard";
  return (
    <Answer
      item={item}
      action="dismiss"
      kind={isExplained ? "secondary" : "quiet"}
      means={isExplained && t(`${words}.means`)}
      label={t(`${words}.label`)}
      question={{
        title: t(`${words}.ask`),
        message: t(`${words}.means`),
      }}
    />
  );
}
