import { changeSentences } from "../../lib/desk/history";
import Banner from "../Banner";
import FormError from "../fields/FormError";

const MOST_SENTENCES = 4;

/** What stands between the form and a save, shown above the Save button. */
export default function FormNotes({
  form,
  offer,
  needsPrice,
  changedElsewhere,
  words,
}) {
  const { t } = words;
  const failed = form.failure?.code;
  const fullOn = needsPrice && offer.fullOn;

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
  if (fullOn && (!failed || failed === "room_full")) {
    return (
      <Banner
        tone={failed ? "danger" : "warning"}
        title={t("errors.room_full", { date: fullOn })}
        message={t(failed ? "desk.form.refused" : "desk.form.pickOther")}
      />
    );
  }
  return <FormError form={form} />;
}
