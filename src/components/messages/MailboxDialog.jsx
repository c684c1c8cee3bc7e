import { useState } from "react";
import { useTranslation } from "react-i18next";
import { MAILBOX_PRESETS, mailboxSchema } from "../../../rules/mailbox.js";
import { useAction } from "../../lib/action";
import { testMailbox, useMessageWrites } from "../../lib/api/messages";
import { toast } from "../../lib/feedback";
import { useForm } from "../../lib/form";
import Button from "../Button";
import ChoiceField from "../fields/ChoiceField";
import NumberField from "../fields/NumberField";
import SwitchField from "../fields/SwitchField";
import TextField from "../fields/TextField";
import FormDialog from "../FormDialog";
import Steps from "../channels/Steps";

const OWN_SERVER = { code: "other", host: "", port: 993, secure: true };
const PROVIDERS = [...MAILBOX_PRESETS, OWN_SERVER];

export default function MailboxDialog({ mailbox, onClose }) {
  const { t } = useTranslation();
  const { saveMailbox } = useMessageWrites();
  const isSaved = mailbox.status !== "none";
  const {
    host,
    port,
    secure,
    username = "",
    folder,
  } = isSaved ? mailbox : PROVIDERS[0];
  const [provider, setProvider] = useState(
    (MAILBOX_PRESETS.find((preset) => preset.host === host) ?? OWN_SERVER).code,
  );
  const form = useForm({
    schema: mailboxSchema,
    defaultValues: {
      host,
      port,
      secure,
      username,
      folder: folder ?? "",
      password: "",
    },
    onSubmit: saveMailbox,
    onSaved: onClose,
  });
  const test = useAction(
    form.handleSubmit(async (account) => {
      const { folders } = await testMailbox(account);
      const passed = t("channels.mailbox.testPassed", {
        count: folders.length,
      });
      // Alerts about the mail just read must not replace this toast.
      toast(passed, { isSaidOnce: true });
    }),
  );

  function choose(code) {
    setProvider(code);
    const preset = PROVIDERS.find((it) => it.code === code);
    for (const name of ["host", "port", "secure"])
      form.setValue(name, preset[name]);
  }

  const field = (name) => ({
    form,
    name,
    label: t(`channels.mailbox.${name}`),
  });
  return (
    <FormDialog
      title={t("channels.mailbox.connect")}
      form={form}
      onClose={onClose}
    >
      <ChoiceField
        label={t("channels.mailbox.provider")}
        value={provider}
        onChange={choose}
        options={PROVIDERS.map(({ code }) => ({
          value: code,
          label: t(`channels.mailbox.providers.${code}.name`),
        }))}
      />
      {provider === OWN_SERVER.code ? (
        <>
          <TextField
            {...field("host")}
            kind="url"
            placeholder="imap.example.com"
          />
          <NumberField {...field("port")} />
          <SwitchField {...field("secure")} />
        </>
      ) : (
        <Steps
          steps={t(`channels.mailbox.providers.${provider}.steps`, {
            returnObjects: true,
          })}
        />
      )}
      <TextField {...field("username")} kind="email" />
      <TextField
        {...field("password")}
        kind="newPassword"
        hint={isSaved && t("channels.form.keptIfEmpty")}
      />
      <TextField
        {...field("folder")}
        kind="code"
        hint={t("channels.mailbox.folderHint")}
      />
      <Button
        kind="secondary"
        label={t("channels.mailbox.test")}
        needsServer
        loading={test.busy}
        onPress={test.run}
      />
    </FormDialog>
  );
}
