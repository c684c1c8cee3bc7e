import { useState } from "react";
import { balancePaid } from "../../../rules/balance.js";
import { DESK_METHODS } from "../../lib/money/payments";
import Button from "../Button";
import ChoiceField from "../fields/ChoiceField";
import Question from "../Question";
import BalanceBox from "./BalanceBox";
import PayButtons from "./PayButtons";

/**
 * A check-in or check-out of a guest who owes money. The way to pay is the answer,
 * unless the question has `choices` of its own: then it is picked above them.
 */
export default function BalanceQuestion({ question }) {
  const { stay, status, words, choices, answer } = question;
  const { t } = words;
  const [picked, setPicked] = useState(null);
  const paidBy = (paymentMethod) =>
    paymentMethod && { ...balancePaid(stay), paymentMethod };

  const picker = (
    <ChoiceField
      label={t("desk.money.takeNow")}
      value={picked}
      onChange={setPicked}
      options={[...DESK_METHODS, null].map((value) => ({
        value,
        label: t(value ? `desk.payment.${value}` : "desk.money.notNow"),
      }))}
    />
  );
  const answers = (isEarly) => (
    <PayButtons
      label={t(`desk.money.takeWith.${status}`)}
      words={words}
      disabled={isEarly}
      onPay={(method) => answer(paidBy(method))}
    >
      <Button
        kind="secondary"
        label={t(`desk.money.leaveOwing.${status}`)}
        disabled={isEarly}
        onPress={() => answer({})}
      />
    </PayButtons>
  );

  return (
    <Question
      question={question}
      onAgree={(edits) => answer({ ...edits, ...paidBy(picked) })}
    >
      {(isEarly) => (
        <>
          <BalanceBox stay={stay} words={words} />
          {choices ? picker : answers(isEarly)}
        </>
      )}
    </Question>
  );
}
