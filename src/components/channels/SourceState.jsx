import { useTranslation } from "react-i18next";
import { foundText, syncProblemText } from "../../lib/channels/words";
import { useFormat } from "../../lib/format";
import { useMinute } from "../../lib/propertyTime";
import Fact from "./Fact";

/** How the last read of one calendar link or feed went. */
export default function SourceState({
  source: { problem, retryAt, goodAt, found },
}) {
  const { t } = useTranslation();
  const format = useFormat();
  useMinute();
  if (problem) {
    const retry = t("channels.link.retryAt", { when: format.instant(retryAt) });
    return (
      <Fact icon="alert-circle-outline" tone="danger">
        {`${syncProblemText(problem.code, problem.message)} · ${retry}`}
      </Fact>
    );
  }
  if (!goodAt)
    return <Fact icon="timer-sand">{t("channels.link.notReadYet")}</Fact>;
  return (
    <Fact icon="check-circle-outline" tone="success">
      {[found?.lists && foundText(found), format.age(goodAt)]
        .filter(Boolean)
        .join(" · ")}
    </Fact>
  );
}
