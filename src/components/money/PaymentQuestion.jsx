import { useState } from "react";
import { balanceOf } from "../../../rules/balance.js";
import { sumProblem } from "../../lib/money/payments";
import MoneyField from "../fields/MoneyField";
import Question from "../Question";
import BalanceBox from "./BalanceBox";
import PayButtons from "./PayButtons";

/** How much of the balance came in, and how. */
export default function PaymentQuestion({ question }) {
  const { stay, words, answer } = question;
  const { t } = words;
  const [amount, setAmount] = useState(question.amount);
  const [isTried, setTried] = useState(false);
  const most = balanceOf(stay);
  const problem = sumProblem(amount, most, "desk.money.overBalance", words);

  const pay = (paymentMethod) =>
    problem ? setTried(true) : answer({ amount, paymentMethod });

  return (
    <Question question={question}>
      {(isEarly) => (
        <>
          <BalanceBox stay={stay} words={words} />
          <MoneyField
            label={t("desk.money.received")}
            value={amount}
            onChange={setAmount}
            error={isTried ? problem : undefined}
          />
          <PayButtons
            label={t("desk.money.recordAs")}
            words={words}
            disabled={isEarly}
            onPay={pay}
          />
        </>
      )}
    </Question>
  );
}
