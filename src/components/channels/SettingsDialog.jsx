import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { channelEditSchema } from "../../../rules/channels.js";
import { useChannelWrites } from "../../lib/api/channels";
import { useForm } from "../../lib/form";
import { useToday } from "../../lib/propertyTime";
import SwitchField from "../fields/SwitchField";
import TextField from "../fields/TextField";
import CommissionMonth from "./CommissionMonth";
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
    commissionRates: rates = [],
    bookingFeed: feed,
  } = channel;
  const thisMonth = useToday().slice(0, 7);
  const [opened] = useState({ commissionPct, commissionFrom: thisMonth });
  const changesRate = (values) =>
    values.commissionPct !== opened.commissionPct ||
    values.commissionFrom !== opened.commissionFrom;
  const form = useForm({
    schema: settingsSchema,
    defaultValues: {
      displayName,
      externalAccount,
      ...opened,
      hasFeed: Boolean(feed),
      bookingFeed: { url: feed?.url ?? "", token: "" },
    },
    toInput: ({ hasFeed, bookingFeed: { url, token }, ...details }) => ({
      ...details,
      bookingFeed: hasFeed ? { url, token: token || undefined } : null,
    }),
    changesOnly: true,
    // The rate and its month are sent only if one changed, or they would replace a rate set for a later month.
    onSubmit(changes) {
      const hasRate = Object.keys(opened).some((field) => field in changes);
      return saveChannel(channel.id, { ...(hasRate && opened), ...changes });
    },
    onSaved: onClose,
  });
  const values = useWatch({ control: form.control });
  const isChanged = changesRate(values);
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
      {(isChanged || rates.length > 1) && (
        <CommissionMonth {...{ form, rates, isChanged }} />
      )}
      <SwitchField
        form={form}
        name="hasFeed"
        label={t("channels.routes.feed")}
      />
      {values.hasFeed && <FeedFields form={form} hasToken={feed?.hasToken} />}
    </FormDialog>
  );
}
