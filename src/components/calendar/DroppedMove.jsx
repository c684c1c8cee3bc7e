import { useTranslation } from "react-i18next";
import { useStay } from "../../lib/stay/useStays";
import Button from "../Button";
import Dialog from "../Dialog";
import QueryState from "../QueryState";
import MoveDialog from "../moves/MoveDialog";

/** Asks to confirm a drop. A bar is only a leg, and the whole record may have to be fetched first. */
export default function DroppedMove({ id, initial, onClose }) {
  const { t } = useTranslation();
  const query = useStay(id);
  if (query.data) {
    return <MoveDialog stay={query.data} initial={initial} onClose={onClose} />;
  }
  return (
    <Dialog
      title={t("desk.moving.title")}
      onClose={onClose}
      actions={
        <Button kind="secondary" label={t("common.cancel")} onPress={onClose} />
      }
    >
      <QueryState query={query}>{() => null}</QueryState>
    </Dialog>
  );
}
