import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "./Button";
import DialogFrame from "./DialogFrame";
import Explained from "./inbox/Explained";
import Text from "./Text";

const DOUBLE_TAP_MS = 600;

/** What `confirm` asks. One that `resistsDoubleTap` takes no answer from the tap after the one that opened it. */
export default function Question({ question }) {
  const { t } = useTranslation();
  const { title, message, choices, confirmLabel, danger, answer } = question;
  const [readyFor, setReadyFor] = useState(null);
  const isEarly = question.resistsDoubleTap && readyFor !== question;

  useEffect(() => {
    const timer = setTimeout(() => setReadyFor(question), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [question]);

  return (
    <DialogFrame
      title={title}
      closeButton={false}
      onClose={() => answer(false)}
      actions={
        <>
          <Button
            kind="secondary"
            label={question.cancelLabel ?? t("common.cancel")}
            onPress={() => answer(false)}
          />
          {!choices && (
            <Button
              kind={danger ? "danger" : "primary"}
              label={confirmLabel}
              disabled={isEarly}
              onPress={() => answer(true)}
            />
          )}
        </>
      }
    >
      {Boolean(message) && <Text>{message}</Text>}
      {choices?.map(({ value, means, ...button }) => (
        <Explained key={value} means={means}>
          <Button
            {...button}
            disabled={isEarly}
            onPress={() => answer(value)}
          />
        </Explained>
      ))}
    </DialogFrame>
  );
}
