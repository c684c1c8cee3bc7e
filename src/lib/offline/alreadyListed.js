import { navigator } from "../../navigation/navigator";
import { toast } from "../feedback";
import { i18n } from "../i18n";
import { guestLabel } from "../stay/stayWords";

/** Says that a booking entered by hand was on the list before, as `stay`. */
export function announceAlreadyListed(stay, { isOpened } = {}) {
  const isCancelled = stay.status === "cancelled";
  const key = isCancelled ? "desk.alreadyCancelled" : "desk.alreadyListed";
  toast(i18n.t(key, { guest: guestLabel(stay, i18n) }), {
    tone: isCancelled ? "warning" : "info",
    isSaidOnce: true,
    action: !isOpened && {
      label: i18n.t("desk.form.view"),
      onPress: () => navigator.navigate("ReservationDetail", { id: stay.id }),
    },
  });
}
