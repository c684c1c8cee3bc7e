import { uniqBy } from "es-toolkit";
import { useEffect, useState } from "react";

/**
 * Which amount the form has: the `computed` price, in an edit today's price for the whole stay (`anew`) or the `old` total,
 * or else one that was typed. The form itself follows the computed one, so it holds the others as typed.
 */
export function usePriceChoice(form, isTyped, price, editing) {
  const { setValue } = form;
  const [picked, setPicked] = useState(null);
  if (picked && !isTyped) setPicked(null);
  const amounts = {
    computed: price?.amount,
    anew: price?.amountAnew,
    old: price && editing?.amount,
  };
  const options = uniqBy(
    Object.entries(amounts)
      .filter(([, amount]) => amount != null)
      .map(([kind, amount]) => ({ kind, amount })),
    ({ amount }) => amount,
  );

  // The picked amount follows later changes of the dates, and is dropped once no price is needed.
  const pickedAmount = amounts[picked];
  useEffect(() => {
    if (!picked) return;
    if (pickedAmount == null) setValue("amountIsTyped", false);
    else setValue("amount", pickedAmount);
  }, [picked, pickedAmount, setValue]);

  function hold(kind) {
    const isComputed = kind === "computed";
    setPicked(isComputed ? null : kind);
    setValue("amountIsTyped", !isComputed, { shouldDirty: true });
  }

  return {
    options,
    chosen: isTyped
      ? options.find(({ amount }) => amount === pickedAmount)?.kind
      : "computed",
    onChoose: hold,
    onTyped: () => hold(null),
  };
}
