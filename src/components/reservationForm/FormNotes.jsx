import { changeSentences } from "../../lib/desk/history";
import Banner from "../Banner";
import FormError from "../fields/FormError";
import BookAnyway from "./BookAnyway";

const MOST_SENTENCES = 4;
const NIGHT_REFUSALS = ["room_full", "room_in_doubt"];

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
  // The choice is at the top of the page, and takes no focus.
  if (form.formState.errors.channelId) {
    return <Banner tone="danger" message={t("desk.form.pickChannel")} />;
  }
  const isAboutNights = !failed || NIGHT_REFUSALS.includes(failed);
  if (fullOn && isAboutNights) {
    return (
      <Banner
        tone={failed ? "danger" : "warning"}
        title={t("errors.room_full", { date: fullOn })}
        message={t(failed ? "desk.form.refused" : "desk.form.pickOther")}
      />
    );
  }
  if (doubtOn && isAboutNights) {
    return <BookAnyway form={form} offer={offer} words={words} />;
  }
  return <FormError form={form} />;
}
