import { useResolve } from "../../lib/api/inbox";
import ActionButton from "../channels/ActionButton";

/** One way to settle an item, shown only if the server offers it. */
export default function Answer({ item, action, fields, done, ...button }) {
  const resolve = useResolve(item);
  if (!item.actions.includes(action)) return null;
  return (
    <ActionButton
      kind="secondary"
      act={() => resolve(action, fields, done)}
      {...button}
    />
  );
}
