import { useTranslation } from "react-i18next";
import { PROPERTY_DEFAULTS, propertySchema } from "../../../rules/property.js";
import Entrance from "../../components/account/Entrance";
import PropertyFields from "../../components/account/PropertyFields";
import Button from "../../components/Button";
import FormError from "../../components/fields/FormError";
import { createProperty, refreshSession, signOut } from "../../lib/api/account";
import { useForm } from "../../lib/form";
import { toProperty } from "../../lib/account/propertyInput";
import { openNext } from "../../navigation/linking";

async function setUp(details) {
  await createProperty(details);
  openNext("rooms");
  await refreshSession();
}

export default function Setup() {
  const { t } = useTranslation();
  const form = useForm({
    schema: propertySchema,
    defaultValues: {
      name: "",
      checkInTime: "15:00",
      checkOutTime: "11:00",
      ...PROPERTY_DEFAULTS,
    },
    toInput: toProperty,
    onSubmit: setUp,
    guard: false,
  });
  return (
    <Entrance title={t("screens.Setup")} intro={t("account.setupIntro")}>
      <PropertyFields form={form} />
      <FormError form={form} />
      <Button
        label={t("common.save")}
        loading={form.busy}
        onPress={form.submit}
      />
      <Button kind="quiet" label={t("account.signOut")} onPress={signOut} />
    </Entrance>
  );
}
