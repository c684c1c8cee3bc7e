import { useTranslation } from "react-i18next";
import { ENCODINGS } from "../../../rules/imports.js";
import { errorText } from "../../lib/i18n";
import Banner from "../Banner";
import Button from "../Button";
import Card from "../Card";
import Failure from "../Failure";
import ColumnPicker from "./ColumnPicker";
import PasswordQuestion from "./PasswordQuestion";

/** Why a file could not be previewed, with the answer that gets past it if there is one. */
export default function Obstacle({ error, busy, onAnswer }) {
  const { t } = useTranslation();
  const { code = "", details } = error;

  if (code.startsWith("file_password")) {
    const isWrong = code === "file_password_wrong";
    return <PasswordQuestion {...{ isWrong, busy, onAnswer }} />;
  }
  if (code === "file_columns_needed") {
    return <ColumnPicker {...details} busy={busy} onAnswer={onAnswer} />;
  }
  if (code === "file_encoding") {
    const others = ENCODINGS.filter((one) => one !== details.encoding);
    return (
      <Card
        tone="warning"
        title={t("imports.encoding.title")}
        subtitle={t("imports.encoding.hint")}
      >
        {others.map((encoding, i) => (
          <Button
            key={encoding}
            kind={i === 0 ? "primary" : "secondary"}
            label={t(`imports.encoding.${encoding}`)}
            onPress={() => onAnswer({ encoding })}
            disabled={busy}
            needsServer
          />
        ))}
      </Card>
    );
  }
  // Sending the same file again would only be refused again.
  if (code.startsWith("file_")) {
    const title = t("imports.refused");
    return <Banner tone="danger" title={title} message={errorText(error)} />;
  }
  return <Failure error={error} onRetry={() => onAnswer({})} />;
}
