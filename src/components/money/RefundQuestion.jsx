import { useState } from "react";
import { balanceOf } from "../../../rules/balance.js";
import { sumProblem } from "../../lib/money/payments";
import { guestLabel } from "../../lib/stay/stayWords";
import ChoiceField from "../fields/ChoiceField";
import MoneyField from "../fields/MoneyField";
import Question from "../Question";

function shareOf({ paidAmount, refundedAmount }) {
  if (!refundedAmount) return null;
  return refundedAmount === paidAmount ? "all" : "part";
}

/** How much of all that was paid has gone back. Nothing is chosen for the person, unless a refund is on record. */
export default function RefundQuestion({ question }) {
  const { stay, words, isCorrection, answer } = question;
  const { t, format } = words;
  const [share, setShare] = useState(shareOf(stay));
  const [typed, setTyped] = useState(stay.refundedAmount || null);
  const [isTried, setTried] = useState(false);
  const { paidAmount } = stay;
  const refundedAmount = { all: paidAmount, nothing: 0, part: typed }[share];
  const problem =
    share === "part"
      ? sumProblem(typed, paidAmount, "desk.money.overPaid", words)
      : !share && t("desk.money.chooseRefund");
  const error = (isTried && problem) || undefined;
  // At a cancellation, "Nothing" would be read as "nothing more", and wipe an earlier refund.
  const hasNothing = isCorrection || !stay.refundedAmount;
  const isOwedAgain =
    isCorrection && balanceOf({ ...stay, refundedAmount }) > balanceOf(stay);

  return (
    <Question
      question={question}
      onAgree={() => (problem ? setTried(true) : answer({ refundedAmount }))}
    >
      {() => (
        <>
          <ChoiceField
            label={t("desk.money.askRefund", {
              guest: guestLabel(stay, words),
              paid: format.money(paidAmount),
            })}
            hint={isOwedAgain && t("desk.money.owedAgain")}
            value={share}
            onChange={setShare}
            error={share ? undefined : error}
            options={["all", hasNothing && "nothing", "part"]
              .filter(Boolean)
              .map((value) => ({
                value,
                label: t(`desk.money.share.${value}`),
              }))}
          />
          {share === "part" && (
            <MoneyField
              label={t("desk.money.refundedInAll")}
              value={typed}
              onChange={setTyped}
              error={error}
            />
          )}
        </>
      )}
    </Question>
  );
}
