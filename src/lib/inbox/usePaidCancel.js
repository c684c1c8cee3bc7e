import { useResolve } from "../api/inbox";
import { fetchStay } from "../api/stayRecord";
import {
  askingRefund,
  moneyBefore,
  moneySentences,
  refundableOf,
} from "../money/payments";
import { savedText } from "../stay/stayWords";
import { useWords } from "../stay/useWords";
import { confirm, toast } from "../feedback";
import { editWrite } from "../offline/overlay";
import { useWriter } from "../offline/useWrites";

export const paidAmong = (stays) =>
  stays.filter((stay) => stay.status !== "cancelled" && refundableOf(stay) > 0);

/** Asks `question` for each stay. Resolves to the `{ stay, refund }` that there are to record, or to null on a no. */
async function askRefunds(stays, question, words) {
  const refunds = [];
  for (const stay of stays) {
    const look =
      stay === stays.at(-1)
        ? { danger: true }
        : { confirmLabel: words.t("inbox.cancel.next") };
    const refund = await confirm(
      askingRefund({ ...question, ...look }, stay, words),
    );
    if (!refund) return null;
    if (moneyBefore(stay, refund)) refunds.push({ stay, refund });
  }
  return refunds;
}

/** If the fetch fails, guess the cancelled stay's version, so that the refund can wait on this device. */
const afterCancelling = (stay) =>
  fetchStay(stay.id).catch(() => ({
    ...stay,
    status: "cancelled",
    version: stay.version + 1,
  }));

/** Gives a function that sends an answer which cancels the `paid` stays, and records what was refunded. */
export function usePaidCancel(item) {
  const words = useWords();
  const resolve = useResolve(item);
  const { save } = useWriter();

  async function record(stay, edits) {
    const saved = await save(editWrite(stay, edits));
    const done = [
      words.t("inbox.cancel.done"),
      ...moneySentences(stay, saved, words),
    ];
    toast(savedText(saved, done.join("\n"), words), { isSaidOnce: true });
  }

  return async ({ paid, question, action, fields, done }) => {
    const refunds = await askRefunds(paid, question, words);
    if (!refunds) return;
    // On an overbooking, cancelling is a desk edit. The refund goes in the same write, so that an undo takes back both.
    if (item.kind === "overbooked" && refunds.length > 0) {
      const [{ stay, refund }] = refunds;
      return record(stay, { status: "cancelled", ...refund });
    }
    await resolve(action, fields, done);
    for (const { stay, refund } of refunds) {
      await record(await afterCancelling(stay), refund);
    }
  };
}
