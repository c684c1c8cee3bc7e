import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { channelEditSchema } from "../../../rules/channels.js";
import { useChannelWrites } from "../../lib/api/channels";
import { useForm } from "../../lib/form";
import SwitchField from "../fields/SwitchField";
import TextField from "../fields/TextField";
import FeedFields from "./FeedFields";
import FormDialog from "../FormDialog";
import TermsFields from "./TermsFields";

const settingsSchema = channelEditSchema.required({ commissionPct: true });

export default function SettingsDialog({ channel, onClose }) {
  const { t } = useTranslation();
  const { saveChannel } = useChannelWrites();
  const {
    displayName,
    externalAccount,
    commissionPct,
    bookingFeed: feed,
  } = channel;
  const form = useForm({
    schema: settingsSchema,
    defaultValues: {
      displayName,
      externalAccount,
      commissionPct,
      hasFeed: Boolean(feed),
      bookingFeed: { url: feed?.url ?? "", token: "" },
    },
    toInput: ({ hasFeed, bookingFeed: { url, token }, ...details }) => ({
      ...details,
      bookingFeed: hasFeed ? { url, token: token || undefined } : null,
    }),
    onSubmit: (details) => saveChannel(channel.id, details),
    onSaved: onClose,
  });
  const hasFeed = useWatch({ control: form.control, name: "hasFeed" });
  return (
    <FormDialog
      title={t("channels.settings.title")}
      form={form}
      onClose={onClose}
    >
      {channel.code === "other" && (
        <TextField
          form={form}
          name="displayName"
          label={t("channels.form.name")}
        />
      )}
      <TermsFields form={form} />
      <SwitchField
        form={form}
        name="hasFeed"
        label={t("channels.routes.feed")}
      />
      {hasFeed && <FeedFields form={form} hasToken={feed?.hasToken} />}
    </FormDialog>
  );
}
