import { useResolve } from "../../lib/api/inbox";
import ActionButton from "../ActionButton";
import Explained from "./Explained";

/** One way to settle an item, shown only if the server offers it. `means` says what it will do. */
export default function Answer({
  item,
  action,
  fields,
  done,
  means,
  ...button
}) {
  const resolve = useResolve(item);
  if (!item.actions.includes(action)) return null;
  return (
    <Explained means={means}>
      <ActionButton
        kind="secondary"
        act={() => resolve(action, fields, done)}
        {...button}
      />
    </Explained>
  );
}
