import { useState } from "react";
import { useTranslation } from "react-i18next";
import { forgottenPasswordSchema } from "../../rules/accounts.js";
import Entrance from "../components/account/Entrance";
import ServerField from "../components/account/ServerField";
import Banner from "../components/Banner";
import Bullets from "../components/Bullets";
import Button from "../components/Button";
import FormError from "../components/fields/FormError";
import TextField from "../components/fields/TextField";
import { askForPasswordLink } from "../lib/api/account";
import { CAN_CHOOSE_SERVER, suggestedServer } from "../lib/device/server";
import { useForm } from "../lib/form";
import { serverAddress } from "../lib/account/serverAddress";

const schema = forgottenPasswordSchema.extend({ server: serverAddress });

export default function ForgotPassword({ navigation, route }) {
  const { t } = useTranslation();
  const { server = suggestedServer(), email = "" } = route.params ?? {};
  const [answer, setAnswer] = useState(null);
  const form = useForm({
    schema,
    defaultValues: {
      server: CAN_CHOOSE_SERVER ? server : suggestedServer(),
      email,
    },
    onSubmit: async (asked) => ({
      ...(await askForPasswordLink(asked)),
      email: asked.email,
    }),
    onSaved: setAnswer,
    guard: false,
  });

  return (
    <Entrance
      title={t("screens.ForgotPassword")}
      intro={!answer && t("account.reset.intro")}
    >
      {!answer && (
        <>
          <ServerField form={form} />
          <TextField
            form={form}
            name="email"
            kind="email"
            label={t("account.email")}
            enterKeyHint="go"
            onSubmitEditing={form.submit}
          />
          <FormError form={form} />
          <Button
            label={t("account.reset.send")}
            loading={form.busy}
            onPress={form.submit}
          />
        </>
      )}
      {answer?.canMail && (
        <Banner
          tone="success"
          title={t("account.reset.sentTitle")}
          message={t("account.reset.sent", { email: answer.email })}
        />
      )}
      {answer && (
        <Banner
          title={t(`account.reset.${answer.canMail ? "notCome" : "noMail"}`)}
        >
          <Bullets
            lines={t("account.reset.whomToAsk", { returnObjects: true })}
          />
        </Banner>
      )}
      <Button
        kind="quiet"
        label={t("account.reset.back")}
        onPress={() => navigation.popTo("SignIn")}
      />
    </Entrance>
  );
}
