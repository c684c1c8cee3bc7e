import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "../Button";

const STEP = 50;

/** The first few of what may be hundreds, and more on request. */
export default function ShortList({ items, first = 4, children: renderItem }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(first);
  const count = items.length - shown;
  return (
    <>
      {items.slice(0, shown).map(renderItem)}
      {count > 0 && (
        <Button
          kind="quiet"
          icon="chevron-down"
          label={t("inbox.showMore", { count })}
          onPress={() => setShown(shown + STEP)}
        />
      )}
    </>
  );
}
