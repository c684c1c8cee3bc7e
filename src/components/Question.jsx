import { useState } from "react";
import { useTranslation } from "react-i18next";
import Bullets from "./Bullets";
import Button from "./Button";
import DialogFrame from "./DialogFrame";
import Explained from "./inbox/Explained";
import TapShield from "./TapShield";
import Text from "./Text";

/**
 * What `confirm` asks. One that `resistsDoubleTap` takes no answer from the tap after the one that opened it.
 * A kind of question adds its own part as `children(isEarly)`, and its own yes as `onAgree(value)`.
 */
export default function Question({
  question,
  onAgree = question.answer,
  children,
}) {
  const { t } = useTranslation();
  const { title, message, choices, confirmLabel, danger, answer } = question;
  const [isEarly, setEarly] = useState(Boolean(question.resistsDoubleTap));

  return (
    <DialogFrame
      title={title}
      closeButton={false}
      onClose={() => answer(false)}
      above={isEarly && <TapShield onGone={() => setEarly(false)} />}
      actions={
        <>
          <Button
            kind="secondary"
            label={question.cancelLabel ?? t("common.cancel")}
            onPress={() => answer(false)}
          />
          {Boolean(confirmLabel) && (
            <Button
              kind={danger ? "danger" : "primary"}
              label={confirmLabel}
              disabled={isEarly}
              onPress={() => onAgree(true)}
            />
          )}
        </>
      }
    >
      {Boolean(message) && <Text>{message}</Text>}
      {question.lines?.length > 0 && <Bullets lines={question.lines} />}
      {children?.(isEarly)}
      {choices?.map(({ value, means, ...button }) => (
        <Explained key={button.label} means={means}>
          <Button
            {...button}
            disabled={isEarly}
            onPress={() => onAgree(value)}
          />
        </Explained>
      ))}
    </DialogFrame>
  );
}
