import { changeSentences } from "../../lib/desk/history";
import Banner from "../Banner";
import FormError from "../fields/FormError";
import BookAnyway from "./BookAnyway";

const MOST_SENTENCES = 4;
const NIGHT_REFUSALS = ["room_full", "room_in_doubt"];

const fullTitle = ({ fullOn: date, left, units }, { t }) =>
  left > 0 && left < units
    ? t("rooms.form.tooFew", { units, date })
    : t("errors.room_full", { date });

/** What stands between the form and a save, shown above the Save button. */
export default function FormNotes({
  form,
  offer,
  needsFreeNights,
  changedElsewhere,
  words,
}) {
  const { t } = words;
  const failed = form.failure?.code;
  const { fullThrough } = offer;
  const fullOn = needsFreeNights && offer.fullOn;
  const doubtOn = needsFreeNights && offer.doubtOn;

  if (changedElsewhere) {
    const theirs = changeSentences(changedElsewhere, words).slice(
      0,
      MOST_SENTENCES,
    );
    return (
      <Banner
        tone="warning"
        title={t("errors.changed_elsewhere")}
        message={[...theirs, t("desk.form.yoursKept")].join("\n")}
      />
    );
  }
  // These choices are at the top of the page, and take no focus.
  if (form.formState.errors.channelId) {
    return <Banner tone="danger" message={t("desk.form.pickChannel")} />;
  }
  const unitError = form.formState.errors.unitNames;
  if (unitError) return <Banner tone="danger" message={unitError.message} />;
  const isAboutNights = !failed || NIGHT_REFUSALS.includes(failed);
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
    return <BookAnyway form={form} offer={offer} words={words} />;
  }
  return <FormError form={form} />;
}
