import * as Clipboard from "expo-clipboard";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { pasteSchema } from "../../rules/mailbox.js";
import Banner from "../components/Banner";
import Button from "../components/Button";
import Card from "../components/Card";
import ChannelChoice from "../components/channels/ChannelChoice";
import FormError from "../components/fields/FormError";
import TextField from "../components/fields/TextField";
import PasteOutcome from "../components/messages/PasteOutcome";
import Page from "../components/Page";
import Screen from "../components/Screen";
import { pasteMessages } from "../lib/api/inbox";
import { toast } from "../lib/feedback";
import { useForm } from "../lib/form";
import styles from "../styles/Paste.styles";

export default function Paste({ route }) {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState(null);
  const form = useForm({
    schema: pasteSchema,
    defaultValues: { text: "", channelId: route.params?.channelId ?? null },
    onSubmit: pasteMessages,
    onSaved: setOutcome,
  });
  const foundNothing = outcome?.messages.every(
    (message) => message.reason === "not_a_booking",
  );

  async function takeClipboard() {
    // A browser may refuse, and always does on plain HTTP.
    const copied = await Clipboard.getStringAsync().catch(() => "");
    if (!copied)
      return toast(t("inbox.paste.noClipboard"), { tone: "neutral" });
    const text = [form.getValues("text"), copied].filter(Boolean).join("\n\n");
    form.setValue("text", text, { shouldDirty: true, shouldValidate: true });
  }

  function startOver() {
    form.reset({ ...form.getValues(), text: "" });
    setOutcome(null);
  }

  if (outcome && !foundNothing) {
    return (
      <Screen title={t("screens.Paste")}>
        <Page
          key="outcome"
          footer={
            <Button
              icon="content-paste"
              label={t("inbox.paste.again")}
              onPress={startOver}
            />
          }
        >
          <PasteOutcome outcome={outcome} />
        </Page>
      </Screen>
    );
  }

  return (
    <Screen title={t("screens.Paste")}>
      <Page
        footer={
          <Button
            label={t("inbox.paste.read")}
            needsServer
            loading={form.busy}
            onPress={form.submit}
          />
        }
      >
        {foundNothing ? (
          <Banner tone="warning" message={t("inbox.paste.foundNothing")} />
        ) : null}
        <FormError form={form} />
        <Card title={t("inbox.paste.title")} subtitle={t("inbox.paste.intro")}>
          <Button
            kind="secondary"
            icon="clipboard-text-outline"
            label={t("inbox.paste.fromClipboard")}
            onPress={takeClipboard}
          />
          <TextField
            form={form}
            name="text"
            label={t("inbox.paste.messages")}
            multiline
            contentStyle={styles.messages}
          />
          <ChannelChoice
            form={form}
            label={t("inbox.paste.channel")}
            hint={t("inbox.paste.channelHint")}
            noneLabel={t("inbox.paste.automatic")}
          />
        </Card>
      </Page>
    </Screen>
  );
}
