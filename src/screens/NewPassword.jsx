import { useTranslation } from "react-i18next";
import { passwordResetSchema } from "../../rules/accounts.js";
import { LIMITS } from "../../rules/limits.js";
import Entrance from "../components/account/Entrance";
import Button from "../components/Button";
import FormError from "../components/fields/FormError";
import TextField from "../components/fields/TextField";
import { resetPassword } from "../lib/api/account";
import { suggestedServer } from "../lib/device/server";
import { toast } from "../lib/feedback";
import { useForm } from "../lib/form";
import { serverAddress } from "../lib/account/serverAddress";

const schema = passwordResetSchema.extend({ server: serverAddress });

/** A password link opens this in the browser, on a phone too. */
export default function NewPassword({ navigation, route }) {
  const { t } = useTranslation();
  const { token = "", email } = route.params ?? {};
  const form = useForm({
    schema,
    defaultValues: { server: suggestedServer(), token, password: "" },
    async onSubmit(values) {
      await resetPassword(values);
      toast(t("account.passwordChanged"));
    },
    guard: false,
  });

  return (
    <Entrance
      title={t("screens.NewPassword")}
      intro={email && t("account.reset.chooseFor", { email })}
    >
      <TextField
        form={form}
        name="password"
        kind="newPassword"
        label={t("account.newPassword")}
        hint={t("account.passwordHint", { min: LIMITS.passwordMin })}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <FormError form={form} />
      {form.failure?.code === "link_expired" ? (
        <Button
          label={t("account.reset.askAgain")}
          onPress={() => navigation.replace("ForgotPassword", { email })}
        />
      ) : (
        <Button
          label={t("account.reset.save")}
          loading={form.busy}
          onPress={form.submit}
        />
      )}
      <Button
        kind="quiet"
        label={t("account.reset.back")}
        onPress={() => navigation.popTo("SignIn")}
      />
    </Entrance>
  );
}
