import { useTranslation } from "react-i18next";
import CancellingAnswer from "./CancellingAnswer";

/** Cancels `stay`, or every stay of the item. A guest who has checked in cannot be cancelled. */
export default function CancelAnswer({ item, stay, isNarrow, ...button }) {
  const { t } = useTranslation();
  const stays = (stay ? [stay] : item.stays).filter(
    ({ status }) => status === "confirmed",
  );
  if (stays.length === 0) return null;
  const [{ guestName, channelId }] = stays;
  const count = stays.length;
  const label = t(count > 1 ? "inbox.cancel.all" : "inbox.cancel.one", {
    count,
  });
  return (
    <CancellingAnswer
      item={item}
      stays={stays}
      action="cancel"
      fields={{ reservationId: stay?.id }}
      label={isNarrow ? t("inbox.cancel.short") : label}
      accessibilityLabel={label}
      done={t("inbox.cancel.done")}
      question={{
        title:
          count > 1
            ? t("inbox.cancel.askMany", { count })
            : t("inbox.cancel.ask", { guest: guestName || t("inbox.noName") }),
        message: t(
          channelId ? "inbox.cancel.onlyHere" : "inbox.cancel.tellGuest",
        ),
        confirmLabel: label,
        cancelLabel: t("common.back"),
      }}
      {...button}
    />
  );
}
