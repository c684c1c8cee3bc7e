import { useTranslation } from "react-i18next";
import { isBareChange } from "../../lib/inbox/completion";
import Answer from "./Answer";

function wordsFor(item) {
  if (item.report?.kind === "cancelled") return "inbox.ignoreCancellation";
  return isBareChange(item) ? "inbox.ignoreChange" : "inbox.discard";
}

/** Throws away what may be a booking or its cancellation, so it asks first. */
export default function DiscardAnswer({ item, isExplained }) {
  const { t } = useTranslation();
  const words = wordsFor(item);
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
