import { fetchOwnBlocks, removeOwnBlock } from "../api/ownBlocks";
import { toast, toastError } from "../feedback";
import { i18n } from "../i18n";

export async function undoOwnBlock(id) {
  await removeOwnBlock(id);
  toast(i18n.t("desk.ownBlock.undone"));
}

/** Says that nights were marked, with Undo if they are now a block that `isIt`; else says `otherwise`. */
export async function announceOwnBlock(
  isIt,
  otherwise = i18n.t("desk.ownBlock.marked"),
) {
  // The marking is saved either way, and the calendar can undo it too.
  const blocks = await fetchOwnBlocks().catch(() => []);
  const block = blocks.find(isIt);
  if (!block) return toast(otherwise);
  toast(i18n.t("desk.ownBlock.marked"), {
    action: {
      label: i18n.t("common.undo"),
      onPress: () => undoOwnBlock(block.id).catch(toastError),
    },
  });
}
