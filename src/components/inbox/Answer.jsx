import { useAction } from "../../lib/action";
import { useResolve } from "../../lib/api/inbox";
import { confirm } from "../../lib/feedback";
import Button from "../Button";

/** One way to settle an item, shown only if the server offers it. A `question` is asked first. */
export default function Answer({
  item,
  action,
  fields,
  question,
  done,
  ...button
}) {
  const resolve = useResolve(item);
  const answer = useAction(() => resolve(action, fields, done));
  if (!item.actions.includes(action)) return null;

  async function press() {
    if (!question || (await confirm({ danger: true, ...question })))
      answer.run();
  }

  return (
    <Button
      kind="secondary"
      needsServer
      loading={answer.busy}
      onPress={press}
      {...button}
    />
  );
}
