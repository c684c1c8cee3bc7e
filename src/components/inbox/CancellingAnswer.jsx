import { paidAmong, usePaidCancel } from "../../lib/inbox/usePaidCancel";
import Answer from "./Answer";

/** An answer that cancels `stays`. Where the house holds a guest's money, its `question` also asks what was refunded. */
export default function CancellingAnswer({ stays, ...answer }) {
  const cancel = usePaidCancel(answer.item);
  const paid = paidAmong(stays);
  if (paid.length === 0) return <Answer {...answer} />;
  return (
    <Answer
      {...answer}
      question={null}
      act={() => cancel({ paid, ...answer })}
    />
  );
}
