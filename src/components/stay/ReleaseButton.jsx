import { useAction } from "../../lib/action";
import {
  firstFreedNight,
  releaseQuestion,
} from "../../lib/stay/statusQuestions";
import { savedText } from "../../lib/stay/stayWords";
import { confirm, toast } from "../../lib/feedback";
import { editWrite } from "../../lib/offline/overlay";
import { useWriter } from "../../lib/offline/useWrites";
import Button from "../Button";

/** Frees the nights that were kept at an early check-out or a no-show. */
export default function ReleaseButton({ stay, words }) {
  const { t, today } = words;
  const { save } = useWriter();
  const release = useAction(async () => {
    if (!(await confirm(releaseQuestion(stay, words)))) return;
    const preview = { releasedFrom: firstFreedNight(stay, today) };
    const saved = await save(editWrite(stay, { release: true }, preview));
    toast(savedText(saved, t("desk.release.done"), words));
  });
  return (
    <Button
      kind="secondary"
      icon="lock-open-variant-outline"
      label={t("desk.release.action")}
      onPress={release.run}
    />
  );
}
