import { useTranslation } from "react-i18next";
import { useChecklist } from "../../lib/api/checklist";
import Card from "../Card";
import ChecklistSteps from "./ChecklistSteps";

/** A new owner's first steps. Once there are stays the list needs the space, and ChecklistButton takes over. */
export default function Checklist() {
  const { t } = useTranslation();
  const checklist = useChecklist();
  if (!checklist || checklist.hasStays) return null;
  return (
    <Card label={t("checklist.title")} title={t("checklist.title")}>
      <ChecklistSteps items={checklist.items} />
    </Card>
  );
}
