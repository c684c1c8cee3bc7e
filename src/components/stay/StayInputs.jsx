import { useSession } from "../../lib/account/session";
import Card from "../Card";
import Fold from "../Fold";
import InputTexts from "./InputTexts";

/** The messages and rows that made a stay, for the owner. */
export default function StayInputs({ stay, words }) {
  const { isOwner } = useSession();
  if (!isOwner || !stay.hasInputs) return null;
  return (
    <Card>
      <Fold variant="heading" title={words.t("desk.inputs.title")}>
        <InputTexts stay={stay} words={words} />
      </Fold>
    </Card>
  );
}
