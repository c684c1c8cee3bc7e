import { PLACE_REFUSALS } from "../../lib/reservationForm/stayRefusals";
import Banner from "../Banner";
import FormError from "../fields/FormError";
import BookAnyway from "./BookAnyway";

const fullTitle = ({ fullOn: date, left, units }, { t }) =>
  left > 0 && left < units
    ? t("rooms.form.tooFew", { units, date })
    : t("errors.room_full", { date });

/** What stands between the form and a save, shown above the Save button. */
export default function FormNotes({ form, offer, needsFreeNights, words }) {
  const { t } = words;
  const { code } = form.failure ?? {};
  // "Changed elsewhere" is shown at the top of the page instead.
  const failed = code !== "changed_elsewhere" && code;
  const { fullThrough } = offer;
  const fullOn = needsFreeNights && offer.fullOn;
  const doubtOn = needsFreeNights && offer.doubtOn;

  if (failed === "room_removed") {
    return (
      <Banner
        tone="danger"
        title={t("errors.room_removed")}
        message={t("desk.form.pickAnotherRoom")}
      />
    );
  }
  const isAboutNights = !failed || PLACE_REFUSALS.includes(failed);
  if (fullOn && isAboutNights) {
    return (
      <Banner
        tone={failed ? "danger" : "warning"}
        title={fullTitle(offer, words)}
        message={[
          fullThrough &&
            t(`rooms.house.because.${fullThrough.kind}`, {
              room: fullThrough.roomName,
            }),
          t(failed ? "desk.form.refused" : "desk.form.pickOther"),
        ]
          .filter(Boolean)
          .join(" ")}
      />
    );
  }
  if (doubtOn && isAboutNights) {
    return (
      <BookAnyway {...{ form, offer, words }} isRefused={Boolean(failed)} />
    );
  }
  return failed && <FormError form={form} />;
}
