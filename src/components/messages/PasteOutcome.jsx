import { useTranslation } from "react-i18next";
import Banner from "../Banner";
import PasteResult from "./PasteResult";
import ShortList from "../inbox/ShortList";

// What still needs a person comes first.
const ORDER = [
  "inbox",
  "created",
  "updated",
  "cancelled",
  "unchanged",
  "ignored",
];

export default function PasteOutcome({ outcome: { messages } }) {
  const { t } = useTranslation();
  const groups = ORDER.map((name) =>
    messages.filter((message) => message.outcome === name),
  ).filter((group) => group.length > 0);
  return (
    <>
      <Banner
        tone={groups[0][0].outcome === "inbox" ? "warning" : "success"}
        title={t("inbox.paste.total", { count: messages.length })}
        message={groups
          .map(
            (group) =>
              `${t(`inbox.paste.outcomes.${group[0].outcome}`)} ${group.length}`,
          )
          .join(" · ")}
      />
      <ShortList items={groups.flat()} first={20}>
        {(message, index) => <PasteResult key={index} message={message} />}
      </ShortList>
    </>
  );
}
