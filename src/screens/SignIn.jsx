import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { signInSchema } from "../../rules/accounts.js";
import Entrance from "../components/account/Entrance";
import ServerField from "../components/account/ServerField";
import Banner from "../components/Banner";
import Button from "../components/Button";
import FormError from "../components/fields/FormError";
import TextField from "../components/fields/TextField";
import Row from "../components/Row";
import { signIn } from "../lib/api/account";
import { CAN_CHOOSE_SERVER, suggestedServer } from "../lib/device/server";
import { useForm } from "../lib/form";
import { linkedServer, serverAddress } from "../lib/account/serverAddress";

const schema = signInSchema.extend({ server: serverAddress });

export default function SignIn({ navigation, route }) {
  const { t } = useTranslation();
  const form = useForm({
    schema,
    defaultValues: { server: suggestedServer(), email: "", password: "" },
    onSubmit: signIn,
    guard: false,
  });

  // A link to another server clears the password, so that it is not sent there by mistake.
  const linked = CAN_CHOOSE_SERVER ? linkedServer(route.params) : undefined;
  const { setValue } = form;
  useEffect(() => {
    if (!linked) return;
    setValue("server", linked);
    setValue("password", "");
  }, [linked, setValue]);

  function askForLink() {
    const { server, email } = form.getValues();
    navigation.navigate("ForgotPassword", {
      ...(CAN_CHOOSE_SERVER && { server }),
      ...(email && { email }),
    });
  }

  return (
    <Entrance title={t("screens.SignIn")}>
      {Boolean(linked) && (
        <Banner message={t("account.serverFromLink", { server: linked })} />
      )}
      <ServerField form={form} />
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
        kind="password"
        label={t("account.password")}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <FormError form={form} />
      <Button
        label={t("screens.SignIn")}
        loading={form.busy}
        onPress={form.submit}
      />
      <Row wrap spread gap={0}>
        <Button kind="quiet" label={t("account.forgot")} onPress={askForLink} />
        <Button
          kind="quiet"
          label={t("screens.SignUp")}
          onPress={() => navigation.navigate("SignUp")}
        />
      </Row>
    </Entrance>
  );
}
