import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useChannelName } from "../../lib/api/catalogue";
import Banner from "../Banner";
import Button from "../Button";
import ColumnPicker from "./ColumnPicker";
import InferredYears from "./InferredYears";
import Outcome from "./Outcome";
import Questions from "./Questions";

/** What importing would do, with the questions that change it. `children` follow the questions. */
export default function Preview({ flow, children }) {
  const { t } = useTranslation();
  const channelName = useChannelName();
  const [isPicking, setPicking] = useState(false);
  const { preview, asked, answers, answer } = flow;
  const busy = Boolean(flow.busy);

  if (isPicking) {
    return (
      <ColumnPicker
        headers={preview.headers}
        columns={preview.columns}
        required={preview.required}
        busy={busy}
        onAnswer={(picked) => answer(picked).then(() => setPicking(false))}
        onClose={() => setPicking(false)}
      />
    );
  }
  return (
    <>
      {preview.looksLike && (
        <Banner
          tone="warning"
          title={t("imports.looksLike.title", {
            name: channelName(preview.looksLike),
          })}
          message={t("imports.looksLike.message")}
        />
      )}
      <Outcome outcome={preview} step="preview">
        <InferredYears
          inferred={preview.inferredYears}
          canChange={!asked.year}
          disabled={busy}
          onAnswer={answer}
        />
        <Questions
          asked={asked}
          answers={answers}
          disabled={busy}
          onAnswer={answer}
        />
        {children}
      </Outcome>
      <Button
        kind="secondary"
        icon="table-column"
        label={t("imports.columns.check")}
        onPress={() => setPicking(true)}
        disabled={busy}
      />
    </>
  );
}
