import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useChecklist } from "../../lib/api/checklist";
import { onFirstUse } from "../../lib/onFirstUse";
import styles from "../../styles/checklist/ChecklistButton.styles";
import Text from "../Text";
import Touchable from "../Touchable";

const DialogFrame = onFirstUse(() => require("../DialogFrame"));
const ChecklistSteps = onFirstUse(() => require("./ChecklistSteps"));

/** The checklist beside the search box, where it takes no line from the stays. */
export default function ChecklistButton() {
  const { t } = useTranslation();
  const checklist = useChecklist();
  const [isOpen, setOpen] = useState(false);
  if (!checklist?.hasStays) return null;

  const { items } = checklist;
  const past = items.filter(({ state }) => state !== "todo").length;
  const close = () => setOpen(false);
  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={styles.button}>
        <Text variant="label" tone="accent" maxFontSizeMultiplier={1.2}>
          {t("checklist.brief")}
        </Text>
        <Text variant="label" tone="accent" maxFontSizeMultiplier={1.2}>
          {past}/{items.length}
        </Text>
      </Touchable>
      {isOpen && (
        <DialogFrame title={t("checklist.title")} onClose={close}>
          <ChecklistSteps items={items} onLeave={close} />
        </DialogFrame>
      )}
    </>
  );
}
