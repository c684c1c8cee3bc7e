import { useTranslation } from "react-i18next";
import { messageKindOf } from "../../lib/inbox/completion";
import Answer from "./Answer";

const WORDS = {
  cancelled: "inbox.ignoreCancellation",
  changed: "inbox.ignoreChange",
};

/** Throws away what may be a booking or its cancellation, so it asks first. */
export default function DiscardAnswer({ item, isExplained }) {
  const { t } = useTranslation();
  const words = WORDS[messageKindOf(item.report)] ?? "inbox.discard";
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
