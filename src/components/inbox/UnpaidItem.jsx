import { useState } from "react";
import { laterOf } from "../../../rules/dates.js";
import { useAction } from "../../lib/action";
import { useResolve } from "../../lib/api/inbox";
import { moneySentences, paymentQuestion } from "../../lib/money/payments";
import { guestLabel } from "../../lib/stay/stayWords";
import { useWords } from "../../lib/stay/useWords";
import { confirm } from "../../lib/feedback";
import styles from "../../styles/inbox/UnpaidItem.styles";
import Button from "../Button";
import ActionButton from "../ActionButton";
import Dialog from "../Dialog";
import MonthPicker from "../fields/MonthPicker";
import CallButton from "../stay/CallButton";
import Row from "../Row";
import CancelAnswer from "./CancelAnswer";
import Explained from "./Explained";
import ItemCard from "./ItemCard";
import StayBox from "./StayBox";

export default function UnpaidItem({ item }) {
  const words = useWords();
  const { t, format, today } = words;
  const resolve = useResolve(item);
  const [isPicking, setPicking] = useState(false);
  const [stay] = item.stays;
  const { payBy, balance } = item.details;
  const say = (key, date = payBy) =>
    t(`inbox.unpaid.${key}`, {
      guest: guestLabel(stay, words),
      amount: format.money(balance),
      date: format.day(date),
    });

  async function recordPayment() {
    const payment = await confirm(paymentQuestion(stay, words, balance));
    if (!payment) return;
    const paid = { ...payment, paidAmount: payment.amount };
    await resolve("paid", payment, moneySentences({}, paid, words)[0]);
  }

  const extend = useAction((date) => {
    setPicking(false);
    return resolve("extend", { payBy: date }, say("extended", date));
  });

  return (
    <ItemCard item={item} title={say("title")} message={say("message")}>
      <Row>
        <StayBox stay={stay} style={styles.stay} />
        <CallButton stay={stay} words={words} />
      </Row>
      <Explained means={say("paidMeans")}>
        <ActionButton label={say("paid")} act={recordPayment} />
      </Explained>
      <Explained means={say("extendMeans")}>
        <Button
          kind="secondary"
          label={say("extend")}
          needsServer
          loading={extend.busy}
          onPress={() => setPicking(true)}
        />
      </Explained>
      <CancelAnswer item={item} means={say("cancelMeans")} />
      {isPicking && (
        <Dialog dark title={say("newDate")} onClose={() => setPicking(false)}>
          <MonthPicker
            min={today}
            max={laterOf(today, stay.checkIn)}
            onPick={extend.run}
          />
        </Dialog>
      )}
    </ItemCard>
  );
}
