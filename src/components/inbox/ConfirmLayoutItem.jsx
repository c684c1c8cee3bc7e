import { useState } from "react";
import { useTranslation } from "react-i18next";
import { answerAsRead } from "../../lib/inbox/completion";
import Button from "../Button";
import Answer from "./Answer";
import Completion from "./Completion";
import DiscardAnswer from "./DiscardAnswer";
import Explained from "./Explained";
import ItemCard from "./ItemCard";
import RawText from "./RawText";
import ReadFacts from "./ReadFacts";

/** The second message of a taught layout, read as the owner completed the first. */
export default function ConfirmLayoutItem({ item }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const answer = answerAsRead(item);
  const cancels = item.report.kind === "cancelled";
  const say = (key) => t(`inbox.confirmLayout.${key}`);
  const toForm = answer ? "correct" : "finish";
  return (
    <ItemCard
      item={item}
      label={say("label")}
      title={say("title")}
      message={say("message")}
    >
      {isOpen ? (
        <Completion item={item} />
      ) : (
        <>
          <RawText text={item.text} tall />
          <ReadFacts item={item} />
          {answer && (
            <Answer
              item={item}
              action="complete"
              fields={answer}
              question={
                cancels &&
                t("inbox.cancel.askReported", { returnObjects: true })
              }
              kind={cancels ? "danger" : "primary"}
              icon="check"
              label={say("right")}
              means={t(
                `inbox.held.${cancels ? "applyCancellation" : "apply"}Means`,
              )}
              done={t("common.saved")}
            />
          )}
          <Explained means={say(`${toForm}Means`)}>
            <Button
              kind={answer ? "secondary" : "primary"}
              icon="pencil-outline"
              label={say(toForm)}
              onPress={() => setOpen(true)}
            />
          </Explained>
          <DiscardAnswer item={item} isExplained />
        </>
      )}
    </ItemCard>
  );
}
