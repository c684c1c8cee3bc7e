import { useTranslation } from "react-i18next";
import TextField from "../fields/TextField";

export default function FeedFields({ form, hasToken }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        form={form}
        name="bookingFeed.url"
        kind="url"
        placeholder="https://"
        label={t("channels.form.feedUrl")}
        hint={t("channels.form.feedUrlHint")}
      />
      <TextField
        form={form}
        name="bookingFeed.token"
        kind="newPassword"
        label={t("channels.form.token")}
        hint={t(
          hasToken ? "channels.form.keptIfEmpty" : "channels.form.tokenHint",
        )}
      />
    </>
  );
}
