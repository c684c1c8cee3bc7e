import { useAction } from "../lib/action";
import { confirm } from "../lib/feedback";
import Button from "./Button";

/** A button whose `act` calls the server. A `question` is asked first, and `success` is said after. */
export default function ActionButton({ act, question, success, ...button }) {
  const action = useAction(act, { success });

  async function press() {
    const confirmLabel = button.label;
    if (
      !question ||
      (await confirm({ danger: true, confirmLabel, ...question }))
    )
      action.run();
  }

  return (
    <Button needsServer loading={action.busy} onPress={press} {...button} />
  );
}
