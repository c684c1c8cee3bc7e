import { useTranslation } from "react-i18next";
import { signUpSchema } from "../../rules/accounts.js";
import { LIMITS } from "../../rules/limits.js";
import Entrance from "../components/account/Entrance";
import Button from "../components/Button";
import FormError from "../components/fields/FormError";
import TextField from "../components/fields/TextField";
import { signUp } from "../lib/api/account";
import { CAN_CHOOSE_SERVER, suggestedServer } from "../lib/device/server";
import { useForm } from "../lib/form";
import { linkParameter, serverAddress } from "../lib/account/serverAddress";

const schema = signUpSchema.extend({ server: serverAddress });

/** The desktop opens a set-up or invite link itself; on a phone it is pasted, and names the server too. */
export default function SignUp({ navigation, route }) {
  const { t } = useTranslation();
  const { token, email = "" } = route.params ?? {};
  const form = useForm({
    schema,
    defaultValues: {
      server: CAN_CHOOSE_SERVER ? "" : suggestedServer(),
      email,
      password: "",
    },
    toInput: (values) => ({
      ...values,
      token: linkParameter(values.server, "token") ?? token,
    }),
    onSubmit: signUp,
    guard: false,
  });

  function takeEmailFrom(link) {
    const invited = linkParameter(link, "email");
    if (invited) form.setValue("email", invited);
  }

  const arrival = email ? "invited" : "firstOwner";
  return (
    <Entrance
      title={t("screens.SignUp")}
      intro={t(`account.signUpIntro.${token ? arrival : "noLink"}`)}
    >
      {CAN_CHOOSE_SERVER && (
        <TextField
          form={form}
          name="server"
          kind="url"
          label={t("account.signUpLink")}
          placeholder="https://"
          onChange={takeEmailFrom}
        />
      )}
      <TextField
        form={form}
        name="email"
        kind="email"
        label={t("account.email")}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <TextField
        form={form}
        name="password"
        kind="newPassword"
        label={t("account.password")}
        hint={t("account.passwordHint", { min: LIMITS.passwordMin })}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <FormError form={form} />
      <Button
        label={t("screens.SignUp")}
        loading={form.busy}
        onPress={form.submit}
      />
      <Button
        kind="quiet"
        label={t("account.haveAccount")}
        onPress={() => navigation.popTo("SignIn")}
      />
    </Entrance>
  );
}
