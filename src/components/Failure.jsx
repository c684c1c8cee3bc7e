import { useTranslation } from "react-i18next";
import { errorText } from "../lib/i18n";
import Button from "./Button";
import Empty from "./Empty";

export default function Failure({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <Empty
      icon={error.unreachable ? "cloud-off-outline" : "alert-circle-outline"}
      title={t("common.failed")}
      message={errorText(error)}
    >
      {onRetry && <Button label={t("common.retry")} onPress={onRetry} />}
    </Empty>
  );
}
