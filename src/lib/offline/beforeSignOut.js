import { confirm } from "../feedback";
import { i18n } from "../i18n";
import { currentAccount } from "./account";

/** Resolves to false if the user chooses to stay. Unsent writes are kept; the cache is not. */
export async function beforeSignOut() {
  const { queue } = currentAccount();
  await queue.reload();
  const { waiting, refused } = queue.getState();
  const count = waiting.length + refused.length;
  return (
    count === 0 ||
    (await confirm({
      title: i18n.t("desk.signOut.title", { count }),
      message: i18n.t("desk.signOut.message"),
      confirmLabel: i18n.t("desk.signOut.confirm"),
      cancelLabel: i18n.t("desk.signOut.stay"),
      danger: true,
    }))
  );
}
