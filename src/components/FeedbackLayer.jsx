import { useEffect, useId } from "react";
import { addLayer, useFeedback } from "../lib/feedback";
import { onFirstUse } from "../lib/onFirstUse";
import Toast from "./Toast";

const Question = onFirstUse(() => require("./Question"));

const QUESTIONS = {
  balance: onFirstUse(() => require("./money/BalanceQuestion")),
  payment: onFirstUse(() => require("./money/PaymentQuestion")),
  redo: onFirstUse(() => require("./offline/RedoQuestion")),
  refund: onFirstUse(() => require("./money/RefundQuestion")),
};

/**
 * Shows the question and the toast. A modal hides what lies outside it, and iOS
 * stacks only nested ones, so each dialog has a layer and the newest one draws.
 */
export default function FeedbackLayer({ inDialog }) {
  const id = useId();
  const { layers, question, toast } = useFeedback();
  const isTop = layers.at(-1) === id;

  useEffect(() => addLayer(id), [id]);

  if (!isTop) return null;
  const Asked = QUESTIONS[question?.kind] ?? Question;
  return (
    <>
      {toast && <Toast toast={toast} atTop={inDialog} />}
      {question && <Asked key={question.id} question={question} />}
    </>
  );
}
